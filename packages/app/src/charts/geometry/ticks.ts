import type { Frame } from './frame';

/** `at` is a place on the canvas, along the tick's own axis. */
export interface Tick {
  at: number;
  label: string;
}

const LABEL_GAP = 10;

/** The ticks of a bottom axis whose labels stand whole between `from` and `to`, clear of each other. */
export function legibleTicks(ticks: Tick[], { widthOf }: Frame, from: number, to: number): Tick[] {
  let free = from;
  return ticks.filter(({ at, label }) => {
    const half = widthOf(label) / 2;
    if (at - half < free || at + half > to) return false;
    free = at + half + LABEL_GAP;
    return true;
  });
}
