import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { radius, size, space, themedStyles } from '../../../theme';
import { NOTCH, passesNotch, readingAt, steppedBy } from './scale';

const THUMB = 28;
const TRACK = 4;
const MARKER = 5;
/** How far a finger moves before it is dragging the thumb, or scrolling the page. */
const SLOP = { across: 4, down: 12 };

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS: Record<string, number> = {
  increment: NOTCH,
  decrement: -NOTCH,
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
  spoken: string;
  marketPrice: number | null;
  onChange: (reading: number) => void;
}

export function ReadingSlider({ reading, spoken, marketPrice, onChange }: ReadingSliderProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);
  const [isHeld, setHeld] = useState(false);

  function moveTo(next: number) {
    if (passesNotch(reading, next)) haptics.tick();
    onChange(next);
  }
  const follow = ({ x }: { x: number }) => moveTo(readingAt(x - THUMB / 2, width - THUMB));

  function step(name: string): boolean {
    const by = STEPS[name];
    if (by) moveTo(steppedBy(reading, by));
    return by !== undefined;
  }

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SLOP.across, SLOP.across],
    failOffsetY: [-SLOP.down, SLOP.down],
    onBegin: () => setHeld(true),
    onActivate: follow,
    onUpdate: follow,
    onFinalize: () => setHeld(false),
  });
  const tap = useTapGesture({ runOnJS: true, maxDistance: SLOP.down, onActivate: follow });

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
        aria-valuetext={spoken}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        onKeyDown={(event) => step(event.nativeEvent.key) && event.preventDefault()}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.lane}>
          <View style={styles.track} />
          <View style={styles.middle} />
          <View style={[styles.track, styles.filled, { width: `${reading}%` }]} />
          {marketPrice !== null && <View style={[styles.marker, { left: `${marketPrice}%` }]} />}
          <View style={[styles.thumb, isHeld && styles.held, { left: `${reading}%` }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colours) => ({
  slider: { paddingHorizontal: THUMB / 2, marginHorizontal: -space.xs, cursor: 'pointer' },
  lane: { height: size.touch, justifyContent: 'center', pointerEvents: 'none' },
  track: { height: TRACK, borderRadius: radius.round, backgroundColor: colours.line },
  filled: { position: 'absolute', backgroundColor: colours.you },
  middle: {
    position: 'absolute',
    left: '50%',
    width: size.hairline,
    height: 3 * TRACK,
    backgroundColor: colours.muted,
  },
  marker: {
    position: 'absolute',
    top: space.xxs,
    marginLeft: -MARKER,
    borderTopWidth: MARKER + 2,
    borderLeftWidth: MARKER,
    borderRightWidth: MARKER,
    borderColor: 'transparent',
    borderTopColor: colours.market,
  },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderWidth: space.xxs,
    borderColor: colours.raised,
    borderRadius: radius.round,
    backgroundColor: colours.you,
  },
  held: { transform: [{ scale: 1.15 }] },
}));
