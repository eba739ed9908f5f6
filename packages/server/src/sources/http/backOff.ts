import type { SourcePace } from '../pace';
import type { Lane } from './limiter';

import { memoize, random } from 'es-toolkit';

/** Sources fail the odd request while healthy, which is no reason to turn readers away. */
const FAILURES_FORGIVEN = 2;

export interface Route {
  host: string;
  lane: Lane;
}

interface Strain {
  failures: number;
  pausedUntil: number;
}

/**
 * How long a source is left alone. Throttling pauses the whole host. Other failures pause only their lane,
 * so that one broken call, or a made-up id that trips the source up, stops nothing else.
 */
export function createBackOff({ firstBackOff, longestBackOff, longestRetryAfter }: SourcePace) {
  const strainOn = memoize((_name: string): Strain => ({ failures: 0, pausedUntil: 0 }));
  const strainsOn = ({ host, lane }: Route) => [strainOn(host), strainOn(`${lane} ${host}`)] as const;
  const left = ({ pausedUntil }: Strain) => Math.max(0, pausedUntil - performance.now());

  function pause(strain: Strain, { forgiven = 0, atLeast = 0 }): void {
    // Requests that were already under way when a pause began don't lengthen the next.
    if (left(strain) === 0) strain.failures++;
    if (strain.failures <= forgiven) return;
    const wait = Math.min(firstBackOff * 2 ** Math.min(strain.failures - forgiven, 30), longestBackOff);
    strain.pausedUntil = performance.now() + Math.max(wait * random(0.5, 1), atLeast, left(strain));
  }

  return {
    remaining: (route: Route): number => Math.max(...strainsOn(route).map(left)),

    /** `retryAfter` is the wait that the host asked for: 0 if it is throttling us without naming one. */
    failed(route: Route, retryAfter?: number): void {
      const [onHost, onLane] = strainsOn(route);
      if (retryAfter === undefined) pause(onLane, { forgiven: FAILURES_FORGIVEN });
      else pause(onHost, { atLeast: Math.min(retryAfter, longestRetryAfter) });
    },

    succeeded(route: Route): void {
      for (const strain of strainsOn(route)) if (left(strain) === 0) strain.failures = 0;
    },

    reset: () => strainOn.cache.clear(),
  };
}
