import type { PropsWithChildren } from 'react';
import type { ScrubOptions } from './useScrubGesture';

import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useScrubGesture } from './useScrubGesture';

/** Attaches the scrub gesture to `children`. `hitTest` receives points relative to their top left corner. */
export function ScrubArea({ children, ...options }: PropsWithChildren<ScrubOptions>) {
  return (
    <GestureDetector gesture={useScrubGesture(options)} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1 } });
