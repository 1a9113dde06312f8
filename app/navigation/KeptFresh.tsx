import { useApiPages, useApiQuery } from '../hooks/useApi';

/** Keeps the wallet's lists on the phone and up to date, so that they open offline for a shopper who never looked at them online. */
export function KeptFresh(): null {
  useApiPages('GET /receipts');
  useApiQuery('GET /cards');
  useApiPages('GET /vouchers');
  useApiQuery('GET /payment-methods');
  return null;
}
