const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];

/** Hermes has no Intl.PluralRules. */
function ordinal(place: number) {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${(!isTeen && ORDINAL_ENDINGS[place % 10]) || 'th'}`;
}

export const question = {
  title: 'Question',
  closes: (when: string) => `Closes ${when}`,
  noCloseTime: 'No close time set',
  awaitingResult: 'Awaiting its result',
  settled: (when: string) => `Settled ${when}`,

  event: 'Its event',
  place: (place: number, count: number) =>
    count === 1 ? 'The only outcome' : `${ordinal(place)} of ${count} outcomes`,

  day: '24h',
  result: 'Result',
  lastPrice: 'Last price',
  yourReading: 'Your reading',
  traded: (count: string) => `${count} traded in 24h`,

  depth: { label: 'Depth', detail: 'Standing interest' },
  tape: { label: 'Tape', detail: 'Crossed today' },

  rule: 'Resolution rule',
  noRule: 'The source gives no rule for this question.',
  expandRule: 'Read the full rule',
  collapseRule: 'Show less',
  credit: (source: string) => `Data from ${source}, for information only.`,

  openDossier: 'Open dossier',
  editDossier: 'Edit dossier',
};
