import { range } from 'es-toolkit';

import { DAY } from '@foreword/domain/time';
import { addMarket } from '../../dev/market/floor/model';

/** Kalshi events `E0`, `E1`…, each with one question `Q0`, `Q1`… and, unless `vary` says otherwise, its own series. */
export const numberedEvents =
  (count, vary = () => ({})) =>
  (now) =>
    range(count).map((n) => {
      const { seriesKey = `S${n}`, category = 'Politics', ...facts } = vary(n, now);
      const series = { key: seriesKey, title: `Series ${seriesKey}`, category };
      const event = { source: 'kalshi', key: `E${n}`, title: `Ballot ${n}`, category, series, markets: [] };
      const usual = { rule: 'Resolves Yes if it passes.', price: 50, volume: 1000 + n, scheduledClose: now + DAY };
      addMarket(event, { key: `Q${n}`, pricedAt: now, ...usual, ...facts });
      return event;
    });

export const settled = (at, result = 'yes') => ({ stage: 'settled', result, closedAt: at, settledAt: at });
