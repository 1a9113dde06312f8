import { daySchema } from '@loyalty/core/api/common';
import { CellFault, quoted } from '../faults';
import { remembered, type Cell } from './cell';

/** Spreadsheets and databases add the first or the last moment of the day. Any other time, or a zone, might mean another day. */
const WHOLE_DAY = /[ T](0?0:00(:00(\.0+)?)?|23:59(:59)?)$/;
const YEAR_FIRST = /^(?<year>\d{4})([-/.])(?<month>\d\d?)\2(?<date>\d\d?)$/;
const DAY_FIRST = /^(?<date>\d\d?)([-/.])(?<month>\d\d?)\2(?<year>\d{4})$/;

const readDay = (text: string): string => {
  const bare = text.replace(WHOLE_DAY, '');
  const { year, month = '', date = '' } = (YEAR_FIRST.exec(bare) ?? DAY_FIRST.exec(bare))?.groups ?? {};
  if (!year) throw new CellFault(`${quoted(text)} is not a date. Write YYYY-MM-DD or DD/MM/YYYY, with all four digits of the year`);
  if (Number(month) > 12 && Number(date) <= 12) {
    const message = `${quoted(text)} has day and month swapped, so other dates in the file may too. Write YYYY-MM-DD or DD/MM/YYYY`;
    throw new CellFault(message, undefined, true);
  }
  const day = `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  if (!daySchema.safeParse(day).success || year < '1900') throw new CellFault(`${quoted(text)} is not a day of the calendar`);
  return day;
};

export const calendarDay = (): Cell<string> => remembered({ type: 'date', read: readDay });

export const checkPeriod = ({ validFrom, validTo }: { validFrom: string; validTo: string }): void => {
  if (validTo < validFrom) throw new CellFault(`It ends on ${validTo}, before it starts on ${validFrom}`, 'validTo');
};
