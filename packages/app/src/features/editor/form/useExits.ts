import type { Entry } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';
import type { FieldErrors } from 'react-hook-form';
import type { Anchors } from './useAnchors';
import type { useEntryForm } from './useEntryForm';

import { useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';

import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { confirm } from '../../../ui/sheets/confirm';
import { showToast } from '../../../ui/Toast';
import { isBlankCitation } from '../citations/citation';
import { withLateChangesAsNote } from './lateChanges';
import { FIELDS_IN_ORDER } from './useAnchors';

const words = strings.editor;

interface Page {
  market: Question | undefined;
  isLocked: boolean;
  reveal: Anchors['reveal'];
  onDiscarded: () => void;
}

/** The ways in which editing ends. None of them leaves the page until the store has done its part. */
export function useExits({ form, keeper, untouched }: ReturnType<typeof useEntryForm>, page: Page) {
  const { haptics, dates } = useServices();
  const navigation = useNavigation();
  const isLeaving = useRef(false);

  /** A second tap, during the write or on the way out, does nothing. */
  async function leaveAfter(write: () => Promise<boolean>, news?: string) {
    if (isLeaving.current) return;
    isLeaving.current = true;
    isLeaving.current = await write();
    if (!isLeaving.current) return haptics.warning();
    haptics.success();
    if (news) showToast(news);
    navigation.goBack();
  }

  function showFirstFault(faults: FieldErrors<Entry>) {
    haptics.warning();
    const first = FIELDS_IN_ORDER.find((field) => field in faults);
    if (first) page.reveal(first);
  }

  function tidy() {
    const typed = form.getValues();
    const entry = page.isLocked ? withLateChangesAsNote(typed, untouched, dates) : typed;
    const tidied = { ...entry, citations: entry.citations.filter((citation) => !isBlankCitation(citation)) };
    if (!isEqual(tidied, typed)) form.setValues(tidied);
  }

  const store = () => leaveAfter(() => keeper.save(page.market), page.isLocked ? words.notesSaved : words.saved);

  async function discardDraft() {
    const question = { title: words.draft.discardTitle, body: words.draft.discardBody, action: words.draft.discard };
    if ((await confirm(question)) && (await keeper.discard())) page.onDiscarded();
  }

  return {
    save: () => {
      tidy();
      void form.handleSubmit(store, showFirstFault)();
    },
    keepDraft: () => void leaveAfter(keeper.setAside, words.draft.kept),
    discardDraft: () => void discardDraft(),
    abandon: () => void leaveAfter(keeper.discard),
  };
}
