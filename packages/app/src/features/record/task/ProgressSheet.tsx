import type { ReadableAtom } from 'nanostores';
import type { Stage } from './stages';

import { useStore } from '@nanostores/react';

import { formatPercent } from '../../../format/numbers';
import { strings } from '../../../strings';
import { Bar } from '../../../ui/Bar';
import { Button } from '../../../ui/Button';
import { Column, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheets/Sheet';
import { Text } from '../../../ui/Text';

export interface Progress {
  stage?: Stage;
  /** From 0 to 100 within the stage. Undefined until the stage reports any. */
  percent?: number;
}

/** These stages change the store, and run to completion once started. */
const FINAL_STAGES: (Stage | undefined)[] = ['storing', 'deleting'];

interface ProgressSheetProps {
  title: string;
  $progress: ReadableAtom<Progress>;
  onCancel: () => void;
}

export function ProgressSheet({ title, $progress, onCancel }: ProgressSheetProps) {
  const { stage, percent } = useStore($progress);
  const label = stage ? strings.record.stages[stage] : strings.record.starting;
  const fraction = (percent ?? 0) / 100;
  const isFinal = FINAL_STAGES.includes(stage);

  return (
    <Sheet
      title={title}
      actions={<Button kind="secondary" label={strings.common.cancel} disabled={isFinal} onPress={onCancel} />}
    >
      <Column
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap="sm"
      >
        <Row>
          <Text tone="secondary" fill>
            {label}
          </Text>
          {percent !== undefined && <Text variant="bodyStrong">{formatPercent(fraction)}</Text>}
        </Row>
        <Bar share={fraction} tone="you" />
      </Column>
    </Sheet>
  );
}
