import type { Instalment, PayMode } from './api/payments';
import { addDays, type Day } from './calendar';
import { sumOf } from './money';

const INSTALMENT_DAYS = [0, 30, 60, 90] as const;
const RETRY_AFTER_DAYS = 3;
const MAX_TRIES = 4;
const FAILURES_THAT_BLOCK = 2;

export type Debit = Pick<Instalment, 'dueDate' | 'amountCents'>;

/** An instalment, or the single debit of a deferred payment. */
export interface DebtPart extends Instalment {
  failedTries: number;
}

/** When the card is debited, and for how much. Empty unless the payment is deferred or split. */
export function debitsOf(mode: PayMode, amountCents: number, day: Day, deferDays = 0): Debit[] {
  if (mode === 'deferred') return [{ dueDate: addDays(day, deferDays), amountCents }];
  if (mode !== 'instalments4') return [];
  const remainder = amountCents % INSTALMENT_DAYS.length;
  const each = (amountCents - remainder) / INSTALMENT_DAYS.length;
  return INSTALMENT_DAYS.map(days => ({ dueDate: addDays(day, days), amountCents: days === 0 ? each + remainder : each }));
}

/** A new plan. What falls on the purchase day is taken at the till, and a part of nothing needs no debit. */
export const openParts = (debits: readonly Debit[], day: Day): DebtPart[] =>
  debits.map((debit, place) => ({
    index: place + 1,
    ...debit,
    status: debit.dueDate === day || debit.amountCents === 0 ? 'paid' : 'due',
    failedTries: 0,
  }));

export const isUnpaid = ({ status }: DebtPart): boolean => status === 'due' || status === 'failed';

export const isOverdue = (part: DebtPart, today: Day): boolean => part.status === 'failed' || (isUnpaid(part) && part.dueDate < today);

export const outstandingOf = (parts: readonly DebtPart[]): number => sumOf(parts, part => (isUnpaid(part) ? part.amountCents : 0));

export const overdueOf = (parts: readonly DebtPart[], today: Day): number =>
  sumOf(parts, part => (isOverdue(part, today) ? part.amountCents : 0));

/** The day of the part's next automatic debit. None once it is settled or its tries have run out. */
export const nextTryOf = (part: DebtPart): Day | undefined => (part.status === 'due' ? part.dueDate : part.retryDate);

export const afterPayment = ({ retryDate: _, ...part }: DebtPart): DebtPart => ({ ...part, status: 'paid' });

export function afterFailure({ retryDate: _, ...part }: DebtPart, today: Day): DebtPart {
  const failed: DebtPart = { ...part, status: 'failed', failedTries: part.failedTries + 1 };
  return failed.failedTries < MAX_TRIES ? { ...failed, retryDate: addDays(today, RETRY_AFTER_DAYS) } : failed;
}

/** Takes `cents` off what is not yet captured, the last part first. A part left with nothing is cancelled. */
export function shrinkParts(parts: readonly DebtPart[], cents: number): DebtPart[] {
  return parts.map((part, place) => {
    const takenCents = Math.min(part.amountCents, cents - outstandingOf(parts.slice(place + 1)));
    if (!isUnpaid(part) || takenCents <= 0) return part;
    if (takenCents < part.amountCents) return { ...part, amountCents: part.amountCents - takenCents };
    return { ...afterPayment(part), status: 'cancelled', amountCents: 0 };
  });
}

/** Whether deferred and instalment use is blocked, given every part of the shopper's debts. A block holds until no failed part is left. */
export function isCreditBlocked(parts: readonly DebtPart[], wasBlocked: boolean): boolean {
  const failedTries = sumOf(parts, part => (isUnpaid(part) ? part.failedTries : 0));
  return failedTries >= (wasBlocked ? 1 : FAILURES_THAT_BLOCK);
}
