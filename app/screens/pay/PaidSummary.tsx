import type { Receipt } from '@loyalty/core/api/receipts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useFormat } from '../../contexts/wordingContext';
import { useApiQuery } from '../../hooks/useApi';
import { DebitDates } from './DebitDates';
import { FactRow } from './FactRow';
import { OutcomeHeading } from './OutcomeHeading';

function Benefits({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const savedCents = receipt.discountCents + receipt.voucherCents;
  return (
    <Card>
      {savedCents > 0 && <FactRow label={t('pay.paid.saved')} value={money(savedCents)} tone="saving" />}
      {receipt.kittySpentCents > 0 && <FactRow label={t('pay.paid.kittySpent')} value={money(receipt.kittySpentCents)} />}
      <FactRow label={t('pay.paid.kittyEarned')} value={`+${money(receipt.kittyEarnedCents)}`} tone="success" />
    </Card>
  );
}

/** "Paid" is said at once. The amounts follow with the receipt. */
export function PaidSummary({ receiptId, onDone }: { receiptId: string; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { data: receipt, error } = useApiQuery('GET /receipts/:id', { params: { id: receiptId } });

  return (
    <Screen
      footer={
        <>
          <Button tone="success" label={t('common.done')} onPress={onDone} />
          <Button variant="plain" label={t('pay.paid.receipt')} onPress={() => navigation.navigate('ReceiptDetail', { receiptId })} />
        </>
      }
    >
      <OutcomeHeading tone="success" icon="check" title={t('pay.paid.title')}>
        {receipt && (
          <AppText variant="display" testID="paid-amount">
            {format.money(receipt.dueCents)}
          </AppText>
        )}
        {receipt || error ? (
          <AppText tone="muted" centered>
            {receipt
              ? [receipt.storeName, receipt.cardLast4 && `••••\u00a0${receipt.cardLast4}`].filter(Boolean).join(' · ')
              : t('pay.paid.receiptLater')}
          </AppText>
        ) : (
          <Spinner />
        )}
      </OutcomeHeading>
      {receipt && <Benefits receipt={receipt} />}
      {receipt && receipt.schedule.length > 0 && <DebitDates debits={receipt.schedule} />}
    </Screen>
  );
}
