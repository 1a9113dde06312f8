import type { Voucher } from '@loyalty/core/api/kitty';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { RowText } from '../../components/RowText';
import { useFormat } from '../../contexts/wordingContext';
import { useApiPages } from '../../hooks/useApi';
import { space } from '../../utils/theme';

function VoucherCard({ voucher: { label, valueCents, expiresAt, status } }: { voucher: Voucher }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const available = status === 'available';
  const dates =
    status === 'used' ? undefined : t(available ? 'kitty.vouchers.until' : 'kitty.vouchers.ended', { day: format.day(expiresAt) });
  return (
    <Card testID="voucher">
      <View style={styles.top}>
        <AppText variant="title" tone={available ? 'saving' : 'muted'}>
          {format.money(valueCents)}
        </AppText>
        <Badge tone={available ? 'success' : 'neutral'} label={t(`kitty.vouchers.${status}`)} />
      </View>
      <View style={styles.top}>
        <RowText title={label} subtitle={dates} tone={available ? undefined : 'muted'} />
      </View>
    </Card>
  );
}

/** Those that can be used come first, then the archive. */
export function VoucherList(): ReactElement {
  const { t } = useTranslation();
  const vouchers = useApiPages('GET /vouchers');
  const available = vouchers.items.filter(voucher => voucher.status === 'available');
  const archive = vouchers.items.filter(voucher => voucher.status !== 'available');
  return (
    <PagedList
      query={vouchers}
      items={[...available, ...archive]}
      header={
        available.length > 0 && (
          <AppText variant="small" tone="muted">
            {t('kitty.vouchers.hint')}
          </AppText>
        )
      }
      keyOf={voucher => voucher.id}
      renderItem={voucher => <VoucherCard voucher={voucher} />}
      empty={{ icon: 'confirmation-number', title: t('kitty.vouchers.empty'), hint: t('kitty.vouchers.emptyHint') }}
    />
  );
}

const styles = StyleSheet.create({ top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm } });
