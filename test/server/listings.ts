import { DAY, toInstant } from '@foreword/domain/time';

export const NOW = Date.parse('2027-01-13T15:20:00Z');

export const anOutcome = (key, facts = {}) => ({
  id: `kalshi:${key}`,
  title: 'Who wins?',
  outcomeLabel: key,
  sideNames: null,
  status: 'open',
  yesPrice: 50,
  priceChange24h: 0,
  volume24h: 5000,
  totalVolume: 5000,
  closeTime: toInstant(NOW + 30 * DAY),
  rulesText: `Resolves Yes if ${key} wins.`,
  result: 'none',
  tradingEndedAt: null,
  settledAt: null,
  fetchedAt: toInstant(NOW),
  ...facts,
});

export const aSettledOutcome = (key, at, facts = {}) =>
  anOutcome(key, {
    status: 'settled',
    result: 'yes',
    tradingEndedAt: toInstant(at),
    settledAt: toInstant(at),
    ...facts,
  });

export const aListing = (key, outcomes, facts = {}) => ({
  id: `kalshi:${key}`,
  title: 'Who wins?',
  seriesId: 'kalshi:RACES',
  seriesTitle: 'Races',
  category: 'Politics',
  exclusive: false,
  outcomes,
  ...facts,
});
