import type { Entry, Fault } from '@foreword/domain/dossier';
import type { FieldPath } from 'react-hook-form';

import { useController } from 'react-hook-form';

import { strings } from '../../../strings';

/** The words for an issue that the domain's rules raised. */
export const wordFault = (issue: { message?: string } | undefined): string | undefined =>
  issue?.message && strings.editor.faults[issue.message as Fault];

/** One field of the entry. Only the component that calls this renders when it changes. */
export function useField<Name extends FieldPath<Entry>>(name: Name) {
  const { field, fieldState } = useController<Entry, Name>({ name });
  const onChange: (value: typeof field.value) => void = field.onChange;
  // A list's fault may be that of one of its items.
  const fault = [fieldState.error].flat().find(Boolean);
  return { value: field.value, onChange, attach: field.ref, error: wordFault(fault) };
}
