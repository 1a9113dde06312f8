import { sql } from 'kysely';
import type { Queries } from '../database/queries';
import { PLACEMENTS } from '../database/tables';

const SHOPPER_TABLES = Object.entries(PLACEMENTS).flatMap(([table, { kind }]) => (kind === 'perShopper' && table !== 'users' ? table : []));

/** The per-shopper tables, other than `users`, in which a shopper has rows. */
export const tablesWithRowsOf = async (q: Queries, userId: string): Promise<string[]> => {
  const probes = SHOPPER_TABLES.map(
    table => sql`(select ${sql.lit(table)} as name from ${sql.table(table)} where user_id = ${userId} limit 1)`
  );
  const { rows } = await sql<{ name: string }>`${sql.join(probes, sql` union all `)}`.execute(q.kysely);
  return SHOPPER_TABLES.filter(table => rows.some(row => row.name === table));
};

/** Last table first, since a table's foreign keys point at earlier ones. */
export const deleteShopperRows = async (q: Queries, userId: string): Promise<void> => {
  for (const table of [...(await tablesWithRowsOf(q, userId)).reverse(), 'users']) {
    await sql`delete from ${sql.table(table)} where user_id = ${userId}`.execute(q.kysely);
  }
};

/** Copies, since a sharded row cannot change its `user_id`. Where both shoppers have a row with the same key, the target's stays. */
export const copyShopperRows = async (q: Queries, table: string, fromUserId: string, toUserId: string): Promise<void> => {
  const name = sql.table(table);
  const { rows } = await sql<{ json: string }>`select to_jsonb(t)::text as json from ${name} t where user_id = ${fromUserId}`.execute(
    q.kysely
  );
  for (const { json } of rows) {
    const moved = JSON.stringify({ ...JSON.parse(json), user_id: toUserId });
    await sql`insert into ${name} select * from json_populate_record(null::${name}, ${moved}) on conflict do nothing`.execute(q.kysely);
  }
};
