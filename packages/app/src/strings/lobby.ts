import { formatCount } from '../format/numbers';

export const lobby = {
  closingSoon: 'Closing soon',
  withinAWeek: 'Within 7 days',
  mostTraded: 'Most traded today',
  biggestMoves: 'Biggest moves',
  openDossiers: 'Your open dossiers',
  all: (count: number) => `All ${formatCount(count)}`,
  fewer: 'Fewer',
  none: {
    closingSoon: 'Nothing busy closes in the next 7 days.',
    mostTraded: 'Nothing has traded in the last 24 hours.',
    biggestMoves: 'No price has moved in the last 24 hours.',
    openDossiers: 'None open. Choose a question and write down where you disagree with the market.',
  },
};
