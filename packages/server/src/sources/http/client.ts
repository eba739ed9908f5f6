import type { Clock, Instant } from '@foreword/domain/time';
import type { SourcePace } from '../pace';
import type { SourceHealth } from '../source';
import type { Route } from './backOff';
import type { Call } from './call';
import type { Lane } from './limiter';

import { setMaxListeners } from 'node:events';

import { delay } from 'es-toolkit';
import pRetry from 'p-retry';

import { SECOND, toInstant } from '@foreword/domain/time';
import { SourceUnavailable } from '../source';
import { createBackOff } from './backOff';
import { describeFailure, RequestRefused } from './failures';
import { createLimiter } from './limiter';
import { createTransport, FailedStatus } from './transport';

/** Where a request waits. A batch has done its waiting while it filled, and brings the turn that it was given. */
export interface Ticket {
  lane: Lane;
  turn?: Promise<void>;
}

export type Answer<Body> = Body & { fetchedAt: Instant };
export type Client = ReturnType<typeof createClient>;

/** The one way to a source: paced, coalesced, and backing off when it fails. */
export function createClient(clock: Clock, pace: SourcePace) {
  const closing = new AbortController();
  const { signal } = closing;
  setMaxListeners(Infinity, signal);

  const transport = createTransport(clock, pace);
  const waitForTurn = createLimiter(pace, signal);
  const backOff = createBackOff(pace);
  const underWay = new Map<string, Promise<unknown>>();
  const health: Pick<SourceHealth, 'state' | 'lastAnswerAt'> = { state: 'unasked', lastAnswerAt: null };

  const unavailable = (route: Route, message: string, cause?: unknown) =>
    new SourceUnavailable(message, Math.max(1, Math.ceil(backOff.remaining(route) / SECOND)), { cause });

  /** Background work sits out a pause, looking up now and then in case of a reset. A reader is told at once. */
  async function respectPause(route: Route): Promise<void> {
    while (backOff.remaining(route) > 0) {
      if (route.lane !== 'background') throw unavailable(route, 'The source is being left alone after a failure.');
      await delay(Math.min(backOff.remaining(route), pace.firstBackOff), { signal });
    }
  }

  async function waitToSend(route: Route, turn?: Promise<void>): Promise<void> {
    if (!turn) await respectPause(route);
    await (turn ?? waitForTurn(route.lane));
    if (backOff.remaining(route) > 0) await waitToSend(route);
  }

  async function send<Body>({ url, answer }: Call<Body>, route: Route): Promise<Answer<Body>> {
    // Dated by its start, a slow answer never passes for newer than one that overtook it.
    const fetchedAt = toInstant(clock.now());
    try {
      const { status, json } = await transport.getJson(url);
      if (status !== 200) throw new RequestRefused(status);
      const body = answer.parse(json);
      backOff.succeeded(route);
      health.state = 'up';
      health.lastAnswerAt = fetchedAt;
      return { ...body, fetchedAt };
    } catch (error) {
      // Readers may ask for what isn't there. When our own requests are refused, something is wrong.
      if (error instanceof RequestRefused && route.lane !== 'background') throw error;
      backOff.failed(route, error instanceof FailedStatus ? error.retryAfter : undefined);
      health.state = 'down';
      throw error;
    }
  }

  async function sendInTurn<Body>(call: Call<Body>, { lane, turn }: Ticket): Promise<Answer<Body>> {
    const route = { host: call.host, lane };
    const attempt = async (number: number) => {
      await waitToSend(route, number === 1 ? turn : undefined);
      return send(call, route);
    };
    try {
      return await pRetry(attempt, {
        retries: lane === 'background' ? pace.retries : 0,
        shouldRetry: ({ error }) => !(error instanceof RequestRefused),
        minTimeout: pace.firstBackOff,
        maxTimeout: pace.longestBackOff,
        randomize: true,
        signal,
      });
    } catch (error) {
      throw error instanceof SourceUnavailable ? error : unavailable(route, describeFailure(error), error);
    }
  }

  function get<Body>(call: Call<Body>, ticket: Ticket): Promise<Answer<Body>> {
    const key = `${ticket.lane} ${call.url}`;
    const shared = underWay.get(key) as Promise<Answer<Body>> | undefined;
    const answer = shared ?? sendInTurn(call, ticket).finally(() => underWay.delete(key));
    underWay.set(key, answer);
    return answer;
  }

  return {
    get,
    waitForTurn,
    health: () => ({ ...health }),
    reset: () => {
      backOff.reset();
      underWay.clear();
    },
    close: async () => {
      closing.abort();
      await transport.close();
    },
  };
}
