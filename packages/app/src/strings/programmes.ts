import { formatCount, plural } from '../format/numbers';

export const programmes = {
  subtitle: 'Every series, by category',
  search: 'Search series and questions',
  openEvents: (count: number) => (count === 0 ? 'No open events' : plural(count, 'open event')),
  allCategories: 'Show every category',
  noSeries: { title: 'No series here yet', body: 'The sources list none at the moment.' },

  noMatch: (words: string) => `Nothing matches “${words}”`,
  noMatchHint: 'Try fewer words, or the name of a person, place or team.',
  noMatchInCategory: (category: string) => `Only ${category} was searched.`,
  searchOffline: { title: 'Search needs a connection', body: 'The series that you have already seen are still here.' },
  series: (title: string) => `Series: ${title}`,

  shelves: { open: 'Open', closed: 'Awaiting a result', settled: 'Recently settled' },
  closed: (day: string) => `Closed ${day}`,
  allOutcomes: (count: number) => `All ${formatCount(count)} outcomes`,
  noEvents: { title: 'No events in this series', body: 'Nothing is open, and nothing has settled lately.' },
};
