import type { LadderLevel } from '@foreword/domain/ladder';
import type { Side, SideNames } from '@foreword/domain/market';
import type { LadderGrid } from './ladderGeometry';

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSide } from '../../../format/question';
import { strings } from '../../../strings';
import { space } from '../../../theme';
import { Text } from '../../../ui/Text';
import { formatSize } from '../labels';

const words = strings.depth;

interface LevelColumnProps {
  side: Side;
  sideNames: SideNames | null;
  levels: LadderLevel[];
  grid: LadderGrid;
}

/** One side's prices and sizes, as native text over the bars. */
export function LevelColumn({ side, sideNames, levels, grid }: LevelColumnProps) {
  const sideName = formatSide(side, { sideNames });
  if (levels.length === 0) {
    return (
      <View style={styles.column}>
        <Text variant="detail" tone="muted" align={side === 'yes' ? 'right' : undefined} style={styles.emptyMessage}>
          {words.emptySide(strings.common.side[side])}
        </Text>
      </View>
    );
  }
  const cellStyle = [styles.cell, styles[side], { height: grid.rowHeight }];
  return (
    <View role="list" aria-label={words.bids(sideName)} style={styles.column}>
      {levels.map((level) => (
        <View
          key={level.key}
          accessible
          role="listitem"
          aria-label={words.spokenLevel(sideName, level)}
          style={cellStyle}
        >
          <LevelFigures side={side} price={level.price} size={level.size} maxSizeLength={grid.maxSizeLength} />
        </View>
      ))}
    </View>
  );
}

type LevelFiguresProps = Pick<LadderLevel, 'side' | 'price' | 'size'> & Pick<LadderGrid, 'maxSizeLength'>;

/** Memoised apart from its cell, whose label includes the total and so changes with every better level. */
const LevelFigures = memo(function LevelFigures({ side, price, size, maxSizeLength }: LevelFiguresProps) {
  return (
    <>
      <Text variant="bodyStrong" tone={side}>
        {price}
      </Text>
      <Text variant="detail" tone="secondary" numberOfLines={1}>
        {formatSize(size, maxSizeLength)}
      </Text>
    </>
  );
});

const styles = StyleSheet.create({
  column: { width: '50%' },
  emptyMessage: { padding: space.sm },
  cell: { alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: space.sm },
  yes: { flexDirection: 'row-reverse' },
  no: { flexDirection: 'row' },
});
