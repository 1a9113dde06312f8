import type { Language } from '@loyalty/core/api/accounts';
import type pg from 'pg';
import { sendBatch } from './batch';
import { LentQueries } from './queries';
import { type Call, type RowsOf, statement } from './statement';
import type { CheckoutState } from './tables/money';

const BEGIN = statement('begin')();
const COMMIT = statement('commit')();

/** What the lock on a shopper's row brings back with it. */
interface LockedShopper {
  readonly userId: string;
  readonly cardNumber: string | null;
  readonly cardStatus: 'active' | 'blocked';
  readonly language: Language;
  readonly pushOptIn: boolean;
  readonly useReceipts: boolean;
  kittyBalanceCents: number;
  kittyPendingCents: number;
  eventSeq: number;
  checkout: CheckoutState;
}

export const lockShopper = statement<[userId: string], LockedShopper>(`
  select user_id, card_number, card_status, language, push_opt_in, use_receipts, kitty_balance_cents, kitty_pending_cents, event_seq, checkout
  from users where user_id = $1 for no key update`);

const addToShopper = statement<[userId: string, balanceCents: number, events: number, checkout: string | null]>(`
  update users set kitty_balance_cents = kitty_balance_cents + $2, event_seq = event_seq + $3, checkout = coalesce($4, checkout)
  where user_id = $1`);

/** Statements wait here, BEGIN among them, until something needs an answer; then they all leave together. */
export class Transaction extends LentQueries {
  private waiting: Call[] = [BEGIN];
  private readonly whenCommitted: (() => void)[] = [];

  constructor(readonly client: pg.ClientBase) {
    super(async use => {
      if (this.waiting.length > 0) await this.together();
      return use(client);
    });
  }

  override async together<const Calls extends readonly Call[]>(...calls: Calls): Promise<RowsOf<Calls>> {
    const earlier = this.waiting;
    this.waiting = [];
    const results = await sendBatch(this.client, [...earlier, ...calls]);
    return results.slice(earlier.length) as RowsOf<Calls>;
  }

  /** Costs no round trip: it leaves with the next read or with COMMIT, and its error surfaces there. */
  write(call: Call): void {
    this.waiting.push(call);
  }

  afterCommit(action: () => void): void {
    this.whenCommitted.push(action);
  }

  async commit(): Promise<void> {
    await this.together(COMMIT);
    for (const action of this.whenCommitted) action();
  }
}

/** A transaction that holds one shopper's lock. Whatever it changes on their row becomes one update, sent with COMMIT. */
export class ShopperTransaction extends Transaction {
  shopper!: LockedShopper;
  private balanceChange = 0;
  private eventsAdded = 0;
  private checkoutChanged = false;

  addToKitty(balanceCents: number): void {
    this.shopper.kittyBalanceCents += balanceCents;
    this.balanceChange += balanceCents;
  }

  setCheckout(checkout: CheckoutState): void {
    this.shopper.checkout = checkout;
    this.checkoutChanged = true;
  }

  nextEventSeq(): number {
    this.eventsAdded += 1;
    return (this.shopper.eventSeq += 1);
  }

  override commit(): Promise<void> {
    const checkout = this.checkoutChanged ? JSON.stringify(this.shopper.checkout) : null;
    const changes = [this.balanceChange, this.eventsAdded, checkout] as const;
    if (changes.some(Boolean)) this.write(addToShopper(this.shopper.userId, ...changes));
    return super.commit();
  }
}

export const transact = async <Tx extends Transaction, Result>(tx: Tx, work: (tx: Tx) => Result | Promise<Result>): Promise<Result> => {
  try {
    const result = await work(tx);
    await tx.commit();
    return result;
  } catch (error) {
    // It fails only on a dead connection, whose transaction has gone with it.
    await tx.client.query('rollback').catch(() => {});
    throw error;
  }
};
