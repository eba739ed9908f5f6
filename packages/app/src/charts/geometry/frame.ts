export interface Point {
  x: number;
  y: number;
}

/** All that geometry knows of a canvas: its size, and how much room words take on it. */
export interface Frame {
  width: number;
  height: number;
  fontSize: number;
  widthOf: (text: string) => number;
}

/** The edges of the area that holds the data. Axes are drawn outside it. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Between the plot and whatever stands on an axis. */
export const AXIS_GAP = 4;
export const TAG_PADDING = 6;

export const tagHeight = ({ fontSize }: Frame): number => fontSize + 7;

export const tagWidth = ({ widthOf }: Frame, text: string): number => Math.ceil(widthOf(text)) + 2 * TAG_PADDING;

/** Leaves a lane below for one axis and, given its widest label, a lane at the right for the other. */
export function plotWithin(frame: Frame, { rightLabel, top }: { rightLabel?: string; top?: number } = {}): Plot {
  const rightLane = rightLabel === undefined ? 0 : tagWidth(frame, rightLabel) + AXIS_GAP;
  return {
    left: 0,
    right: Math.max(1, frame.width - rightLane),
    top: top ?? tagHeight(frame) / 2,
    bottom: frame.height - tagHeight(frame) - AXIS_GAP,
  };
}
