import type { Revision } from '@foreword/domain/dossier';
import type { Side } from '@foreword/domain/market';

import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { comparablePrice, errorPoints } from '@foreword/domain/dossier';
import { formatScore } from '../../format/numbers';
import { dotted } from '../../format/question';
import { strings } from '../../strings';

type Priced = Pick<Revision, 'market'>;

const { market: words, forecast } = strings.editor;

/** What a reading or a price scores, given the result. */
export const formatError = (points: number | null, result: Side): string =>
  formatScore(points === null ? null : errorPoints(points, result) / 100);

/** "Reading 70 · Conviction 4 of 5 · Major" */
export const describeForecast = ({ reading, conviction, weight }: Revision): string =>
  dotted(forecast.reading(reading), forecast.conviction(conviction), strings.common.weight[weight]);

/** "3 hours old", for a price too old to compare with. */
export const staleAge = ({ market }: Priced): string | undefined =>
  market && comparablePrice({ market }) === null ? words.age(formatDistanceStrict(market.ageMs, 0)) : undefined;

/** Why a saved reading is not compared with the market, where it is not. */
export function whyNotCompared(revision: Priced): string | undefined {
  if (!revision.market) return words.noneThen;
  const age = staleAge(revision);
  return age && words.staleThen(age);
}
