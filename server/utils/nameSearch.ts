import { searchKey } from '@loyalty/core/text';

/** What a name's `searchKey` must contain, each word anywhere, to match a search. */
export const searchWords = (search = ''): string[] => searchKey(search).split(' ').filter(Boolean);

export const compareNames = new Intl.Collator('fr', { numeric: true }).compare;
