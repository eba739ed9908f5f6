import { mapValues, range } from 'es-toolkit';
import { useSharedValue } from 'react-native-reanimated';

import { DAY, HOUR } from '@foreword/domain/time';
import { aDossier, NOW, revised } from '../../dev/record/builders';
import { useChartContext } from '../../packages/app/src/charts/chartContext';
import { computePriceGeometry } from '../../packages/app/src/features/priceHistory/geometry';
import { PriceChartLayers } from '../../packages/app/src/features/priceHistory/PriceChartLayers';
import { buildPriceSeries } from '../../packages/app/src/features/priceHistory/series';
import { buildHistory } from '../charts/builders';

const getTimeDaysAgo = (dayCount) => NOW - dayCount * DAY;

const RISING_POINTS = range(241).map((index) => [
  getTimeDaysAgo(30) + index * 3 * HOUR,
  Math.round(40 + index / 11 + 4 * Math.sin(index / 17) + 1.5 * Math.sin(index / 3)),
]);

function PriceScene({ points = RISING_POINTS, dayCount = 30, dossier, time = null, uses24Hours = true, getOverrides }) {
  const series = buildPriceSeries({ history: buildHistory(points), dayCount, dossier });
  const geometry = computePriceGeometry(series, useChartContext(), uses24Hours);
  return (
    <PriceChartLayers
      geometry={{ ...geometry, ...getOverrides?.(geometry) }}
      selectedTime={useSharedValue(time)}
      uses24Hours={uses24Hours}
    />
  );
}

const createScene = ({ width, fontScale, ...props }) => ({
  width,
  height: 216,
  fontScale,
  layers: <PriceScene {...props} />,
});

const MONTH_PROPS = {
  dossier: revised(aDossier({ at: getTimeDaysAgo(17), reading: 55 }), { at: getTimeDaysAgo(8), reading: 70 }),
  time: getTimeDaysAgo(14),
};

export const scenes = {
  'price-month': createScene(MONTH_PROPS),
  'price-day-large-text': createScene({
    width: 288,
    fontScale: 2,
    dayCount: 1,
    uses24Hours: false,
    dossier: aDossier({ at: getTimeDaysAgo(3), reading: 64 }),
    time: NOW,
  }),
  'price-gaps': createScene({
    dayCount: 7,
    points: [
      [getTimeDaysAgo(1), 100],
      [getTimeDaysAgo(9), 12],
      [getTimeDaysAgo(5), 0],
      [getTimeDaysAgo(4.5), 35],
    ],
  }),
  'price-constant': createScene({ points: [[getTimeDaysAgo(30), 23]] }),
  'price-one-point': createScene({ points: [[getTimeDaysAgo(2), 58]] }),
  'price-empty': createScene({ points: [], dossier: aDossier({ at: getTimeDaysAgo(20), reading: 50 }) }),
};

/** Variants of `price-month` that each lack one line. None may match its baseline. */
export const incompleteScenes = mapValues(
  {
    'no-price-line': () => ({ pricePath: 'M0,0' }),
    'no-reading-line': () => ({ readingPath: 'M0,0' }),
    'no-top-grid-line': ({ gridTicks }) => ({ gridTicks: gridTicks.slice(0, -1) }),
  },
  (getOverrides) => createScene({ ...MONTH_PROPS, getOverrides }),
);
