import { SECOND_MS } from '../utils/clock';
import type { Job } from '../utils/job';
import type { Log } from '../utils/log';

const DEFAULT_PAUSE_SECONDS = 5;

/** Runs each job on a timer of its own, so that one stuck on the provider delays no other. A job never overlaps itself in a process. */
export class Scheduler {
  private readonly runs = new Map<Job, Promise<number>>();
  private readonly timers = new Map<Job, NodeJS.Timeout>();
  private stopped = false;

  constructor(
    private readonly jobs: readonly Job[],
    private readonly log: Log
  ) {}

  start(): void {
    for (const job of this.jobs) this.runAfter(job, Math.random() * SECOND_MS);
  }

  /** Until nothing is due: one job's work can make another's fall due. */
  async runAll(): Promise<void> {
    for (let handled = 1; handled > 0;) {
      handled = 0;
      for (const job of this.jobs) handled += await this.drain(job);
    }
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.timers.forEach(timer => clearTimeout(timer));
    await Promise.allSettled(this.runs.values());
  }

  private runAfter(job: Job, ms: number): void {
    if (this.stopped) return;
    const run = async (): Promise<void> => {
      await this.drain(job).catch(err => this.log.error({ err, job: job.name }, 'a job failed'));
      this.runAfter(job, (job.everySeconds ?? DEFAULT_PAUSE_SECONDS) * SECOND_MS);
    };
    this.timers.set(job, setTimeout(run, ms));
  }

  private drain(job: Job): Promise<number> {
    const batches = async (): Promise<number> => {
      let total = 0;
      for (let handled = 1; handled > 0 && !this.stopped; total += handled) handled = await job.runDue();
      return total;
    };
    const run = (this.runs.get(job) ?? Promise.resolve(0)).then(batches, batches);
    this.runs.set(job, run);
    return run;
  }
}
