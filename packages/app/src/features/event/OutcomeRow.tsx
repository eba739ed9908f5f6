import type { Question } from '@foreword/domain/market';

import { StyleSheet, View } from 'react-native';

import { OutcomeLink } from '../../market/parts/OutcomeLink';
import { memoRow } from '../../market/parts/rows';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { space, typeScale } from '../../theme';
import { Bar } from '../../ui/Bar';
import { useSurfaces } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** A settled outcome has no rank and no bar. */
export const OutcomeRow = memoRow(function OutcomeRow({ question, rank }: { question: Question; rank?: number }) {
  const { dates } = useServices();
  const { yesPrice, volume24h, settledAt } = question;
  const footnote = settledAt ? strings.event.settledOn(dates.day(settledAt)) : strings.event.traded(volume24h);

  return (
    <View style={[useSurfaces().listRow, styles.row]}>
      {rank !== undefined && (
        <Text aria-hidden variant="caption" tone="muted" style={styles.rank}>
          {rank}
        </Text>
      )}
      <OutcomeLink question={question} footnote={footnote} style={styles.link}>
        {rank !== undefined && <Bar share={(yesPrice ?? 0) / 100} />}
      </OutcomeLink>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, paddingVertical: space.none },
  rank: { minWidth: space.lg + space.xxs, paddingTop: space.md, lineHeight: typeScale.figure.lineHeight },
  link: { flex: 1, gap: space.xs, paddingVertical: space.md },
});
