import type { Entry } from '@foreword/domain/dossier';
import type { FieldPath } from 'react-hook-form';

import { useController } from 'react-hook-form';

import { describeValidationError } from './validationErrors';

/** One field of the entry. Only the component that calls this renders when it changes. */
export function useField<Name extends FieldPath<Entry>>(name: Name) {
  const { field, fieldState } = useController<Entry, Name>({ name });
  const onChange: (value: typeof field.value) => void = field.onChange;
  // For an array field, `fieldState.error` can be a sparse array of item errors.
  const firstError = [fieldState.error].flat().find(Boolean);
  return { value: field.value, onChange, registerInput: field.ref, error: describeValidationError(firstError) };
}
