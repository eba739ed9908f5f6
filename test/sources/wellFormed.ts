import assert from 'node:assert/strict';

import { depthSchema, pricePointSchema, questionSchema, tradeSchema } from '@foreword/domain/market';

// What must hold of anything that an adapter gives out, whatever it was given.

function assertOrdered(values, inOrder, message: string) {
  assert(
    values.every((value, i) => i === 0 || inOrder(values[i - 1], value)),
    message,
  );
}

export function assertListings(listings) {
  for (const { id: eventId, title: eventTitle, outcomes, ...shared } of listings) {
    assert(outcomes.length > 0, 'an event has no outcomes');
    for (const outcome of outcomes) {
      const question = questionSchema.parse({ ...shared, ...outcome, eventId, eventTitle, source: 'primary' });
      const settled = question.status === 'settled';
      assert.deepEqual(
        [question.result !== 'none', question.settledAt !== null, question.tradingEndedAt !== null],
        [settled, settled, settled],
      );
      const names = [question.title, question.outcomeLabel, eventTitle, question.seriesTitle];
      for (const name of names) assert.match(name, /^\S+( \S+)*$/);
      assert.doesNotMatch([...names, question.rulesText].join(), /\*\*\w.*\*\*|(kalshi|polymarket)\S*\.com/i);
    }
  }
}

export function assertDepth(depth) {
  const { yes, no } = depthSchema.parse(depth);
  for (const side of [yes, no]) assertOrdered(side, (a, b) => a.price > b.price, 'levels are not best first');
}

export function assertTrades({ items }) {
  tradeSchema.strict().array().parse(items);
  assert.equal(new Set(items.map(({ id }) => id)).size, items.length, 'trades share an id');
  assertOrdered(items, (a, b) => a.createdAt >= b.createdAt, 'trades are not newest first');
}

export function assertHistory({ items }) {
  pricePointSchema.array().parse(items);
  assertOrdered(items, (a, b) => a.at < b.at, 'points are not oldest first');
}
