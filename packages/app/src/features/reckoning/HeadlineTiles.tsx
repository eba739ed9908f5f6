import type { Figures } from '@foreword/domain/reckoning';
import type { Selection } from './selection';

import { use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatCount, formatPercent, formatScore } from '../../format/numbers';
import { strings } from '../../strings';
import { space } from '../../theme';
import { Column, useSurfaces } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from './parts/useIsLargeText';
import { listLargestErrorFirst, listLatestFirst, ReadingsContext, useOpenSelection } from './selection';

const words = strings.reckoning;

/** A third of this width fits "9,999" in the large figure style. */
const MIN_WIDTH_FOR_LARGE_FIGURES = 360;
/** Tiles are equally wide until a figure has more characters than this. */
const MAX_LENGTH_AT_EQUAL_WIDTH = 5;

function selectCalls({ scores, right, calls, callsRight }: Figures): Omit<Selection, 'title'> {
  if (calls === 0) return { explanation: words.callsRight.noCalls, dossiers: listLatestFirst(scores) };
  return {
    explanation: words.callsRight.explanation(right, calls, formatPercent(callsRight)),
    dossiers: listLatestFirst(scores.filter(({ isRight }) => isRight !== null)),
  };
}

export function HeadlineTiles({ overall }: { overall: Figures }) {
  const { card } = useSurfaces();
  const openSelection = useOpenSelection();
  const readings = use(ReadingsContext);
  const isStacked = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const { scores } = overall;
  const fitsLargeFigures = width / fontScale >= MIN_WIDTH_FOR_LARGE_FIGURES;

  const tiles = [
    {
      title: words.scored.title,
      figure: formatCount(scores.length),
      select: () => ({ explanation: words.scored.explanation[readings], dossiers: listLatestFirst(scores) }),
    },
    { title: words.callsRight.title, figure: formatPercent(overall.callsRight), select: () => selectCalls(overall) },
    {
      title: words.averageError.title,
      figure: formatScore(overall.averageError),
      select: () => ({ explanation: words.averageError.explanation, dossiers: listLargestErrorFirst(scores) }),
    },
  ];

  return (
    <Column gap="sm" style={!isStacked && styles.sideBySide}>
      {tiles.map(({ title, figure, select }) => (
        <Touchable
          key={title}
          aria-label={`${title} ${figure}`}
          onPress={() => openSelection({ title, ...select() })}
          style={[card, styles.tile, !isStacked && { flex: Math.max(figure.length, MAX_LENGTH_AT_EQUAL_WIDTH) }]}
        >
          <Text variant={fitsLargeFigures ? 'figureLarge' : 'figure'}>{figure}</Text>
          <Text variant="caption" tone="muted">
            {title}
          </Text>
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  tile: { paddingRight: space.none },
});
