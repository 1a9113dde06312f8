import type { StoreProduct } from '../api/products';
import { LIMITS } from '../limits';
import { weighedCents } from '../money';
import type { ProductCode } from './productCode';
import { readScaleLabel, type ScaleTemplates } from './scaleLabel';

type Priced = Pick<StoreProduct, 'ean' | 'priceCents' | 'unit'>;

/** A store's prices, or at least those of `candidateEans`. */
export interface PriceLookup<Product extends Priced> {
  find(ean: string): Product | undefined;
  templates: ScaleTemplates;
}

export interface ResolvedItem<Product> {
  outcome: 'found';
  product: Product;
  unitCents: number;
  grams?: number;
  /** Set for a weighed or priced label: a short code that resolves to the same label again. */
  labelCode?: string;
}

type Resolution<Product> = ResolvedItem<Product> | { outcome: 'needs_weighing'; product: Product } | { outcome: 'unknown' };

/** Every listed code that `resolveCode` may ask for, so that a caller can fetch them first. */
export const candidateEans = (code: ProductCode, templates: ScaleTemplates): string[] =>
  [code.ean, code.otherEan, readScaleLabel(code.ean, templates)?.articleEan].filter(ean => ean !== undefined);

const labelled = <Product extends Priced>(
  product: Product,
  { grams, cents }: { grams?: number; cents?: number },
  labelCode: string
): Resolution<Product> => {
  if (!grams && !cents) return { outcome: 'needs_weighing', product };
  const unitCents = cents || weighedCents(product.priceCents, grams ?? 0);
  if (unitCents > LIMITS.amountCents) return { outcome: 'unknown' };
  return { outcome: 'found', product, unitCents, labelCode, ...(grams ? { grams } : {}) };
};

const gs1LabelCode = ({ ean, grams, cents }: ProductCode): string => {
  // Six digits hold up to 999.999 kg; anything heavier was written with fewer decimals, and goes back that way.
  const dropped = Math.max(0, String(grams).length - 6);
  const weight = grams ? `310${3 - dropped}${String(grams / 10 ** dropped).padStart(6, '0')}` : '';
  return `01${ean.padStart(14, '0')}${weight}${cents ? `3922${cents}` : ''}`;
};

/** Finds a code's product and price. The exact code comes before the scale templates, since some fixed-price goods look like labels. */
export const resolveCode = <Product extends Priced>(code: ProductCode, prices: PriceLookup<Product>): Resolution<Product> => {
  const product = prices.find(code.ean) ?? (code.otherEan ? prices.find(code.otherEan) : undefined);
  if (product) {
    // Only goods of variable measure take a price from their code; otherwise a home-made QR code could reprice anything.
    const takesOwnPrice = code.cents && product.ean.length === 14 && product.ean.startsWith('9');
    if (product.unit === 'kg' || takesOwnPrice) return labelled(product, code, gs1LabelCode(code));
    return { outcome: 'found', product, unitCents: product.priceCents };
  }
  const label = readScaleLabel(code.ean, prices.templates);
  const article = label && prices.find(label.articleEan);
  return article ? labelled(article, label, code.ean) : { outcome: 'unknown' };
};
