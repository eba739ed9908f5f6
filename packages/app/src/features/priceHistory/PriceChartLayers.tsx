import type { SharedValue } from 'react-native-reanimated';
import type { PriceGeometry } from './geometry';

import { Group, LinearGradient, Path, vec } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

import { useChartContext } from '../../charts/chartContext';
import { AXIS_GAP } from '../../charts/geometry/frame';
import { BottomAxis, Grid, RightAxis } from '../../charts/layers/axes';
import { Crosshair } from '../../charts/layers/Crosshair';
import { Label } from '../../charts/layers/Label';
import { Diamond, Dot } from '../../charts/layers/markers';
import { Stroke } from '../../charts/layers/Stroke';
import { Tag } from '../../charts/layers/Tag';
import { size } from '../../theme';
import { getCrosshairTarget } from './crosshair';

/** Hexadecimal alpha suffixes for the gradient under the price line, from top to bottom. */
const AREA_ALPHAS = ['47', '00'];
const GUIDE_LINE_OPACITY = 0.5;

interface PriceChartLayersProps {
  geometry: PriceGeometry;
  selectedTime: SharedValue<number | null>;
  uses24Hours: boolean;
}

export function PriceChartLayers({ geometry, selectedTime, uses24Hours }: PriceChartLayersProps) {
  const { plot, gridTicks, priceTicks, timeTicks, tags, caption } = geometry;
  const { width } = useChartContext();
  const axisWidth = width - plot.right - AXIS_GAP;
  const crosshairTarget = useDerivedValue(() => {
    const time = selectedTime.get();
    return time === null ? null : getCrosshairTarget(geometry, time, uses24Hours);
  });

  return (
    <>
      <Grid plot={plot} ticks={gridTicks} />
      <PriceLayer geometry={geometry} />
      <ReadingLayer geometry={geometry} />
      {caption && <Label {...caption} tone="secondary" />}
      <RightAxis plot={plot} ticks={priceTicks} />
      <BottomAxis plot={plot} ticks={timeTicks} />
      {tags.map(({ tone, value, y }) => (
        <Tag key={tone} x={width - axisWidth / 2} y={y} text={String(value)} tone={tone} minWidth={axisWidth} />
      ))}
      <Crosshair plot={plot} target={crosshairTarget} labelEdge="top" />
    </>
  );
}

function PriceLayer({ geometry: { plot, startTime, prices, pricePath, areaPath } }: { geometry: PriceGeometry }) {
  const { colours } = useChartContext();
  const [first] = prices;
  if (!first) return null;
  // A line that starts inside the plot has no area, because the area's left edge would look like a rise from 0.
  if (first.time > startTime) {
    return (
      <>
        <Group opacity={GUIDE_LINE_OPACITY}>
          <Stroke path={`M${plot.left},${first.y}H${first.x}`} tone="muted" width={size.hairline} isDashed />
        </Group>
        <Stroke path={pricePath} tone="market" />
        <Dot x={first.x} y={first.y} color={colours.market} />
      </>
    );
  }
  return (
    <>
      <Path path={areaPath}>
        <LinearGradient
          start={vec(0, plot.top)}
          end={vec(0, plot.bottom)}
          colors={AREA_ALPHAS.map((alpha) => colours.market + alpha)}
        />
      </Path>
      <Stroke path={pricePath} tone="market" />
    </>
  );
}

function ReadingLayer({ geometry: { startTime, readings, readingPath } }: { geometry: PriceGeometry }) {
  const { colours } = useChartContext();
  if (readings.length === 0) return null;
  const savedInRange = readings.filter(({ time }) => time > startTime);
  return (
    <>
      <Stroke path={readingPath} tone="you" isDashed />
      {savedInRange.map(({ x, y }, index) => (
        <Diamond key={index} x={x} y={y} color={colours.you} />
      ))}
    </>
  );
}
