import type { PriceListKeeper } from './priceListKeeper';

const CACHE = 'price-list';
const ENTRY = '/price-list.txt';

export const createPriceListFile = (): PriceListKeeper => ({
  read: async () => (await (await caches.open(CACHE)).match(ENTRY))?.text(),
  write: async text => (await caches.open(CACHE)).put(ENTRY, new Response(text)),
});
