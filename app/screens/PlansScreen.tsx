import type { CardPayment } from '@loyalty/core/api/payments';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { OfflineNote } from '../components/OfflineNote';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { Segments } from '../components/Segments';
import { useFormat } from '../contexts/wordingContext';
import { useApiPages, useApiQuery } from '../hooks/useApi';
import { space } from '../utils/theme';
import { CreditBlockedBanner } from './pay/CreditBlockedBanner';
import { PayNowDialog } from './plans/PayNowDialog';
import { PlanCard } from './plans/PlanCard';

const overdueFirst = (payments: CardPayment[]): CardPayment[] => [...payments].sort((a, b) => b.overdueCents - a.overdueCents);

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState<'open' | 'all'>('open');
  const [payingId, setPayingId] = useState<string>();
  const payments = useApiPages('GET /payments', shown === 'open' ? { query: { open: 'true' } } : {});
  const credit = useApiQuery('GET /payments/credit').data;
  const paying = payments.items.find(payment => payment.id === payingId && payment.outstandingCents > 0);

  const header = (
    <>
      <OfflineNote />
      {credit?.blocked && <CreditBlockedBanner />}
      {credit && (
        <Card>
          <AppText tone="muted">{t('pay.plans.outstanding')}</AppText>
          <AppText variant="display" tone="primary" testID="outstanding">
            {format.money(credit.outstandingCents)}
          </AppText>
          <AppText variant="small" tone="muted">
            {t('pay.plans.limit', { amount: format.money(credit.limitCents) })}
          </AppText>
        </Card>
      )}
      <Segments<typeof shown>
        label={t('pay.plans.show')}
        value={shown}
        onChange={setShown}
        options={(['open', 'all'] as const).map(value => ({ value, label: t(`pay.plans.${value}`) }))}
      />
    </>
  );

  return (
    <Screen scroll={false}>
      <PagedList
        query={payments}
        items={shown === 'open' ? overdueFirst(payments.items) : payments.items}
        header={header}
        gap={space.md}
        keyOf={payment => payment.id}
        renderItem={payment => <PlanCard payment={payment} onPayNow={() => setPayingId(payment.id)} />}
        empty={{
          icon: 'event-available',
          title: t(shown === 'open' ? 'pay.plans.emptyOpen' : 'pay.plans.emptyAll'),
          hint: t('pay.plans.emptyHint'),
        }}
      />
      {paying && <PayNowDialog payment={paying} onClose={() => setPayingId(undefined)} />}
    </Screen>
  );
}
