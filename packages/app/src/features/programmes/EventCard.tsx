import type { MarketEvent } from '@foreword/domain/market';

import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { describeCloseTimes } from '../../format/closeTimes';
import { dotted } from '../../format/question';
import { OutcomeLink } from '../../market/parts/OutcomeLink';
import { memoRow } from '../../market/parts/rows';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { size, space, themedStyles, typeScale } from '../../theme';
import { Icon } from '../../ui/Icon';
import { Card, Column, Row } from '../../ui/layout';
import { Bone, Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { CATEGORY_ICONS } from './categoryIcons';

const CardOutcome = memoRow(OutcomeLink, 'volume24h');

interface EventCardProps {
  event: MarketEvent;
  /** Adds the category, the source and a link to the series, which a series' own page has no need of. */
  isSearchResult?: boolean;
}

/** An event and its top three outcomes. The heading opens the event, and each outcome its question. */
export const EventCard = memoRow(function EventCard({ event, isSearchResult }: EventCardProps) {
  const styles = useStyles();
  const { dates, clock } = useServices();
  const navigation = useNavigation();
  const { id, title, status, closeTime, volume24h, outcomeCount, topOutcomes } = event;
  const settledAt = status === 'settled' && topOutcomes[0]?.settledAt;

  return (
    <Card gap="none" style={[styles.margins, styles.card]}>
      <Touchable onPress={() => navigation.navigate('Event', { eventId: id })} style={styles.heading}>
        <Row>
          <Column fill gap="xs">
            {isSearchResult && (
              <Text variant="caption" tone="muted">
                {dotted(event.category, strings.common.source[event.source])}
              </Text>
            )}
            <Text variant="cardTitle">{title}</Text>
            <Text variant="caption" tone="muted">
              {dotted(
                outcomeCount > 1 && strings.event.outcomes(outcomeCount),
                status === 'open' && closeTime && describeCloseTimes([closeTime], clock.now(), dates.day),
                status === 'open' && volume24h > 0 && strings.market.tradedToday(volume24h),
                settledAt && strings.event.settledOn(dates.day(settledAt)),
              )}
            </Text>
          </Column>
          <Icon glyph={ChevronRight} tone="muted" />
        </Row>
      </Touchable>
      {/* Keyed by index, so that a recycled card keeps its views. */}
      {topOutcomes.map((question, index) => (
        <CardOutcome key={index} question={question} priceVariant="heading" style={styles.line} />
      ))}
      {isSearchResult && event.seriesTitle !== title && <SeriesLink event={event} />}
    </Card>
  );
});

function SeriesLink({ event: { seriesId, seriesTitle, category } }: { event: MarketEvent }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={strings.programmes.series(seriesTitle)}
      onPress={() => navigation.navigate('Series', { seriesId, title: seriesTitle })}
      style={useStyles().line}
    >
      <Row>
        <Icon glyph={CATEGORY_ICONS[category]} size="sm" tone="muted" />
        <Text variant="control" tone="secondary" numberOfLines={1} fill>
          {seriesTitle}
        </Text>
        <Icon glyph={ChevronRight} tone="muted" />
      </Row>
    </Touchable>
  );
}

export function EventCardSkeletons() {
  const styles = useStyles();
  return (
    <Skeleton>
      {range(3).map((index) => (
        <Card key={index} gap="lg" style={styles.margins}>
          <Bone width="72%" height={typeScale.cardTitle.fontSize} />
          <Bone width="48%" height={typeScale.caption.fontSize} />
          <Bone width="100%" />
          <Bone width="100%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = themedStyles((colours) => ({
  margins: { marginHorizontal: space.lg, marginTop: space.sm, marginBottom: space.xs },
  card: { paddingVertical: space.none },
  heading: { paddingVertical: space.md },
  line: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderTopWidth: size.hairline,
    borderTopColor: colours.line,
  },
}));
