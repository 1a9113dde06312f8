import { sql } from 'kysely';
import { findHolders, IS_ERASED, listErasedCards, STAGED_CARDS } from './cards';
import { affected, analyze, scratchTable, rejectRows, type Changes, type Rejection, type Stage } from './stage';

export const rejectStrayVouchers = async (stage: Stage): Promise<Rejection> => {
  await findHolders(stage);
  return rejectRows(
    stage,
    sql`select line, 'card', case when holders.user_id is null then 'No card has this number. Load the cards first'
        else 'This voucher was issued to another card, and cannot move. Give it a new code' end
      from ${sql.raw(STAGED_CARDS)} left join vouchers using (code)
      where (holders.user_id is null and not ${sql.raw(IS_ERASED)}) or vouchers.user_id <> holders.user_id`
  );
};

/** A code is issued once, ever, and a voucher that a sale has taken no longer changes. */
export const mergeVouchers = async (stage: Stage, now: Date): Promise<Changes> => {
  await scratchTable(
    stage,
    'edits',
    `as select holders.user_id, staged.code, staged.label, staged.value_cents, staged.expires_at, issued_vouchers.code is null as fresh
     from staged join holders using (card_number) left join issued_vouchers using (code)
       left join vouchers on vouchers.user_id = holders.user_id and vouchers.code = staged.code
     where issued_vouchers.code is null or (vouchers.sale_id is null
       and row(vouchers.label, vouchers.value_cents, vouchers.expires_at) <> row(staged.label, staged.value_cents, staged.expires_at))`
  );
  await analyze(stage, 'edits');
  const warnings = await listErasedCards(stage, 'card');
  // Takes each shopper's lock, as a sale does before it reads their vouchers.
  await affected(stage, 'update users set event_seq = event_seq where user_id in (select user_id from edits)');
  const changed = await affected(
    stage,
    `update vouchers set label = edits.label, value_cents = edits.value_cents, expires_at = edits.expires_at from edits
     where vouchers.user_id = edits.user_id and vouchers.code = edits.code and vouchers.sale_id is null`
  );
  const added = await affected(
    stage,
    sql`insert into vouchers (user_id, id, code, label, value_cents, expires_at, created_at)
      select user_id, gen_random_uuid(), code, label, value_cents, expires_at, ${now} from edits join users using (user_id) where fresh`
  );
  await affected(stage, 'insert into issued_vouchers select code from edits where fresh');
  return { added, changed, warnings };
};
