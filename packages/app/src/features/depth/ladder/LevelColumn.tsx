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
  return (
    <View role="list" aria-label={words.bids(sideName)} style={styles.column}>
      {levels.map((level) => (
        <LevelCell
          key={level.key}
          side={side}
          price={level.price}
          sizeText={formatSize(level.size, grid.maxSizeLength)}
          label={words.spokenLevel(sideName, level)}
          height={grid.rowHeight}
        />
      ))}
    </View>
  );
}

interface LevelCellProps {
  side: Side;
  price: number;
  sizeText: string;
  /** Includes the total and average, so that a screen reader user needs no selection. */
  label: string;
  height: number;
}

const LevelCell = memo(function LevelCell({ side, price, sizeText, label, height }: LevelCellProps) {
  return (
    <View accessible role="listitem" aria-label={label} style={[styles.cell, styles[side], { height }]}>
      <Text variant="bodyStrong" tone={side}>
        {price}
      </Text>
      <Text variant="detail" tone="secondary" numberOfLines={1}>
        {sizeText}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  column: { width: '50%' },
  emptyMessage: { padding: space.sm },
  cell: { alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: space.sm },
  yes: { flexDirection: 'row-reverse' },
  no: { flexDirection: 'row' },
});
