import type { ScreenProps } from '../../navigation/routes';

import { useEffect, useState } from 'react';
import { useStore } from '@nanostores/react';
import { noop } from 'es-toolkit';

import { markResultSeen, withQuestion } from '@foreword/domain/dossier';
import { useDossier } from '../../dossiers/hooks';
import { useQuestion } from '../../market/hooks';
import { useServices } from '../../services/context';
import { Editor } from './Editor';
import { EditorUnavailable } from './EditorUnavailable';

export function DossierScreen({ route }: ScreenProps<'Dossier'>) {
  const { questionId } = route.params;
  const { dossiers, clock } = useServices();
  const isStoreReady = useStore(dossiers.$status) === 'ready';
  const market = useQuestion(questionId);
  const question = market.data;

  const storedDossier = useLastDefined(useDossier(questionId));
  // The lock shows as soon as the result is known, even if a full disk keeps it from being stored.
  const dossier =
    storedDossier && question?.status === 'settled'
      ? withQuestion(storedDossier, question, clock.now())
      : storedDossier;
  const subject = useLastDefined(storedDossier?.question ?? question ?? dossiers.getDraft(questionId)?.question);

  const isResultUnseen = storedDossier?.resultUnseen;
  useEffect(() => {
    if (isResultUnseen) dossiers.update([questionId], markResultSeen).catch(noop);
  }, [dossiers, questionId, isResultUnseen]);

  // A new key remounts the editor, which resets the form to the saved dossier.
  const [editorKey, setEditorKey] = useState(0);

  if (!isStoreReady || !subject) return <EditorUnavailable market={market} />;
  return (
    <Editor
      key={editorKey}
      subject={subject}
      dossier={dossier}
      market={market}
      onDraftDiscarded={() => setEditorKey(editorKey + 1)}
    />
  );
}

/** Keeps the editor mounted when its question leaves the cache, and during the transition after a delete. */
function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
