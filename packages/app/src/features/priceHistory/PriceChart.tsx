import type { SharedValue } from 'react-native-reanimated';
import type { ChartContextValue } from '../../charts/chartContext';
import type { Point } from '../../charts/geometry/frame';
import type { PriceSeries } from './series';

import { memo } from 'react';

import { ChartCanvas, ChartContainer } from '../../charts/Chart';
import { ScrubArea } from '../../charts/gestures/ScrubArea';
import { useServices } from '../../services/context';
import { getTimeAtX } from './crosshair';
import { computePriceGeometry } from './geometry';
import { PriceChartLayers } from './PriceChartLayers';
import { describeSeries } from './summary';

export const PRICE_CHART_HEIGHT = 216;

interface PriceChartProps {
  series: PriceSeries;
  selectedTime: SharedValue<number | null>;
}

export const PriceChart = memo(function PriceChart(props: PriceChartProps) {
  const { dates } = useServices();
  return (
    <ChartContainer height={PRICE_CHART_HEIGHT} summary={describeSeries(props.series, dates)}>
      {(context) => <PriceCanvas context={context} {...props} />}
    </ChartContainer>
  );
});

function PriceCanvas({ series, selectedTime, context }: PriceChartProps & { context: ChartContextValue }) {
  const { uses24Hours } = useServices().clock;
  const geometry = computePriceGeometry(series, context, uses24Hours);

  const hitTest = ({ x }: Point) => {
    'worklet';
    return geometry.prices.length > 0 ? getTimeAtX(geometry, x) : null;
  };

  return (
    <ScrubArea selection={selectedTime} hitTest={hitTest} isDense>
      <ChartCanvas context={context}>
        <PriceChartLayers geometry={geometry} selectedTime={selectedTime} uses24Hours={uses24Hours} />
      </ChartCanvas>
    </ScrubArea>
  );
}
