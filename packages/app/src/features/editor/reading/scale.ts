import { clamp } from 'es-toolkit';

/** The distance in points between haptic ticks, and of one screen reader step. */
export const TICK_INTERVAL = 5;

export const clampReading = (reading: number): number => clamp(reading, 0, 100);

export const getReadingAtOffset = (offset: number, trackWidth: number): number =>
  clampReading(Math.round((offset / trackWidth) * 100));

/** Whether the move reaches or crosses a multiple of `TICK_INTERVAL`. Leaving one does not count. */
export function crossesTick(from: number, to: number): boolean {
  const round = to > from ? Math.floor : Math.ceil;
  return round(from / TICK_INTERVAL) !== round(to / TICK_INTERVAL);
}
