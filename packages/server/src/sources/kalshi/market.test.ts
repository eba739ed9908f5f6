import { describe, expect, test } from 'vitest';

import { buildEvent, buildMarket, buildSettledMarket, KALSHI } from '../../../../../test/sources/kalshi';
import { collectListings, listOutcomes } from '../../../../../test/sources/mockServer';
import { openSourceOnMockServer } from '../../../../../test/sources/mockSource';

async function read(market) {
  const { source } = await openSourceOnMockServer(KALSHI, {
    '/events': { events: [buildEvent({ markets: [market] })] },
  });
  return listOutcomes(await collectListings(source.crawlOpen()))[0];
}

test('a market becomes a question under the title of its event', async () => {
  expect(await read(buildMarket())).toEqual({
    id: 'kalshi:RAIN-30MAR-T5',
    title: 'How much rain will Leeds get?',
    outcomeLabel: 'Over 5 mm',
    sideNames: null,
    status: 'open',
    yesPrice: 42,
    priceChange24h: 3,
    volume24h: 1201,
    totalVolume: 9000,
    closeTime: '2030-03-31T23:00:00.000Z',
    rulesText: 'Resolves Yes if more than 5 mm falls.',
    result: 'none',
    tradingEndedAt: null,
    settledAt: null,
    fetchedAt: '2030-03-10T12:00:00.000Z',
  });
});

describe('price', () => {
  const untraded = (fields) => buildMarket({ last_price_dollars: '0.0000', ...fields });

  test.each([
    ['is rounded from the text, not from a float', buildMarket({ last_price_dollars: '0.1450' }), 15],
    ['is the midpoint of a narrow book before any trade', untraded({ yes_ask_dollars: '0.5100' }), 46],
    ['is none when the book is wide and nothing has traded', untraded({ yes_ask_dollars: '0.5200' }), null],
    ['is none when a quote has no size behind it', untraded({ yes_bid_size_fp: '0.00' }), null],
    ['is not the 50 of an empty book', untraded({ yes_bid_dollars: '0.0000', yes_ask_dollars: '1.0000' }), null],
  ])('%s', async (_, market, yesPrice) => {
    expect(await read(market)).toMatchObject({ yesPrice });
  });

  test('has not moved when there was none a day ago', async () => {
    expect(await read(buildMarket({ previous_price_dollars: '0.0000' }))).toMatchObject({ priceChange24h: 0 });
  });

  test('moves by the difference of the rounded prices', async () => {
    const market = buildMarket({ last_price_dollars: '0.4240', previous_price_dollars: '0.4260' });
    expect(await read(market)).toMatchObject({ priceChange24h: -1 });
  });
});

describe('status', () => {
  test.each(['inactive', 'closed', 'determined', 'disputed', 'amended', 'something new'])(
    '%s is closed and has no result, whatever result is pending',
    async (status) => {
      expect(await read(buildSettledMarket({ status }))).toMatchObject({
        status: 'closed',
        result: 'none',
        settledAt: null,
        tradingEndedAt: null,
      });
    },
  );

  test.each([
    ['yes', 'settled', 'yes'],
    ['no', 'settled', 'no'],
    ['scalar', 'settled', 'void'],
    ['', 'closed', 'none'],
  ])('finalized as %j is %s with the result %s', async (given, status, result) => {
    expect(await read(buildSettledMarket({ result: given }))).toMatchObject({ status, result });
  });

  test('never follows from the close time', async () => {
    expect(await read(buildMarket({ close_time: '2020-01-01T00:00:00Z' }))).toMatchObject({ status: 'open' });
  });
});

describe('times', () => {
  test('trading on a settled market ended at its close', async () => {
    expect(await read(buildSettledMarket())).toMatchObject({
      tradingEndedAt: '2030-03-09T08:00:00.000Z',
      settledAt: '2030-03-09T09:30:00.123Z',
    });
  });

  test('trading cannot have ended after the settlement', async () => {
    const question = await read(buildSettledMarket({ close_time: '2031-01-01T00:00:00Z' }));
    expect(question.tradingEndedAt).toBe('2030-03-09T09:30:00.123Z');
  });

  test('the expiration time never stands in for a missing close time', async () => {
    const market = buildMarket({ close_time: undefined, expiration_time: '2030-04-07T00:00:00Z' });
    expect(await read(market)).toMatchObject({ closeTime: null });
  });
});

describe('words', () => {
  test('the rule is its parts in paragraphs, without the blank ones', async () => {
    const market = buildMarket({
      rules_primary: ' If it **rains**. ',
      rules_secondary: ' ',
      early_close_condition: 'May close early.',
    });
    expect(await read(market)).toMatchObject({ rulesText: 'If it rains.\n\nMay close early.' });
  });

  test('an unlabelled outcome is Yes, whatever its other subtitles say', async () => {
    const market = buildMarket({ yes_sub_title: ' ', subtitle: 'Wrong', no_sub_title: 'Also wrong' });
    expect(await read(market)).toMatchObject({ outcomeLabel: 'Yes', sideNames: null });
  });
});
