import type { CrosshairLayerProps } from './CrosshairLayer';
import type { PriceGeometry } from './geometry';

import { LinearGradient, Path, vec } from '@shopify/react-native-skia';

import { useChartContext } from '../../charts/chartContext';
import { AXIS_GAP } from '../../charts/geometry/frame';
import { BottomAxis, Grid, RightAxis } from '../../charts/layers/axes';
import { Label } from '../../charts/layers/Label';
import { Stroke } from '../../charts/layers/Stroke';
import { Tag } from '../../charts/layers/Tag';
import { CrosshairLayer } from './CrosshairLayer';
import { PriceMarker, ReadingMarker } from './markers';

/** Hexadecimal alpha suffixes for the gradient under the price line, from top to bottom. */
const AREA_ALPHAS = ['47', '00'];

export function PriceChartLayers(props: CrosshairLayerProps) {
  const { geometry } = props;
  const { plot, gridTicks, priceTicks, timeTicks, tags, caption } = geometry;
  const { width } = useChartContext();
  const axisWidth = width - plot.right - AXIS_GAP;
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
      <CrosshairLayer {...props} />
    </>
  );
}

function PriceLayer({ geometry: { plot, startTime, prices, pricePath, areaPath } }: { geometry: PriceGeometry }) {
  const { colours } = useChartContext();
  const [first] = prices;
  if (!first) return null;
  // A line that starts inside the plot gets a marker instead of an area, whose left edge would look like a rise from 0.
  if (first.time > startTime) {
    return (
      <>
        <Stroke path={pricePath} tone="market" />
        <PriceMarker x={first.x} y={first.y} />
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
  if (readings.length === 0) return null;
  const savedInRange = readings.filter(({ time }) => time > startTime);
  return (
    <>
      <Stroke path={readingPath} tone="you" isDashed />
      {savedInRange.map(({ x, y }, index) => (
        <ReadingMarker key={index} x={x} y={y} />
      ))}
    </>
  );
}
