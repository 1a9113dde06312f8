import { LIMITS } from '../limits';
import { gs1Fields } from './gs1';
import { canonicalEan, expandUpcE } from './gtin';

export interface ProductCode {
  /** The code in canonical form. */
  ean: string;
  /** Eight typed digits can pass as both an EAN-8 and a UPC-E; this is then the second reading. */
  otherEan?: string;
  grams?: number;
  cents?: number;
  /** YYMMDD. */
  expiry?: string;
}

/** A scanner may put three characters before the data to name the symbology, such as `]C1`. */
export const withoutSymbologyPrefix = (scanned: string): string => scanned.trim().replace(/^\][A-Za-z]\d/, '');

/** Digits with `decimals` implied decimal places, in units of 10^-`places`, rounded half up. */
const rescale = (digits: string, decimals: string, places: number): number => {
  const shift = places - Number(decimals);
  return shift >= 0 ? Number(digits) * 10 ** shift : Math.round(Number(digits) / 10 ** -shift);
};

const fromGs1 = (text: string): ProductCode | undefined => {
  const fields = gs1Fields(text);
  const field = (pattern: RegExp): string[] => fields.map(each => pattern.exec(each)).find(Boolean) ?? [];
  const ean = canonicalEan(field(/^01(\d{14})$/)[1] ?? '');
  if (!ean) return undefined;

  const code: ProductCode = { ean };
  const [, weightDecimals, kilos] = field(/^310([0-5])(\d{6})$/);
  if (weightDecimals && kilos) code.grams = rescale(kilos, weightDecimals, 3);
  // 393n names its currency, and 978 is the euro.
  const [, localDecimals, euroDecimals, price] = field(/^39(?:2(\d)|3(\d)978)(\d{1,15})$/);
  const priceDecimals = localDecimals ?? euroDecimals;
  if (priceDecimals && price) code.cents = rescale(price, priceDecimals, 2);
  const [, expiry] = field(/^17(\d{6})$/);
  if (expiry) code.expiry = expiry;
  return code;
};

const fromDigits = (digits: string, symbology = ''): ProductCode | undefined => {
  const plain = /upc.?e/i.test(symbology) && digits.length === 8 ? undefined : canonicalEan(digits);
  const expanded = /ean.?8/i.test(symbology) ? undefined : expandUpcE(digits);
  if (plain && expanded) return { ean: plain, otherEan: expanded };
  const ean = plain ?? expanded;
  return ean ? { ean } : undefined;
};

/**
 * Reads what a camera, a till's scanner or a keyboard gave: EAN-13, EAN-8, UPC-A, UPC-E, GTIN-14, a GS1 element string or a
 * Digital Link. Undefined for anything else, a wrong check digit included. `symbology` only tells a UPC-E from an EAN-8.
 */
export const parseProductCode = (scanned: string, symbology?: string): ProductCode | undefined => {
  if (scanned.length > LIMITS.scannedCodeLength) return undefined;
  const text = withoutSymbologyPrefix(scanned);
  if (!/^[\d\s-]+$/.test(text)) return fromGs1(text);
  const digits = text.replace(/\D/g, '');
  return digits.length <= 14 ? fromDigits(digits, symbology) : fromGs1(digits);
};
