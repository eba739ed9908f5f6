import { makeMutable } from 'react-native-reanimated';

import { useChartContext } from '../../packages/app/src/charts/chartContext';
import { getCurveViews } from '../../packages/app/src/features/depth/curve/curveGeometry';
import { CurveLayers } from '../../packages/app/src/features/depth/curve/CurveLayers';
import { BarLayers } from '../../packages/app/src/features/depth/ladder/BarLayers';
import { createLadderGrid, getBarPaths } from '../../packages/app/src/features/depth/ladder/ladderGeometry';
import { createLadder } from '../ladder/books';

const typical = createLadder(
  { 61: 1240, 60: 3815, 58: 5600, 55: 7450, 50: 9200, 45: 2750, 25: 6000, 1: 3_000_000 },
  { 37: 2080, 36: 1460, 35: 4300, 29: 6100, 22: 900, 10: 7400, 1: 2_000_000 },
);
const oneSided = createLadder({}, { 96: 52, 95: 113, 94: 40, 90: 5 });
/** The best bids meet after rounding, and the huge order at price 1 is the best Yes bid. */
const longShot = createLadder({ 1: 7_000_000 }, { 99: 170_000, 98: 67_000, 96: 14_000, 90: 9000, 1: 30_000_000 });

function Curve({ ladder, reading, view = 'near', selectedLevel }) {
  const geometry = getCurveViews({ ladder, reading }, useChartContext())[view];
  return <CurveLayers geometry={geometry} selection={makeMutable(selectedLevel?.key ?? null)} />;
}

function Bars({ ladder, firstRowIndex = 0 }) {
  const grid = createLadderGrid(ladder, useChartContext().width, 1);
  return <BarLayers paths={getBarPaths(ladder, grid)} top={firstRowIndex * grid.rowHeight} />;
}

const createCurveScene = (props, options) => ({ height: 132, layers: <Curve {...props} />, ...options });

export const scenes = {
  'depth-curve': createCurveScene({ ladder: typical, reading: 70, selectedLevel: typical.yes[3] }),
  'depth-curve-full': createCurveScene({ ladder: typical, view: 'full', selectedLevel: typical.no[5] }),
  'depth-curve-one-sided': createCurveScene({ ladder: oneSided, reading: 0 }, { width: 288, fontScale: 2 }),
  'depth-curve-long-shot': createCurveScene({ ladder: longShot }),
  'depth-bars': { height: 256, layers: <Bars ladder={typical} /> },
  'depth-bars-second-tile': { height: 128, layers: <Bars ladder={typical} firstRowIndex={4} /> },
  'depth-bars-one-sided': { height: 128, layers: <Bars ladder={oneSided} /> },
};
