import { PASSWORD_LENGTH } from '@loyalty/core/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Field } from '../../components/Field';
import { useCodeRequest, useCodeSignIn } from '../../hooks/useSignIn';
import { isNewPassword, isOneTimeCode } from '../../utils/signInRules';
import { space, textStyles } from '../../utils/theme';
import { FormIntro } from './FormIntro';
import { PasswordField } from './PasswordField';

interface Props {
  email: string;
  /** The code also sets a password. */
  withPassword: boolean;
  onDone?(): void;
}

/** Takes the code that has just been sent. */
export function CodeForm({ email, withPassword, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const signIn = useCodeSignIn(onDone);
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const [checked, setChecked] = useState(false);
  const passwordFits = !withPassword || isNewPassword(password);

  function submit(): void {
    setChecked(true);
    codeRequest.reset();
    if (!signIn.isPending && isOneTimeCode(code) && passwordFits)
      signIn.mutate({ email, code, password: withPassword ? password : undefined });
  }

  function resend(): void {
    signIn.reset();
    setCode('');
    setChecked(false);
    codeRequest.mutate(email);
  }

  return (
    <>
      <FormIntro title={t('account.signIn.codeTitle')} hint={t('account.signIn.codeHint', { email: email.trim() })} />
      <Field
        label={t('account.signIn.code')}
        value={code}
        onChangeText={setCode}
        error={checked && !isOneTimeCode(code) ? t('account.signIn.badCode') : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onSubmitEditing={submit}
      />
      {withPassword && (
        <PasswordField
          label={t('account.signIn.newPassword')}
          hint={t('account.signIn.newPasswordHint', { min: PASSWORD_LENGTH.min })}
          value={password}
          onChangeText={setPassword}
          error={checked && !passwordFits ? t('account.signIn.shortPassword', { min: PASSWORD_LENGTH.min }) : undefined}
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
      )}
      <ErrorBanner error={signIn.error ?? codeRequest.error} />
      {codeRequest.isSuccess && <Banner tone="success" text={t('account.signIn.resent')} />}
      <Button label={t(withPassword ? 'account.signIn.savePassword' : 'common.continue')} busy={signIn.isPending} onPress={submit} />
      <Button label={t('account.signIn.resend')} variant="plain" busy={codeRequest.isPending} onPress={resend} />
    </>
  );
}

const styles = StyleSheet.create({ code: { fontSize: textStyles.title.fontSize, fontWeight: '600', letterSpacing: space.sm } });
