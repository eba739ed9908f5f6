import type { TextInstance } from 'react-native';

import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Returns the props that give a title the screen reader's focus at its first layout.
 * A sheet is an ordinary view, so the system would leave the focus on the control that opened it.
 */
export function useInitialFocus() {
  const ref = useRef<TextInstance>(null);
  const hasFocused = useRef(false);

  function onLayout() {
    if (hasFocused.current || !ref.current) return;
    hasFocused.current = true;
    AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
  }

  return { ref, onLayout };
}
