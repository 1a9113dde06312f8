import type { Queries } from './queries';
import type { Call } from './statement';

const READS_PER_TRIP = 100;
/** Thousands of long polls can wake at once; they must leave the pool to the tills. */
const TRIPS_AT_ONCE = 2;

interface Read {
  call: Call;
  resolve(rows: unknown[]): void;
  reject(error: unknown): void;
}

/** Gathers the reads of one turn of the event loop into one round trip. */
export class SharedReads {
  /** Reads that have no answer yet. */
  backlog = 0;
  private readonly waiting: Read[] = [];
  private trips = 0;

  constructor(private readonly db: Queries) {}

  add<Row>(call: Call<Row>): Promise<Row[]> {
    this.backlog += 1;
    return new Promise((resolve, reject) => {
      if (this.waiting.push({ call, resolve, reject } as Read) === 1) setImmediate(() => void this.send());
    });
  }

  private async send(): Promise<void> {
    if (this.trips === TRIPS_AT_ONCE) return;
    this.trips += 1;
    while (this.waiting.length > 0) {
      const reads = this.waiting.splice(0, READS_PER_TRIP);
      try {
        const results = await this.db.together(...reads.map(read => read.call));
        results.forEach((rows, index) => reads[index]?.resolve(rows));
      } catch (error) {
        for (const read of reads) read.reject(error);
      }
      this.backlog -= reads.length;
    }
    this.trips -= 1;
  }
}
