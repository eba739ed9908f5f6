import type { PropsWithChildren, ReactNode } from 'react';
import type { ChartContextValue } from './chartContext';

import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Canvas } from '@shopify/react-native-skia';

import { useColours } from '../theme';
import { ChartContext, createChartContextValue } from './chartContext';
import { useTypefaces } from './fonts';

interface ChartProps {
  height: number;
  /** The accessibility label. Null hides the chart from screen readers, for when adjacent text has the same data. */
  summary: string | null;
}

/** A canvas as wide as its parent. Its children are Skia layers, which call `useChartContext()`. */
export function Chart({ children, ...props }: PropsWithChildren<ChartProps>) {
  return (
    <ChartContainer {...props}>{(context) => <ChartCanvas context={context}>{children}</ChartCanvas>}</ChartContainer>
  );
}

interface ChartContainerProps extends ChartProps {
  children: (context: ChartContextValue) => ReactNode;
}

/** Measures the chart. Use it with `ChartCanvas` when gestures or overlays outside the canvas need the geometry. */
export function ChartContainer({ height, summary, children }: ChartContainerProps) {
  const colours = useColours();
  const typefaces = useTypefaces();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const context = useMemo(
    () => typefaces && createChartContextValue(typefaces, { width, height, colours, fontScale }),
    [typefaces, width, height, colours, fontScale],
  );

  return (
    <View
      {...(summary === null ? { 'aria-hidden': true } : { accessible: true, role: 'img', 'aria-label': summary })}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {context && width > 0 && children(context)}
    </View>
  );
}

export function ChartCanvas({ context, children }: PropsWithChildren<{ context: ChartContextValue }>) {
  return (
    <Canvas style={styles.canvas}>
      <ChartContext value={context}>{children}</ChartContext>
    </Canvas>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
