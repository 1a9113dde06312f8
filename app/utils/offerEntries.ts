import type { OfferState, RankedOffer } from '@loyalty/core/api/offers';
import type { Day } from '@loyalty/core/calendar';
import { offerStateOf } from '@loyalty/core/pricing/offerState';

/** A queued write. Only activations come several at a time. */
export interface OfferChange {
  offerIds: string[];
  active: boolean;
}

/** The server's offer is kept as it came, so that a card redraws only when one of these three changes. */
export interface OfferEntry {
  offer: RankedOffer;
  /** As it will be once the queue is sent. */
  state: OfferState;
  waiting: boolean;
}

/** The last wish for each offer that has one queued. */
export const wishesOf = (changes: readonly OfferChange[]): Map<string, boolean> =>
  new Map(changes.flatMap(({ offerIds, active }) => offerIds.map(id => [id, active] as const)));

/** `today` is given only offline, when the list may be days old; otherwise the server's word on dates stands. */
export function offerEntriesOf(
  offers: readonly RankedOffer[],
  changes: readonly OfferChange[],
  { stalled, today }: { stalled: boolean; today?: Day }
): OfferEntry[] {
  const wishes = wishesOf(changes);
  return offers.map(offer => {
    const known = today && offer.state !== 'expired' ? offerStateOf(offer, offer.activatedAt ? offer.uses : undefined, today) : offer.state;
    const wish = known === 'available' || known === 'activated' ? wishes.get(offer.id) : undefined;
    const state = wish === undefined ? known : wish ? 'activated' : 'available';
    return { offer, state, waiting: stalled && wish !== undefined };
  });
}

export const isRunning = ({ state }: OfferEntry): boolean => state !== 'expired' && state !== 'upcoming';
