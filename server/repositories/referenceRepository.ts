import { sql } from 'kysely';
import type { Offer } from '@loyalty/core/api/offers';
import type { Queries } from '../database/queries';
import type { ProductFacts, StoreRecord } from '../database/tables/reference';

/** The `store_code` of a price that holds in every store without one of its own. */
export const EVERY_STORE = '';

/** A code as a double, then its cents as a 32-bit integer, both big-endian. */
export const PACKED_PRICE_BYTES = 12;

export const pricesPart = (storeCode: string): string => `prices:${storeCode}`;

export const readStamps = async ({ kysely }: Queries): Promise<Map<string, string>> =>
  new Map((await kysely.selectFrom('referenceStamps').selectAll().execute()).map(row => [row.part, row.stamp]));

export const renewStamps = async ({ kysely }: Queries, parts: string[]): Promise<void> => {
  await sql`insert into reference_stamps select unnest(${parts}::text[]), gen_random_uuid()
    on conflict (part) do update set stamp = excluded.stamp`.execute(kysely);
};

export const stagedStoreCodes = async ({ kysely }: Queries): Promise<string[]> =>
  (await sql<{ code: string }>`select distinct store_code as code from staged`.execute(kysely)).rows.map(row => row.code);

export const keepSelfScan = async ({ kysely }: Queries): Promise<void> => {
  await sql`update staged set self_scan = true from stores where stores.code = staged.code and stores.self_scan`.execute(kysely);
};

export const readStores = ({ kysely }: Queries): Promise<StoreRecord[]> =>
  kysely.selectFrom('stores').selectAll().orderBy('code').execute();

export const readOffers = ({ kysely }: Queries): Promise<Offer[]> =>
  kysely.selectFrom('offers').selectAll().orderBy('rank').orderBy('code').execute();

export interface ProductMark {
  version: number;
  ean: string;
}

/** In the order in which imports wrote them. */
export const readProductsAfter = (
  { kysely }: Queries,
  { version, ean }: ProductMark,
  limit: number
): Promise<(ProductFacts & ProductMark)[]> =>
  kysely
    .selectFrom('products')
    .selectAll()
    .where(sql<boolean>`(version, ean) > (${version}, ${ean})`)
    .orderBy('version')
    .orderBy('ean')
    .limit(limit)
    .execute();

/** One store's own prices by code, packed so that a million of them take 12 MB and no parsing. */
export const readPackedPrices = async ({ kysely }: Queries, storeCode: string): Promise<Buffer> => {
  const { rows } = await sql<{ packed: Buffer | null }>`
    select string_agg(float8send(ean::float8) || int4send(price_cents), ''::bytea order by ean) as packed
    from prices where store_code = ${storeCode}`.execute(kysely);
  return rows[0]?.packed ?? Buffer.alloc(0);
};
