import { withCheckDigit } from './gtin';

/**
 * How in-store scales lay out the first 12 digits of an EAN-13: a prefix in digits, then `A` for the article, `X` for a digit to
 * ignore, and either `C` for cents or `G` for grams.
 */
export type ScaleTemplates = readonly string[];

export const SCALE_TEMPLATE_PATTERN = /^(?=.{12}$)\d+A+X?(C+|G+)$/;

export const DEFAULT_SCALE_TEMPLATES: ScaleTemplates = [
  ...['02', '22', '24', '26', '28'].map(prefix => `${prefix}AAAAACCCCC`),
  ...['21', '23', '25', '27'].map(prefix => `${prefix}AAAAAGGGGG`),
];

interface ScaleLabel {
  /** The code under which the article is listed: the label's own, with a value of zero. */
  articleEan: string;
  grams?: number;
  cents?: number;
}

export const readScaleLabel = (ean: string, templates: ScaleTemplates): ScaleLabel | undefined => {
  const template = ean.length === 13 && templates.find(each => ean.startsWith(each.slice(0, each.indexOf('A'))));
  if (!template) return undefined;
  const articleEan = withCheckDigit(ean.slice(0, template.lastIndexOf('A') + 1).padEnd(12, '0'));
  const value = Number(ean.slice(template.search(/[CG]/), 12));
  return template.endsWith('G') ? { articleEan, grams: value } : { articleEan, cents: value };
};

/** What a scale would print for an article of the default layout: `value` is cents or grams, as its prefix says. */
export const makeScaleLabel = (articleEan: string, value: number): string =>
  withCheckDigit(articleEan.slice(0, 7) + String(value).padStart(5, '0'));
