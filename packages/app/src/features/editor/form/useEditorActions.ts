import type { Entry } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';
import type { FieldErrors, UseFormReturn } from 'react-hook-form';
import type { EntryWriter } from './entryWriter';
import type { FormScroller } from './scrolling';

import { useRef } from 'react';
import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { showToast } from '../../../ui/Toast';
import { removeBlankCitations } from '../citations/citation';
import { moveLateChangesToThesis } from './lateChanges';
import { findFirstInvalidField } from './validationErrors';

interface EditorActionOptions {
  form: UseFormReturn<Entry>;
  writer: EntryWriter;
  scroller: FormScroller;
  baseEntry: Entry;
  /** Supplies the price that a new reading is compared with. */
  question: Question | undefined;
}

/** The actions that close the editor. Each navigates back only after its write has succeeded. */
export function useEditorActions({ form, writer, scroller, baseEntry, question }: EditorActionOptions) {
  const { haptics, dates } = useServices();
  const navigation = useNavigation();
  /** Set during the write and the screen transition, so that a double tap acts once. */
  const isClosing = useRef(false);

  async function writeAndClose(write: () => Promise<boolean>, toastMessage?: string) {
    if (isClosing.current) return;
    isClosing.current = true;
    if (await write()) {
      haptics.success();
      if (toastMessage) showToast(toastMessage);
      navigation.goBack();
    } else {
      haptics.warning();
      isClosing.current = false;
    }
  }

  function showFirstError(errors: FieldErrors<Entry>) {
    haptics.warning();
    const name = findFirstInvalidField(form.getValues(), errors);
    if (!name) return;
    form.setFocus(name);
    scroller.scrollToField(name);
  }

  function submitEntry(entry: Entry, toastMessage: string) {
    form.setValues(removeBlankCitations(entry));
    void form.handleSubmit(() => writeAndClose(() => writer.saveDossier(question), toastMessage), showFirstError)();
  }

  return {
    saveDossier: () => submitEntry(form.getValues(), strings.editor.saved),
    saveNotes: () =>
      submitEntry(moveLateChangesToThesis(form.getValues(), baseEntry, dates), strings.editor.notesSaved),
    keepDraft: () => void writeAndClose(writer.keepDraft, strings.editor.draft.kept),
    discardChanges: () => void writeAndClose(writer.discardChanges),
  };
}

export type EditorActions = ReturnType<typeof useEditorActions>;
