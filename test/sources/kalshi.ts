import { toInstant } from '@foreword/domain/time';
import { createKalshi } from '@foreword/server/sources/kalshi/index';
import { NOW, QUICK_PACE } from './mockServer';

// Made-up records in Kalshi's format.

export const buildSeries = (fields = {}) => ({
  ticker: 'KXRAIN',
  title: 'Rain in Leeds',
  category: 'Climate and Weather',
  ...fields,
});

export const buildMarket = (fields = {}) => ({
  ticker: 'RAIN-30MAR-T5',
  event_ticker: 'RAIN-30MAR',
  title: 'Will more than 5 mm fall?',
  yes_sub_title: 'Over 5 mm',
  status: 'active',
  result: '',
  last_price_dollars: '0.4200',
  previous_price_dollars: '0.3900',
  yes_bid_dollars: '0.4100',
  yes_ask_dollars: '0.4400',
  yes_bid_size_fp: '10.00',
  yes_ask_size_fp: '12.00',
  volume_24h_fp: '1200.50',
  volume_fp: '9000.00',
  close_time: '2030-03-31T23:00:00Z',
  rules_primary: 'Resolves Yes if more than 5 mm falls.',
  rules_secondary: '',
  ...fields,
});

export const buildSettledMarket = (fields = {}) =>
  buildMarket({
    status: 'finalized',
    result: 'yes',
    close_time: '2030-03-09T08:00:00Z',
    settlement_ts: '2030-03-09T09:30:00.123456Z',
    ...fields,
  });

export const buildEvent = (fields = {}) => ({
  event_ticker: 'RAIN-30MAR',
  series_ticker: 'KXRAIN',
  title: 'How much rain will Leeds get?',
  sub_title: '',
  mutually_exclusive: false,
  markets: [buildMarket()],
  ...fields,
});

export const buildBook = (yes = [], no = [], ticker = 'RAIN-30MAR-T5') => ({
  ticker,
  orderbook_fp: { yes_dollars: yes, no_dollars: no },
});

export const buildTrade = (fields = {}) => ({
  trade_id: 't1',
  ticker: 'RAIN-30MAR-T5',
  taker_outcome_side: 'yes',
  yes_price_dollars: '0.4200',
  no_price_dollars: '0.5800',
  count_fp: '3.00',
  created_time: '2030-03-10T11:00:00Z',
  ...fields,
});

export const buildCandle = (end: number, price) => ({ end_period_ts: end / 1000, price });

export const KALSHI = {
  name: 'kalshi',
  question: { id: 'kalshi:RAIN-30MAR-T5', status: 'open', yesPrice: 42, settledAt: null, fetchedAt: toInstant(NOW) },
  eventId: 'kalshi:RAIN-30MAR',
  seriesId: 'kalshi:KXRAIN',
  open: (url: string, { clock = { now: () => NOW }, ...pace } = {}) =>
    createKalshi({ url, clock, pace: { ...QUICK_PACE, ...pace } }),
  routes: () => ({
    '/series': { series: [buildSeries()] },
    '/events': { events: [buildEvent()], cursor: '' },
    '/events/RAIN-30MAR': { event: buildEvent() },
    '/markets': { markets: [buildSettledMarket()], cursor: '' },
    '/markets/orderbooks': { orderbooks: [buildBook([['0.4100', '10.00']], [['0.5600', '12.00']])] },
    '/markets/trades': { trades: [buildTrade()], cursor: '' },
    '/markets/candlesticks': {
      markets: [{ candlesticks: [buildCandle(NOW - 3_600_000, { close_dollars: '0.4000' })] }],
    },
    '/historical/cutoff': { market_settled_ts: '2030-01-09T00:00:00Z' },
    '/historical/markets': { markets: [], cursor: '' },
  }),
};
