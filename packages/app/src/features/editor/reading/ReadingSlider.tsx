import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { radius, size, space, themedStyles } from '../../../theme';
import { clampReading, crossesTick, getReadingAtOffset, TICK_INTERVAL } from './scale';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 4;
const MARKER_HALF_WIDTH = 5;
const SAVED_MARK_SIZE = 10;
/** The first axis on which a touch moves this far decides between dragging the thumb and scrolling the page. */
const TOUCH_SLOP = 8;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** By accessibility action or key name. */
const STEPS: Record<string, number> = {
  increment: TICK_INTERVAL,
  decrement: -TICK_INTERVAL,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: 100,
  Home: -100,
};

interface ReadingSliderProps {
  reading: number;
  /** The reading as a screen reader says it. */
  valueText: string;
  savedReading: number | undefined;
  marketPrice: number | null;
  onChange: (reading: number) => void;
}

export function ReadingSlider({ reading, valueText, savedReading, marketPrice, onChange }: ReadingSliderProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);
  const [isPressed, setPressed] = useState(false);

  function changeReading(nextReading: number) {
    if (crossesTick(reading, nextReading)) haptics.tick();
    onChange(nextReading);
  }

  const followTouch = ({ x }: { x: number }) =>
    changeReading(getReadingAtOffset(x - THUMB_SIZE / 2, width - THUMB_SIZE));

  /** Returns whether `name` has a step. */
  function applyStep(name: string): boolean {
    const step = STEPS[name];
    if (step !== undefined) changeReading(clampReading(reading + step));
    return step !== undefined;
  }

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onBegin: () => setPressed(true),
    onActivate: followTouch,
    onUpdate: followTouch,
    onFinalize: () => setPressed(false),
  });
  const tap = useTapGesture({ runOnJS: true, maxDistance: TOUCH_SLOP, onActivate: followTouch });

  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={strings.editor.reading.field}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={reading}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => applyStep(nativeEvent.actionName)}
        onKeyDown={(event) => applyStep(event.nativeEvent.key) && event.preventDefault()}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.lane}>
          <View style={styles.track} />
          <View style={styles.middle} />
          <View style={[styles.track, styles.filled, { width: `${reading}%` }]} />
          {savedReading !== undefined && <View style={[styles.savedMark, { left: `${savedReading}%` }]} />}
          {marketPrice !== null && <View style={[styles.marker, { left: `${marketPrice}%` }]} />}
          <View style={[styles.thumb, isPressed && styles.pressed, { left: `${reading}%` }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colours) => ({
  slider: { paddingHorizontal: THUMB_SIZE / 2, marginHorizontal: -space.xs, cursor: 'pointer' },
  lane: { height: size.touch, justifyContent: 'center', pointerEvents: 'none' },
  track: { height: TRACK_HEIGHT, borderRadius: radius.round, backgroundColor: colours.line },
  filled: { position: 'absolute', backgroundColor: colours.you },
  middle: {
    position: 'absolute',
    left: '50%',
    width: size.hairline,
    height: 3 * TRACK_HEIGHT,
    backgroundColor: colours.muted,
  },
  marker: {
    position: 'absolute',
    top: space.xxs,
    marginLeft: -MARKER_HALF_WIDTH,
    borderTopWidth: MARKER_HALF_WIDTH + 2,
    borderLeftWidth: MARKER_HALF_WIDTH,
    borderRightWidth: MARKER_HALF_WIDTH,
    borderColor: 'transparent',
    borderTopColor: colours.market,
  },
  savedMark: {
    position: 'absolute',
    width: SAVED_MARK_SIZE,
    height: SAVED_MARK_SIZE,
    marginLeft: -SAVED_MARK_SIZE / 2,
    borderWidth: space.xxs,
    borderColor: colours.you,
    backgroundColor: colours.raised,
    transform: [{ rotate: '45deg' }],
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: space.xxs,
    borderColor: colours.raised,
    borderRadius: radius.round,
    backgroundColor: colours.you,
  },
  pressed: { transform: [{ scale: 1.15 }] },
}));
