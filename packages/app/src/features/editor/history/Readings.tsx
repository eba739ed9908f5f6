import type { Dossier } from '@foreword/domain/dossier';
import type { LogEntry } from './readingLog';

import { useState } from 'react';
import { compact } from 'es-toolkit';

import { comparablePrice } from '@foreword/domain/dossier';
import { ReadingTrack } from '../../../dossiers/ReadingTrack';
import { formatPrice } from '../../../format/numbers';
import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { size, space, themedStyles } from '../../../theme';
import { TextButton } from '../../../ui/Button';
import { Overline } from '../../../ui/headings';
import { Column, Row } from '../../../ui/layout';
import { present } from '../../../ui/sheets/present';
import { Sheet } from '../../../ui/sheets/Sheet';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { readingLog } from './readingLog';
import { RevisionText } from './RevisionText';

const SHOWN_AT_FIRST = 5;
/** Least widths, which keep the tracks in line from row to row. */
const COLUMNS = { day: 46, reading: 26, track: 48, market: 60, mark: 42 };

const words = strings.editor.revisions;

/** How the reading has moved against the market, newest first. A row opens the whole forecast as it then stood. */
export function Readings({ dossier }: { dossier: Dossier }) {
  const [showsAll, setShowsAll] = useState(false);
  const log = readingLog(dossier);
  const shown = showsAll ? log : log.slice(0, SHOWN_AT_FIRST);
  return (
    <Column role="group" aria-label={words.title}>
      <Overline title={words.title} />
      {shown.map((entry, index) => (
        <ReadingRow key={log.length - index} {...entry} />
      ))}
      {shown.length < log.length && <TextButton label={words.showAll(log.length)} onPress={() => setShowsAll(true)} />}
    </Column>
  );
}

function ReadingRow({ revision, mark, note, isAfterClose }: LogEntry) {
  const styles = useStyles();
  const { dates } = useServices();

  const { savedAt, reading } = revision;
  const priceLabel = words.market(formatPrice(revision.market?.price ?? null));
  const markLabel = mark && words[mark];
  const accessibilityLabel = compact([
    dates.dayAndTime(savedAt),
    strings.editor.forecast.reading(reading),
    priceLabel,
    markLabel,
    note,
  ]).join(', ');

  const showRevision = () =>
    present(() => (
      <Sheet title={words.savedAt(dates.dayAndTime(savedAt))}>
        {isAfterClose && <Text tone="secondary">{words.afterCloseBody}</Text>}
        <RevisionText revision={revision} />
      </Sheet>
    ));

  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => void showRevision()} style={styles.row}>
      <Row wrap>
        <Text variant="detail" tone="secondary" style={styles.day}>
          {dates.daysAhead(savedAt) === 0 ? dates.time(savedAt) : dates.day(savedAt)}
        </Text>
        <Text variant="heading" tone={isAfterClose ? 'muted' : 'you'} style={styles.reading}>
          {reading}
        </Text>
        <Row style={styles.track}>
          <ReadingTrack reading={reading} market={comparablePrice(revision)} />
        </Row>
        <Text variant="caption" tone="muted" style={styles.market}>
          {priceLabel}
        </Text>
        <Text variant="caption" tone={mark === 'scored' ? 'text' : 'muted'} align="right" style={styles.mark}>
          {markLabel}
        </Text>
      </Row>
      {note !== '' && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderBottomWidth: size.hairline,
    borderBottomColor: colours.grid,
  },
  day: { minWidth: COLUMNS.day },
  reading: { minWidth: COLUMNS.reading },
  track: { flexGrow: 1, flexBasis: COLUMNS.track },
  market: { minWidth: COLUMNS.market },
  mark: { minWidth: COLUMNS.mark },
}));
