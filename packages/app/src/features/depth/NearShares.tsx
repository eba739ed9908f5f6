import type { Ladder } from '@foreword/domain/ladder';
import type { SideNames } from '@foreword/domain/market';

import { View } from 'react-native';
import { mapValues } from 'es-toolkit';

import { getNearTotal } from '@foreword/domain/ladder';
import { formatCount } from '../../format/numbers';
import { formatSide } from '../../format/question';
import { strings } from '../../strings';
import { radius, space, themedStyles } from '../../theme';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { formatShares, SIDES } from './labels';

const words = strings.depth;

/** Each side's share of the size standing near its best bid. */
export function NearShares({ ladder, sideNames }: { ladder: Ladder; sideNames: SideNames | null }) {
  const styles = useStyles();
  const totals = mapValues(ladder, getNearTotal);
  const shares = formatShares(totals);
  const label = words.spokenShares(
    ...SIDES.map((side) => words.spokenShare(formatSide(side, { sideNames }), totals[side], shares[side])),
  );
  const [yesFigures, noFigures] = SIDES.map((side) => (
    <Column key={side} style={side === 'no' && styles.alignedRight}>
      <Text variant="captionStrong" tone={side}>
        {words.share(strings.common.side[side], shares[side])}
      </Text>
      <Text variant="caption" tone="muted">
        {formatCount(totals[side])}
      </Text>
    </Column>
  ));

  return (
    <Row accessible role="group" aria-label={label} gap="md" style={styles.shares}>
      {yesFigures}
      <Column fill>
        <Row gap="xxs" style={styles.bar}>
          {SIDES.filter((side) => totals[side] > 0).map((side) => (
            <View key={side} style={[styles.segment, styles[side], { flexGrow: totals[side] }]} />
          ))}
        </Row>
        <Text variant="caption" tone="muted" align="center">
          {words.near}
        </Text>
      </Column>
      {noFigures}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  shares: { alignItems: 'stretch' },
  alignedRight: { alignItems: 'flex-end' },
  bar: { flexGrow: 1, minHeight: space.lg },
  segment: { minWidth: space.xs, height: space.xs, borderRadius: radius.round },
  yes: { backgroundColor: colours.yes },
  no: { backgroundColor: colours.no },
}));
