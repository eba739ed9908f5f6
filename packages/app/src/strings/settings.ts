import { formatCount, plural } from '../format/numbers';

export const settings = {
  unsaved: 'That setting could not be stored. Free some space and try again.',

  marketData: 'Market data',
  refresh: 'Refresh interval',
  every: (minutes: number) => {
    if (minutes === 0) return 'Off';
    return minutes === 1 ? 'Every minute' : `Every ${minutes} minutes`;
  },
  refreshNote:
    'Only the screen in view refreshes, and only while Foreword is open. A screen also loads when you open it.',

  clearCache: 'Clear market cache',
  cacheEmpty: 'Empty',
  confirmClear: {
    title: 'Clear the market cache?',
    body: 'Your dossiers are not touched. Questions that you have already seen will need a connection to open again.',
    action: 'Clear cache',
  },
  cleared: 'Market cache cleared',
  notCleared: 'The cache could not be cleared. Try again.',

  server: {
    title: 'Server',
    address: 'Server address',
    example: 'foreword.example.org',
    about: 'Market data comes from this Foreword server. If you run your own, give its address here.',
    check: 'Check and use',
    checking: 'Checking…',
    useDefault: 'Use the built-in server',
    connected: (seriesCount: number) => `Connected. This server lists ${formatCount(seriesCount)} series.`,
    errors: {
      blank: 'Enter the server’s address.',
      malformed: 'That is not a web address. It should look like foreword.example.org.',
      hasPassword: 'Leave out the name and password: a Foreword server needs none.',
      unreachable: 'Nothing answered at that address. Check its spelling and your connection.',
      insecure: 'Foreword needs an encrypted connection. Use an address that starts with https://.',
      busy: 'The server is busy or still starting. Try again in a minute.',
      wrongServer: 'Something answered at that address, but it is not a Foreword server.',
    },
  },

  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },

  privacy: 'What is sent',
  neverSent: {
    label: 'Never your dossiers',
    detail:
      'Readings, notes, tags and clippings stay on this device, and out of its cloud backup, unless you export them. There is no account and no tracking.',
  },
  sentToServer: {
    label: 'To the server',
    detail:
      'The words that you search for and the ids of the questions that you open. To learn their results, also the ids of questions with a dossier. Foreword’s server logs none of these, nor your address.',
  },
  sentToCitations: {
    label: 'To a cited page',
    detail: 'An ordinary visit, and only when you open that citation.',
  },

  about: 'About',
  disclaimer: {
    label: 'For information only',
    detail: 'Market data can be late, incomplete or wrong. Nothing here is advice, and Foreword is for reading only.',
  },
  credit: {
    label: 'Sources',
    detail: 'Questions, prices and rules come from Kalshi and Polymarket. Foreword is not connected with either.',
  },
  version: 'Version',
  licences: 'Licences',
  licencesIntro: (count: number) => `Foreword is built on ${plural(count, 'font and library', 'fonts and libraries')}.`,
  licenceWithoutText: (licence: string) => `Published under the ${licence} licence, with no notice of its own.`,
};
