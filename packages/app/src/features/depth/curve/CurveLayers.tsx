import type { LevelSelection } from '../selection';
import type { CurveGeometry } from './curveGeometry';

import { Path } from '@shopify/react-native-skia';

import { useChartContext } from '../../../charts/chartContext';
import { getTagHeight } from '../../../charts/geometry/frame';
import { BottomAxis } from '../../../charts/layers/axes';
import { Label } from '../../../charts/layers/Label';
import { Stroke } from '../../../charts/layers/Stroke';
import { Tag } from '../../../charts/layers/Tag';
import { strings } from '../../../strings';
import { size } from '../../../theme';
import { CurveSelection } from './CurveSelection';

export function CurveLayers({ geometry, selection }: { geometry: CurveGeometry; selection: LevelSelection }) {
  const context = useChartContext();
  const { plot, ticks, sides, reading } = geometry;
  const tagHeight = getTagHeight(context);
  return (
    <>
      {sides.map(({ side, area }) => (
        <Path key={side} path={area} color={context.colours[`${side}Tint`]} />
      ))}
      <Stroke path={`M${plot.left},${plot.bottom}H${plot.right}`} tone="line" width={size.hairline} />
      {sides.map(({ side, outline }) => (
        <Stroke key={side} path={outline} tone={side} />
      ))}
      <Label x={plot.left} y={context.height - tagHeight / 2} text={strings.depth.axisTitle} align="left" />
      <BottomAxis plot={plot} ticks={ticks} />
      {reading && (
        <>
          <Stroke path={`M${reading.x},${tagHeight}V${plot.bottom}`} tone="you" isDashed />
          <Tag x={reading.x} y={tagHeight / 2} text={strings.common.you(reading.value)} tone="you" />
        </>
      )}
      <CurveSelection geometry={geometry} selection={selection} />
    </>
  );
}
