import type { Dossier } from '@foreword/domain/dossier';
import type { Page, PricePoint, Question } from '@foreword/domain/market';

import { isAfterClose } from '@foreword/domain/dossier';
import { DAY, HOUR } from '@foreword/domain/time';

/** A value from 0 to 100 that holds from `time`, in epoch milliseconds, until the next sample. */
export interface Sample {
  time: number;
  value: number;
}

/** Both lists hold one sample per change of value, sorted by time, within [`startTime`, `endTime`]. */
export interface PriceSeries {
  startTime: number;
  endTime: number;
  prices: Sample[];
  readings: Sample[];
}

/** A question younger than the selected range fills the chart, down to this duration. */
const MIN_DURATION = HOUR;
/** Joining an older cached history to the current price would draw the unknown interval as a constant price. */
const MAX_HISTORY_LAG = HOUR;

/** The index of the last sample at or before `time`, or -1. */
export function findSampleIndex(samples: Sample[], time: number): number {
  'worklet';
  const nextIndex = samples.findIndex((sample) => sample.time > time);
  return (nextIndex === -1 ? samples.length : nextIndex) - 1;
}

/** Drops the samples before `startTime`, except that the one still in effect moves to `startTime`. */
function trimStart(samples: Sample[], startTime: number): Sample[] {
  const index = findSampleIndex(samples, startTime);
  const inEffect = samples[index];
  return inEffect ? [{ time: startTime, value: inEffect.value }, ...samples.slice(index + 1)] : samples;
}

const sortByTime = (samples: Sample[]) => samples.sort((a, b) => a.time - b.time);

const removeRepeats = (samples: Sample[]) => samples.filter(({ value }, index) => value !== samples[index - 1]?.value);

/** A revision saved since the prices were fetched is drawn at `endTime`. */
function getReadingSamples(dossier: Dossier, endTime: number): Sample[] {
  const samples = dossier.revisions
    .filter((revision) => !isAfterClose(dossier, revision))
    .map(({ savedAt, reading }) => ({ time: Math.min(Date.parse(savedAt), endTime), value: reading }));
  return removeRepeats(sortByTime(samples));
}

/** The question's own price, if it is final or newer than the history, so the line ends at the price on the screen. */
function getCurrentSample(question: Question | undefined, historyTime: number): Sample | undefined {
  if (!question || question.yesPrice === null) return undefined;
  const time = Date.parse(question.tradingEndedAt ?? question.fetchedAt);
  const isLatest = question.status !== 'open' || time > historyTime;
  return isLatest && time - historyTime <= MAX_HISTORY_LAG ? { time, value: question.yesPrice } : undefined;
}

interface SeriesInput {
  history: Pick<Page<PricePoint>, 'items' | 'fetchedAt'>;
  dayCount: number;
  question?: Question;
  dossier?: Dossier;
}

/** The `dayCount` days up to the end of trading, or up to the latest fetch while trading continues. */
export function buildPriceSeries({ history, dayCount, question, dossier }: SeriesInput): PriceSeries {
  const historyTime = Date.parse(history.fetchedAt);
  const currentSample = getCurrentSample(question, historyTime);
  const tradingEndedAt = question ? question.tradingEndedAt : dossier?.settlement?.tradingEndedAt;
  const endTime = Math.min(currentSample?.time ?? historyTime, tradingEndedAt ? Date.parse(tradingEndedAt) : Infinity);
  const rangeStartTime = endTime - dayCount * DAY;

  const samples = sortByTime(history.items.map(({ at, price }) => ({ time: Date.parse(at), value: price })));
  const prices = trimStart(samples, rangeStartTime).filter(({ time }) => time <= endTime);
  const firstTime = prices.length > 1 ? prices[0]?.time : undefined;
  const startTime = Math.min(firstTime ?? rangeStartTime, endTime - MIN_DURATION);

  return {
    startTime,
    endTime,
    prices: removeRepeats(currentSample && prices.length > 0 ? [...prices, currentSample] : prices),
    readings: dossier ? trimStart(getReadingSamples(dossier, endTime), startTime) : [],
  };
}
