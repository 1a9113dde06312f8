import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { Screen } from '../components/Screen';
import { useErrorText } from '../contexts/wordingContext';
import { useAddBankCard, useLocalCardForm } from '../hooks/useBankCards';
import type { ScreenProps } from '../navigation/routes';
import { isPassing } from '../utils/apiError';
import { LocalCardForm } from './bankCards/LocalCardForm';

export function AddBankCardScreen({ navigation }: ScreenProps<'AddBankCard'>): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const saving = useAddBankCard(navigation.goBack);
  const submitForm = useLocalCardForm();
  if (submitForm) return <LocalCardForm onDone={submitForm} />;

  return (
    <Screen>
      {saving.isError ? (
        <Banner
          tone="danger"
          title={t('pay.cards.notSaved')}
          text={errorText(saving.error)}
          actions={[
            { label: t('common.tryAgain'), onPress: isPassing(saving.error) ? () => saving.mutate(saving.variables) : saving.reset },
          ]}
        />
      ) : (
        !saving.isIdle && <Banner busy text={t('pay.cards.saving')} />
      )}
    </Screen>
  );
}
