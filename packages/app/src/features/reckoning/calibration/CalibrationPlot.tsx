import type { CalibrationBin } from '@foreword/domain/reckoning';
import type { Plot } from '../../../charts/geometry/frame';

import { Circle, Group, Line, RoundedRect } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';

import { useChartContext } from '../../../charts/chartContext';
import { AXIS_GAP, getPlotBounds, getTagHeight } from '../../../charts/geometry/frame';
import { BottomAxis, Grid, RightAxis } from '../../../charts/layers/axes';
import { Label } from '../../../charts/layers/Label';
import { Stroke } from '../../../charts/layers/Stroke';
import { formatCompact, formatPercent } from '../../../format/numbers';
import { strings } from '../../../strings';

const DOT_RADIUS = 5;
const INTERVAL_WIDTH = 4;
const INTERVAL_OPACITY = 0.4;
const HISTOGRAM_HEIGHT = 18;
const HISTOGRAM_BAR_GAP = 2;

/** Constant, so that the buttons laid over the canvas line up with the bins without measuring text. */
export const PLOT_INSETS = { left: DOT_RADIUS + 1, right: 48 };

/** A reliability diagram: observed rate against mean reading, above a histogram of the bins' counts. */
export function CalibrationPlot({ bins }: { bins: CalibrationBin[] }) {
  const context = useChartContext();
  const bounds = { ...getPlotBounds(context), left: PLOT_INSETS.left, right: context.width - PLOT_INSETS.right };
  const histogram = { ...bounds, top: bounds.bottom - HISTOGRAM_HEIGHT };
  const plot = { ...bounds, bottom: histogram.top - getTagHeight(context) - 2 * AXIS_GAP };

  const toX = scaleLinear([0, 100], [plot.left, plot.right]);
  const toY = scaleLinear([0, 1], [plot.bottom, plot.top]);
  const rateTicks = [0, 0.25, 0.5, 0.75, 1].map((rate) => ({ position: toY(rate), label: formatPercent(rate) }));
  const readingTicks = toX.ticks(5).map((reading) => ({ position: toX(reading), label: String(reading) }));

  return (
    <>
      <Grid plot={plot} ticks={rateTicks} />
      <Stroke path={`M${toX(0)},${toY(0)}L${toX(100)},${toY(1)}`} tone="muted" width={1} isDashed />
      {bins.map(({ from, point }) => {
        if (!point) return null;
        const x = toX(point.meanReading);
        return (
          <Group key={from} color={context.colours.you}>
            <Line
              p1={{ x, y: toY(point.low) }}
              p2={{ x, y: toY(point.high) }}
              strokeWidth={INTERVAL_WIDTH}
              strokeCap="round"
              opacity={INTERVAL_OPACITY}
            />
            <Circle cx={x} cy={toY(point.observedRate)} r={DOT_RADIUS} />
          </Group>
        );
      })}
      <CountHistogram bins={bins} plot={histogram} />
      <RightAxis plot={plot} ticks={rateTicks} />
      <BottomAxis plot={histogram} ticks={readingTicks} />
    </>
  );
}

function CountHistogram({ bins, plot }: { bins: CalibrationBin[]; plot: Plot }) {
  const context = useChartContext();
  const counts = bins.map(({ scores }) => scores.length);
  const binWidth = (plot.right - plot.left) / bins.length;
  const toHeight = scaleLinear([0, Math.max(...counts)], [1, plot.bottom - plot.top]);
  const doLabelsFit = counts.every(
    (count) => context.measureText(formatCompact(count)) + HISTOGRAM_BAR_GAP <= binWidth,
  );
  const axisTitle = { position: (plot.top + plot.bottom) / 2, label: strings.reckoning.calibration.countAxis };

  return (
    <>
      {counts.map((count, index) => {
        const left = plot.left + index * binWidth;
        const top = plot.bottom - toHeight(count);
        return (
          <Group key={index}>
            <RoundedRect
              x={left + HISTOGRAM_BAR_GAP / 2}
              y={top}
              width={binWidth - HISTOGRAM_BAR_GAP}
              height={toHeight(count)}
              r={HISTOGRAM_BAR_GAP}
              color={context.colours.line}
            />
            {doLabelsFit && (
              <Label x={left + binWidth / 2} y={top - getTagHeight(context) / 2} text={formatCompact(count)} />
            )}
          </Group>
        );
      })}
      <RightAxis plot={plot} ticks={[axisTitle]} />
    </>
  );
}
