import type { Frame } from './frame';

export interface Tick {
  /** The canvas coordinate along the tick's axis. */
  position: number;
  label: string;
}

const MIN_LABEL_GAP = 10;

/** Keeps the ticks of a bottom axis whose centred labels fit within [`minX`, `maxX`] without overlapping. */
export function removeOverlappingTicks(ticks: Tick[], { measureText }: Frame, minX: number, maxX: number): Tick[] {
  let nextFreeX = minX;
  return ticks.filter(({ position, label }) => {
    const halfWidth = measureText(label) / 2;
    if (position - halfWidth < nextFreeX || position + halfWidth > maxX) return false;
    nextFreeX = position + halfWidth + MIN_LABEL_GAP;
    return true;
  });
}
