import type { Score } from '@foreword/domain/reckoning';

import { useNavigation } from '@react-navigation/native';

import { comparablePrice } from '@foreword/domain/dossier';
import { ReadingTrack } from '../../dossiers/ReadingTrack';
import { formatPrice, formatScore } from '../../format/numbers';
import { dotted, outcomeName } from '../../format/question';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { space, themedStyles } from '../../theme';
import { Badge } from '../../ui/Badge';
import { Column, Row, useSurfaces } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { Section } from './parts/Section';

/** The best calls or the worst misses. Renders nothing when `scores` is empty. */
export function Standouts({ kind, scores }: { kind: 'bestCalls' | 'worstMisses'; scores: Score[] }) {
  if (scores.length === 0) return null;
  const { title, about } = strings.reckoning[kind];
  return (
    <Section title={title} about={about}>
      <Column gap="sm">
        {scores.map((score) => (
          <StandoutCard key={score.dossier.id} score={score} />
        ))}
      </Column>
    </Section>
  );
}

function StandoutCard({ score }: { score: Score }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { dates } = useServices();
  const { dossier, revision, reading, result, error, isRight, settledAt } = score;
  const { question } = dossier;
  const price = comparablePrice(revision);

  return (
    <Touchable
      onPress={() => navigation.navigate('Dossier', { questionId: question.id })}
      style={[useSurfaces().card, styles.card]}
    >
      <Column gap="xxs">
        <Text variant="cardTitle" numberOfLines={3}>
          {question.title}
        </Text>
        <Text variant="caption" tone="muted" proportional>
          {dotted(outcomeName(question), strings.common.weight[revision.weight], dates.day(settledAt))}
        </Text>
      </Column>
      <Row>
        <Text variant="captionStrong" tone="you">
          {strings.common.you(reading)}
        </Text>
        <ReadingTrack reading={reading} market={price} />
        <Text variant="captionStrong" tone="market">
          {strings.dossiers.market(formatPrice(price))}
        </Text>
      </Row>
      <Row wrap>
        <Badge tone={result} label={strings.common.status[result]} />
        <Text variant="caption" tone="muted">
          {strings.dossiers.error(formatScore(error / 100))}
        </Text>
      </Row>
      {!isRight && (
        <Column gap="xxs" style={styles.counterpoint}>
          <Text variant="overline" tone="muted">
            {strings.reckoning.worstMisses.counterpoint}
          </Text>
          <Text variant="prose" numberOfLines={6}>
            {revision.counterpoint}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { gap: space.sm },
  counterpoint: {
    marginTop: space.xs,
    paddingLeft: space.md,
    borderLeftWidth: space.xxs,
    borderLeftColor: colours.you,
  },
}));
