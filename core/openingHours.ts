import type { Weekday, WeekHours } from './api/stores';
import { dayOf, timeOf, weekdayOf } from './calendar';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export interface OpeningTime {
  day: Weekday;
  /** 0 is today in the store's zone. */
  inDays: number;
  time: string;
}

export type OpeningState =
  | { status: 'unknown' }
  /** A store that is open for the next 24 hours has no `closesAt`. */
  | { status: 'open'; closesAt?: string }
  /** A store that is closed all week has no `opens`. */
  | { status: 'closed'; opens?: OpeningTime };

interface StoreTimes {
  hours: WeekHours;
  timeZone: string;
}

const DAY_MINUTES = 24 * 60;

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const weekdayAt = (index: number): Weekday => WEEKDAYS[(index + 7) % 7] as Weekday;

/** From yesterday, whose hours may run past midnight, to this day next week; in minutes from today's midnight. */
const spansAround = (hours: WeekHours, dayIndex: number): (OpeningTime & { from: number; to: number; closesAt: string })[] =>
  Array.from({ length: 9 }, (_, index) => index - 1)
    .flatMap(inDays => {
      const day = weekdayAt(dayIndex + inDays);
      return (hours[day] ?? []).map(([time, closesAt]) => {
        const [open, close] = [minutesOf(time), minutesOf(closesAt)];
        const midnight = inDays * DAY_MINUTES;
        return { day, inDays, time, closesAt, from: midnight + open, to: midnight + close + (close <= open ? DAY_MINUTES : 0) };
      });
    })
    .sort((a, b) => a.from - b.from);

export const hasKnownHours = (hours: WeekHours): boolean => Object.keys(hours).length > 0;

export const storeWeekday = (timeZone: string, now: Date): Weekday => weekdayAt(weekdayOf(dayOf(now, timeZone)));

/** Today's `[open, close]` pairs: none when closed all day, undefined when the hours are unknown. */
export const hoursToday = ({ hours, timeZone }: StoreTimes, now: Date): [string, string][] | undefined =>
  hasKnownHours(hours) ? (hours[storeWeekday(timeZone, now)] ?? []) : undefined;

export const openingState = ({ hours, timeZone }: StoreTimes, now: Date): OpeningState => {
  if (!hasKnownHours(hours)) return { status: 'unknown' };
  const minutes = minutesOf(timeOf(now, timeZone));
  const [first, ...later] = spansAround(hours, weekdayOf(dayOf(now, timeZone))).filter(span => span.to > minutes);
  if (!first) return { status: 'closed' };
  if (first.from > minutes) return { status: 'closed', opens: { day: first.day, inDays: first.inDays, time: first.time } };
  const last = later.reduce((open, span) => (span.from <= open.to && span.to > open.to ? span : open), first);
  return last.to - minutes >= DAY_MINUTES ? { status: 'open' } : { status: 'open', closesAt: last.closesAt };
};
