import { type Day, dayOf } from '@loyalty/core/calendar';
import { LRUCache } from 'lru-cache';
import { SharedTrips } from '../../database/sharedTrips';
import { conflict } from '../../utils/refusal';
import type { Platform } from '../platform';
import { loadProvider } from '../provider/loadProvider';
import { LocalProvider } from '../provider/localProvider';
import type { PaymentProvider } from '../provider/paymentProvider';
import type { ReferenceData } from '../reference/referenceData';

const REMEMBERED_SALES = 20_000;

/** What sales, payments, receipts and the basket's exit are all handed. */
export interface Money extends Platform {
  readonly reference: ReferenceData;
  /** Absent while phone payment is off. */
  readonly provider: PaymentProvider | undefined;
  /** Writes look-up rows, which come before a shopper's transaction and are harmless if nothing follows. */
  readonly lookups: SharedTrips;
  /** The shopper of each sale that this process has just quoted, which saves its commit a look-up. */
  readonly recentSales: LRUCache<string, string>;
}

export async function openMoney(platform: Platform, reference: ReferenceData): Promise<Money> {
  const name = platform.settings.paymentProvider;
  const provider = name === 'local' ? new LocalProvider(platform.db, platform.clock) : name ? await loadProvider(name) : undefined;
  return {
    ...platform,
    reference,
    provider,
    lookups: new SharedTrips(platform.db, 'writes'),
    recentSales: new LRUCache({ max: REMEMBERED_SALES }),
  };
}

export const todayOf = ({ clock, settings }: Platform): Day => dayOf(clock.now(), settings.timeZone);

export const nowMs = ({ clock }: Platform): number => clock.now().getTime();

export function providerOf({ provider }: Money): PaymentProvider {
  if (!provider) throw conflict('payment_off', 'Payment by phone is not available');
  return provider;
}

export function localProviderOf({ provider }: Money): LocalProvider {
  if (!(provider instanceof LocalProvider)) throw conflict('not_local', 'Only the local payment provider has switches and an open book');
  return provider;
}
