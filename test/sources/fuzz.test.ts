import { noop } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY } from '@foreword/domain/time';
import { SourceUnavailable } from '@foreword/server/sources/source';
import { KALSHI } from './kalshi';
import { collectListings, NOW } from './mockServer';
import { openSourceOnMockServer } from './mockSource';
import { POLYMARKET } from './polymarket';
import { assertDepth, assertHistory, assertListings, assertTrades } from './wellFormed';

const oddValue = fc.oneof(
  fc.constantFrom(undefined, null, '', ' ', '<b></b>', '[]', '["", ""]', '__proto__', 'constructor', 'x'.repeat(300)),
  fc.constantFrom(0, -1, 1e-7, 1e21, '1e400', '-0.5', '1.5', '9999-12-31T23:59:59-23:00', '0000-01-01T00:00:00Z'),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const listPaths = (value, path = []) =>
  Object.entries(typeof value === 'object' && value !== null ? value : {}).flatMap(([key, inner]) => [
    [...path, key],
    ...listPaths(inner, [...path, key]),
  ]);

const checkUnlessUnavailable = (call, check) =>
  call.then(check, (error) => expect(error).toBeInstanceOf(SourceUnavailable));

test.each([KALSHI, POLYMARKET])(
  'whatever $name sends, a call gives sound records or says that it failed',
  async (venue) => {
    const { source, mockServer } = await openSourceOnMockServer(venue);
    const { question } = venue;
    const damage = fc.array(fc.tuple(fc.constantFrom(...listPaths(venue.routes())), oddValue), {
      minLength: 2,
      maxLength: 6,
    });

    await fc.assert(
      fc.asyncProperty(damage, async (changes) => {
        Object.assign(mockServer.routes, venue.routes());
        for (const [path, value] of changes) set(mockServer.routes, path, structuredClone(value));
        source.reset();

        await Promise.all([
          source.questions([question.id], 'reader').then(({ found }) => assertListings(found)),
          checkUnlessUnavailable(source.series(), noop),
          checkUnlessUnavailable(collectListings(source.crawlOpen()), assertListings),
          checkUnlessUnavailable(collectListings(source.crawlSettled(0)), assertListings),
          checkUnlessUnavailable(source.settledEvents(venue.seriesId), assertListings),
          checkUnlessUnavailable(source.event(venue.eventId), (event) => assertListings(event ? [event] : [])),
          checkUnlessUnavailable(source.depth(question), assertDepth),
          checkUnlessUnavailable(source.trades(question, { since: 0 }), assertTrades),
          checkUnlessUnavailable(source.history(question, { from: NOW - 7 * DAY, to: NOW }), assertHistory),
        ]);
      }),
      { seed: 1, numRuns: 120, unbiased: true },
    );
  },
);
