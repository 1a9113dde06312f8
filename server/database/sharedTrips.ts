import type { Queries } from './queries';
import type { Call } from './statement';

const CALLS_PER_TRIP = 100;
/** Thousands of long polls can wake at once; they must leave the pool to the tills. */
const TRIPS_AT_ONCE = 2;

interface Rider {
  call: Call;
  resolve(rows: unknown[]): void;
  reject(error: unknown): void;
}

const keyOf = ({ call }: Rider): string => `${call.name} ${call.values[0]}`;

/**
 * Gathers the calls of one turn of the event loop into one round trip, and so one commit. They are reads, or writes of one
 * row, keyed by their first value, that are safe to repeat: if one fails, all are reported as failed.
 */
export class SharedTrips {
  /** Calls that have no answer yet. */
  backlog = 0;
  private readonly waiting: Rider[] = [];
  private trips = 0;

  constructor(
    private readonly db: Queries,
    private readonly kind: 'reads' | 'writes' = 'reads'
  ) {}

  add<Row>(call: Call<Row>): Promise<Row[]> {
    this.backlog += 1;
    return new Promise((resolve, reject) => {
      if (this.waiting.push({ call, resolve, reject } as Rider) === 1) setImmediate(() => void this.send());
    });
  }

  private async send(): Promise<void> {
    if (this.trips === TRIPS_AT_ONCE) return;
    this.trips += 1;
    while (this.waiting.length > 0) {
      const riders = this.waiting.splice(0, CALLS_PER_TRIP);
      // Two trips that took the same two keys in opposite orders would deadlock.
      if (this.kind === 'writes') riders.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
      try {
        const results = await this.db.together(...riders.map(rider => rider.call));
        results.forEach((rows, index) => riders[index]?.resolve(rows));
      } catch (error) {
        for (const rider of riders) rider.reject(error);
      }
      this.backlog -= riders.length;
    }
    this.trips -= 1;
  }
}
