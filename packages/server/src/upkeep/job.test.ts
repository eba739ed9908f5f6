import { delay } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createLog } from '../log';
import { Job } from './job';

const jobOf = (work) => new Job({ work, every: 1000, retryAfter: 10, log: createLog('silent') });

describe('a job', () => {
  beforeEach(() => void vi.useFakeTimers({ now: 0 }));
  afterEach(() => void vi.useRealTimers());

  it('retries less and less often, then returns to its usual interval', async () => {
    const starts = [];
    void jobOf(async () => {
      if (starts.push(Date.now()) <= 5) throw new Error('down');
    }).run();

    await vi.advanceTimersByTimeAsync(2000);
    expect(starts).toEqual([0, 10, 30, 70, 150, 230, 1230]);
  });

  it('abandons a run before starting another, and stays stopped once stopped', async () => {
    const endings = [];
    const job = jobOf(async (signal) => {
      await delay(100);
      endings.push([Date.now(), signal.aborted]);
    });

    void job.run();
    await vi.advanceTimersByTimeAsync(50);
    void job.run();
    await vi.advanceTimersByTimeAsync(500);
    await job.stop();
    await job.run();
    await vi.advanceTimersByTimeAsync(5000);

    expect(endings).toEqual([
      [100, true],
      [200, false],
    ]);
  });
});
