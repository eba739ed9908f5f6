import type { EditorPhase } from './editorPhase';
import type { EntryWriter } from './form/entryWriter';
import type { EditorActions } from './form/useEditorActions';

import { useStore } from '@nanostores/react';

import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/fields';
import { Footer } from '../../ui/Screen';

interface EditorFooterProps {
  phase: EditorPhase;
  actions: EditorActions;
  writer: EntryWriter;
}

/** The main action, which stays above the keyboard, and the error from the last store write. */
export function EditorFooter({ phase, actions, writer }: EditorFooterProps) {
  const { StickyView } = useServices().keyboard;
  const errorMessage = useStore(writer.$errorMessage);
  const saveButton = { label: strings.editor.save, onPress: actions.saveDossier };
  const buttonByPhase = {
    open: saveButton,
    closed: saveButton,
    locked: { label: strings.editor.saveNotes, onPress: actions.saveNotes },
    draftOnly: { label: strings.editor.draft.keep, onPress: actions.keepDraft },
  };
  return (
    <StickyView>
      <Footer>
        <FieldError message={errorMessage} />
        <Button {...buttonByPhase[phase]} />
      </Footer>
    </StickyView>
  );
}
