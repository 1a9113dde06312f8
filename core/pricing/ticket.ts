import type { ShopperOffer } from '../api/offers';
import type { Totals } from '../api/totals';
import type { Day } from '../calendar';

export interface TicketItem {
  id: string;
  ean: string;
  label: string;
  qty: number;
  unitCents: number;
  /** From the price list; 100 for a product that is not in it. */
  maxBenefitPct: number;
  grams?: number;
  /** A scale label, which stays a line of its own. Implied by `grams`. */
  weighed?: boolean;
}

export type TicketOffer = Pick<
  ShopperOffer,
  'id' | 'code' | 'title' | 'productEans' | 'discountType' | 'value' | 'validTo' | 'maxUnits' | 'state'
>;

export interface TicketVoucher {
  id: string;
  valueCents: number;
  expiresAt: Day;
}

export interface Ticket {
  /** Items of one product at one price become one line, which keeps the lowest of their ids. */
  items: readonly TicketItem[];
  /** Only `activated` ones apply. The others are reported, with the reason, when their product is on the ticket. */
  offers: readonly TicketOffer[];
  /** Those that the shopper chose and that are still available. */
  vouchers?: readonly TicketVoucher[];
  /** The balance, if the shopper chose to spend it. */
  kittyCents?: number;
  earnPct: number;
}

/** A line's part of the amounts that belong to the whole ticket, which a refund gives back or reverses. */
export interface LineShare {
  voucherCents: number;
  kittySpentCents: number;
  dueCents: number;
  kittyEarnedCents: number;
}

export interface PricedTicket {
  totals: Totals;
  /** One for each of `totals.lines`, in the same order. */
  shares: LineShare[];
  voucherIds: string[];
}

export const DEFAULT_EARN_PCT = 1;
