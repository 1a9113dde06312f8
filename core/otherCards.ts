import type { OtherCardFormat } from './api/wallet';
import { OTHER_CARD_NUMBER_LENGTH } from './limits';
import { fitsLinear } from './symbols/linear';

export type CardNumberProblem = 'length' | 'characters' | 'format';

/** The format for a number that was typed, so came with none. */
export const likelyCardFormat = (number: string): OtherCardFormat => {
  if (fitsLinear('ean13', number)) return 'ean13';
  return fitsLinear('code128', number) ? 'code128' : 'qr';
};

/** Why a card's number cannot be kept in this format. The form and the server both ask here. */
export const cardNumberProblem = (number: string, format: OtherCardFormat): CardNumberProblem | undefined => {
  if (number.length < OTHER_CARD_NUMBER_LENGTH.min || number.length > OTHER_CARD_NUMBER_LENGTH.max) return 'length';
  if (/[\p{Cc}\p{Cs}]/u.test(number)) return 'characters';
  return format === 'qr' || fitsLinear(format, number) ? undefined : 'format';
};
