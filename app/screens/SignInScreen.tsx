import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { AddressForm } from './entry/AddressForm';
import { CodeForm } from './entry/CodeForm';

/** Signing in changes the session, and the navigator moves on by itself. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [codeFor, setCodeFor] = useState<'signIn' | 'newPassword'>();
  return (
    <Screen>
      {codeFor ? (
        <>
          <CodeForm email={email} withPassword={codeFor === 'newPassword'} />
          <Button label={t('account.signIn.changeEmail')} variant="plain" onPress={() => setCodeFor(undefined)} />
        </>
      ) : (
        <AddressForm email={email} onChangeEmail={setEmail} onCodeSent={setCodeFor} />
      )}
    </Screen>
  );
}
