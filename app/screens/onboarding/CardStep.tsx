import { LOYALTY_NUMBER_PATTERN } from '@loyalty/core/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Field } from '../../components/Field';
import { OptionRow } from '../../components/OptionRow';
import { Screen } from '../../components/Screen';
import { withoutSpaces } from '../../utils/signInRules';
import { space } from '../../utils/theme';
import { StepTrail } from './StepTrail';

interface Props {
  /** What has been typed of a card to link; undefined asks for a new card. */
  typed: string | undefined;
  onChange(typed: string | undefined): void;
  busy: boolean;
  error: unknown;
  onFinish(cardNumber: string | undefined): void;
}

export function CardStep({ typed, onChange, busy, error, onFinish }: Props): ReactElement {
  const { t } = useTranslation();
  const [checked, setChecked] = useState(false);
  const linking = typed !== undefined;
  const cardNumber = linking ? withoutSpaces(typed) : undefined;
  const valid = cardNumber === undefined || LOYALTY_NUMBER_PATTERN.test(cardNumber);

  function finish(): void {
    setChecked(true);
    if (valid && !busy) onFinish(cardNumber);
  }

  const title = t('account.onboarding.cardTitle');
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('account.onboarding.finish')} busy={busy} onPress={finish} />
    </>
  );
  return (
    <Screen footer={footer}>
      <StepTrail step={3} />
      <AppText role="heading" aria-level={2} variant="heading" centered>
        {title}
      </AppText>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        <OptionRow
          icon="add-card"
          title={t('account.onboarding.newCard')}
          subtitle={t('account.onboarding.newCardHint')}
          selected={!linking}
          onPress={() => onChange(undefined)}
        />
        <OptionRow
          icon="link"
          title={t('account.onboarding.linkCard')}
          subtitle={t('account.onboarding.linkCardHint')}
          selected={linking}
          onPress={() => onChange(typed ?? '')}
        />
      </View>
      {linking && (
        <Field
          label={t('account.onboarding.cardNumber')}
          hint={t('account.onboarding.cardNumberHint')}
          error={checked && !valid ? t('account.onboarding.badCardNumber') : undefined}
          value={typed}
          onChangeText={onChange}
          inputMode="numeric"
          autoFocus
          onSubmitEditing={finish}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { gap: space.sm } });
