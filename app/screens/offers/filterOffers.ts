import { searchKey, searchWords } from '@loyalty/core/text';
import type { OfferEntry } from '../../utils/offerEntries';

export interface OfferFilter {
  search: string;
  activatedOnly: boolean;
  category?: string;
}

export const NO_FILTER: OfferFilter = { search: '', activatedOnly: false };

export function filterOffers(entries: readonly OfferEntry[], { search, activatedOnly, category }: OfferFilter): OfferEntry[] {
  const words = searchWords(search);
  return entries.filter(({ offer, state }) => {
    if ((activatedOnly && state !== 'activated') || (category && offer.category !== category)) return false;
    const text = words.length > 0 ? searchKey(`${offer.title} ${offer.category}`) : '';
    return words.every(word => text.includes(word));
  });
}
