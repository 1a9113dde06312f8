import type { LatestSale } from '@loyalty/core/api/payments';
import { useStore } from 'zustand';
import { useServices } from '../contexts/servicesContext';
import { saleMark } from '../services/payments/seenSales';
import { useApiQuery } from './useApi';

/** As long as a till can hold a token. */
const RECENT_MS = 15 * 60_000;

export interface SaleNews {
  sale?: LatestSale;
  /** The shopper has seen it: it is not offered again until it changes. */
  dismiss(sale: LatestSale): void;
}

/** The shopper's last sale at a till, while it is still news to them. Self-scan baskets have their own screen. */
export const useLatestSale = ({ pollMs }: { pollMs?: number } = {}): SaleNews => {
  const { clock, payments } = useServices();
  const seen = useStore(payments.seenSales.store, state => state.mark);
  const { data: sale } = useApiQuery('GET /payments/latest-sale', undefined, { staleTime: 0, refetchInterval: pollMs });
  const current = sale?.at && (sale.status === 'pending' || clock.now() - Date.parse(sale.at) < RECENT_MS);
  return { sale: current && !sale.basketId && saleMark(sale) !== seen ? sale : undefined, dismiss: payments.seenSales.add };
};
