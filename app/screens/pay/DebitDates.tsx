import type { Debit } from '@loyalty/core/instalments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormat } from '../../contexts/wordingContext';
import { FactRow } from './FactRow';

export function DebitDates({ debits }: { debits: readonly Debit[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card testID="debit-dates">
      <AppText variant="label">{t('pay.paid.debits')}</AppText>
      {debits.map(({ dueDate, amountCents }) => (
        <FactRow key={dueDate} label={format.day(dueDate)} value={format.money(amountCents)} />
      ))}
    </Card>
  );
}
