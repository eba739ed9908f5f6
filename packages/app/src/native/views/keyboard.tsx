import type { PropsWithChildren } from 'react';
import type { Keyboard } from '../../ports/device';

import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../theme';

function StickyView({ children }: PropsWithChildren) {
  // The room that a footer leaves for the home bar can go behind the keyboard.
  const opened = Math.max(useSafeAreaInsets().bottom - space.md, 0);
  return <KeyboardStickyView offset={{ opened }}>{children}</KeyboardStickyView>;
}

export const keyboard: Keyboard = {
  // Its ref is the scroll view's own, with one more method.
  AwareScrollView: KeyboardAwareScrollView as Keyboard['AwareScrollView'],
  AvoidingView: (props) => <KeyboardAvoidingView behavior="padding" {...props} />,
  StickyView,
};
