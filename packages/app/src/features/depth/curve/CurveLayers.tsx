import type { LevelSelection } from '../selection';
import type { CurveGeometry } from './curveGeometry';

import { Path } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

import { useChartContext } from '../../../charts/chartContext';
import { getTagHeight } from '../../../charts/geometry/frame';
import { Stroke } from '../../../charts/layers/Stroke';
import { Tag } from '../../../charts/layers/Tag';
import { strings } from '../../../strings';
import { size } from '../../../theme';
import { CurveAxis } from './CurveAxis';
import { CurveSelection } from './CurveSelection';

export function CurveLayers({ geometry, selection }: { geometry: CurveGeometry; selection: LevelSelection }) {
  const context = useChartContext();
  const { plot, ticks, sides, points, reading } = geometry;
  const tagHeight = getTagHeight(context);
  const selectedPoint = useDerivedValue(() => {
    const selectedKey = selection.get();
    return points.find(({ key }) => key === selectedKey) ?? null;
  });

  return (
    <>
      {sides.map(({ side, area }) => (
        <Path key={side} path={area} color={context.colours[`${side}Tint`]} />
      ))}
      <Stroke path={`M${plot.left},${plot.bottom}H${plot.right}`} tone="line" width={size.hairline} />
      {sides.map(({ side, outline }) => (
        <Stroke key={side} path={outline} tone={side} />
      ))}
      <CurveAxis plot={plot} ticks={ticks} selectedPoint={selectedPoint} />
      {reading && (
        <>
          <Stroke path={`M${reading.x},${tagHeight}V${plot.bottom}`} tone="you" isDashed />
          <Tag x={reading.x} y={tagHeight / 2} text={strings.common.you(reading.value)} tone="you" />
        </>
      )}
      <CurveSelection geometry={geometry} selectedPoint={selectedPoint} />
    </>
  );
}
