import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** What a guest sees in place of a screen that needs an account. */
export function GuestGate(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = { label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') };
  return (
    <Screen>
      <EmptyState icon="lock-outline" title={t('common.guest.title')} hint={t('common.guest.hint')} action={action} />
    </Screen>
  );
}
