import type { Dossier } from '@foreword/domain/dossier';
import type { Readings } from '@foreword/domain/reckoning';

import { useStore } from '@nanostores/react';

import { comparablePrice, errorPoints, flagsOf, standingRevision, verdictOf } from '@foreword/domain/dossier';
import { toCalendarDate } from '@foreword/domain/time';
import { ClippingImage } from '../../dossiers/ClippingImage';
import { FlagBadges } from '../../dossiers/FlagBadges';
import { ReadingTrack } from '../../dossiers/ReadingTrack';
import { formatPrice, formatScore } from '../../format/numbers';
import { dotted, outcomeName } from '../../format/question';
import { useQuote } from '../../market/hooks';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { radius, size, themedStyles } from '../../theme';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

const TAGS_SHOWN = 3;

export interface DossierSummaryProps {
  dossier: Dossier;
  isNew: boolean;
  /** Which reading to show if the dossier is scored. */
  readings: Readings;
}

/** What a row says of its dossier. Open, it stands against today's price; settled, against the price it was read at. */
export function DossierSummary({ dossier, isNew, readings }: DossierSummaryProps) {
  const styles = useStyles();
  const { clock } = useServices();
  const { question, clippings } = dossier;
  const showsFirstReading = readings === 'first' && verdictOf(dossier).kind === 'scored';
  const revision = showsFirstReading ? dossier.revisions[0] : standingRevision(dossier);
  const latestPrice = useQuote(question.id)?.yesPrice ?? null;
  const market = dossier.settlement ? comparablePrice(revision) : latestPrice;

  return (
    <Column gap="sm">
      <Row gap="md" style={styles.top}>
        <Column fill gap="xxs">
          <Text variant="cardTitle" numberOfLines={3}>
            {question.title}
          </Text>
          <Text variant="caption" tone="muted">
            {dotted(
              outcomeName(question),
              strings.common.weight[revision.weight],
              strings.dossiers.conviction(revision.conviction),
            )}
          </Text>
        </Column>
        {clippings[0] && <ClippingImage clippingId={clippings[0].id} size="thumbnail" style={styles.thumbnail} />}
      </Row>
      <Row>
        <Text variant="captionStrong" tone="you" style={styles.you}>
          {strings.common.you(revision.reading)}
        </Text>
        <ReadingTrack reading={revision.reading} market={market} />
        <Text variant="captionStrong" tone="market" align="right" style={styles.market}>
          {strings.dossiers.market(formatPrice(market))}
        </Text>
      </Row>
      <Row wrap gap="xs">
        <TagBadges dossier={dossier} />
        <Row wrap style={styles.standing}>
          {isNew && <Badge tone="you" label={strings.dossiers.unseen} />}
          <FlagBadges flags={flagsOf(dossier, latestPrice, toCalendarDate(clock.now()))} />
          <Standing dossier={dossier} reading={revision.reading} />
        </Row>
      </Row>
    </Column>
  );
}

function TagBadges({ dossier }: { dossier: Dossier }) {
  const { dossiers } = useServices();
  // Renaming a tag changes no dossier.
  useStore(dossiers.$tags);
  const names = dossiers.tagsOf(dossier).map(({ name }) => name);
  const labels =
    names.length > TAGS_SHOWN + 1
      ? [...names.slice(0, TAGS_SHOWN), strings.dossiers.moreTags(names.length - TAGS_SHOWN)]
      : names;
  return labels.map((label, index) => <Badge key={index} label={label} />);
}

/** The horizon while the dossier is open; afterwards, its result and score. */
function Standing({ dossier, reading }: { dossier: Dossier; reading: number }) {
  const { dates } = useServices();
  const verdict = verdictOf(dossier);
  const result = dossier.settlement?.result ?? 'void';

  function note(): string {
    switch (verdict.kind) {
      case 'open':
        return dates.nearDay(dossier.horizon) ?? dates.day(dossier.horizon);
      case 'scored':
        return strings.dossiers.error(formatScore(errorPoints(reading, verdict.result) / 100));
      case 'afterClose':
        return strings.dossiers.afterClose;
      case 'void':
        return strings.dossiers.notScored;
    }
  }

  return (
    <>
      <Text variant="caption" tone="muted">
        {note()}
      </Text>
      {verdict.kind !== 'open' && (
        <Badge tone={result === 'void' ? 'secondary' : result} label={strings.common.status[result]} />
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  top: { alignItems: 'flex-start' },
  thumbnail: { width: size.touch, height: size.touch, borderRadius: radius.control, backgroundColor: colours.line },
  // Wide enough for any figure, so that the rows' tracks line up.
  you: { minWidth: 48 },
  market: { minWidth: 68 },
  standing: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
}));
