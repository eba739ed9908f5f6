import type { Dossier } from '@foreword/domain/dossier';

import { standingRevision } from '@foreword/domain/dossier';
import { dotted, outcomeName } from '../../../format/question';
import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { Column, Row, useSurfaces } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

export function AdditionRow({ dossier }: { dossier: Dossier }) {
  const { dates } = useServices();
  const { question, updatedAt } = dossier;
  return (
    <Row accessible gap="md" style={useSurfaces().listRow}>
      <Column fill gap="xxs">
        <Text variant="bodyStrong" proportional numberOfLines={2}>
          {question.title}
        </Text>
        <Text variant="caption" tone="muted">
          {dotted(outcomeName(question), strings.record.restore.conflicts.saved(dates.day(updatedAt)))}
        </Text>
      </Column>
      <Text variant="captionStrong" tone="you">
        {strings.common.you(standingRevision(dossier).reading)}
      </Text>
    </Row>
  );
}
