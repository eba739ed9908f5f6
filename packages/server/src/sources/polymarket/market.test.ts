import { describe, expect, test } from 'vitest';

import { listOutcomes, listQuestionIds, status } from '../../../../../test/sources/mockServer';
import { openSourceOnMockServer } from '../../../../../test/sources/mockSource';
import {
  buildEvent,
  buildMarket,
  buildSettledMarket,
  embedEvent,
  POLYMARKET,
} from '../../../../../test/sources/polymarket';

const V2 = { version: 'v2', positionIds: ['11', '12'] };

async function read(market, resolution?) {
  const { source } = await openSourceOnMockServer(POLYMARKET, {
    '/markets/keyset': { markets: [embedEvent(market)] },
    '/data/v2/resolutions': { data: resolution ? [{ condition_id: '0xc0', status: 'resolved', ...resolution }] : [] },
  });
  return listOutcomes((await source.questions(['polymarket:501'], 'reader')).found)[0];
}

test('a market becomes a question, without its condition or tokens', async () => {
  expect(await read(buildMarket())).toEqual({
    id: 'polymarket:501',
    title: 'Will the bridge open by June?',
    outcomeLabel: 'Yes',
    sideNames: null,
    status: 'open',
    yesPrice: 42,
    priceChange24h: 3,
    volume24h: 1201,
    totalVolume: 9000,
    closeTime: '2030-06-30T12:00:00.000Z',
    rulesText: 'Resolves Yes if traffic crosses by 30 June.',
    result: 'none',
    tradingEndedAt: null,
    settledAt: null,
    fetchedAt: '2030-03-10T12:00:00.000Z',
  });
});

test.each([
  [
    'prices convert exactly, and never to minus zero',
    { outcomePrices: '["0.285", "0.715"]', oneDayPriceChange: -0.001 },
    { yesPrice: 29, priceChange24h: 0 },
  ],
  [
    'an absent change or volume is none',
    { oneDayPriceChange: undefined, volume24hr: undefined },
    { priceChange24h: 0, volume24h: 0 },
  ],
  ['a book ten points wide has a price', { spread: 0.4 - 0.3 }, { yesPrice: 42 }],
  ['a wider book has none', { spread: 0.101 }, { yesPrice: null }],
  [
    'an empty book is neither a price nor a void',
    { outcomePrices: '["0.5", "0.5"]', spread: 1, closed: true },
    { yesPrice: null, result: 'none' },
  ],
  [
    'a price that rounds to 100 is not a result',
    { outcomePrices: '["0.99995", "0.00005"]' },
    { yesPrice: 100, status: 'open' },
  ],
  [
    'a market is open past its end date, and though restricted',
    { endDate: '2020-01-01T00:00:00Z', restricted: true },
    { status: 'open' },
  ],
  ['a market that takes no orders is closed', { acceptingOrders: false }, { status: 'closed' }],
  [
    "the event's end date stands in for a missing one",
    { endDate: undefined },
    { closeTime: '2030-12-31T12:00:00.000Z' },
  ],
  [
    'without either there is no close time',
    { endDate: undefined, events: [buildEvent({ endDate: undefined })] },
    { closeTime: null },
  ],
  [
    'Yes is the first of two named sides',
    { outcomes: '["York", "Leeds"]' },
    { outcomeLabel: 'York', sideNames: { yes: 'York', no: 'Leeds' } },
  ],
  [
    "a rule loses the venue's addresses",
    { description: 'As at https://xtracker.polymarket.com.' },
    { rulesText: 'As at [link removed].' },
  ],
])('%s', async (_, fields, expected) => {
  expect(await read(buildMarket(fields))).toMatchObject(expected);
});

describe('settlement', () => {
  test.each([
    ['["1", "0"]', 'yes', 100],
    ['["0.000001", "0.999999"]', 'no', 0],
    ['["0.5", "0.5"]', 'void', 50],
  ])('at %s is %s, whatever the last trade was', async (outcomePrices, result, yesPrice) => {
    expect(await read(buildSettledMarket({ outcomePrices, lastTradePrice: 1 }))).toMatchObject({
      status: 'settled',
      result,
      yesPrice,
    });
  });

  test('dates from the close, not from the schedule or the last update', async () => {
    const market = buildSettledMarket({ updatedAt: '2030-03-10T00:00:00Z', umaEndDate: 'Early March' });
    const closed = '2030-03-09T07:30:39.000Z';
    expect(await read(market)).toMatchObject({ settledAt: closed, tradingEndedAt: closed });
  });

  test.each([
    { umaResolutionStatus: 'proposed' },
    { umaResolutionStatus: 'disputed' },
    { umaResolutionStatus: null, umaResolutionStatuses: '["resolved"]' },
    { closed: false },
    { ...V2, resolutionStatus: 'active' },
  ])('is not final with %j', async (fields) => {
    expect(await read(buildSettledMarket(fields))).toMatchObject({ status: 'closed', result: 'none', settledAt: null });
  });

  test.each([
    [{ outcomePrices: '["0.7", "0.3"]' }, [700_000, 300_000], 'void'],
    [{ outcomePrices: '["0", "0"]' }, [1_000_000, 0], 'yes'],
    [{ outcomePrices: '["0.5", "0.5"]', ...V2, resolutionStatus: 'resolved' }, [0, 1_000_000], 'no'],
    [{ umaResolutionStatus: 'settled' }, [0, 1_000_000], 'no'],
    [{ outcomePrices: '["0.7", "0.3"]' }, null, 'none'],
  ])('left in doubt by %j follows the payouts %j', async (fields, payouts, result) => {
    expect(await read(buildSettledMarket(fields), { payouts })).toMatchObject({ result });
  });

  test('without a close time dates from the resolution', async () => {
    const resolution = { payouts: [1_000_000, 0], resolved_at: '2030-03-08T00:00:00Z' };
    expect(await read(buildSettledMarket({ closedTime: undefined }), resolution)).toMatchObject({
      settledAt: '2030-03-08T00:00:00.000Z',
    });
  });

  test('that cannot be checked is not reported as withdrawn, and holds up no other', async () => {
    const markets = [buildSettledMarket({ outcomePrices: '["0.7", "0.3"]' }), buildSettledMarket({ id: '502' })].map(
      embedEvent,
    );
    const { source } = await openSourceOnMockServer(POLYMARKET, {
      '/markets/keyset': { markets },
      '/data/v2/resolutions': status(500),
    });
    const { found, missing } = await source.questions(['polymarket:501', 'polymarket:502'], 'reader');
    expect([listQuestionIds(found), missing]).toEqual([['polymarket:502'], []]);
  });
});
