import { clamp } from 'es-toolkit';

/** The slider ticks under the finger, and a screen reader moves it, this many points at a time. */
export const NOTCH = 5;

export const steppedBy = (reading: number, step: number): number => clamp(reading + step, 0, 100);

/** The reading at `x` along a track. */
export const readingAt = (x: number, trackWidth: number): number => steppedBy(0, Math.round((x / trackWidth) * 100));

/** Whether a move reaches or crosses a notch. Leaving one does not count. */
export function passesNotch(from: number, to: number): boolean {
  const round = to > from ? Math.floor : Math.ceil;
  return round(from / NOTCH) !== round(to / NOTCH);
}
