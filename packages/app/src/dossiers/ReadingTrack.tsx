import { View } from 'react-native';

import { radius, size, themedStyles } from '../theme';

const HEIGHT = 12;
const MARK = 8;

/** The reader's diamond and the market's dot on one line from 0 to 100. Its caller writes both figures beside it. */
export function ReadingTrack({ reading, market }: { reading: number; market: number | null }) {
  const styles = useStyles();
  return (
    <View style={styles.track} aria-hidden>
      <View style={styles.line} />
      {market !== null && (
        <View
          style={[styles.gap, { left: `${Math.min(reading, market)}%`, width: `${Math.abs(reading - market)}%` }]}
        />
      )}
      <View style={styles.middle} />
      {market !== null && <View style={[styles.mark, styles.market, { left: `${market}%` }]} />}
      <View style={[styles.mark, styles.reading, { left: `${reading}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { flex: 1, height: HEIGHT, marginHorizontal: MARK / 2, justifyContent: 'center' },
  line: { height: 2, borderRadius: radius.round, backgroundColor: colours.line },
  gap: { position: 'absolute', height: 4, backgroundColor: colours.you, opacity: 0.45 },
  middle: { position: 'absolute', left: '50%', width: size.hairline, height: MARK, backgroundColor: colours.muted },
  mark: { position: 'absolute', width: MARK, height: MARK, marginLeft: -MARK / 2 },
  market: { borderRadius: radius.round, backgroundColor: colours.market },
  reading: { backgroundColor: colours.you, transform: [{ rotate: '45deg' }] },
}));
