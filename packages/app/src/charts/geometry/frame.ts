export interface Point {
  x: number;
  y: number;
}

/** The canvas size and text metrics. Geometry depends on nothing else, so it runs without Skia. */
export interface Frame {
  width: number;
  height: number;
  fontSize: number;
  /** The width of `text` in the strong font, which is the wider of the two. */
  measureText: (text: string) => number;
}

/** The bounds of the data area. Axes are drawn outside it. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The gap between the plot and an axis's labels or tags. */
export const AXIS_GAP = 4;
export const TAG_PADDING = 6;

export const getTagHeight = ({ fontSize }: Frame): number => fontSize + 7;

export const getTagWidth = ({ measureText }: Frame, text: string): number =>
  Math.ceil(measureText(text)) + 2 * TAG_PADDING;

/** Reserves a margin for the bottom axis and, if `rightLabel` (its widest label) is given, for the right axis. */
export function getPlotBounds(frame: Frame, { rightLabel, top }: { rightLabel?: string; top?: number } = {}): Plot {
  const rightMargin = rightLabel === undefined ? 0 : getTagWidth(frame, rightLabel) + AXIS_GAP;
  return {
    left: 0,
    right: Math.max(1, frame.width - rightMargin),
    top: top ?? getTagHeight(frame) / 2,
    bottom: frame.height - getTagHeight(frame) - AXIS_GAP,
  };
}
