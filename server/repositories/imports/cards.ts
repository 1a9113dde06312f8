import { sql } from 'kysely';
import { affected, analyze, scratchTable, type Changes, type Stage } from './stage';

const NUMBER_HASH = `sha256(convert_to(staged.card_number, 'UTF8'))`;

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
  const given = (name: string): boolean => stage.fields.some(field => field.name === name && field.given);
  const status = given('card_status') ? 'cards.card_status' : 'users.card_status';
  // Once a card is linked, the address that could claim it has no more use.
  const email = given('card_email') ? 'case when users.email is null then cards.card_email else users.card_email end' : 'users.card_email';

  await findHolders(stage);
  await scratchTable(
    stage,
    'cards',
    `as select staged.card_number, card_email, card_status, ${NUMBER_HASH} as number_hash,
       coalesce(holders.user_id, gen_random_uuid()) as user_id, holders.user_id is null as fresh,
       case when credited_cards.number_hash is null then balance else 0 end as credit
     from staged left join holders on holders.card_number = staged.card_number
       left join credited_cards on credited_cards.number_hash = ${NUMBER_HASH}`
  );
  await analyze(stage, 'cards');

  await affected(
    stage,
    `insert into card_lookup (card_number, user_id) select card_number, user_id from cards where fresh order by card_number
     on conflict (card_number) do update set user_id = excluded.user_id`
  );
  const added = await affected(
    stage,
    sql`insert into users (user_id, created_at, card_number, card_status, card_email, kitty_balance_cents)
      select user_id, ${now}, card_number, card_status, card_email, credit from cards where fresh order by user_id`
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
  await affected(stage, 'insert into credited_cards select number_hash from cards where credit > 0 order by number_hash');
  return { added, changed };
};
