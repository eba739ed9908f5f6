import type { ViewProps } from 'react-native';
import type { Space } from '../theme';

import { StyleSheet, View } from 'react-native';
import { mapValues } from 'es-toolkit';

import { radius, size, space, themedStyles } from '../theme';

interface GroupProps extends ViewProps {
  gap?: Space;
  /** Takes the room that is left. */
  fill?: boolean;
  /** Keeps the page's margin on both sides. */
  inset?: boolean;
}

export function Column({ gap = 'none', fill, inset, style, ...props }: GroupProps) {
  return <View style={[gaps[gap], fill && styles.fill, inset && styles.inset, style]} {...props} />;
}

/** Children side by side and centred on one line. `spread` pushes the first and last to the edges. */
export function Row({ gap = 'sm', spread, wrap, style, ...props }: GroupProps & { spread?: boolean; wrap?: boolean }) {
  return <Column gap={gap} style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} {...props} />;
}

export function Card({ gap = 'sm', style, ...props }: GroupProps) {
  return <Column gap={gap} style={[useSurfaces().card, style]} {...props} />;
}

export function Divider() {
  return <View style={useSurfaces().divider} />;
}

/** For parts that cannot be a `Card` or end in a `Divider`, such as a `Touchable`. */
export const useSurfaces = themedStyles((colours) => ({
  card: {
    padding: space.md,
    borderWidth: size.hairline,
    borderColor: colours.line,
    borderRadius: radius.card,
    backgroundColor: colours.raised,
  },
  control: {
    minHeight: size.touch,
    borderWidth: size.hairline,
    borderColor: colours.line,
    borderRadius: radius.control,
    backgroundColor: colours.raised,
  },
  listRow: {
    minHeight: size.touch,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: size.hairline,
    borderBottomColor: colours.grid,
  },
  divider: { height: size.hairline, backgroundColor: colours.line },
}));

const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: space.xs },
  fill: { flex: 1 },
  inset: { paddingHorizontal: space.lg },
});
