import { setTimeout as sleep } from 'node:timers/promises';
import type { Queries } from './queries';
import type { Call, RowsOf } from './statement';

const RIDERS_PER_TRIP = 100;
const GATHER_MS = 2;

interface Rider {
  calls: readonly Call[];
  resolve(results: unknown[][]): void;
  reject(error: unknown): void;
}

const keyOf = ({ calls: [call] }: Rider): string => `${call!.name} ${call!.values[0]}`;

/**
 * Gathers the calls made during one turn of the event loop, or during the trip before, into one round trip and so one commit. They are
 * reads, or writes of one row, keyed by their first value, that are safe to repeat and wait for no shopper's lock. Their values must be
 * valid: if one fails, all are reported as failed.
 */
export class SharedTrips {
  /** Callers that have no answer yet. */
  backlog = 0;
  private readonly waiting: Rider[] = [];
  private isAway = false;

  constructor(
    private readonly db: Queries,
    private readonly kind: 'reads' | 'writes',
    private readonly gatherMs = GATHER_MS
  ) {}

  async run<Row>(call: Call<Row>): Promise<Row[]> {
    return (await this.together(call))[0];
  }

  /** The calls run in this order. */
  together<const Calls extends readonly Call[]>(...calls: Calls): Promise<RowsOf<Calls>> {
    this.backlog += 1;
    return new Promise((resolve, reject) => {
      if (this.waiting.push({ calls, resolve, reject } as Rider) === 1) setImmediate(() => void this.send());
    });
  }

  private async send(): Promise<void> {
    if (this.isAway) return;
    this.isAway = true;
    while (this.waiting.length > 0) {
      const riders = this.waiting.splice(0, RIDERS_PER_TRIP);
      // Two trips that took the same two keys in opposite orders would deadlock.
      if (this.kind === 'writes') riders.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
      try {
        const results = await this.db.together(...riders.flatMap(rider => rider.calls));
        for (const rider of riders) rider.resolve(results.splice(0, rider.calls.length));
      } catch (error) {
        for (const rider of riders) rider.reject(error);
      }
      this.backlog -= riders.length;
      // A trip costs more than its calls, so a busy process lets the next one fill up. A lone caller never waits.
      const isBusy = riders.length + this.waiting.length > 1;
      if (isBusy && this.waiting.length < RIDERS_PER_TRIP) await sleep(this.gatherMs);
    }
    this.isAway = false;
  }
}
