import type { SharedValue } from 'react-native-reanimated';
import type { PriceGeometry } from './geometry';

import { Group, RoundedRect, Text } from '@shopify/react-native-skia';
import { clamp, useDerivedValue } from 'react-native-reanimated';

import { useChartContext } from '../../charts/chartContext';
import { measureTextWidth } from '../../charts/fonts';
import { getTagHeight, TAG_PADDING } from '../../charts/geometry/frame';
import { BASELINE_OFFSET } from '../../charts/layers/Label';
import { Stroke } from '../../charts/layers/Stroke';
import { TAG_RADIUS } from '../../charts/layers/Tag';
import { size } from '../../theme';
import { getCrosshairState } from './crosshair';
import { PriceMarker } from './markers';

export interface CrosshairLayerProps {
  geometry: PriceGeometry;
  selectedTime: SharedValue<number | null>;
  uses24Hours: boolean;
}

/** Follows `selectedTime` on the UI thread, without a React render. */
export function CrosshairLayer({ geometry, selectedTime, uses24Hours }: CrosshairLayerProps) {
  const context = useChartContext();
  const { colours, fontSize, width } = context;
  const font = context.fonts.strong;
  const tagHeight = getTagHeight(context);

  const state = useDerivedValue(() => getCrosshairState(geometry, selectedTime.get() ?? geometry.endTime, uses24Hours));
  const opacity = useDerivedValue(() => (selectedTime.get() === null ? 0 : 1));
  const lineTransform = useDerivedValue(() => [{ translateX: state.get().x }]);
  const markerOpacity = useDerivedValue(() => (state.get().priceY === undefined ? 0 : 1));
  const markerTransform = useDerivedValue(() => [{ translateY: state.get().priceY ?? 0 }]);
  const label = useDerivedValue(() => state.get().label);
  const tagWidth = useDerivedValue(() => measureTextWidth(font, label.get()) + 2 * TAG_PADDING);
  const tagTransform = useDerivedValue(() => [
    { translateX: clamp(state.get().x - tagWidth.get() / 2, 0, width - tagWidth.get()) },
  ]);

  return (
    <Group opacity={opacity}>
      <Group transform={lineTransform}>
        <Stroke path={`M0,${tagHeight}V${geometry.plot.bottom}`} tone="muted" width={size.hairline} isDashed />
        <Group transform={markerTransform} opacity={markerOpacity}>
          <PriceMarker x={0} y={0} />
        </Group>
      </Group>
      <Group transform={tagTransform}>
        <RoundedRect x={0} y={0} width={tagWidth} height={tagHeight} r={TAG_RADIUS} color={colours.secondary} />
        <Text
          x={TAG_PADDING}
          y={tagHeight / 2 + fontSize * BASELINE_OFFSET}
          text={label}
          font={font}
          color={colours.background}
        />
      </Group>
    </Group>
  );
}
