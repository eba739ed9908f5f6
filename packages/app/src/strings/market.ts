import { formatCompact } from '../format/numbers';
import { common } from './common';

export const market = {
  refresh: 'Refresh',
  outage: 'Market data could not be refreshed. Foreword will try again.',
  cannotRefresh: 'You are offline. Foreword will refresh when you reconnect.',

  lastUpdated: (why: string, when: string) => `${why} · Last updated ${when}`,
  stale: { offline: 'Offline', failed: 'Could not refresh', notFound: 'No longer listed', delayed: 'Out of date' },

  offline: { title: 'No market data yet, connect to load.', body: 'Your dossiers work without a connection.' },
  failed: {
    title: 'Market data could not be loaded',
    body: 'The server is busy or out of reach. Your dossiers are not affected.',
  },
  notFound: { title: 'No longer listed', body: 'Its source has removed it. Go back to choose another.' },

  restUnloaded: 'There is more, which will load once the server is in reach.',

  category: 'Category',
  /** A bare 0 beside a price reads as part of it. */
  noChange: '±0',
  closes: (...days: string[]) => `Closes ${days.join(' to ')}`,
  wasDueToClose: (...days: string[]) => `Was due to close ${days.join(' to ')}`,
  tradedToday: (volume: number) => `${formatCompact(volume)} traded today`,
  spoken: {
    price: (price: number | null) => (price === null ? 'no price' : `price ${price}`),
    change: (change: number) => `${change > 0 ? 'up' : 'down'} ${Math.abs(change)} in 24 hours`,
    reading: (reading: number) => `your reading ${reading}`,
  },
  result: { ...common.status, ...common.side, void: 'Other' },
};
