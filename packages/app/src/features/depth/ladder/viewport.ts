import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';

import { useAnimatedRef, useScrollOffset, useSharedValue } from 'react-native-reanimated';

/** Tracks, on the UI thread, the scroll view that holds the ladder's rows. */
export function useViewport() {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const height = useSharedValue(0);
  return {
    scrollRef,
    scrollOffset,
    height,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => height.set(nativeEvent.layout.height),
  };
}

export type Viewport = ReturnType<typeof useViewport>;
