import type { RefundAmounts } from './api/receipts';
import { sumOf, unitsShare } from './money';

/** A receipt's line, as a refund sees it. */
export interface ReturnedLine {
  boughtQty: number;
  /** Units that earlier refunds took back. */
  returnedQty: number;
  /** Units coming back now. */
  qty: number;
  /** What the whole line cost after offers and vouchers, and what it earned. */
  paidCents: number;
  earnedCents: number;
}

interface RefundSources {
  tender: 'card' | 'till';
  /** What the receipt left to pay by card or at the till. */
  dueCents: number;
  /** The part of it that is not yet captured. */
  outstandingCents: number;
  earlier: readonly RefundAmounts[];
  /** What the kitty can give back today. */
  spendableCents: number;
}

export interface WorkedRefund extends RefundAmounts {
  /** Earnings taken back out of the kitty. */
  reversedCents: number;
}

/** The part of a whole line's amount that the units coming back carry. */
export const returnedShare = <Line extends ReturnedLine>(lines: readonly Line[], centsOf: (line: Line) => number): number =>
  sumOf(lines, line => unitsShare(centsOf(line), line.boughtQty, line.returnedQty, line.qty));

/** What a return is worth and where it goes: off the debt, then to the card or the till's tender, then to the kitty. */
export function workOutRefund(lines: readonly ReturnedLine[], sources: RefundSources): WorkedRefund {
  const paidCents = returnedShare(lines, line => line.paidCents);
  const earnedCents = returnedShare(lines, line => line.earnedCents);
  const reversedCents = Math.min(earnedCents, sources.spendableCents);
  const withheldCents = Math.min(earnedCents - reversedCents, paidCents);
  const refundCents = paidCents - withheldCents;

  const debtReducedCents = Math.min(refundCents, sources.outstandingCents);
  const givenBackCents = sumOf(sources.earlier, refund => refund.refundCents - refund.kittyCents);
  const tenderCents = Math.min(refundCents - debtReducedCents, sources.dueCents - sources.outstandingCents - givenBackCents);
  return {
    refundCents,
    debtReducedCents,
    cardCents: sources.tender === 'card' ? tenderCents : 0,
    kittyCents: refundCents - debtReducedCents - tenderCents,
    tillCents: sources.tender === 'till' ? tenderCents : 0,
    withheldCents,
    reversedCents,
  };
}
