import type { MonthFigures } from '@foreword/domain/reckoning';
import type { Point } from '../../../charts/geometry/frame';

import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef, useScrollOffset, useSharedValue } from 'react-native-reanimated';

import { Chart } from '../../../charts/Chart';
import { ScrubArea } from '../../../charts/gestures/ScrubArea';
import { formatScore } from '../../../format/numbers';
import { strings } from '../../../strings';
import { Column } from '../../../ui/layout';
import { ChartButton } from '../parts/ChartButton';
import { getScrollXToCentre, layOutColumns } from './geometry';
import { MonthBars } from './MonthBars';
import { MonthOverview } from './MonthOverview';
import { formatMonth } from './wording';

const words = strings.reckoning.months;

const BARS_HEIGHT = 156;
const OVERVIEW_HEIGHT = 52;

interface MonthChartProps {
  months: MonthFigures[];
  onSelect: (figures: MonthFigures, index: number) => void;
}

export function MonthChart(props: MonthChartProps) {
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && <ScrollingChart {...props} width={width} />}
    </View>
  );
}

/**
 * The canvas stays one screen wide, because years of columns would exceed a GPU's maximum texture size. A transparent
 * ScrollView above it holds the buttons, and its offset translates the drawing.
 */
function ScrollingChart({ months, onSelect, width }: MonthChartProps & { width: number }) {
  const monthCount = months.length;
  const columns = layOutColumns(monthCount, width, useWindowDimensions().fontScale);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useScrollOffset(scrollRef, useSharedValue(columns.maxScrollX));
  const overviewSelection = useSharedValue<number | null>(null);

  function hitTestOverview({ x }: Point) {
    'worklet';
    return Math.min(Math.max(Math.floor((x / width) * monthCount), 0), monthCount - 1);
  }

  function scrollToMonth(index: number | null) {
    if (index !== null) scrollRef.current?.scrollTo({ x: getScrollXToCentre(index, columns), animated: false });
  }

  return (
    <Column gap="sm">
      <View>
        <Chart height={BARS_HEIGHT} summary={null}>
          <MonthBars months={months} columns={columns} scrollX={scrollX} />
        </Chart>
        <Animated.ScrollView
          ref={scrollRef}
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          snapToInterval={columns.columnWidth}
          onContentSizeChange={() => scrollToMonth(monthCount - 1)}
          onScrollBeginDrag={() => overviewSelection.set(null)}
          style={StyleSheet.absoluteFill}
        >
          {months.map((figures, index) => (
            <MonthTarget
              key={figures.month}
              figures={figures}
              width={columns.columnWidth}
              onPress={() => onSelect(figures, index)}
            />
          ))}
        </Animated.ScrollView>
      </View>
      {columns.maxScrollX > 0 && (
        <ScrubArea selection={overviewSelection} hitTest={hitTestOverview} onSelectionChange={scrollToMonth}>
          <Chart height={OVERVIEW_HEIGHT} summary={words.spokenOverview(monthCount)}>
            <MonthOverview months={months} columns={columns} scrollX={scrollX} />
          </Chart>
        </ScrubArea>
      )}
    </Column>
  );
}

function MonthTarget({ figures, width, onPress }: { figures: MonthFigures; width: number; onPress: () => void }) {
  const { month, averageError, scores } = figures;
  if (scores.length === 0) {
    return <View accessible role="img" aria-label={words.spokenGap(formatMonth(month))} style={{ width }} />;
  }
  const label = words.spokenBar(formatMonth(month), formatScore(averageError), scores.length);
  return <ChartButton label={label} onPress={onPress} style={{ width }} />;
}

const styles = StyleSheet.create({ container: { minHeight: BARS_HEIGHT } });
