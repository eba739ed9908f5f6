import { plural } from '../format/numbers';

export const programmes = {
  subtitle: 'Every series, by category',
  search: 'Search series and questions',
  openEvents: (count: number) => (count === 0 ? 'No open events' : plural(count, 'open event')),
  allCategories: 'Show every category',
  noSeries: { title: 'No series here yet', body: 'The sources list none at the moment.' },

  noMatch: (words: string) => `Nothing matches “${words}”`,
  noMatchHint: 'Try fewer words, or the name of a person, place or team.',
  noMatchInCategory: (category: string) => `Only ${category} was searched.`,
  searchOffline: {
    title: 'Search needs a connection',
    body: 'Clear the search to browse the series that you have already seen.',
  },
  series: (title: string) => `Series: ${title}`,

  statusHeadings: { open: 'Open', closed: 'Awaiting a result', settled: 'Recently settled' },
  noEvents: { title: 'No events in this series', body: 'Nothing is open, and nothing has settled lately.' },
};
