import type { Conviction } from '@foreword/domain/dossier';
import type { Reckoning } from '@foreword/domain/reckoning';
import type { FigureRow } from './parts/FigureTable';

import { View } from 'react-native';

import { CONVICTIONS } from '@foreword/domain/dossier';
import { formatCount, formatPercent, formatScore } from '../../format/numbers';
import { strings } from '../../strings';
import { space, themedStyles } from '../../theme';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { FigureTable } from './parts/FigureTable';
import { Section } from './parts/Section';
import { listLatestFirst, useOpenSelection } from './selection';
import { describeFigures } from './wording';

const words = strings.reckoning.conviction;

export function ConvictionTable({ byConviction }: Pick<Reckoning, 'byConviction'>) {
  const openSelection = useOpenSelection();

  const rows = byConviction.map((figures): FigureRow => {
    const { conviction, scores, callsRight, averageError } = figures;
    const title = strings.dossiers.conviction(conviction);
    const explanation = words.explanation(conviction, scores.length, describeFigures(figures));
    const openDossiers = () => openSelection({ title, explanation, dossiers: listLatestFirst(scores) });
    return {
      name: title,
      header: <ConvictionMeter conviction={conviction} />,
      cells: [formatCount(scores.length), formatPercent(callsRight), formatScore(averageError)],
      onPress: scores.length > 0 ? openDossiers : undefined,
    };
  });

  return (
    <Section title={words.title} about={words.about}>
      <FigureTable columns={words.columns} rows={rows.reverse()} />
    </Section>
  );
}

function ConvictionMeter({ conviction }: { conviction: Conviction }) {
  const styles = useStyles();
  return (
    <Row>
      <Text>{conviction}</Text>
      <Row gap="xxs">
        {CONVICTIONS.map((level) => (
          <View key={level} style={[styles.segment, level <= conviction && styles.filled]} />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  segment: {
    width: space.sm + space.xxs,
    height: space.xs + space.xxs,
    borderRadius: space.xxs,
    backgroundColor: colours.line,
  },
  filled: { backgroundColor: colours.you },
}));
