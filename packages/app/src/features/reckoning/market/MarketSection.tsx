import type { AgainstMarket } from '@foreword/domain/reckoning';

import { StyleSheet } from 'react-native';

import { formatCount } from '../../../format/numbers';
import { strings } from '../../../strings';
import { size, space } from '../../../theme';
import { Card, Divider, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { CountLink } from '../parts/CountLink';
import { openAboutSheet, Section } from '../parts/Section';
import { listDescending, listLatestFirst, useOpenSelection } from '../selection';
import { BrierBars } from './BrierBars';
import { describeVerdict } from './verdict';
import { VerdictConditions } from './VerdictConditions';

const words = strings.reckoning.market;

const CLOSER_SIDES = [
  { side: 'reader', tone: 'you' },
  { side: 'market', tone: 'market' },
  { side: 'level', tone: 'secondary' },
] as const;

export function MarketSection({ againstMarket }: { againstMarket: AgainstMarket }) {
  const openSelection = useOpenSelection();
  const { scores, unpriced, briers, closer, lead } = againstMarket;
  const aboutSheet = { title: words.title, about: words.about, aboutFooter: <VerdictConditions lead={lead} /> };
  return (
    <Section {...aboutSheet}>
      <Card gap="none">
        <Touchable onPress={() => openAboutSheet(aboutSheet)} style={styles.verdict}>
          <Text variant="prose">{describeVerdict(lead)}</Text>
        </Touchable>
        {briers && (
          <>
            <BrierBars briers={briers} scores={scores} />
            <Text variant="caption" tone="muted" style={styles.caption}>
              {words.caption(scores.length)}
            </Text>
            <Divider />
            <CloserCounts closer={closer} />
          </>
        )}
      </Card>
      {unpriced.length > 0 && (
        <CountLink
          label={words.unpriced.count(unpriced.length)}
          onPress={() => openSelection({ ...words.unpriced, dossiers: listLatestFirst(unpriced) })}
        />
      )}
    </Section>
  );
}

function CloserCounts({ closer }: Pick<AgainstMarket, 'closer'>) {
  const openSelection = useOpenSelection();
  return (
    <Row wrap style={styles.counts}>
      {CLOSER_SIDES.map(({ side, tone }) => {
        const { label, title, explanation } = words.closer[side];
        const count = formatCount(closer[side].length);
        function openDossiers() {
          const dossiers = listDescending(closer[side], ({ error, marketError }) => Math.abs(error - marketError));
          openSelection({ title, explanation, dossiers });
        }
        return (
          <Touchable key={side} aria-label={`${label} ${count}`} onPress={openDossiers} style={styles.count}>
            <Text variant="figure" tone={tone}>
              {count}
            </Text>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  verdict: { minHeight: size.touch, justifyContent: 'center' },
  caption: { paddingBottom: space.md },
  counts: { paddingTop: space.md },
  count: { flexGrow: 1, minHeight: size.touch, minWidth: size.touch },
});
