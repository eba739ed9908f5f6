import type { Dossier, Revision } from '@foreword/domain/dossier';
import type { Side } from '@foreword/domain/market';
import type { Colour } from '../../../theme';

import { StyleSheet } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';

import { callOf, comparablePrice, errorPoints, verdictOf } from '@foreword/domain/dossier';
import { formatPrice } from '../../../format/numbers';
import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { space } from '../../../theme';
import { Callout } from '../../../ui/Callout';
import { Icon } from '../../../ui/Icon';
import { Card, Column, Divider, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { formatError, whyNotCompared } from '../wording';

/** Fits two figure labels at the default text size. */
const MIN_PAIR_WIDTH = 156;

const words = strings.editor.verdict;

const OUTCOMES = {
  right: { icon: CircleCheck, tone: 'yes', title: words.right },
  wrong: { icon: CircleX, tone: 'no', title: words.wrong },
  noCall: { icon: CircleMinus, tone: 'secondary', title: words.noCall },
} as const;

/** How the forecast did, or why it is not scored. */
export function Verdict({ dossier }: { dossier: Dossier }) {
  const { dates } = useServices();
  const verdict = verdictOf(dossier);
  if (verdict.kind === 'scored') return <Score revision={verdict.revision} result={verdict.result} />;
  if (!dossier.settlement) return null;

  const { unscored } = strings.editor;
  const reason =
    verdict.kind === 'void' ? unscored.void : unscored.afterClose(dates.dayAndTime(dossier.settlement.tradingEndedAt));
  return <Callout icon={CircleMinus} title={strings.dossiers.notScored} body={reason} />;
}

function Score({ revision, result }: { revision: Revision; result: Side }) {
  const call = callOf(revision.reading);
  const { icon, tone, title } = call ? OUTCOMES[call === result ? 'right' : 'wrong'] : OUTCOMES.noCall;
  const price = comparablePrice(revision);
  const comparison =
    price === null
      ? whyNotCompared(revision)
      : words.againstMarket(errorPoints(price, result) - errorPoints(revision.reading, result));
  return (
    <Card>
      <Row>
        <Icon glyph={icon} size="lg" tone={tone} />
        <Text role="heading" variant="title" tone={tone} fill>
          {title}
        </Text>
      </Row>
      {/* In pairs, so that a narrow page breaks between the readings and the errors. */}
      <Row wrap gap="none" style={styles.figures}>
        <Row wrap gap="none" style={[styles.figures, styles.pair]}>
          <Figure label={words.yourReading} value={String(revision.reading)} tone="you" />
          <Figure label={words.marketThen} value={formatPrice(revision.market?.price ?? null)} tone="market" />
        </Row>
        <Row wrap gap="none" style={[styles.figures, styles.pair]}>
          <Figure label={words.yourError} value={formatError(revision.reading, result)} />
          <Figure label={words.marketError} value={formatError(price, result)} />
        </Row>
      </Row>
      <Divider />
      <Text variant="detail" tone="secondary">
        {comparison}
      </Text>
      {!call && (
        <Text variant="caption" tone="muted">
          {words.noCallBody}
        </Text>
      )}
    </Card>
  );
}

function Figure({ label, value, tone }: { label: string; value: string; tone?: Colour }) {
  return (
    <Column accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', rowGap: space.sm },
  pair: { flexGrow: 1, flexBasis: MIN_PAIR_WIDTH },
  figure: { minWidth: '50%' },
});
