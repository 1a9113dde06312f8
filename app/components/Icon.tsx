import type MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../contexts/themeContext';
import { lazyPart } from './lazyPart';

type GlyphProps = ComponentProps<typeof MaterialIcons>;
export type IconName = GlyphProps['name'];

// The table of 2,000 glyph names is of no use before the font has come, so it loads beside the font.
const Glyph = lazyPart<GlyphProps>(async () => {
  const { default: icons } = await import('@expo/vector-icons/MaterialIcons');
  await icons.loadFont();
  return icons;
});

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 24, color }: { name: IconName; size?: number; color?: string }): ReactElement {
  const { colors } = useTheme();
  const box = { width: size, height: size };
  return (
    <View aria-hidden style={box}>
      <Glyph name={name} size={size} color={color ?? colors.muted} />
    </View>
  );
}
