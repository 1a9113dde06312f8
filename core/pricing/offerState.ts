import type { Offer, OfferState } from '../api/offers';
import type { OfferOutcome } from '../api/totals';
import { daysBetween, type Day } from '../calendar';
import type { TicketOffer } from './ticket';

/** How long an offer stays on the list, greyed, and is explained on receipts, after its last day. */
export const ENDED_OFFER_DAYS = 7;

/** Paid visits on which each activated offer gave something, by offer id. An offer that is not activated is absent. */
export type UsesByOffer = Readonly<Record<string, number | undefined>>;

export function offerStateOf(offer: Pick<Offer, 'validFrom' | 'validTo' | 'maxVisits'>, uses: number | undefined, day: Day): OfferState {
  if (uses !== undefined && uses >= offer.maxVisits) return 'used';
  if (day > offer.validTo) return 'expired';
  if (day < offer.validFrom) return 'upcoming';
  return uses === undefined ? 'available' : 'activated';
}

/** The offers worth pricing or explaining on `day`: the current ones, and activated ones that have just ended or not begun. */
export function ticketOffersOf(offers: Iterable<Offer>, usesByOffer: UsesByOffer, day: Day): TicketOffer[] {
  const found: TicketOffer[] = [];
  for (const offer of offers) {
    const { id, code, title, productEans, discountType, value, validFrom, validTo, maxUnits } = offer;
    const uses = usesByOffer[id];
    const state = offerStateOf(offer, uses, day);
    const current = validFrom <= day && day <= validTo;
    if (current || (uses !== undefined && state !== 'used' && daysBetween(validTo, day) <= ENDED_OFFER_DAYS)) {
      found.push({ id, code, title, productEans, discountType, value, validTo, maxUnits, state });
    }
  }
  return found;
}

/** Whether the offer was activated and in force, as opposed to merely reported. */
export const wasApplied = ({ reason }: Pick<OfferOutcome, 'reason'>): boolean =>
  reason !== 'not_activated' && reason !== 'already_used' && reason !== 'out_of_dates';
