import type { LatestSale } from '@loyalty/core/api/payments';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/servicesContext';
import { saleMark } from '../services/payments/seenSales';
import { useApiQuery } from './useApi';

/** As long as a till can hold a token. */
const RECENT_MS = 15 * 60_000;
/** Events bring the news. Asking as well covers a long poll that died without saying so. */
const POLL_MS = 4_000;

interface SaleNews {
  sale?: LatestSale;
  /** It came to this state after the screen was opened. */
  happenedHere: boolean;
  /** The shopper has seen it: it is not offered again until it changes. */
  dismiss(sale: LatestSale): void;
}

const isUnderWay = (sale?: LatestSale): boolean => sale?.status === 'open' || sale?.status === 'pending';

/** The shopper's last sale at a till, while it is still news to them. Self-scan baskets have their own screen. */
export const useLatestSale = ({ watch = false } = {}): SaleNews => {
  const { clock, payments } = useServices();
  const seen = useStore(payments.seenSales.store, state => state.mark);
  const query = useApiQuery('GET /payments/latest-sale', undefined, {
    staleTime: 0,
    refetchInterval: ({ state }) => watch && isUnderWay(state.data) && POLL_MS,
  });
  const sale = query.data;
  const mark = sale && saleMark(sale);

  const [markOnOpening, setMarkOnOpening] = useState<string>();
  if (mark && !markOnOpening && (isUnderWay(sale) || (query.isFetchedAfterMount && query.isSuccess))) setMarkOnOpening(mark);

  const recent = sale?.at && (sale.status === 'pending' || clock.now() - Date.parse(sale.at) < RECENT_MS);
  return {
    sale: recent && !sale.basketId && mark !== seen ? sale : undefined,
    happenedHere: markOnOpening !== undefined && mark !== markOnOpening,
    dismiss: payments.seenSales.add,
  };
};
