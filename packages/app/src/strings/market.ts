import { common } from './common';

export const market = {
  refresh: 'Refresh',
  outage: 'Market data could not be refreshed. Foreword will try again.',
  cannotRefresh: 'You are offline. Foreword will refresh when you reconnect.',

  lastUpdated: (why: string, when: string) => `${why} · Last updated ${when}`,
  stale: { offline: 'Offline', failed: 'Could not refresh', notFound: 'No longer listed' },

  offline: { title: 'No market data yet, connect to load.', body: 'Your dossiers work without a connection.' },
  failed: {
    title: 'Market data could not be loaded',
    body: 'The server is busy or out of reach. Your dossiers are not affected.',
  },
  notFound: { title: 'No longer listed', body: 'Its source has removed it. Go back to choose another.' },

  result: { ...common.status, ...common.side, void: 'Other' },
};
