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

interface NearSharesProps {
  ladder: Ladder;
  sideNames: SideNames | null;
  /** Puts the caption on its own line, for large text. */
  isStacked?: boolean;
}

/** Each side's share of the size standing near its best bid. */
export function NearShares({ ladder, sideNames, isStacked }: NearSharesProps) {
  const styles = useStyles();
  const totals = mapValues(ladder, getNearTotal);
  const shares = formatShares(totals);
  const label = words.spokenShares(
    ...SIDES.map((side) => words.spokenShare(formatSide(side, { sideNames }), totals[side], shares[side])),
  );
  const [yesShare, noShare] = SIDES.map((side) => (
    <Text key={side} variant="captionStrong" tone={side}>
      {words.share(strings.common.side[side], shares[side])}
    </Text>
  ));
  const caption = (
    <Text variant="caption" tone="muted" align="center" fill={!isStacked}>
      {words.near}
    </Text>
  );

  return (
    <Column accessible role="group" aria-label={label}>
      <Row gap="md">
        {yesShare}
        <Row fill gap="xxs">
          {SIDES.filter((side) => totals[side] > 0).map((side) => (
            <View
              key={side}
              style={[
                styles.segment,
                styles[side],
                { width: `${Math.round((100 * totals[side]) / (totals.yes + totals.no))}%` },
              ]}
            />
          ))}
        </Row>
        {noShare}
      </Row>
      <Row spread wrap={isStacked}>
        <Text variant="caption" tone="muted">
          {formatCount(totals.yes)}
        </Text>
        {!isStacked && caption}
        <Text variant="caption" tone="muted" style={styles.alignedRight}>
          {formatCount(totals.no)}
        </Text>
      </Row>
      {isStacked && caption}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  alignedRight: { marginLeft: 'auto' },
  segment: { flexShrink: 1, minWidth: space.xs, height: space.xs, borderRadius: radius.round },
  yes: { backgroundColor: colours.yes },
  no: { backgroundColor: colours.no },
}));
