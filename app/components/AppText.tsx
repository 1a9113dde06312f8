import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { themedStyles } from '../contexts/themeContext';
import { textStyles, type TextVariant, type Tone } from '../utils/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'muted';
  centered?: boolean;
}

export function AppText({ variant = 'body', tone, centered, style, ...text }: Props): ReactElement {
  const styles = useStyles();
  return <Text {...text} style={[styles[variant], styles[tone ?? 'plain'], centered && styles.centered, style]} />;
}

const useStyles = themedStyles(({ colors, tones }) => ({
  ...textStyles,
  plain: { color: colors.text },
  muted: { color: colors.muted },
  primary: { color: tones.primary.text },
  success: { color: tones.success.text },
  saving: { color: tones.saving.text },
  danger: { color: tones.danger.text },
  neutral: { color: tones.neutral.text },
  centered: { textAlign: 'center' },
}));
