import type { OtherCardFormat } from './api/wallet';
import { OTHER_CARD_NUMBER_LENGTH } from './limits';
import { fitsLinear } from './symbols/linear';

export type CardNumberProblem = 'length' | 'characters' | 'format';

/** The format for a number that was typed, so came with none. */
export const likelyCardFormat = (number: string): OtherCardFormat => {
  if (fitsLinear('ean13', number)) return 'ean13';
  return number === '' || fitsLinear('code128', number) ? 'code128' : 'qr';
};

/** Why a card's number cannot be kept in this format. The form and the server both ask here. */
export const cardNumberProblem = (number: string, format: OtherCardFormat): CardNumberProblem | undefined => {
  if (number.length < OTHER_CARD_NUMBER_LENGTH.min || number.length > OTHER_CARD_NUMBER_LENGTH.max) return 'length';
  if (/[\p{Cc}\p{Cs}]/u.test(number)) return 'characters';
  return format === 'qr' || fitsLinear(format, number) ? undefined : 'format';
};

/** A card as a camera read it, by expo-camera's name for its symbology. Undefined for a kind that cannot be drawn again. */
export const scannedCard = (code: string, symbology: string): { number: string; format: OtherCardFormat } | undefined => {
  if (symbology === 'code128' || symbology === 'qr') return { number: code, format: symbology };
  // An EAN-13 that starts with 0 has the bars of a UPC-A, and cameras report it without that digit.
  const number = code.padStart(13, '0');
  return ['ean13', 'upc_a'].includes(symbology) && fitsLinear('ean13', number) ? { number, format: 'ean13' } : undefined;
};
