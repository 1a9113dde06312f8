import type { SelfScanBasket } from '@loyalty/core/api/baskets';
import type { Choice } from '@loyalty/core/api/payments';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { OfflineNote } from '../../components/OfflineNote';
import { Screen } from '../../components/Screen';
import { TotalsBlock } from '../../components/totals/TotalsBlock';
import { useErrorText, useFormat } from '../../contexts/wordingContext';
import { useConfirm, useExitWatch, useReopen } from '../../hooks/useBasketExit';
import { useTotalsWithChoice } from '../../hooks/useBasketTotals';
import { usePayChoice } from '../../hooks/usePayChoice';
import { ChoicePicker } from '../pay/ChoicePicker';
import { DeclinedPanel } from '../pay/DeclinedPanel';
import { ExitCodeCard } from './ExitCodeCard';
import { ExitStatus } from './ExitStatus';
import { StatusStrip } from './StatusStrip';
import { TripNotices } from './TripNotices';

/** A finished basket. The shopper confirms and the till scans, in either order. */
export function Exit({ basket }: { basket: SelfScanBasket }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const errorText = useErrorText();
  const { choice, setChoice, means } = usePayChoice(basket.choice);
  const totals = useTotalsWithChoice(basket, choice, means);
  const { expiresAt, expired } = useExitWatch();
  const confirm = useConfirm();
  const reopen = useReopen();
  const [changing, setChanging] = useState(false);
  const [askingToReopen, setAskingToReopen] = useState(false);

  const send = (wanted: Choice): void => {
    reopen.reset();
    setChoice(wanted);
    confirm.mutate({ choice: wanted, totals }, { onSuccess: sent => setChanging(!sent) });
  };
  const reopenNow = (): void => {
    setAskingToReopen(false);
    confirm.reset();
    reopen.mutate();
  };

  if (basket.till === 'declined' && !basket.confirmed && !changing) {
    const retry = (wanted: Choice): void => {
      setChanging(true);
      send(wanted);
    };
    return <DeclinedPanel reason={basket.declined} choice={choice} means={means} onRetry={retry} />;
  }

  const charging = basket.till === 'pending';
  const code = charging || (expired && !basket.till) ? undefined : basket.exitCode;
  const choosing = code !== undefined && (changing || !basket.confirmed);
  const error = confirm.error ?? reopen.error;
  const reopenButton = (
    <Button
      variant={code ? 'plain' : 'outline'}
      label={t('scan.exit.reopen')}
      busy={reopen.isPending}
      onPress={() => (basket.confirmed || basket.till ? setAskingToReopen(true) : reopenNow())}
    />
  );
  const footer = !charging && (
    <>
      {error && <Banner tone="danger" text={errorText(error)} />}
      {choosing && (
        <Button
          tone="success"
          label={t('scan.exit.confirm', { amount: money(totals.dueCents) })}
          disabled={!means.ready}
          busy={confirm.isPending}
          onPress={() => send(choice)}
        />
      )}
      {code && !choosing && <Button variant="outline" label={t('scan.exit.change')} onPress={() => setChanging(true)} />}
      {reopenButton}
    </>
  );

  return (
    <>
      <StatusStrip />
      <TripNotices />
      <Screen footer={footer}>
        {expired && !basket.till ? <Banner tone="danger" text={t('scan.exit.expired')} /> : <ExitStatus basket={basket} />}
        {choosing && <OfflineNote text={t('scan.exit.offline')} />}
        {code && <ExitCodeCard code={code} expiresAt={expired ? undefined : expiresAt} />}
        <Card>
          <TotalsBlock totals={choosing ? totals : basket} />
        </Card>
        {choosing && <ChoicePicker choice={choice} onChange={setChoice} means={means} amountCents={totals.dueCents} />}
      </Screen>
      <Dialog
        visible={askingToReopen}
        title={t('scan.exit.reopenTitle')}
        text={t('scan.exit.reopenText')}
        actions={[
          { label: t('scan.exit.reopen'), onPress: reopenNow },
          { label: t('common.cancel'), onPress: () => setAskingToReopen(false) },
        ]}
        onClose={() => setAskingToReopen(false)}
      />
    </>
  );
}
