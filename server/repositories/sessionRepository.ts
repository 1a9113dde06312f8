import { statement } from '../database/statement';

/** `userId` keys the shopper's rows. `accountId` is the id that the API shows, which linking a card does not change. */
export interface SessionHolder {
  userId: string;
  accountId: string;
}

export const findSession = statement<[tokenHash: Buffer], SessionHolder & { lastUsedMs: number }>(
  'select user_id, account_id, (extract(epoch from last_used_at) * 1000)::bigint as last_used_ms from sessions where token_hash = $1'
);

export const insertSession = statement<[tokenHash: Buffer, userId: string, accountId: string, now: Date]>(
  'insert into sessions (token_hash, user_id, account_id, last_used_at) values ($1, $2, $3, $4)'
);

export const touchSession = statement<[tokenHash: Buffer, now: Date]>('update sessions set last_used_at = $2 where token_hash = $1');

export const deleteSession = statement<[tokenHash: Buffer]>('delete from sessions where token_hash = $1');

export const deleteSessionsOf = statement<[userId: string, exceptHash: Buffer | null]>(
  'delete from sessions where user_id = $1 and token_hash is distinct from $2'
);

export const moveSessions = statement<[fromUserId: string, toUserId: string]>('update sessions set user_id = $2 where user_id = $1');

export const deleteSessionsIdleSince = statement<[instant: Date]>('delete from sessions where last_used_at < $1');
