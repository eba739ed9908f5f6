import type { Dossier } from '@foreword/domain/dossier';
import type { LogEntry } from './readingLog';

import { memo, useState } from 'react';
import { compact } from 'es-toolkit';

import { comparablePrice } from '@foreword/domain/dossier';
import { ReadingTrack } from '../../../dossiers/ReadingTrack';
import { formatPrice } from '../../../format/numbers';
import { dotted } from '../../../format/question';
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

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;
/** These keep the tracks aligned from row to row. */
const MIN_COLUMN_WIDTHS = { reading: 30, market: 64 };

const labels = strings.editor.revisions;

/** How the reading has moved against the market, newest first. A row opens that revision in full. */
export const Readings = memo(function Readings({ dossier }: { dossier: Dossier }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const log = readingLog(dossier);
  return (
    <Column role="group" aria-label={labels.title}>
      <Overline title={labels.title} />
      {log.slice(0, rowCount).map((entry, index) => (
        <ReadingRow key={log.length - index} {...entry} />
      ))}
      {rowCount < log.length && (
        <TextButton label={labels.showEarlier} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </Column>
  );
});

function ReadingRow({ revision, mark, note, isAfterClose }: LogEntry) {
  const styles = useStyles();
  const { dates } = useServices();
  const timeLabel = dates.dayAndTime(revision.savedAt);
  const readingLabel = strings.editor.forecast.reading(revision.reading);
  const priceLabel = labels.market(formatPrice(revision.market?.price ?? null));
  const markLabel = mark && labels[mark];

  const showRevision = () =>
    present(() => (
      <Sheet title={labels.savedAt(timeLabel)}>
        {isAfterClose && <Text tone="secondary">{labels.afterCloseBody}</Text>}
        <RevisionText revision={revision} />
      </Sheet>
    ));

  return (
    <Touchable
      aria-label={compact([timeLabel, readingLabel, priceLabel, markLabel, note]).join(', ')}
      onPress={() => void showRevision()}
      style={styles.row}
    >
      <Row>
        <Text variant="heading" tone={isAfterClose ? 'muted' : 'you'} style={styles.reading}>
          {revision.reading}
        </Text>
        <ReadingTrack reading={revision.reading} market={comparablePrice(revision)} />
        <Text variant="caption" tone="secondary" align="right" style={styles.market}>
          {priceLabel}
        </Text>
      </Row>
      <Row style={styles.details}>
        <Text variant="caption" tone="muted" fill>
          {dotted(timeLabel, note)}
        </Text>
        <Text variant="caption" tone={mark === 'scored' ? 'text' : 'muted'}>
          {markLabel}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { paddingVertical: space.sm, borderBottomWidth: size.hairline, borderBottomColor: colours.grid },
  reading: { minWidth: MIN_COLUMN_WIDTHS.reading },
  market: { minWidth: MIN_COLUMN_WIDTHS.market },
  details: { alignItems: 'flex-start' },
}));
