import type { opening_hours as OpeningHours } from 'opening_hours';
import type { WeekHours } from '@loyalty/core/api/stores';
import { WEEKDAYS } from '@loyalty/core/openingHours';
import { CellFault, quoted } from '../faults';
import { remembered, type Cell } from './cell';

const DAY_MINUTES = 24 * 60;
const LONGEST_RULE = 255;

/**
 * Mondays of 2027, as [month, date], that start a week with no French public holiday and no change of clocks. The library
 * works in the process's own zone, so dates go in and come out as local ones.
 */
const ORDINARY_WEEKS = [
  [1, 18],
  [4, 12],
  [7, 19],
  [8, 2],
  [10, 11],
] as const;

/** Without a place the library refuses rules about holidays. */
const FRANCE = { lat: '48.85', lon: '2.35', address: { country_code: 'fr', state: 'Île-de-France' } } as never;
const GUESSES = new Set(['ambiguous_word', 'interpreted_as_year', 'nothing_useful', 'date_past', 'date_range_past', 'year_past']);

const clockTime = (minutes: number): string => [Math.floor(minutes / 60), minutes % 60].map(part => `${part}`.padStart(2, '0')).join(':');

const weekOf = (rule: OpeningHours, month: number, monday: number): WeekHours => {
  const week = WEEKDAYS.map((): [string, string][] => []);
  const minutesOf = (at: Date): number => (at.getDate() - monday) * DAY_MINUTES + at.getHours() * 60 + at.getMinutes();
  // A day either side shows where a night that crosses into or out of the week starts and ends.
  const spans = rule.getOpenIntervals(new Date(2027, month - 1, monday - 1), new Date(2027, month - 1, monday + 8));
  for (const [opens, closes, unsure] of spans) {
    if (unsure) throw new CellFault('It leaves in doubt when the store is open. Give plain days and times, with no comment or open end');
    const to = minutesOf(closes);
    for (let from = minutesOf(opens); from < to;) {
      const day = Math.floor(from / DAY_MINUTES);
      const midnight = day * DAY_MINUTES;
      const until = to - from < DAY_MINUTES ? to : midnight + DAY_MINUTES;
      week[day]?.push([clockTime(from - midnight), clockTime((until - midnight) % DAY_MINUTES || DAY_MINUTES)]);
      from = until;
    }
  }
  return Object.fromEntries(WEEKDAYS.map((day, index) => [day, week[index]]));
};

/** OpenStreetMap opening hours, as an ordinary week. The library is large, so it is loaded when stores are. */
export const weekHours = async (): Promise<Cell<WeekHours>> => {
  const { default: Rule } = await import('opening_hours');

  const read = (text: string): WeekHours => {
    const unreadable = new CellFault(`${quoted(text)} is not opening hours such as "Mo-Sa 08:30-20:00; Su 09:00-12:30"`);
    if (text.length > LONGEST_RULE) throw unreadable;
    try {
      const rule = new Rule(text, FRANCE);
      if (rule.getStructuredWarnings().some(warning => GUESSES.has(warning.type))) throw unreadable;
      const samples = rule.isWeekStable() ? ORDINARY_WEEKS.slice(0, 1) : ORDINARY_WEEKS;
      const [week = {}, ...others] = samples.map(([month, monday]) => weekOf(rule, month, monday));
      if (others.every(other => JSON.stringify(other) === JSON.stringify(week))) return week;
      throw new CellFault('These hours change through the year. Give the week now in force, and load the file again when it changes');
    } catch (fault) {
      // The library throws strings.
      throw fault instanceof CellFault ? fault : unreadable;
    }
  };

  return remembered({ type: 'jsonb', read });
};
