import type { Side } from '@foreword/domain/market';
import type { DerivedValue } from 'react-native-reanimated';

import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Chart } from '../../../charts/Chart';
import { BarLayers } from './BarLayers';
import { assignTileSlots, getFirstTileIndex, getTileLayout } from './tiles';

interface BarTilesProps {
  paths: Record<Side, string>;
  rowCount: number;
  rowHeight: number;
  /** The viewport's top edge, relative to the first row. */
  visibleTop: DerivedValue<number>;
}

export function BarTiles({ paths, rowCount, rowHeight, visibleTop }: BarTilesProps) {
  const { tileHeight, tileCount } = getTileLayout(rowCount, rowHeight, useWindowDimensions().height);
  const [firstIndex, setFirstIndex] = useState(0);
  useAnimatedReaction(
    () => getFirstTileIndex({ tileHeight, tileCount }, visibleTop.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setFirstIndex, index);
    },
  );

  return assignTileSlots(firstIndex, tileCount).map((index, slot) => (
    <View key={slot} style={[styles.tile, { top: index * tileHeight }]}>
      <Chart height={tileHeight} summary={null}>
        <BarLayers paths={paths} top={index * tileHeight} />
      </Chart>
    </View>
  ));
}

const styles = StyleSheet.create({ tile: { position: 'absolute', left: 0, right: 0 } });
