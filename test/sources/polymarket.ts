import { toInstant } from '@foreword/domain/time';
import { createPolymarket } from '@foreword/server/sources/polymarket/index';
import { NOW, QUICK_PACE } from './mockServer';

// Made-up records in Polymarket's format.

export const YES_TOKEN = '71'.repeat(38);
export const NO_TOKEN = '92'.repeat(38);

export const buildMarket = (fields = {}) => ({
  id: '501',
  version: 'v1',
  conditionId: '0xc0',
  question: 'Will the bridge open by June?',
  description: 'Resolves Yes if traffic crosses by 30 June.',
  groupItemTitle: '',
  outcomes: '["Yes", "No"]',
  outcomePrices: '["0.42", "0.58"]',
  clobTokenIds: JSON.stringify([YES_TOKEN, NO_TOKEN]),
  spread: 0.02,
  oneDayPriceChange: 0.03,
  volume24hr: 1200.5,
  volumeNum: 9000,
  active: true,
  archived: false,
  closed: false,
  acceptingOrders: true,
  endDate: '2030-06-30T12:00:00Z',
  ...fields,
});

export const buildSettledMarket = (fields = {}) =>
  buildMarket({
    closed: true,
    acceptingOrders: false,
    umaResolutionStatus: 'resolved',
    outcomePrices: '["1", "0"]',
    closedTime: '2030-03-09 07:30:39+00',
    ...fields,
  });

export const buildEvent = (fields = {}) => ({
  id: '50',
  slug: 'bridge',
  title: 'When will the bridge open?',
  endDate: '2030-12-31T12:00:00Z',
  volume: 9000,
  tags: [{ slug: 'politics' }],
  markets: [buildMarket()],
  ...fields,
});

/** A market as the market listing gives it: with its event inside, and that without tags. */
export const embedEvent = (market) => ({ events: [buildEvent({ markets: undefined, tags: undefined })], ...market });

export const buildTrade = (fields = {}) => ({
  proxy_wallet: '0xwallet',
  name: 'trader-name',
  pseudonym: 'Trader-Pseudonym',
  bio: 'trader-bio',
  profile_image: 'trader-image',
  transaction_hash: '0xtransaction',
  condition_id: '0xc0',
  token_id: YES_TOKEN,
  outcome_index: 0,
  side: 'BUY',
  size: 3,
  price: 0.42,
  timestamp: NOW / 1000 - 60,
  ...fields,
});

export const buildDataPage = (data, next_cursor = null) => ({ data, pagination: { next_cursor } });

export const POLYMARKET = {
  name: 'polymarket',
  question: { id: 'polymarket:501', status: 'open', yesPrice: 42, settledAt: null, fetchedAt: toInstant(NOW) },
  eventId: 'polymarket:50',
  seriesId: 'polymarket:7',
  open: (url: string, { clock = { now: () => NOW }, ...pace } = {}) =>
    createPolymarket({
      gammaUrl: url,
      clobUrl: `${url}/clob`,
      dataUrl: `${url}/data`,
      clock,
      pace: { ...QUICK_PACE, ...pace },
    }),
  routes: () => ({
    '/events/keyset': { events: [buildEvent()] },
    '/markets/keyset': { markets: [embedEvent(buildSettledMarket())] },
    '/clob/book': { bids: [{ price: '0.41', size: '10' }], asks: [{ price: '0.44', size: '12' }] },
    '/data/v2/trades': buildDataPage([buildTrade()]),
    '/data/v2/prices-history': buildDataPage([{ timestamp: NOW / 1000 - 3600, price: 0.4 }]),
    '/data/v2/resolutions': { data: [{ condition_id: '0xc0', status: 'resolved', payouts: [1_000_000, 0] }] },
  }),
};
