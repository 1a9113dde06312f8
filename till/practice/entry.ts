import type { StoreProduct } from '@loyalty/core/api/products';
import { parseProductCode } from '@loyalty/core/barcodes/productCode';
import { resolveCode } from '@loyalty/core/barcodes/resolve';
import { DEFAULT_SCALE_TEMPLATES, makeScaleLabel, readScaleLabel } from '@loyalty/core/barcodes/scaleLabel';
import { recogniseShopperCode, type ShopperCode } from '@loyalty/core/barcodes/shopperCodes';
import { weighedCents } from '@loyalty/core/money';
import type { TicketRow } from './ticket';

type Entry = { kind: 'product'; row: TicketRow } | { kind: 'unreadable'; why: string } | ShopperCode;

/** What the demo's scale reads for everything sold by the kilo. */
export const SAMPLE_GRAMS = 750;

/** The code on a pack or, for goods sold by the kilo, on the label that a scale would print. */
export const sampleCode = ({ ean, unit, priceCents }: StoreProduct): string => {
  const layout = unit === 'kg' && readScaleLabel(ean, DEFAULT_SCALE_TEMPLATES);
  return layout ? makeScaleLabel(ean, 'grams' in layout ? SAMPLE_GRAMS : weighedCents(priceCents, SAMPLE_GRAMS)) : ean;
};

/** One scanner reads both goods and shoppers. The price list is asked first, since a loyalty number is an EAN-13 too. */
export const classifyEntry = (text: string, products: readonly StoreProduct[]): Entry => {
  const code = parseProductCode(text);
  const item = code && resolveCode(code, { find: ean => products.find(each => each.ean === ean), templates: DEFAULT_SCALE_TEMPLATES });
  if (item?.outcome === 'needs_weighing') return { kind: 'unreadable', why: `Weigh ${item.product.label} and scan its label.` };
  if (item?.outcome !== 'found') return recogniseShopperCode(text) ?? { kind: 'unreadable', why: 'That is no product or shopper’s code.' };
  const { product, unitCents, grams, labelCode = product.ean } = item;
  return { kind: 'product', row: { id: labelCode, label: product.label, qty: 1, unitCents, grams, sent: { code: labelCode } } };
};
