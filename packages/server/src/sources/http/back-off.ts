import type { SourcePace } from '../pace';

import { random } from 'es-toolkit';

/** Sources fail the odd request while healthy, which is no reason to keep every reader waiting. */
const FAILURES_FORGIVEN = 2;

/** How long one host is left alone after it has failed. */
export class BackOff {
  private failures = 0;
  private pauses = 0;
  private pausedUntil = 0;

  constructor(private readonly pace: SourcePace) {}

  get remaining(): number {
    return Math.max(0, this.pausedUntil - performance.now());
  }

  /** `retryAfter` is the wait that the host asked for: 0 if it is throttling us without naming one. */
  failed(retryAfter: number | undefined): void {
    this.failures++;
    if (retryAfter === undefined && this.failures <= FAILURES_FORGIVEN) return;

    // Requests that were already under way when a pause began don't lengthen the next.
    if (this.remaining === 0) this.pauses++;
    const { firstBackOff, longestBackOff, longestRetryAfter } = this.pace;
    const ours = Math.min(firstBackOff * 2 ** this.pauses, longestBackOff) * random(0.5, 1);
    const theirs = Math.min(retryAfter ?? 0, longestRetryAfter);
    this.pausedUntil = Math.max(this.pausedUntil, performance.now() + Math.max(ours, theirs));
  }

  succeeded(): void {
    this.failures = 0;
    if (this.remaining === 0) this.pauses = 0;
  }
}
