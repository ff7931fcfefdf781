import type { Context } from '../context';
import { MINUTE } from '../time';

const FIRST_RETRY_MS = 400;
const LONGEST_RETRY_MS = 5 * MINUTE;

interface Job {
  failures: number;
  running?: Promise<void>;
  askedAgain?: boolean;
  retry?: NodeJS.Timeout;
}

/**
 * Runs one kind of job, never twice at once for an id, and retries with backoff until it returns.
 * The waits are timers, not stored times, so a clock that jumps cannot strand a job.
 */
export class JobRunner {
  private readonly jobs = new Map<string, Job>();

  constructor(
    private readonly context: Pick<Context, 'log' | 'stopping'>,
    private readonly name: string,
    private readonly work: (id: string) => Promise<void>,
  ) {}

  /** Runs the job now, or straight after its current run. */
  start(id: string): void {
    if (this.context.stopping.aborted) return;
    const job = this.jobs.get(id) ?? { failures: 0 };
    this.jobs.set(id, job);
    clearTimeout(job.retry);
    job.askedAgain = job.running !== undefined;
    job.running ??= this.attempt(id, job);
  }

  /** Resolves once the runs now under way have ended. */
  async idle(): Promise<void> {
    await Promise.all([...this.jobs.values()].map(({ running }) => running));
  }

  private async attempt(id: string, job: Job): Promise<void> {
    try {
      await this.work(id);
      job.failures = 0;
    } catch (err) {
      job.failures += 1;
      if (!this.context.stopping.aborted)
        this.context.log.warn({ err, failures: job.failures }, `${this.name} failed and will be tried again`);
    }
    job.running = undefined;
    if (job.askedAgain) return this.start(id);
    if (job.failures === 0) return void this.jobs.delete(id);
    const wait = Math.min(FIRST_RETRY_MS * 2 ** (job.failures - 1), LONGEST_RETRY_MS);
    job.retry = setTimeout(() => this.start(id), wait).unref();
  }
}
