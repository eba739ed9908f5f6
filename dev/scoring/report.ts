import type { Dossier } from '@foreword/domain/dossier';
import type { AgainstMarket, CalibrationBin, Figures } from '@foreword/domain/reckoning';

import { calibrate, reckon } from '@foreword/domain/reckoning';

const counted = <Group extends Figures>({ scores, ...figures }: Group) => ({ scored: scores.length, ...figures });

const reportBin = ({ from, to, scores, yes, point }: CalibrationBin) => ({
  from,
  to,
  count: scores.length,
  yes,
  meanReading: point?.meanReading ?? null,
  observedRate: point?.observedRate ?? null,
  wilsonLow: point?.low ?? null,
  wilsonHigh: point?.high ?? null,
});

function reportMarket({ scores, briers, closer, lead }: AgainstMarket) {
  if (!briers) return null;
  const { reader, market } = briers;
  return {
    scored: scores.length,
    readerBrier: reader,
    marketBrier: market,
    marketMinusReader: market - reader,
    skill: market === 0 ? null : 1 - reader / market,
    readerCloser: closer.reader.length,
    marketCloser: closer.market.length,
    level: closer.level.length,
    verdict: { above: 'ahead', below: 'behind', tooEarly: 'too early to tell' }[lead.finding],
  };
}

/** The Reckoning as plain figures. Calibration always has ten bins here, so that any two reports compare. */
export function reportOn(dossiers: Dossier[]) {
  const { overall, byConviction, byMonth, againstMarket, leftOut } = reckon(dossiers);
  return {
    rows: dossiers.length,
    void: leftOut.void.length,
    overall: counted(overall),
    byConviction: byConviction.map(counted),
    byMonth: byMonth.map(counted).filter(({ scored }) => scored > 0),
    calibration: calibrate(overall.scores, 10).map(reportBin),
    againstMarket: reportMarket(againstMarket),
  };
}
