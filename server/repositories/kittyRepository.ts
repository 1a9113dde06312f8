import { randomUUID } from 'node:crypto';
import type { KittyEntry } from '@loyalty/core/api/kitty';
import { statement } from '../database/statement';
import type { KittyEntriesTable } from '../database/tables/money';
import type { ShopperTransaction } from '../database/transaction';
import { PAGE_LIMIT } from '../utils/paging';

export type KittyEntryRow = Omit<KittyEntriesTable, 'userId'>;
export type NewKittyEntry = Omit<KittyEntryRow, 'id' | 'status'>;
export type CashbackEntry = Omit<KittyEntryRow, 'id' | 'type'>;
type Status = KittyEntry['status'];

const COLUMNS = 'id, type, amount_cents, status, source_id, label, created_at';

const insertEntry = statement<
  [userId: string, id: string, type: string, amountCents: number, status: Status, sourceId: string, label: string, createdAt: Date]
>(`insert into kitty_entries (user_id, ${COLUMNS}) values ($1, $2, $3, $4, $5, $6, $7, $8)`);

export const cashbackEntryOf = statement<[userId: string, sourceId: string], KittyEntryRow>(
  `select ${COLUMNS} from kitty_entries where user_id = $1 and type = 'cashback' and source_id = $2`
);

const updateCashback = statement<[userId: string, sourceId: string, status: Status, amountCents: number]>(
  `update kitty_entries set status = $3, amount_cents = $4 where user_id = $1 and type = 'cashback' and source_id = $2`
);

export const kittyPage = statement<[userId: string, beforeAt: string, beforeId: string], KittyEntryRow>(`
  select ${COLUMNS} from kitty_entries where user_id = $1 and (created_at, id) < ($2, $3)
  order by created_at desc, id desc ${PAGE_LIMIT}`);

const count = (tx: ShopperTransaction, status: Status, cents: number): void =>
  tx.addToKitty(status === 'confirmed' ? cents : 0, status === 'pending' ? cents : 0);

/** Adds a confirmed entry and moves the balance with it. An entry of nothing is not kept. */
export function addKittyEntry(tx: ShopperTransaction, { type, amountCents, sourceId, label, createdAt }: NewKittyEntry): void {
  if (amountCents === 0) return;
  tx.write(insertEntry(tx.shopper.userId, randomUUID(), type, amountCents, 'confirmed', sourceId, label, createdAt));
  count(tx, 'confirmed', amountCents);
}

/** Adds or replaces the one entry of a cashback order. `old` is what `cashbackEntryOf` gave in this transaction. */
export function putCashbackEntry(tx: ShopperTransaction, entry: CashbackEntry, old: KittyEntryRow | undefined): void {
  const { userId } = tx.shopper;
  const { amountCents, status, sourceId, label, createdAt } = entry;
  if (old) {
    tx.write(updateCashback(userId, sourceId, status, amountCents));
    count(tx, old.status, -old.amountCents);
  } else {
    tx.write(insertEntry(userId, randomUUID(), 'cashback', amountCents, status, sourceId, label, createdAt));
  }
  count(tx, status, amountCents);
}
