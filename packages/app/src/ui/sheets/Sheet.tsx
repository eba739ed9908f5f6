import type { PropsWithChildren, ReactNode } from 'react';

import { use, useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import X from 'lucide-react-native/icons/x';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { duration, radius, size, space, themedStyles } from '../../theme';
import { IconButton } from '../Button';
import { PageHeader } from '../headers';
import { Column, Row } from '../layout';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { DismissContext } from './SheetHost';
import { useInitialFocus } from './useInitialFocus';

const RISE = 64;

/** Reanimated skips the motion where the reader has asked for less. */
function useEntrance() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: duration.slide })), [progress]);
  return {
    fade: useAnimatedStyle(() => ({ opacity: progress.get() })),
    rise: useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * RISE }] })),
  };
}

interface SheetProps {
  title: string;
  /** Buttons that stay in sight while the rest scrolls. */
  actions?: ReactNode;
}

/** A panel at the foot of the screen, for `present`. */
export function Sheet({ title, actions, children }: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const dismiss = use(DismissContext);
  const { AvoidingView } = useServices().keyboard;
  const { top, bottom } = useSafeAreaInsets();
  const { fade, rise } = useEntrance();
  const titleProps = useInitialFocus();
  return (
    <AvoidingView style={styles.stage}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
        <Pressable accessible={false} tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[styles.panel, { marginTop: top + space.xl, paddingBottom: Math.max(bottom, space.lg) }, rise]}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="cardTitle" fill {...titleProps}>
            {title}
          </Text>
          <IconButton icon={X} label={strings.common.close} onPress={dismiss} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        {actions && (
          <Column gap="sm" inset style={styles.actions}>
            {actions}
          </Column>
        )}
      </Animated.View>
    </AvoidingView>
  );
}

/** A whole page over the app, for `present`. `aside` stands at the right of its header. */
export function Cover({ title, aside, children }: PropsWithChildren<{ title: string; aside?: ReactNode }>) {
  const dismiss = use(DismissContext);
  const { fade } = useEntrance();
  const titleProps = useInitialFocus();
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismiss}
      style={[StyleSheet.absoluteFill, fade]}
    >
      <Screen>
        <PageHeader title={title} titleProps={titleProps} onClose={dismiss}>
          {aside}
        </PageHeader>
        {children}
      </Screen>
    </Animated.View>
  );
}

const useStyles = themedStyles((colours) => ({
  stage: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { backgroundColor: colours.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    borderTopWidth: size.hairline,
    borderColor: colours.line,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.background,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  body: { gap: space.md, paddingHorizontal: space.lg },
  actions: { paddingTop: space.lg },
}));
