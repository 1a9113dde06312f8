import type { UsesByOffer } from '@loyalty/core/pricing/offerState';
import { statement } from '../database/statement';

export interface ActivationRow {
  offerId: string;
  activatedAt: Date;
  usedAt: Date | null;
  uses: number;
  savedCents: number;
}

export interface OfferUsesRow {
  uses: UsesByOffer | null;
}

const COLUMNS =
  'offer_id, activated_at, ticket_times[cardinality(ticket_times)] as used_at, uses, discount_cents + kitty_cents as saved_cents';
const TICKET = 'unnest($2::uuid[], $3::bigint[], $4::bigint[]) as ticket (offer_id, discount_cents, kitty_cents)';
const GAVE = '(ticket.discount_cents + ticket.kitty_cents > 0)::integer';

export type TicketColumns = [offerIds: string[], discountCents: number[], kittyCents: number[]];

/** One row however many offers are activated, since the driver's cost is per row. */
export const offerUsesOf = statement<[userId: string], OfferUsesRow>(
  'select json_object_agg(offer_id, uses) as uses from offer_activations where user_id = $1'
);

export const activationsOf = statement<[userId: string], ActivationRow>(`select ${COLUMNS} from offer_activations where user_id = $1`);

export const activationsAmong = statement<[userId: string, offerIds: string[]], ActivationRow>(
  `select ${COLUMNS} from offer_activations where user_id = $1 and offer_id = any($2::uuid[])`
);

export const insertActivations = statement<[userId: string, offerIds: string[], now: Date]>(`
  insert into offer_activations (user_id, offer_id, activated_at)
  select $1::uuid, offer_id, $3::timestamptz from unnest($2::uuid[]) as offer_id on conflict do nothing`);

export const deleteActivation = statement<[userId: string, offerId: string]>(
  'delete from offer_activations where user_id = $1 and offer_id = $2'
);

export const addTicket = statement<[userId: string, ...TicketColumns, now: Date]>(`
  update offer_activations held set
    ticket_times = held.ticket_times || $5::timestamptz,
    uses = held.uses + ${GAVE},
    discount_cents = held.discount_cents + ticket.discount_cents,
    kitty_cents = held.kitty_cents + ticket.kitty_cents
  from ${TICKET} where held.user_id = $1 and held.offer_id = ticket.offer_id`);

/** A ticket that gave nothing may be older than the activation, so it never takes away the time of one that gave something. */
export const removeTicket = statement<[userId: string, ...TicketColumns]>(`
  update offer_activations held set
    ticket_times = trim_array(held.ticket_times, (cardinality(held.ticket_times) > held.uses - ${GAVE})::integer),
    uses = held.uses - ${GAVE},
    discount_cents = held.discount_cents - ticket.discount_cents,
    kitty_cents = held.kitty_cents - ticket.kitty_cents
  from ${TICKET} where held.user_id = $1 and held.offer_id = ticket.offer_id and held.uses >= ${GAVE}`);
