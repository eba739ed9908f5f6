import type { LadderLevel } from '@foreword/domain/ladder';

import { NEAR_POINTS } from '@foreword/domain/ladder';
import { formatCount } from '../format/numbers';
import { common } from './common';

export const depth = {
  title: 'Depth',

  empty: { title: 'No standing interest.', body: 'Levels will appear here as soon as either side has a bid.' },
  closed: { title: 'This question has closed', body: 'Nothing stands on either side while it awaits its result.' },
  settled: { title: 'This question has settled', body: 'Nothing stands on either side. Go back to see its result.' },

  bestBid: (side: string) => `Best ${side} bid`,
  spread: 'Spread',
  spreadUnderOne: '<1',

  axisTitle: 'Yes price',
  axisTag: ({ side, price, yesPrice }: LadderLevel) =>
    side === 'yes' ? String(price) : `${yesPrice} · ${common.side.no} ${price}`,
  curveSummary: (...sides: string[]) => `Depth curve. ${sides.join(' ')}`,
  sideSummary: (side: string, best: LadderLevel, deepest: LadderLevel) => {
    const prices = best === deepest ? `at ${best.price}` : `from ${best.price} down to ${deepest.price}`;
    return `${formatCount(deepest.total)} stands on ${side}, ${prices}.`;
  },

  /** Both sentences end with `yourReading`. */
  standsBetween: (total: number) => `${formatCount(total)} stands between the market and `,
  nothingBetween: 'Nothing stands between the market and ',
  yourReading: (reading: number) => `your reading of ${reading}.`,

  size: 'Size',
  bids: (side: string) => `${side} bids`,
  emptySide: (side: string) => `Nothing stands on ${side}.`,
  spokenLevel: (side: string, { price, size, total, averagePrice }: LadderLevel) =>
    `${side} ${price}, size ${formatCount(size)}. ` +
    `${formatCount(total)} at this price or better, average ${Math.round(averagePrice)}.`,

  selection: 'Selected level',
  noSelection: 'None',
  selectionHint: 'Touch a level for its total, or hold and drag.',
  clearSelection: 'Clear the selected level',
  orBetter: (side: string, price: number) => `${side} ${price} or better`,
  standing: ({ total, averagePrice }: LadderLevel) =>
    `${formatCount(total)} standing · average ${Math.round(averagePrice)}`,

  near: `Within ${NEAR_POINTS} points of best bid`,
  share: (side: string, percent: string) => `${side} ${percent}`,
  shareUnderOne: '<1%',
  shareOverNinetyNine: '>99%',
  spokenShares: (...sides: string[]) => `Within ${NEAR_POINTS} points of each best bid. ${sides.join(' ')}`,
  spokenShare: (side: string, total: number, percent: string) => `${side} ${formatCount(total)}, ${percent}.`,
};
