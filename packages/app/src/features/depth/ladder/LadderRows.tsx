import type { Ladder } from '@foreword/domain/ladder';
import type { SideNames } from '@foreword/domain/market';
import type { LayoutChangeEvent } from 'react-native';
import type { Point } from '../../../charts/geometry/frame';
import type { LevelSelection } from '../selection';
import type { Viewport } from './viewport';

import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp, scrollTo, useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';

import { ScrubArea } from '../../../charts/gestures/ScrubArea';
import { space } from '../../../theme';
import { SIDES } from '../labels';
import { BarTiles } from './BarTiles';
import { ChangeTints } from './ChangeTints';
import { createLadderGrid, findCellOrigin, findKeyAtPoint, getBarPaths } from './ladderGeometry';
import { LevelColumn } from './LevelColumn';
import { SelectionOutline } from './SelectionOutline';

interface LadderRowsProps {
  ladder: Ladder;
  sideNames: SideNames | null;
  selection: LevelSelection;
  /** The scroll view, of which this component must be a direct child. */
  viewport: Viewport;
  shouldScrollToSelection: boolean;
}

export function LadderRows(props: LadderRowsProps) {
  const [layout, setLayout] = useState<LayoutChangeEvent['nativeEvent']['layout']>();
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      {layout && <MeasuredRows width={layout.width} top={layout.y} {...props} />}
    </View>
  );
}

function MeasuredRows({ width, top, ...props }: LadderRowsProps & { width: number; top: number }) {
  const { ladder, sideNames, selection, viewport, shouldScrollToSelection } = props;
  const { scrollRef, scrollOffset, height: viewportHeight } = viewport;
  const { fontScale } = useWindowDimensions();
  const grid = useMemo(() => createLadderGrid(ladder, width, fontScale), [ladder, width, fontScale]);
  const paths = useMemo(() => getBarPaths(ladder, grid), [ladder, grid]);
  const { rowHeight } = grid;
  const visibleTop = useDerivedValue(() => scrollOffset.get() - top);

  useAnimatedReaction(
    () => selection.get(),
    (key, previousKey) => {
      const origin = findCellOrigin(grid, key);
      // A refresh must keep the scroll offset. It reruns this with the same key, or replaces a key that has gone.
      const isRefresh = key === previousKey || (previousKey !== null && !findCellOrigin(grid, previousKey));
      if (!shouldScrollToSelection || !origin || isRefresh) return;
      const rowTop = top + origin.y;
      const offset = clamp(scrollOffset.get(), rowTop + rowHeight - viewportHeight.get(), rowTop);
      if (offset !== scrollOffset.get()) scrollTo(scrollRef, 0, offset, true);
    },
  );

  const hitTest = (point: Point) => {
    'worklet';
    return findKeyAtPoint(grid, point);
  };

  return (
    <ScrubArea selection={selection} hitTest={hitTest}>
      <View style={styles.background}>
        <BarTiles
          paths={paths}
          rowCount={Math.max(ladder.yes.length, ladder.no.length)}
          rowHeight={rowHeight}
          visibleTop={visibleTop}
        />
        <ChangeTints ladder={ladder} grid={grid} />
        <SelectionOutline grid={grid} selection={selection} />
      </View>
      <View style={styles.columns}>
        {SIDES.map((side) => (
          <LevelColumn key={side} side={side} sideNames={sideNames} levels={ladder[side]} grid={grid} />
        ))}
      </View>
    </ScrubArea>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: space.lg, marginTop: space.xxs, marginBottom: space.md },
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  columns: { flexDirection: 'row' },
});
