import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/themeContext';
import { radius, type Tone } from '../utils/theme';
import { Icon, type IconName } from './Icon';

export function IconTile({ name, tone = 'primary', size = 40 }: { name: IconName; tone?: Tone; size?: number }): ReactElement {
  const { soft, text } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: soft }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' } });
