import type { ShopperTransaction } from '../../database/shopperTransaction';

type Hook = (tx: ShopperTransaction) => void | Promise<void>;

/** What other domains do, under the shopper's lock, when something happens to the account. */
export interface ShopperHooks {
  /** One or more of the shopper's phones was signed out. */
  signedOut?: Hook;
  /** The account is being deleted: refuse by throwing, or keep or clear what is needed. Per-shopper rows are deleted afterwards. */
  erase?: Hook;
  /** The account's rows are about to move onto a linked card's row: point any lookups at it. */
  moving?(tx: ShopperTransaction, toUserId: string): void | Promise<void>;
}
