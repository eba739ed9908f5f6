import { range, sumBy, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { DAY, HOUR, MINUTE } from '@foreword/domain/time';
import { EVENTS, QUESTIONS, SERIES } from '../../dev/market/samples';
import { idsOf, startRig } from './rig';
import { numberedEvents, settled } from './stock';

describe('the lists', () => {
  it('lead from the categories to every open question of both sources', async () => {
    const { call, everyPage, get } = await startRig();
    const categories = await everyPage('categories');
    const each = async (parents, read) => (await Promise.all(parents.map(read))).flat();

    const series = await each(categories, ({ name }) => everyPage('series', { category: name }));
    const events = await each(series, ({ id }) => everyPage('events', { seriesId: id }));
    const questions = [];
    for (const { id, status } of events) {
      if (status === 'open') questions.push(...(await call('outcomes', { eventId: id })).items);
    }

    expect(series).toHaveLength(sumBy(categories, ({ seriesCount }) => seriesCount));
    expect(events.filter(({ status }) => status === 'open')).toHaveLength(sumBy(series, (one) => one.openEventCount));
    expect(idsOf(questions)).toEqual(expect.arrayContaining([QUESTIONS.fedCut, QUESTIONS.teams, QUESTIONS.unpriced]));
    expect(questions.length).toBeGreaterThan(0.95 * (await (await get('/health')).json()).questions.catalogue);
  });

  it('fill each section of the Lobby with different events', async () => {
    const { call } = await startRig();
    const { closingSoon, mostTraded, biggestMoves } = await call('lobby');

    for (const section of [closingSoon, mostTraded, biggestMoves]) {
      expect(uniq(section.map(({ eventId }) => eventId))).toHaveLength(10);
    }
    expect(biggestMoves[0].id).toBe(QUESTIONS.biggestMove);
  });

  it('rank the outcomes of an event by price, then the unpriced, then the settled', async () => {
    const { call } = await startRig();
    const fed = await call('outcomes', { eventId: EVENTS.fedMarch });
    const golf = await call('outcomes', { eventId: EVENTS.twoHundredOutcomes });

    expect(fed.items.map(({ yesPrice }) => yesPrice)).toEqual([62, 31, 5, 2, 1]);
    const kinds = golf.items.map(({ status, yesPrice }) => (status !== 'open' ? 2 : yesPrice === null ? 1 : 0));
    expect(kinds).toHaveLength(200);
    expect(kinds).toEqual(kinds.toSorted());
  });

  it("give a series' open events, soonest first, before its settled ones", async () => {
    const { call } = await startRig();
    const { items } = await call('events', { seriesId: SERIES.fed });
    const closes = items.filter(({ status }) => status === 'open').map(({ closeTime }) => closeTime);

    expect(uniq(items.map(({ status }) => status))).toEqual(['open', 'settled']);
    expect(closes).toEqual(closes.toSorted());
    expect(items.find(({ id }) => id === EVENTS.fedMarch)).toMatchObject({
      outcomeCount: 5,
      topOutcomes: [{ yesPrice: 62 }, { yesPrice: 31 }, { yesPrice: 5 }],
    });
  });

  it('find an event by a mistyped word of one outcome, and show that outcome first', async () => {
    const { call } = await startRig();
    const { items } = await call('search', { q: 'fed marc riase more' });

    expect(idsOf(items)).toEqual([EVENTS.fedMarch]);
    expect(items[0].topOutcomes[0].outcomeLabel).toMatch(/^Raise more/);
    expect((await call('search', { q: 'fed', category: 'Sport' })).items).toEqual([]);
  });

  it('filter the Vault by category and result, with void under "other"', async () => {
    const { everyPage } = await startRig();
    const others = await everyPage('vault', { result: 'other' });
    const lost = await everyPage('vault', { result: 'no', category: 'Politics' });

    expect(idsOf(others)).toContain(QUESTIONS.settledVoid);
    expect(uniq(others.map(({ result }) => result))).toEqual(['void']);
    expect(idsOf(lost)).toContain(QUESTIONS.settledNo);
    expect(uniq(lost.map(({ category, result }) => `${category} ${result}`))).toEqual(['Politics no']);
  });
});

describe('a cursor', () => {
  it.each([
    ['series', {}, 'S'],
    ['search', { q: 'ballot' }, 'E'],
  ])('of /%s repeats and skips nothing while refreshes reorder the list', async (name, input, letter) => {
    const { everyPage, exchange, server } = await startRig({ stock: numberedEvents(230) });
    let busiest = 230;
    const items = await everyPage(name, input, () => {
      exchange.command({ type: 'setPrice', id: `kalshi:Q${--busiest}`, price: null });
      return server.refresh();
    });

    expect(idsOf(items)).toEqual(range(229, -1, -1).map((n) => `kalshi:${letter}${n}`));
    expect((await everyPage(name, input))[0].id).toBe(`kalshi:${letter}${busiest - 1}`);
  });

  it('still works on a server that never issued it', async () => {
    const [first, second] = [
      await startRig({ stock: numberedEvents(130) }),
      await startRig({ stock: numberedEvents(130) }),
    ];
    const { nextCursor: cursor } = await first.call('series');

    expect(await second.call('series', { cursor })).toEqual(await first.call('series', { cursor }));
  });

  it('of the Vault repeats and skips nothing while more questions settle', async () => {
    const stock = numberedEvents(125, (n, now) => (n < 120 ? settled(now - (n + 1) * HOUR) : {}));
    const { everyPage, exchange, server } = await startRig({ stock });
    let next = 120;
    const items = await everyPage('vault', {}, () => {
      exchange.command({ type: 'settle', id: `kalshi:Q${next++}`, result: 'no' });
      return server.refresh();
    });

    expect(idsOf(items)).toEqual(range(120).map((n) => `kalshi:Q${n}`));
  });

  it("of a long series runs on from its open events to the source's settled ones", async () => {
    const stock = numberedEvents(50, (n, now) => ({
      seriesKey: 'DAILY',
      ...(n < 45 ? { scheduledClose: now + (n + 1) * DAY } : settled(now - n * MINUTE)),
    }));
    const { everyPage } = await startRig({ stock });

    expect(idsOf(await everyPage('events', { seriesId: 'kalshi:DAILY' }))).toEqual(
      range(50).map((n) => `kalshi:E${n}`),
    );
  });
});
