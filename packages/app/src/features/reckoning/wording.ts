import type { Figures } from '@foreword/domain/reckoning';

import { formatPercent, formatScore } from '../../format/numbers';
import { strings } from '../../strings';

const words = strings.reckoning.figures;

export const BRIER_DECIMALS = 3;

export const formatBrier = (brier: number | null): string => formatScore(brier, BRIER_DECIMALS);

/** "+0.012" or "−0.012". */
export function formatSignedBrier(difference: number): string {
  if (difference === 0) return formatBrier(0);
  return `${difference > 0 ? '+' : '−'}${formatBrier(Math.abs(difference))}`;
}

/** Rounds both scores first, so that the difference agrees with the two figures displayed beside it. */
export const subtractDisplayed = (later: number, earlier: number, decimals?: number): number =>
  Number(formatScore(later, decimals)) - Number(formatScore(earlier, decimals));

export const describeFigures = ({ averageError, callsRight }: Figures): string =>
  callsRight === null
    ? words.withoutCalls(formatScore(averageError))
    : words.withCalls(formatScore(averageError), formatPercent(callsRight));
