import type { CardPayment, Instalment } from '@loyalty/core/api/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { themedStyles } from '../../contexts/themeContext';
import { useFormat } from '../../contexts/wordingContext';
import { space } from '../../utils/theme';
import { WithAmount } from '../pay/WithAmount';

const TONES = { due: 'neutral', paid: 'success', failed: 'danger', cancelled: 'neutral' } as const;

function InstalmentRow({ instalment: { dueDate, retryDate, status, amountCents } }: { instalment: Instalment }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.instalment}>
      <View style={styles.row}>
        <AppText style={styles.day}>{format.day(dueDate, 'medium')}</AppText>
        <View style={styles.standing}>
          <Badge tone={TONES[status]} label={t(`pay.plans.instalment.${status}`)} />
          <AppText variant="strong" style={styles.amount}>
            {format.money(amountCents)}
          </AppText>
        </View>
      </View>
      {status === 'failed' && retryDate && (
        <AppText variant="small" tone="danger">
          {t('pay.plans.retry', { day: format.day(retryDate, 'dayMonth') })}
        </AppText>
      )}
    </View>
  );
}

export function PlanCard({ payment, onPayNow }: { payment: CardPayment; onPayNow(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card testID="plan">
      <WithAmount
        variant="strong"
        title={payment.storeName}
        subtitle={`${t(`pay.choice.${payment.mode}`)} · ${format.instant(payment.createdAt)}`}
      >
        <AppText variant="strong">{format.money(payment.amountCents)}</AppText>
      </WithAmount>
      {payment.status === 'refunded' && <Badge label={t('pay.plans.refunded')} />}
      {payment.instalments.length > 0 && (
        <View role="list">
          {payment.instalments.map(instalment => (
            <InstalmentRow key={instalment.index} instalment={instalment} />
          ))}
        </View>
      )}
      {payment.inFlight && <Banner busy text={t('pay.plans.inFlight')} />}
      {!payment.inFlight && payment.outstandingCents > 0 && (
        <Button tone="success" variant={payment.overdueCents > 0 ? 'filled' : 'outline'} label={t('pay.plans.payNow')} onPress={onPayNow} />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  instalment: { paddingVertical: space.sm, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  day: { flexGrow: 1 },
  standing: {
    marginLeft: 'auto',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.sm,
  },
  amount: { minWidth: 64, textAlign: 'right' },
}));
