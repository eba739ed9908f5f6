import type { MonthLayerProps } from './MonthBars';

import { Rect, RoundedRect } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

import { useChartContext } from '../../../charts/chartContext';
import { AXIS_GAP, getPlotBounds } from '../../../charts/geometry/frame';
import { BottomAxis } from '../../../charts/layers/axes';
import { radius } from '../../../theme';
import { createHeightScale, getYearTicks } from './geometry';

const BAR_WIDTH_RATIO = 0.6;
const MAX_BAR_WIDTH = 8;

/** Every month in miniature, with the range that `MonthBars` shows highlighted. */
export function MonthOverview({ months, columns: { columnWidth, visibleCount }, scrollX }: MonthLayerProps) {
  const context = useChartContext();
  const { width, colours } = context;
  const step = width / months.length;
  const highlightX = useDerivedValue(() => (scrollX.get() / columnWidth) * step);

  const plot = getPlotBounds(context, { top: AXIS_GAP });
  const getBarHeight = createHeightScale(months, plot);
  const barWidth = Math.min(step * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  return (
    <>
      <RoundedRect
        x={highlightX}
        y={0}
        width={visibleCount * step}
        height={plot.bottom + AXIS_GAP}
        r={radius.badge}
        color={colours.line}
      />
      {months.map(
        ({ month, averageError }, index) =>
          averageError !== null && (
            <Rect
              key={month}
              x={(index + 0.5) * step - barWidth / 2}
              y={plot.bottom - getBarHeight(averageError)}
              width={barWidth}
              height={getBarHeight(averageError)}
              color={colours.you}
              opacity={0.6}
            />
          ),
      )}
      <BottomAxis plot={plot} ticks={getYearTicks(months, context)} />
    </>
  );
}
