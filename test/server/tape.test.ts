import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { DAY, MINUTE, toInstant } from '@foreword/domain/time';
import { QUESTIONS } from '../../dev/market/samples';
import { idsOf, startRig } from './rig';

describe.each([QUESTIONS.fedCut, QUESTIONS.tradeDeal])('the tape of %s', (id) => {
  it("starts at the reader's midnight, or else a day ago", async () => {
    const { clock, everyPage } = await startRig();
    const midnight = '2027-01-13T00:00:00-08:00';
    const day = await everyPage('trades', { id });
    const today = await everyPage('trades', { id, since: midnight });

    expect(today).toEqual(day.filter(({ createdAt }) => createdAt >= toInstant(new Date(midnight))));
    expect(today.length).toBeLessThan(day.length);
    expect(day.at(-1).createdAt >= toInstant(clock.now() - DAY)).toBe(true);
  });

  it('treats empty side and cursor parameters as absent', async () => {
    const { get, call } = await startRig();

    const response = await get(`/questions/${id}/trades?side=&cursor=`);

    expect(await response.json()).toEqual(await call('trades', { id }));
  });

  it.each([undefined, 'no'])('has no repeat and no gap while trades arrive (side: %s)', async (side) => {
    const { clock, everyPage, exchange } = await startRig();
    exchange.command({ type: 'clearTrades', id });
    exchange.command({ type: 'addTrades', id, count: 1500 });

    const trades = await everyPage('trades', { id, side }, () => {
      clock.advance(MINUTE);
      exchange.command({ type: 'addTrades', id, count: 37 });
    });

    expect(trades).toHaveLength(side ? 750 : 1500);
    expect(uniq(idsOf(trades))).toHaveLength(trades.length);
    expect(uniq(trades.map((trade) => trade.side)).sort()).toEqual(side ? [side] : ['no', 'yes']);
  });

  it('looks past source pages that the filter empties', async () => {
    const { call, exchange } = await startRig();
    exchange.command({ type: 'clearTrades', id });
    exchange.command({ type: 'addTrades', id, count: 3, side: 'no' });
    exchange.command({ type: 'addTrades', id, count: 450, side: 'yes' });

    expect(await call('trades', { id, side: 'no' })).toMatchObject({ items: { length: 3 }, nextCursor: null });
    expect(exchange.requestCount('/trades')).toBeGreaterThan(1);
  });

  it('stops looking after five source pages, with a cursor to go on from', async () => {
    const { call, everyPage, exchange } = await startRig();
    exchange.command({ type: 'clearTrades', id });
    exchange.command({ type: 'addTrades', id, count: 3, side: 'no' });
    exchange.command({ type: 'addTrades', id, count: 3000, side: 'yes' });

    const { items, nextCursor: cursor } = await call('trades', { id, side: 'no' });

    expect([items, exchange.requestCount('/trades')]).toEqual([[], 5]);
    expect(await everyPage('trades', { id, side: 'no', cursor })).toHaveLength(3);
  });

  it('is read once for both sides and for readers in different time zones', async () => {
    const { call, exchange } = await startRig();
    await call('trades', { id, since: '2027-01-13T00:00:00-05:00', side: 'yes' });
    await call('trades', { id, since: '2027-01-13T00:00:00-08:00', side: 'no' });

    expect(exchange.requestCount('/trades')).toBe(1);
  });
});
