import type { ScreenProps } from '../../navigation/routes';

import { useMemo } from 'react';

import { useAllDossiers } from '../../dossiers/hooks';
import { strings } from '../../strings';
import { PageHeader } from '../../ui/headers';
import { Overline } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DossierRows } from './DossierRows';

/** The dossiers behind a figure, in the order that they were given. */
export function DossierSelectionScreen({ route }: ScreenProps<'DossierSelection'>) {
  const { title, explanation, questionIds, readings } = route.params;
  const all = useAllDossiers();
  const dossiers = useMemo(() => {
    const byQuestion = new Map(all.map((dossier) => [dossier.question.id, dossier]));
    return questionIds.flatMap((id) => byQuestion.get(id) ?? []);
  }, [all, questionIds]);

  return (
    <Screen>
      <PageHeader title={title} />
      <DossierRows
        dossiers={dossiers}
        readings={readings}
        ListHeaderComponent={
          <Column inset gap="lg">
            <Text tone="secondary">{explanation}</Text>
            <Overline title={strings.dossiers.count(dossiers.length)} />
          </Column>
        }
      />
    </Screen>
  );
}
