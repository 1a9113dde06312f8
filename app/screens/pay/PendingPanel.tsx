import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { OutcomeHeading } from './OutcomeHeading';

export function PendingPanel({ onShowCode }: { onShowCode(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button variant="plain" label={t('pay.code.resume')} onPress={onShowCode} />}>
      <OutcomeHeading tone="primary" title={t('pay.pending.title')}>
        <AppText tone="muted" centered>
          {t('pay.pending.hint')}
        </AppText>
      </OutcomeHeading>
    </Screen>
  );
}
