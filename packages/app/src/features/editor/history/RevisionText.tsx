import type { Revision } from '@foreword/domain/dossier';

import { strings } from '../../../strings';
import { Overline } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { describeForecast } from '../wording';

/** A forecast as one save left it, to be read and not changed. */
export function RevisionText({ revision }: { revision: Revision }) {
  return (
    <>
      <Text variant="detail" tone="secondary">
        {describeForecast(revision)}
      </Text>
      <Column gap="xs">
        <Overline title={strings.editor.counterpoint.title} />
        <Text variant="prose" selectable>
          {revision.counterpoint}
        </Text>
      </Column>
    </>
  );
}
