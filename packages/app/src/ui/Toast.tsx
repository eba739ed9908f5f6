import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from '@nanostores/react';
import { atom } from 'nanostores';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { duration, radius, size, space, themedStyles } from '../theme';
import { $sheets } from './sheets/present';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Clear of a tab bar or a footer's button. */
const LIFT = size.button + space.xxl;

const $toast = atom<{ message: string } | undefined>(undefined);

/** Says something for a few seconds, and never takes a touch. A newer message replaces it. */
export const showToast = (message: string) => $toast.set({ message });

export function ToastHost() {
  const styles = useStyles();
  const toast = useStore($toast);
  const { top, bottom } = useSafeAreaInsets();
  const isSheetOpen = useStore($sheets).length > 0;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => $toast.set(undefined), duration.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.lane, isSheetOpen ? { top: top + size.button } : { bottom: bottom + LIFT }]}>
      <Animated.View role="alert" entering={FadeIn.duration(duration.fade)} style={styles.toast}>
        <Text variant="control" tone="background">
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  lane: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colours.text,
  },
}));
