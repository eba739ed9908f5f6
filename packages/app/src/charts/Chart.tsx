import type { PropsWithChildren, ReactNode } from 'react';
import type { Easel, Typefaces } from './easel';

import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from '@nanostores/react';
import { Canvas } from '@shopify/react-native-skia';
import { once } from 'es-toolkit';
import { atom, onMount } from 'nanostores';

import { useColours } from '../theme';
import { createEasel, EaselContext, loadTypefaces } from './easel';

const $typefaces = atom<Typefaces | undefined>();
onMount(
  $typefaces,
  once(() => void loadTypefaces().then((typefaces) => $typefaces.set(typefaces))),
);

interface ChartProps {
  height: number;
  /** What a screen reader says in the chart's place. Null where text laid over the chart says it all. */
  summary: string | null;
}

/** A canvas as wide as its parent. Its children are layers, which draw with `useEasel()`. */
export function Chart({ children, ...props }: PropsWithChildren<ChartProps>) {
  return <ChartArea {...props}>{(easel) => <ChartCanvas easel={easel}>{children}</ChartCanvas>}</ChartArea>;
}

/** The outer half of `Chart`, for a chart whose gestures need its geometry too. */
export function ChartArea({ height, summary, children }: ChartProps & { children: (easel: Easel) => ReactNode }) {
  const colours = useColours();
  const typefaces = useStore($typefaces);
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const easel = useMemo(
    () => (typefaces && width > 0 ? createEasel(typefaces, { width, height, colours, fontScale }) : undefined),
    [typefaces, width, height, colours, fontScale],
  );

  return (
    <View
      {...(summary === null ? { 'aria-hidden': true } : { accessible: true, role: 'img', 'aria-label': summary })}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {easel && children(easel)}
    </View>
  );
}

export function ChartCanvas({ easel, children }: PropsWithChildren<{ easel: Easel }>) {
  return (
    <Canvas style={styles.canvas}>
      <EaselContext value={easel}>{children}</EaselContext>
    </Canvas>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
