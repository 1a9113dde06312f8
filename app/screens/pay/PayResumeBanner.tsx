import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useFormat } from '../../contexts/wordingContext';
import { useApiQuery } from '../../hooks/useApi';
import { useInView } from '../../hooks/useInView';
import { useLatestSale } from '../../hooks/useLatestSale';

const TONES = { open: 'primary', pending: 'primary', declined: 'danger', paid: 'success' } as const;

/** A payment whose end the shopper has not seen, or else a debit that is overdue. */
export function PayResumeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { sale, dismiss } = useLatestSale();
  const overdueCents = useApiQuery('GET /payments/credit').data?.overdueCents;
  // Home stays mounted under the code screen, where a screen reader would hear each step twice.
  if (!useInView()) return null;

  if (sale && sale.status !== 'none' && sale.status !== 'voided') {
    const receiptId = sale.status === 'paid' && sale.receiptId;
    const openReceipt = (id: string): void => {
      dismiss(sale);
      navigation.navigate('ReceiptDetail', { receiptId: id });
    };
    return (
      <Banner
        tone={TONES[sale.status]}
        busy={sale.status === 'pending'}
        title={t(`pay.resume.${sale.status}`)}
        actions={[
          receiptId
            ? { label: t('pay.paid.receipt'), onPress: () => openReceipt(receiptId) }
            : { label: t('pay.resume.action'), onPress: () => navigation.navigate('PayCode') },
          { label: t('pay.resume.dismiss'), variant: 'plain', onPress: () => dismiss(sale) },
        ]}
      />
    );
  }

  if (!overdueCents) return null;
  const settle = { label: t('pay.choice.seeOverdue'), onPress: () => navigation.navigate('Plans') };
  return <Banner tone="danger" title={t('pay.resume.overdue', { amount: format.money(overdueCents) })} actions={[settle]} />;
}
