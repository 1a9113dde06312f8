import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useErrorText } from '../../contexts/wordingContext';
import { useBasket, useSelfScan, useUnsentScans } from '../../hooks/useBasket';
import { useOnReconnect } from '../../hooks/useOnline';
import { isUnreachable } from '../../utils/apiError';

/** Why Finish did not go through. It leaves when its cause may have: on reconnecting, or on the next change to the basket. */
export function FinishBlocker({ error, onRetry, onDismiss }: { error: Error; onRetry(): void; onDismiss(): void }): ReactElement | null {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { store } = useSelfScan();
  const count = useUnsentScans();
  const shownAlready = useBasket(state => state.openRefusal !== undefined);

  useOnReconnect(onDismiss);
  useEffect(() => store.subscribe((now, before) => now.result && now.result !== before.result && onDismiss()), [store, onDismiss]);

  if (!isUnreachable(error)) return shownAlready ? null : <Banner tone="danger" text={errorText(error)} />;
  return (
    <Banner
      tone="saving"
      icon="cloud-off"
      title={t('scan.notices.offline')}
      text={[t('scan.notices.offlineHint'), count > 0 && t('scan.notices.offlineUnsent', { count })].filter(Boolean).join(' ')}
      actions={[{ label: t('common.tryAgain'), onPress: onRetry }]}
    />
  );
}
