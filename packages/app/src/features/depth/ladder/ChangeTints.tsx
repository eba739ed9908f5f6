import type { Ladder, LadderLevel } from '@foreword/domain/ladder';
import type { LadderGrid } from './ladderGeometry';

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { findChangedLevels } from '@foreword/domain/ladder';
import { duration, size, useColours } from '../../../theme';

const INITIAL_OPACITY = 0.25;

/** Tints the cells whose size differs from the previous `ladder`, and fades out. */
export function ChangeTints({ ladder, grid }: { ladder: Ladder; grid: LadderGrid }) {
  const [change, setChange] = useState({ id: 0, ladder, levels: [] as LadderLevel[] });
  if (change.ladder !== ladder) {
    setChange({ id: change.id + 1, ladder, levels: findChangedLevels(change.ladder, ladder) });
  }
  return change.levels.length > 0 && <FadingCells key={change.id} levels={change.levels} grid={grid} />;
}

function FadingCells({ levels, grid: { columnWidth, rowHeight } }: { levels: LadderLevel[]; grid: LadderGrid }) {
  const colours = useColours();
  const opacity = useSharedValue(INITIAL_OPACITY);
  useEffect(() => opacity.set(withTiming(0, { duration: duration.tint })), [opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      {levels.map(({ key, side, rowIndex }) => (
        <View
          key={key}
          testID="changed-level"
          style={{
            position: 'absolute',
            top: rowIndex * rowHeight,
            left: side === 'yes' ? 0 : columnWidth,
            width: columnWidth,
            height: rowHeight - size.hairline,
            backgroundColor: colours[side],
          }}
        />
      ))}
    </Animated.View>
  );
}
