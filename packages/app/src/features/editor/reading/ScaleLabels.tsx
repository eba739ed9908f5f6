import type { Subject } from '@foreword/domain/dossier';

import { StyleSheet } from 'react-native';

import { strings } from '../../../strings';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

const labels = strings.editor.reading;

/** The labels under the slider. Where the question names its sides, each name is under its end. */
export function ScaleLabels({ sideNames }: Pick<Subject, 'sideNames'>) {
  return (
    <Row style={styles.row}>
      <EndLabel label={labels.lowEnd} sideName={sideNames?.no} />
      <Text variant="caption" tone="muted" align="center" style={styles.middle}>
        {labels.middle}
      </Text>
      <EndLabel label={labels.highEnd} sideName={sideNames?.yes} align="right" />
    </Row>
  );
}

function EndLabel({ label, sideName, align }: { label: string; sideName: string | undefined; align?: 'right' }) {
  return (
    <Column accessible fill>
      <Text variant="caption" tone="muted" align={align}>
        {label}
      </Text>
      {sideName !== undefined && (
        <Text variant="captionStrong" tone="secondary" align={align} proportional>
          {sideName}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  middle: { maxWidth: '30%' },
});
