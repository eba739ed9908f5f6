import type { MonthFigures } from '@foreword/domain/reckoning';
import type { SharedValue } from 'react-native-reanimated';
import type { MonthColumns } from './geometry';

import { Group, Rect, RoundedRect } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

import { useChartContext } from '../../../charts/chartContext';
import { AXIS_GAP } from '../../../charts/geometry/frame';
import { Label } from '../../../charts/layers/Label';
import { formatCompact, formatScore } from '../../../format/numbers';
import { strings } from '../../../strings';
import { size } from '../../../theme';
import { createHeightScale } from './geometry';
import { formatAxisMonth } from './wording';

const words = strings.reckoning.months;

const BAR_WIDTH_RATIO = 0.64;
const MAX_BAR_WIDTH = 44;
const BAR_RADIUS = 3;
const EARLIER_BAR_OPACITY = 0.5;

export interface MonthLayerProps {
  months: MonthFigures[];
  columns: MonthColumns;
  scrollX: SharedValue<number>;
}

/** One column per month, with its error, name and count, translated by `scrollX` on the UI thread. */
export function MonthBars({ months, columns: { columnWidth }, scrollX }: MonthLayerProps) {
  const { width, height, fontSize, colours } = useChartContext();
  const transform = useDerivedValue(() => [{ translateX: -scrollX.get() }]);

  const lineHeight = fontSize + AXIS_GAP;
  const plot = { left: 0, right: width, top: lineHeight + AXIS_GAP, bottom: height - 2 * lineHeight - AXIS_GAP };
  const getBarHeight = createHeightScale(months, plot);
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const labelOffset = (lineHeight + AXIS_GAP) / 2;
  const nameY = plot.bottom + AXIS_GAP + lineHeight / 2;

  return (
    <>
      <Rect x={0} y={plot.bottom} width={width} height={size.hairline} color={colours.line} />
      <Group transform={transform}>
        {months.map(({ month, averageError, scores }, index) => {
          const x = (index + 0.5) * columnWidth;
          const isLatest = index === months.length - 1;
          const barHeight = averageError === null ? 0 : getBarHeight(averageError);
          const barTop = plot.bottom - barHeight;
          return (
            <Group key={month}>
              <Label x={x} y={nameY} text={formatAxisMonth(month, index)} tone="secondary" />
              {averageError === null ? (
                <Label x={x} y={barTop - labelOffset} text={words.none} />
              ) : (
                <>
                  <RoundedRect
                    x={x - barWidth / 2}
                    y={barTop}
                    width={barWidth}
                    height={barHeight}
                    r={BAR_RADIUS}
                    color={colours.you}
                    opacity={isLatest ? 1 : EARLIER_BAR_OPACITY}
                  />
                  <Label
                    x={x}
                    y={barTop - labelOffset}
                    text={formatScore(averageError)}
                    tone={isLatest ? 'text' : 'secondary'}
                    isStrong={isLatest}
                  />
                  <Label x={x} y={nameY + lineHeight} text={words.count(formatCompact(scores.length))} />
                </>
              )}
            </Group>
          );
        })}
      </Group>
    </>
  );
}
