import type { Ladder } from '@foreword/domain/ladder';
import type { Side, SideNames } from '@foreword/domain/market';

import { formatCompact, formatCount, formatPercent, formatPrice } from '../../format/numbers';
import { formatSide } from '../../format/question';
import { depth as words } from '../../strings/depth';

export const SIDES = ['yes', 'no'] as const;

export const formatSpread = (spread: number | null): string =>
  spread === 0 ? words.spreadUnderOne : formatPrice(spread);

/** Writes `size` in full if that takes at most `maxLength` characters, and otherwise in compact notation. */
export function formatSize(size: number, maxLength: number): string {
  const fullText = formatCount(size);
  return fullText.length <= maxLength ? fullText : formatCompact(size);
}

/** Returns percentages that sum to 100. Only a total of 0 is written as 0%. */
export function formatShares(totals: Record<Side, number>): Record<Side, string> {
  const yesPercent = Math.round((100 * totals.yes) / (totals.yes + totals.no));
  if (yesPercent === 0 && totals.yes > 0) return { yes: words.shareUnderOne, no: words.shareOverNinetyNine };
  if (yesPercent === 100 && totals.no > 0) return { yes: words.shareOverNinetyNine, no: words.shareUnderOne };
  return { yes: formatPercent(yesPercent / 100), no: formatPercent(1 - yesPercent / 100) };
}

/** Returns the depth curve's text alternative. */
export function describeCurve(ladder: Ladder, sideNames: SideNames | null): string {
  const sentences = SIDES.map((side) => {
    const name = formatSide(side, { sideNames });
    const best = ladder[side][0];
    const deepest = ladder[side].at(-1);
    return best && deepest ? words.sideSummary(name, best, deepest) : words.emptySide(name);
  });
  return words.curveSummary(...sentences);
}
