import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from './database';
import { statement } from './statement';
import { transact, Transaction } from './transaction';

const LEASE_MS = 100;
/** Timers fire a little early, and two machines' clocks tick at slightly different rates. */
const MARGIN_MS = 5;

const readVersion = statement<[name: string], { version: number }>('select version from cache_versions where name = $1');
const raiseVersion = statement<[name: string], { version: number }>(`
  insert into cache_versions (name, version) values ($1, 1)
  on conflict (name) do update set version = cache_versions.version + 1 returning version`);

/**
 * Lets each process keep tables in memory and still act as one. A reader trusts a version row for a short lease, counted from when
 * it asked; a writer raises the version and waits the lease out before it answers.
 */
export class VersionLease {
  private version = -1;
  private askedAt = -Infinity;
  private asking?: Promise<void>;

  constructor(
    private readonly db: Database,
    private readonly name: string
  ) {}

  async current(): Promise<number> {
    // No other process can write to an embedded database.
    if (this.db.embedded && this.version >= 0) return this.version;
    const calledAt = performance.now();
    while (calledAt - this.askedAt >= LEASE_MS) await this.ask();
    // Renewed ahead of time, so that a busy process never waits. If this fails, the next reader past the lease gets the error.
    if (calledAt - this.askedAt >= LEASE_MS / 2) this.ask().catch(() => {});
    return this.version;
  }

  /** A reader of what `load` gives, loaded again after each change. `load` must query through `db.aside`. */
  cache<Value>(load: (version: number) => Value | Promise<Value>): () => Promise<Value> {
    let held: { version: number; value: Promise<Value> } | undefined;
    return async () => {
      const version = await this.current();
      if (!held || held.version < version) {
        const loading = (held = { version, value: Promise.resolve(load(version)) });
        loading.value.catch(() => held === loading && (held = undefined));
      }
      return held.value;
    };
  }

  /** The only way to write what the caches hold. Writers of one lease take turns. In force in every process once it resolves. */
  async change<Result>(work: (tx: Transaction, version: number) => Result | Promise<Result>): Promise<Result> {
    const result = await this.db.engine.apart(client =>
      transact(new Transaction(client), async tx => {
        const { version } = (await tx.one(raiseVersion(this.name))) as { version: number };
        tx.afterCommit(() => this.learn(version));
        return work(tx, version);
      })
    );
    if (!this.db.embedded) await sleep(LEASE_MS + MARGIN_MS);
    return result;
  }

  private learn(version: number): void {
    this.version = Math.max(this.version, version);
  }

  private ask(): Promise<void> {
    const askedAt = performance.now();
    return (this.asking ??= this.db.aside
      .one(readVersion(this.name))
      .then(row => {
        this.learn(row?.version ?? 0);
        this.askedAt = askedAt;
      })
      .finally(() => (this.asking = undefined)));
  }
}
