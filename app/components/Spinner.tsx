import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../contexts/themeContext';

/** `silent` where the text beside it already says what is going on. */
export function Spinner({ color, large, silent }: { color?: string; large?: boolean; silent?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const label = silent ? { 'aria-hidden': true } : { 'aria-label': t('common.loading') };
  return <ActivityIndicator {...label} color={color ?? tones.primary.text} size={large ? 'large' : 'small'} />;
}
