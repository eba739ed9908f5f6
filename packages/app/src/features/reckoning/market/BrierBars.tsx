import type { Briers, PricedScore } from '@foreword/domain/reckoning';
import type { Colour } from '../../../theme';

import { StyleSheet, useWindowDimensions } from 'react-native';

import { strings } from '../../../strings';
import { size, space } from '../../../theme';
import { Bar } from '../../../ui/Bar';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useIsLargeText } from '../parts/useIsLargeText';
import { listDescending, useOpenSelection } from '../selection';
import { formatBrier } from '../wording';

interface Forecaster {
  name: keyof Briers;
  tone: Colour;
  getSortKey: (score: PricedScore) => number | string;
}

const FORECASTERS: Forecaster[] = [
  { name: 'reader', tone: 'you', getSortKey: ({ error }) => error },
  { name: 'market', tone: 'market', getSortKey: ({ marketError }) => marketError },
  { name: 'always50', tone: 'muted', getSortKey: ({ settledAt }) => settledAt },
];

const LABEL_WIDTH = 72;

/** The three Brier scores on one scale that starts at zero. */
export function BrierBars({ briers, scores }: { briers: Briers; scores: PricedScore[] }) {
  const openSelection = useOpenSelection();
  const isStacked = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const maxBrier = Math.max(...Object.values(briers));

  return FORECASTERS.map(({ name, tone, getSortKey }) => {
    const { label, title, explanation } = strings.reckoning.market.briers[name];
    const figure = formatBrier(briers[name]);
    const bar = <Bar share={briers[name] / maxBrier} tone={tone} />;
    const openDossiers = () =>
      openSelection({ title, explanation: explanation(figure), dossiers: listDescending(scores, getSortKey) });
    return (
      <Touchable key={name} aria-label={`${label} ${figure}`} onPress={openDossiers} style={styles.row}>
        <Row spread>
          <Text tone="secondary" style={{ minWidth: LABEL_WIDTH * fontScale }}>
            {label}
          </Text>
          {!isStacked && <Column fill>{bar}</Column>}
          <Text variant="bodyStrong">{figure}</Text>
        </Row>
        {isStacked && bar}
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, justifyContent: 'center', paddingVertical: space.xs },
});
