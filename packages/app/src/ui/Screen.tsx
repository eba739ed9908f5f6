import type { PropsWithChildren } from 'react';

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, themedStyles } from '../theme';

/** A page, clear of the status bar and no wider than can be read. Its end is a `Footer` or an `EndOfPage`. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** Pinned under the page, clear of the home bar. */
export function Footer({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  return <View style={[useStyles().footer, { paddingBottom: Math.max(bottom, space.md) }]}>{children}</View>;
}

/** The last thing in a scrolling page, so that its end can be scrolled clear of the home bar. */
export function EndOfPage() {
  return <View style={{ height: useSafeAreaInsets().bottom + space.lg }} />;
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: size.hairline,
    borderTopColor: colours.line,
    backgroundColor: colours.background,
  },
}));
