import type { Dossier, Entry, Subject } from '@foreword/domain/dossier';

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { blankEntry, entryOf, entryRules } from '@foreword/domain/dossier';
import { useServices } from '../../../services/context';
import { createDraftKeeper } from './draftKeeper';

/** A form on the domain's rules that starts from the waiting draft, if there is one, and keeps it up to date. */
export function useEntryForm(subject: Subject, dossier: Dossier | undefined) {
  const { dossiers, clock } = useServices();
  const [draft] = useState(() => dossiers.getDraft(subject.id));
  const [untouched] = useState(() => {
    if (!dossier) return blankEntry(subject, clock.now());
    const tagNames = dossiers.tagsOf(dossier).map(({ name }) => name);
    return entryOf(dossier, tagNames);
  });

  const form = useForm<Entry>({
    defaultValues: draft?.entry ?? untouched,
    // Built at each check, since midnight can pass while the editor is open.
    resolver: (...check) => zodResolver(entryRules(clock.now(), dossier?.horizon), {}, { raw: true })(...check),
  });

  const [keeper] = useState(() =>
    createDraftKeeper(dossiers, {
      subject,
      untouched,
      read: form.getValues,
      setClippings: (clippings) => form.setValue('clippings', clippings),
    }),
  );

  const { subscribe } = form;
  useEffect(() => {
    const unsubscribe = subscribe({ formState: { values: true }, callback: keeper.keepSoon });
    const appState = AppState.addEventListener('change', keeper.keepSoon.flush);
    return () => {
      unsubscribe();
      appState.remove();
      keeper.keepSoon.flush();
    };
  }, [subscribe, keeper]);

  return { form, keeper, untouched, restoredFrom: draft?.updatedAt };
}
