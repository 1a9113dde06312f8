import type { ShopperEvent } from '@loyalty/core/api/events';
import type { ReadRoute } from '../query/queryKeys';

const AFTER_MONEY_MOVED: ReadRoute[] = [
  'GET /kitty',
  'GET /offers',
  'GET /payments',
  'GET /payments/credit',
  'GET /payments/latest-sale',
  'GET /receipts',
  'GET /receipts/:id',
  'GET /savings',
  'GET /vouchers',
];

/** The answers that an event has made out of date. */
export function staleRoutes(event: ShopperEvent): ReadRoute[] {
  if (event.kind === 'basket') return ['GET /baskets/current', 'GET /baskets/:id'];
  if (event.kind === 'notice') return event.topic === 'new_offers' ? ['GET /offers'] : AFTER_MONEY_MOVED;
  return event.status === 'paid' || event.status === 'voided' ? AFTER_MONEY_MOVED : ['GET /payments/latest-sale'];
}
