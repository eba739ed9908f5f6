import type { SharedValue } from 'react-native-reanimated';
import type { Point } from '../geometry/frame';

import {
  GestureStateManager,
  PointerType,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../services/context';

export interface ScrubOptions {
  /** Written on the UI thread. Null means no selection. The selection persists after the touch ends. */
  selection: SharedValue<number | null>;
  /**
   * Maps a touch point to the index or key of a datum, or to null where there is none.
   * @worklet
   */
  hitTest: (point: Point) => number | null;
  /** Called on the JS thread once per change of selection. Without it, scrubbing never renders React. */
  onSelectionChange?: (selection: number | null) => void;
  /**
   * For data spaced more closely than a finger can aim: the haptic fires only when the selection appears, and any tap
   * clears the selection. Otherwise the haptic fires on every change, and only a tap on the selected datum clears it.
   */
  isDense?: boolean;
}

/** A drag scrubs once it moves this far horizontally, unless it first moves far enough vertically to be a scroll. */
const SCRUB_THRESHOLD_X = 6;
const SCROLL_THRESHOLD_Y = 10;
const LONG_PRESS_MS = 250;

/** Selects by tap, by horizontal drag, or by long press and drag in any direction. Other drags scroll the page. */
export function useScrubGesture({ selection, hitTest, onSelectionChange, isDense = false }: ScrubOptions) {
  const { tick: playHaptic } = useServices().haptics;

  const setSelection = (next: number | null) => {
    'worklet';
    const previous = selection.get();
    if (next === previous) return;
    selection.set(next);
    if (next !== null && (previous === null || !isDense)) scheduleOnRN(playHaptic);
    if (onSelectionChange) scheduleOnRN(onSelectionChange, next);
  };

  const handleDrag = ({ x, y }: Point) => {
    'worklet';
    setSelection(hitTest({ x, y }) ?? selection.get());
  };

  const handleTap = ({ x, y }: Point) => {
    'worklet';
    const target = hitTest({ x, y });
    const shouldClear = isDense ? selection.get() !== null : selection.get() === target;
    setSelection(shouldClear ? null : target);
  };

  const horizontalDrag = usePanGesture({
    activeOffsetX: [-SCRUB_THRESHOLD_X, SCRUB_THRESHOLD_X],
    failOffsetY: [-SCROLL_THRESHOLD_Y, SCROLL_THRESHOLD_Y],
    onActivate: handleDrag,
    onUpdate: handleDrag,
  });
  const longPressDrag = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    // A mouse or trackpad scrolls without dragging, so its drag needs no long press.
    onTouchesMove: ({ pointerType, handlerTag }) => {
      'worklet';
      if (pointerType === PointerType.MOUSE) GestureStateManager.activate(handlerTag);
    },
    onActivate: handleDrag,
    onUpdate: handleDrag,
  });
  const tap = useTapGesture({ maxDistance: SCROLL_THRESHOLD_Y, onActivate: handleTap });

  return useCompetingGestures(horizontalDrag, longPressDrag, tap);
}
