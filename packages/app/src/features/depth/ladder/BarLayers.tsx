import type { Side } from '@foreword/domain/market';

import { Group, Path } from '@shopify/react-native-skia';

import { useChartContext } from '../../../charts/chartContext';

/** Draws the part of the bars that starts `top` points below the ladder's first row. */
export function BarLayers({ paths, top }: { paths: Record<Side, string>; top: number }) {
  const { colours } = useChartContext();
  return (
    <Group transform={[{ translateY: -top }]}>
      {paths.yes !== '' && <Path path={paths.yes} color={colours.yesTint} />}
      {paths.no !== '' && <Path path={paths.no} color={colours.noTint} />}
    </Group>
  );
}
