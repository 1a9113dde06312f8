import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { space } from '../../utils/theme';
import { StepTrail } from './StepTrail';

export function PushStep({ onAnswer }: { onAnswer(optIn: boolean): void }): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('account.onboarding.pushOn')} onPress={() => onAnswer(true)} />
      <Button label={t('account.onboarding.pushOff')} variant="plain" onPress={() => onAnswer(false)} />
    </>
  );
  return (
    <Screen footer={footer}>
      <StepTrail step={2} />
      <View style={styles.pitch}>
        <IconTile name="notifications-active" size={88} />
        <AppText role="heading" aria-level={2} variant="heading" centered>
          {t('account.onboarding.pushTitle')}
        </AppText>
        <AppText tone="muted" centered>
          {t('account.onboarding.pushHint')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ pitch: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md } });
