import { makeMutable } from 'react-native-reanimated';

import { reckon } from '@foreword/domain/reckoning';
import { NOW } from '../../dev/record/builders';
import { generateRecord } from '../../dev/record/generate';
import { buildSettledDossier } from '../../dev/scoring/builders';
import { CalibrationPlot } from '../../packages/app/src/features/reckoning/calibration/CalibrationPlot';
import { layOutColumns } from '../../packages/app/src/features/reckoning/months/geometry';
import { MonthBars } from '../../packages/app/src/features/reckoning/months/MonthBars';
import { MonthOverview } from '../../packages/app/src/features/reckoning/months/MonthOverview';

const smallRecord = reckon(generateRecord(50, 1, NOW).dossiers);
const largeRecord = reckon(generateRecord(400, 1, NOW).dossiers);
const extremeRecord = reckon([
  buildSettledDossier(0, 'yes', { settledAt: Date.parse('2026-10-15') }),
  buildSettledDossier(100, 'yes', { settledAt: Date.parse('2026-12-15') }),
  buildSettledDossier(50, 'no', { settledAt: Date.parse('2027-01-05') }),
]);

/** Scrolled to the latest month, as the screen opens. */
function createMonthScene(Layer, { byMonth }, { height, width = 358, fontScale = 1 }) {
  const columns = layOutColumns(byMonth.length, width, fontScale);
  const layers = <Layer months={byMonth} columns={columns} scrollX={makeMutable(columns.maxScrollX)} />;
  return { height, width, fontScale, layers };
}

const createCalibrationScene = ({ calibration }, frame = {}) => ({
  height: 272,
  ...frame,
  layers: <CalibrationPlot bins={calibration} />,
});

const LARGE_TEXT = { width: 288, fontScale: 2 };

export const scenes = {
  'months-gap-and-extremes': createMonthScene(MonthBars, extremeRecord, { height: 156 }),
  'months-large-text': createMonthScene(MonthBars, largeRecord, { height: 156, ...LARGE_TEXT }),
  'months-overview': createMonthScene(MonthOverview, smallRecord, { height: 52 }),
  'calibration-five-bins': createCalibrationScene(smallRecord),
  'calibration-ten-bins-large-text': createCalibrationScene(largeRecord, LARGE_TEXT),
  'calibration-extremes': createCalibrationScene(extremeRecord),
};
