import type { Frame } from '../../packages/app/src/charts/geometry/frame';

import { toInstant } from '@foreword/domain/time';
import { aQuestion, NOW } from '../../dev/record/builders';

/** A history response fetched at `NOW`. */
export const buildHistory = (points: [time: number, price: number][]) => ({
  items: points.map(([time, price]) => ({ questionId: aQuestion().id, at: toInstant(time), price })),
  fetchedAt: toInstant(NOW),
});

/** A phone-sized frame whose text metrics approximate Inter's without loading Skia. */
export const buildFrame = ({ width = 358, height = 216, fontSize = 11 } = {}): Frame => ({
  width,
  height,
  fontSize,
  measureText: (text) => text.length * fontSize * 0.6,
});
