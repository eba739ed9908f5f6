import type { Clock, Instant } from '@foreword/domain/time';
import type { SourcePace } from '../pace';
import type { SourceHealth } from '../source';
import type { Call } from './call';
import type { Lane } from './limiter';

import { setMaxListeners } from 'node:events';

import { delay, memoize } from 'es-toolkit';
import pRetry from 'p-retry';

import { SECOND, toInstant } from '@foreword/domain/time';
import { SourceUnavailable } from '../source';
import { BackOff } from './back-off';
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

/** The one way to a source: paced, coalesced, and backing off from each of its hosts separately. */
export function createClient(clock: Clock, pace: SourcePace) {
  const closing = new AbortController();
  const { signal } = closing;
  setMaxListeners(Infinity, signal);

  const transport = createTransport(clock, pace);
  const waitForTurn = createLimiter(pace, signal);
  const backOffFrom = memoize((_host: string) => new BackOff(pace));
  const underWay = new Map<string, Promise<unknown>>();
  const health: Pick<SourceHealth, 'state' | 'lastAnswerAt'> = { state: 'unasked', lastAnswerAt: null };

  const unavailable = (host: string, message: string, cause?: unknown) =>
    new SourceUnavailable(message, Math.max(1, Math.ceil(backOffFrom(host).remaining / SECOND)), { cause });

  /** Background work sits out a pause. A reader is told at once. */
  async function respectPause(host: string, lane: Lane): Promise<void> {
    while (backOffFrom(host).remaining > 0) {
      if (lane !== 'background') throw unavailable(host, 'The source is being left alone after a failure.');
      await delay(Math.min(backOffFrom(host).remaining, pace.firstBackOff), { signal });
    }
  }

  async function waitToSend(host: string, { lane, turn }: Ticket): Promise<void> {
    if (!turn) await respectPause(host, lane);
    await (turn ?? waitForTurn(lane));
    if (backOffFrom(host).remaining > 0) await waitToSend(host, { lane });
  }

  async function send<Body>({ host, url, answer }: Call<Body>, lane: Lane): Promise<Answer<Body>> {
    const backOff = backOffFrom(host);
    // Dated by its start, a slow answer never passes for newer than one that overtook it.
    const fetchedAt = toInstant(clock.now());
    try {
      const { status, json } = await transport.getJson(url);
      if (status !== 200) throw new RequestRefused(status);
      const body = answer.parse(json);
      backOff.succeeded();
      health.state = 'up';
      health.lastAnswerAt = fetchedAt;
      return { ...body, fetchedAt };
    } catch (error) {
      if (error instanceof RequestRefused) throw error;
      const retryAfter = error instanceof FailedStatus ? error.retryAfter : undefined;
      // A made-up id that trips the source up must not pause it for everyone.
      if (lane !== 'unconfirmed' || retryAfter !== undefined) backOff.failed(retryAfter);
      health.state = 'down';
      throw error;
    }
  }

  async function sendInTurn<Body>(call: Call<Body>, { lane, turn }: Ticket): Promise<Answer<Body>> {
    const attempt = async (number: number) => {
      await waitToSend(call.host, number === 1 ? { lane, turn } : { lane });
      return send(call, lane);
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
      throw error instanceof SourceUnavailable ? error : unavailable(call.host, describeFailure(error), error);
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
      backOffFrom.cache.clear();
      underWay.clear();
    },
    close: async () => {
      closing.abort();
      await transport.close();
    },
  };
}
