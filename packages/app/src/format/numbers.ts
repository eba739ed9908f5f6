import { common } from '../strings/common';

const grouped = new Intl.NumberFormat('en-GB');

export const formatCount = (count: number): string => grouped.format(count);

export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

const MAGNITUDES = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
] as const;

/** 18.4K, 412K, 23.1M. Hermes on iOS has no compact notation. */
export function formatCompact(count: number): string {
  const magnitude = MAGNITUDES.find(([unit]) => count >= unit * 0.9995);
  if (!magnitude) return String(count);
  const [unit, suffix] = magnitude;
  const steps = count / unit < 100 ? 10 : 1;
  return `${Math.round((count * steps) / unit) / steps}${suffix}`;
}

export const formatPrice = (price: number | null): string => (price === null ? common.noFigure : String(price));

export const formatChange = (change: number): string => (change > 0 ? `+${change}` : String(change).replace('-', '−'));

/** Halves round up. `toFixed` alone gives 0.28 for 0.285, which binary holds as a hair less. */
const roundedUnits = (value: number, places: number) => Math.round(Number((value * 10 ** places).toPrecision(12)));

/** An error or a Brier score, from 0 to 1. */
export const formatScore = (score: number | null, places = 2): string =>
  score === null ? common.noFigure : (roundedUnits(score, places) / 10 ** places).toFixed(places);

export const formatPercent = (share: number | null): string =>
  share === null ? common.noFigure : `${roundedUnits(share, 2)}%`;

export function formatBytes(bytes: number): string {
  if (bytes < 1000) return plural(bytes, 'byte');
  return formatCompact(bytes).replace(/[KMB]/, (suffix) => ` ${suffix === 'B' ? 'G' : suffix}B`);
}
