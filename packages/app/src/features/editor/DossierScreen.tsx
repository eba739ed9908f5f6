import type { ScreenProps } from '../../navigation/routes';

import { useEffect, useReducer, useState } from 'react';
import { useStore } from '@nanostores/react';
import { noop } from 'es-toolkit';
import Lock from 'lucide-react-native/icons/lock';

import { markResultSeen, withQuestion } from '@foreword/domain/dossier';
import { useDossier } from '../../dossiers/hooks';
import { WhenDossiersReady } from '../../dossiers/WhenDossiersReady';
import { useQuestion } from '../../market/hooks';
import { MarketState } from '../../market/parts/states';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { PageHeader } from '../../ui/headers';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Editor } from './Editor';

export function DossierScreen({ route }: ScreenProps<'Dossier'>) {
  const { questionId } = route.params;
  const { dossiers, clock } = useServices();
  const isReady = useStore(dossiers.$status) === 'ready';
  const market = useQuestion(questionId);
  const settled = market.data?.status === 'settled' ? market.data : undefined;

  const stored = useLastKnown(useDossier(questionId));
  // The lock shows as soon as the result is known, even if a full disk keeps that from being stored.
  const dossier = stored && settled ? withQuestion(stored, settled, clock.now()) : stored;
  const subject = useLastKnown(
    stored?.question ?? (settled ? undefined : market.data) ?? dossiers.getDraft(questionId)?.question,
  );
  const [attempt, startAfresh] = useReducer((count: number) => count + 1, 0);

  const isUnseen = stored?.resultUnseen;
  useEffect(() => {
    if (isUnseen) dossiers.update([questionId], markResultSeen).catch(noop);
  }, [dossiers, questionId, isUnseen]);

  if (isReady && subject) {
    return <Editor key={attempt} subject={subject} dossier={dossier} market={market} onDiscarded={startAfresh} />;
  }
  return (
    <Screen>
      <PageHeader title={strings.editor.title} />
      <WhenDossiersReady>
        <MarketState of={market}>{() => <Notice icon={Lock} {...strings.editor.late.nothingWritten} />}</MarketState>
      </WhenDossiersReady>
    </Screen>
  );
}

/** An open editor outlives its records: the question may settle or go, and a deleted dossier takes a moment to leave. */
function useLastKnown<Value>(value: Value | undefined): Value | undefined {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}
