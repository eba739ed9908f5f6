import type { RestorePreview } from './restoreFromFile';

import { StyleSheet } from 'react-native';
import { sumBy } from 'es-toolkit';
import ImageOff from 'lucide-react-native/icons/image-off';

import { formatCount } from '../../../format/numbers';
import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { space } from '../../../theme';
import { Callout } from '../../../ui/Callout';
import { Card, Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

const words = strings.record.restore;

/** What the file is, and what restoring it would add. */
export function PreviewSummary({ preview }: { preview: RestorePreview }) {
  const { dates } = useServices();
  const { additions, conflicts, unchangedCount, newTags, missingPhotoCount, isBackup } = preview;
  const photoCount = sumBy(additions, ({ clippings }) => clippings.length);
  const hasExtras = photoCount > 0 || newTags.length > 0;
  const photoWarning = isBackup ? words.missingPhotos : words.noPhotos;

  return (
    <Column inset gap="md" style={styles.summary}>
      <Column gap="xxs">
        <Text role="heading" variant="title">
          {words.source(isBackup, dates.fullDate(preview.exportedAt))}
        </Text>
        <Text variant="detail" tone="muted" proportional numberOfLines={1} ellipsizeMode="middle">
          {preview.fileName}
        </Text>
      </Column>
      <Row wrap style={styles.tiles}>
        <CountTile count={additions.length} label={words.counts.additions} />
        <CountTile count={conflicts.length} label={words.counts.conflicts} />
        <CountTile count={unchangedCount} label={words.counts.unchanged} />
      </Row>
      <Text variant="detail" tone="secondary">
        {hasExtras && `${words.alsoAdds(photoCount, newTags.length)} `}
        {words.othersKept}
      </Text>
      {(!isBackup || missingPhotoCount > 0) && (
        <Callout icon={ImageOff} title={photoWarning.title} body={photoWarning.body(missingPhotoCount)} />
      )}
    </Column>
  );
}

function CountTile({ count, label }: { count: number; label: string }) {
  return (
    <Card accessible gap="xxs" style={styles.tile}>
      <Text variant="figure" tone={count > 0 ? 'text' : 'muted'}>
        {formatCount(count)}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: space.xs },
  tiles: { alignItems: 'stretch', rowGap: space.sm },
  tile: { flexGrow: 1, minWidth: '30%' },
});
