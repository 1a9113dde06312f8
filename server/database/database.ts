import type { Kysely } from 'kysely';
import { shopperGone } from '../utils/refusal';
import { type Engine, lenderOf } from './engine';
import { kyselyOn, type Lender, LentQueries, type Queries } from './queries';
import { SharedTrips } from './sharedTrips';
import type { Call, RowsOf } from './statement';
import type { Tables } from './tables';
import { lockShopper, ShopperTransaction, transact, Transaction } from './transaction';

type ShopperWork<Reads, Result> = (tx: ShopperTransaction, reads: Reads) => Result | Promise<Result>;

/** The embedded engine has one connection: inside a transaction, use that transaction or `aside`, never this object's own queries. */
export class Database extends LentQueries {
  /** Reads of cached tables, safe inside `forShopper`. */
  readonly aside: Queries;
  readonly embedded: boolean;
  private readonly sharedReads = new SharedTrips(this);
  private readonly withClient: Lender;
  private readonly pooledKysely: Kysely<Tables>;

  constructor(readonly engine: Engine) {
    const withClient = lenderOf(engine.pool);
    super(withClient);
    this.withClient = withClient;
    this.pooledKysely = kyselyOn(engine.pool);
    this.aside = new LentQueries(engine.aside);
    this.embedded = engine.embedded;
  }

  override get kysely(): Kysely<Tables> {
    return this.pooledKysely;
  }

  /** Queries that are waiting for a connection. */
  get queued(): number {
    return this.engine.pool.waitingCount + this.sharedReads.backlog;
  }

  /** A read by key that shares its round trip with other requests' reads. Its values must be valid: they all fail together. */
  read<Row>(call: Call<Row>): Promise<Row[]> {
    return this.sharedReads.add(call);
  }

  transaction<Result>(work: (tx: Transaction) => Result | Promise<Result>): Promise<Result> {
    return this.withClient(client => transact(new Transaction(client), work));
  }

  /** Locks a shopper's row, then makes `reads`, all in the round trip of BEGIN. */
  forShopper<Result>(userId: string, work: ShopperWork<[], Result>): Promise<Result>;
  forShopper<const Calls extends readonly Call[], Result>(
    userId: string,
    reads: Calls,
    work: ShopperWork<RowsOf<Calls>, Result>
  ): Promise<Result>;
  forShopper<Result>(
    userId: string,
    ...rest: [ShopperWork<never, Result>] | [readonly Call[], ShopperWork<never, Result>]
  ): Promise<Result> {
    const [reads, work] = rest.length === 1 ? [[], rest[0]] : rest;
    return this.withClient(client =>
      transact(new ShopperTransaction(client), async tx => {
        const [[shopper], ...rows] = await tx.together(lockShopper(userId), ...reads);
        if (!shopper) throw shopperGone();
        tx.shopper = shopper;
        return work(tx, rows as never);
      })
    );
  }
}
