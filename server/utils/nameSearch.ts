import { searchKey } from '@loyalty/core/text';

/** What a name's `searchKey` must contain, each word anywhere, to match a search. */
export const searchWords = (search = ''): string[] => searchKey(search).split(' ').filter(Boolean);

export const compareNames = new Intl.Collator('fr', { numeric: true }).compare;

/** Looks no further than it must. */
export const firstMatches = <Item>(items: readonly Item[], matches: (item: Item) => boolean, count: number): Item[] => {
  const found: Item[] = [];
  for (const item of items) if (matches(item) && found.push(item) === count) break;
  return found;
};
