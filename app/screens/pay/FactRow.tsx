import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { space, type Tone } from '../../utils/theme';

export function FactRow({ label, value, tone }: { label: string; value: string; tone?: Tone }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText tone="muted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="strong" tone={tone}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  label: { flexShrink: 1 },
});
