import type { Colour } from '../theme';

import { View } from 'react-native';

import { radius, space, themedStyles, useColours } from '../theme';

/** A share from 0 to 1, drawn beside its figure. */
export function Bar({ share, tone = 'market', isThin }: { share: number; tone?: Colour; isThin?: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, isThin && styles.thin]}>
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: useColours()[tone] }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { height: space.xs + space.xxs, borderRadius: radius.round, backgroundColor: colours.grid },
  thin: { height: space.xs, backgroundColor: colours.line },
  fill: { height: '100%', borderRadius: radius.round },
}));
