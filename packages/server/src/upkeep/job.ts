import type { Log } from '../log';

const MAX_DOUBLINGS = 3;

interface JobOptions {
  work: (signal: AbortSignal) => Promise<void>;
  /** The rest after a run that succeeded. */
  every: number;
  /** The rest after a run that failed. It doubles while runs keep failing. */
  retryAfter: number;
  log: Log;
}

/** Background work that repeats, never overlaps itself and never throws. */
export class Job {
  private controller = new AbortController();
  private running = Promise.resolve();
  private failures = 0;
  private isStopped = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: JobOptions) {}

  /** Abandons a run in progress and starts afresh. */
  run(): Promise<void> {
    if (this.isStopped) return this.running;
    this.abandon();
    const { signal } = (this.controller = new AbortController());
    return (this.running = this.running.then(() => this.attempt(signal)));
  }

  runIn(delay: number) {
    this.timer = setTimeout(() => void this.run(), delay);
  }

  stop(): Promise<void> {
    this.isStopped = true;
    this.abandon();
    return this.running;
  }

  private abandon() {
    clearTimeout(this.timer);
    this.controller.abort();
  }

  private async attempt(signal: AbortSignal) {
    const { work, every, retryAfter, log } = this.options;
    const start = performance.now();
    try {
      signal.throwIfAborted();
      await work(signal);
      signal.throwIfAborted();
      log.info({ ms: Math.round(performance.now() - start) }, 'Job finished');
      this.failures = 0;
      this.runIn(every);
    } catch (err) {
      if (signal.aborted) return;
      log.warn({ err }, 'Job failed');
      this.runIn(Math.min(retryAfter * 2 ** Math.min(this.failures++, MAX_DOUBLINGS), every));
    }
  }
}
