import type { Day } from '@loyalty/core/calendar';
import { statement } from '../database/statement';
import type { OfferResultsTable } from '../database/tables/offers';

const SUMS = 'count(*) as activations, sum(uses) as uses, sum(discount_cents) as discount_cents, sum(kitty_cents) as kitty_cents';
const ENDED_BEFORE = 'offer_id in (select id from offers where valid_to < $2)';

/** Each offer may have two rows: the activations that are still held, and those that were removed. */
export const resultsOf = statement<[offerIds: string[]], OfferResultsTable>(`
  select offer_id, ${SUMS} from offer_activations where offer_id = any($1::uuid[]) group by offer_id
  union all
  select offer_id, activations, uses, discount_cents, kitty_cents from offer_results where offer_id = any($1::uuid[])`);

export const holdersOfEndedOffers = statement<[afterUserId: string, endedBefore: Day, limit: number], { userId: string }>(
  `select distinct user_id from offer_activations where user_id > $1 and ${ENDED_BEFORE} order by user_id limit $3`
);

const removal = (condition: string): string => `
  with removed as (delete from offer_activations where ${condition} returning offer_id, uses, discount_cents, kitty_cents)
  select offer_id, ${SUMS} from removed group by offer_id`;

export const removeEndedActivations = statement<[userIds: string[], endedBefore: Day], OfferResultsTable>(
  removal(`user_id = any($1::uuid[]) and ${ENDED_BEFORE}`)
);

export const removeActivationsOf = statement<[userId: string], OfferResultsTable>(removal('user_id = $1'));

/** In the order of the key, so that two of these cannot deadlock. */
export const addResults = statement<[results: string]>(`
  insert into offer_results
  select * from json_to_recordset($1::json)
    as removed ("offerId" uuid, activations bigint, uses bigint, "discountCents" bigint, "kittyCents" bigint)
  order by 1
  on conflict (offer_id) do update set
    activations = offer_results.activations + excluded.activations,
    uses = offer_results.uses + excluded.uses,
    discount_cents = offer_results.discount_cents + excluded.discount_cents,
    kitty_cents = offer_results.kitty_cents + excluded.kitty_cents`);
