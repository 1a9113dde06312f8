import { sql } from 'kysely';
import type { ImportError } from '@loyalty/core/api/imports';
import { affected, analyze, listByLine, scratchTable, type Changes, type Stage } from './stage';

const NUMBER_HASH = `sha256(convert_to(staged.card_number, 'UTF8'))`;

/** Each staged row beside its card's holder, and beside what is remembered of its number. */
export const STAGED_CARDS = `staged left join holders using (card_number) left join credited_cards on number_hash = ${NUMBER_HASH}`;

/** In `STAGED_CARDS`: the card went with a deleted account, and nobody has linked it since. */
export const IS_ERASED = '(holders.user_id is null and erased is true)';

export const listErasedCards = (stage: Stage, column: string): Promise<ImportError[]> =>
  listByLine(
    stage,
    sql`select line, ${column}::text as "column", 'Left out, since this card went with a deleted account. Erase it from your files too' as message
      from ${sql.raw(STAGED_CARDS)} where ${sql.raw(IS_ERASED)}`
  );

const listUnblocks = (stage: Stage): Promise<ImportError[]> =>
  listByLine(
    stage,
    sql`select line, 'status' as "column", case when card_blocked_by_hand
        then 'This card stays blocked. Only "loyalty card unblock" lifts a block that was made by hand'
        else 'This row unblocks a card that an earlier file blocked' end as message
      from cards join users using (user_id) where users.card_status = 'blocked' and cards.card_status = 'active'`
  );

/** Each staged card's holder, in the scratch table `holders`. A lookup row alone proves nothing: its shopper must have the card. */
export const findHolders = async (stage: Stage): Promise<void> => {
  // OFFSET 0 has Citus read the lookup first; it cannot join the two tables, whose rows are on different shards.
  await scratchTable(
    stage,
    'holders',
    `as select users.card_number, users.user_id
     from (select * from card_lookup where card_number in (select card_number from staged) offset 0) found
       join users using (user_id, card_number)`
  );
  await analyze(stage, 'holders');
};

/** A card that nobody holds becomes a shopper with no e-mail. An opening balance is credited once for each number, ever. */
export const mergeCards = async (stage: Stage, now: Date): Promise<Changes> => {
  const status = 'case when card_blocked_by_hand then users.card_status else coalesce(cards.card_status, users.card_status) end';
  const hasEmails = stage.fields.some(field => field.name === 'card_email' && field.given);
  // Once a card is linked, the address that could claim it has no more use.
  const email = hasEmails ? 'case when users.email is null then cards.card_email else users.card_email end' : 'users.card_email';

  await findHolders(stage);
  await scratchTable(
    stage,
    'cards',
    `as select line, card_number, card_email, card_status, ${NUMBER_HASH} as number_hash,
       coalesce(holders.user_id, gen_random_uuid()) as user_id, holders.user_id is null as fresh,
       case when credited_cards.number_hash is null then balance else 0 end as credit
     from ${STAGED_CARDS} where not ${IS_ERASED}`
  );
  await analyze(stage, 'cards');
  const warnings = [...(await listErasedCards(stage, 'number')), ...(await listUnblocks(stage))];

  await affected(
    stage,
    `insert into card_lookup (card_number, user_id) select card_number, user_id from cards where fresh order by card_number
     on conflict (card_number) do update set user_id = excluded.user_id`
  );
  const added = await affected(
    stage,
    sql`insert into users (user_id, created_at, card_number, card_status, card_email, kitty_balance_cents)
      select user_id, ${now}, card_number, coalesce(card_status, 'active'), card_email, credit from cards where fresh order by user_id`
  );
  // Late in the transaction, since from here on these shoppers' sales wait for it.
  const changed = await affected(
    stage,
    `update users set card_status = ${status}, card_email = ${email}, kitty_balance_cents = kitty_balance_cents + cards.credit from cards
     where users.user_id = cards.user_id and not cards.fresh
       and (cards.credit > 0 or row(users.card_status, users.card_email) is distinct from row(${status}, ${email}))`
  );
  await affected(
    stage,
    sql`insert into kitty_entries (user_id, created_at, id, type, amount_cents, status, source_id, label)
      select user_id, ${now}, gen_random_uuid(), 'till_credit', credit, 'confirmed', 'opening_balance', ''
      from cards join users using (user_id) where credit > 0 order by user_id`
  );
  await affected(stage, 'insert into credited_cards select number_hash from cards where credit > 0 order by 1 on conflict do nothing');
  return { added, changed, warnings };
};
