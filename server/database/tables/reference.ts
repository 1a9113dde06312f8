import type { Offer } from '@loyalty/core/api/offers';
import type { StoreProduct } from '@loyalty/core/api/products';
import type { Store } from '@loyalty/core/api/stores';

export type StoreRecord = Omit<Store, 'distanceMetres'> & { rescanPct: number };
export type ProductFacts = Omit<StoreProduct, 'priceCents'>;

export interface ReferenceTables {
  stores: StoreRecord;
  products: ProductFacts & { version: number };
  prices: { storeCode: string; ean: number; priceCents: number };
  offers: Offer;
  referenceStamps: { part: string; stamp: string };
  creditedCards: { numberHash: Buffer; erased: boolean };
  issuedVouchers: { code: string };
}
