import { formatCompact } from '../format/numbers';

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** Hermes has no Intl.PluralRules. */
function formatOrdinal(rank: number) {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && ORDINAL_SUFFIXES[rank % 10]) || 'th'}`;
}

export const question = {
  title: 'Question',
  noCloseTime: 'No close time set',
  awaitingResult: 'Awaiting its result',
  awaitingResultSince: (when: string) => `Awaiting its result since ${when}`,
  settled: (when: string) => `Settled ${when}`,

  event: 'See its event',
  allOutcomes: (count: number) => (count === 2 ? 'Both outcomes' : `All ${count} outcomes`),
  rank: (rank: number, count: number) => `${formatOrdinal(rank)} of ${count} outcomes`,

  day: '24h',
  result: 'Result',
  lastPrice: 'Last price',
  yourReading: 'Your reading',
  traded: (volume: number) => `${volume === 0 ? 'None' : formatCompact(volume)} traded in 24h`,

  depth: { label: 'Depth', detail: 'Standing bids' },
  tape: { label: 'Tape', detail: 'Crossed today' },
  updated: (time: string) => `Updated ${time}`,

  rule: 'Resolution rule',
  noRule: 'The source gives no rule for this question.',
  expandRule: 'Read the full rule',
  collapseRule: 'Show less',
  credit: (source: string) => `Data from ${source}, for information only.`,

  openDossier: 'Open dossier',
  editDossier: 'Edit dossier',
};
