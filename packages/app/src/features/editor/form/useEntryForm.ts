import type { Dossier, Entry, Subject } from '@foreword/domain/dossier';

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { blankEntry, entryOf, entryRules } from '@foreword/domain/dossier';
import { useServices } from '../../../services/context';
import { createEntryWriter } from './entryWriter';

/** A form on the domain's rules that starts from the stored draft, if there is one, and keeps it up to date. */
export function useEntryForm(subject: Subject, dossier: Dossier | undefined) {
  const { dossiers, clock } = useServices();
  const [restoredDraft] = useState(() => dossiers.getDraft(subject.id));
  const [baseEntry] = useState(() => {
    if (!dossier) return blankEntry(subject, clock.now());
    const tagNames = dossiers.tagsOf(dossier).map(({ name }) => name);
    return entryOf(dossier, tagNames);
  });

  const form = useForm<Entry>({
    defaultValues: restoredDraft?.entry ?? baseEntry,
    // Built for each validation, since midnight can pass while the editor is open.
    resolver: (...args) => zodResolver(entryRules(clock.now(), dossier), {}, { raw: true })(...args),
    // The library would skip an invalid field that has no text input, such as the horizon.
    shouldFocusError: false,
  });

  const [writer] = useState(() =>
    createEntryWriter(dossiers, {
      subject,
      baseEntry,
      getEntry: form.getValues,
      setClippings: (clippings) => form.setValue('clippings', clippings),
    }),
  );

  const { subscribe } = form;
  useEffect(() => {
    const unsubscribe = subscribe({ formState: { values: true }, callback: writer.scheduleDraftSync });
    const appStateSubscription = AppState.addEventListener('change', writer.flushDraft);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      writer.flushDraft();
    };
  }, [subscribe, writer]);

  return { form, writer, baseEntry, restoredDraft };
}
