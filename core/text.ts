const LIGATURES: Record<string, string> = { œ: 'oe', æ: 'ae' };

/** What a search compares: lower case, no accents, and single spaces where there was punctuation. */
export const searchKey = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæ]/g, ligature => LIGATURES[ligature]!)
    .replace(/[\s'’.,-]+/g, ' ')
    .trim();

/** What a name's `searchKey` must contain, each word anywhere, to match a search. */
export const searchWords = (search = ''): string[] => searchKey(search).split(' ').filter(Boolean);
