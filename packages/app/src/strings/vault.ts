import { formatCount, plural } from '../format/numbers';

export const vault = {
  subtitle: 'Settled questions, newest first',
  result: 'Result',
  anyResult: 'Any result',
  moreOutcomes: (count: number) => plural(count, 'more outcome'),
  tally: (results: { label: string; count: number }[]) =>
    results.map(({ label, count }) => `${results.length === 1 ? 'all' : formatCount(count)} ${label}`).join(', '),
  wholeEvent: 'See the whole event',
  empty: { title: 'Nothing has settled yet', body: 'Questions move here as they resolve, and stay for 90 days.' },
  noMatch: { title: 'Nothing settled matches', body: 'No question of the last 90 days fits these filters.' },
  clearFilters: 'Clear filters',
};
