import type { Entry } from '@foreword/domain/dossier';
import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import type { ScrollViewInstance, ViewInstance } from 'react-native';

import { createContext, use, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../services/context';
import { space } from '../../../theme';

/** Points kept clear below the caret: the footer above the keyboard, then an error message or the next field. */
const CARET_BOTTOM_OFFSET = 188;

/** Of a taller field only this many points are shown, from its end, so that the message below it is visible. */
const MAX_VISIBLE_FIELD_HEIGHT = 240;

type TargetName = FieldPath<Entry> | 'rule';

/** Scrolls a `FormScrollView` to the `ScrollTarget`s inside it. */
export function createFormScroller() {
  const targets = new Map<TargetName, ViewInstance | null>();
  let scrollView: ScrollViewInstance | null = null;
  let contentView: ViewInstance | null = null;

  // Not animated: focusing a field, which may follow, would interrupt the animation.
  const scrollToOffset = (y: number) => scrollView?.scrollTo({ y, animated: false });

  function scrollToTarget(name: TargetName, maxVisibleHeight: number) {
    if (!contentView) return;
    targets.get(name)?.measureLayout(contentView, (_x, y, _width, height) => {
      scrollToOffset(y + Math.max(0, height - maxVisibleHeight) - space.lg);
    });
  }

  return {
    setScrollView(view: ScrollViewInstance | null) {
      scrollView = view;
    },
    setContentView(view: ViewInstance | null) {
      contentView = view;
    },
    setTarget(name: TargetName, view: ViewInstance | null) {
      targets.set(name, view);
    },
    scrollToTop: () => scrollToOffset(0),
    scrollToField: (name: FieldPath<Entry>) => scrollToTarget(name, MAX_VISIBLE_FIELD_HEIGHT),
    scrollToRule: () => scrollToTarget('rule', Infinity),
  };
}

export type FormScroller = ReturnType<typeof createFormScroller>;

/** Undefined for a field in a sheet, such as a caption. */
const ScrollerContext = createContext<FormScroller | undefined>(undefined);

interface FormScrollViewProps {
  scroller: FormScroller;
  /** Full width, above `children`. They scroll away, because a small phone has little room above its keyboard. */
  banners: ReactNode;
  children: ReactNode;
}

/** The editor's scrolling content. Keeps the caret above the keyboard. */
export function FormScrollView({ scroller, banners, children }: FormScrollViewProps) {
  const { AwareScrollView } = useServices().keyboard;
  return (
    <AwareScrollView
      ref={(view) => scroller.setScrollView(view)}
      bottomOffset={CARET_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <View ref={(view) => scroller.setContentView(view)} collapsable={false}>
        {banners}
        <View style={styles.fields}>
          <ScrollerContext value={scroller}>{children}</ScrollerContext>
        </View>
      </View>
    </AwareScrollView>
  );
}

export function ScrollTarget({ name, children }: PropsWithChildren<{ name: TargetName }>) {
  const scroller = use(ScrollerContext);
  const setView = useCallback((view: ViewInstance | null) => scroller?.setTarget(name, view), [scroller, name]);
  return <View ref={setView}>{children}</View>;
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
