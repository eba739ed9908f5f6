import type { Ladder } from '@foreword/domain/ladder';
import type { SideNames } from '@foreword/domain/market';
import type { ChartContextValue } from '../../../charts/chartContext';
import type { Point } from '../../../charts/geometry/frame';
import type { LevelSelection } from '../selection';

import { useMemo } from 'react';
import { Group } from '@shopify/react-native-skia';
import { useAnimatedReaction, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { ChartCanvas, ChartContainer } from '../../../charts/Chart';
import { ScrubArea } from '../../../charts/gestures/ScrubArea';
import { duration } from '../../../theme';
import { describeCurve } from '../labels';
import { findNearestKey, getCurveViews } from './curveGeometry';
import { CurveLayers } from './CurveLayers';

export const CURVE_HEIGHT = 132;

interface CurveProps {
  ladder: Ladder;
  reading: number | undefined;
  selection: LevelSelection;
}

export function DepthCurve({ sideNames, ...props }: CurveProps & { sideNames: SideNames | null }) {
  return (
    <ChartContainer height={CURVE_HEIGHT} summary={describeCurve(props.ladder, sideNames)}>
      {(context) => <InteractiveCurve context={context} {...props} />}
    </ChartContainer>
  );
}

function InteractiveCurve({ context, ladder, reading, selection }: CurveProps & { context: ChartContextValue }) {
  const { near, full } = useMemo(() => getCurveViews({ ladder, reading }, context), [ladder, reading, context]);
  const { points: nearPoints } = near;
  const { points: allPoints } = full;

  // The full view stays until the selection is cleared, so that the axis never rescales during a drag on the curve.
  const isFullView = useSharedValue(false);
  useAnimatedReaction(
    () => selection.get(),
    (key) => {
      if (key === null) isFullView.set(false);
      else if (!nearPoints.some((point) => point.key === key)) isFullView.set(true);
    },
  );
  const fullOpacity = useDerivedValue(() => withTiming(isFullView.get() ? 1 : 0, { duration: duration.fade }));
  const nearOpacity = useDerivedValue(() => 1 - fullOpacity.get());

  const hitTest = ({ x }: Point) => {
    'worklet';
    return findNearestKey(isFullView.get() ? allPoints : nearPoints, x);
  };

  return (
    <ScrubArea selection={selection} hitTest={hitTest}>
      <ChartCanvas context={context}>
        <Group opacity={nearOpacity}>
          <CurveLayers geometry={near} selection={selection} />
        </Group>
        <Group opacity={fullOpacity}>
          <CurveLayers geometry={full} selection={selection} />
        </Group>
      </ChartCanvas>
    </ScrubArea>
  );
}
