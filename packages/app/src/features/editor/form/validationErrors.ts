import type { Entry, Fault } from '@foreword/domain/dossier';
import type { FieldErrors, FieldPath } from 'react-hook-form';

import { get } from 'react-hook-form';

import { strings } from '../../../strings';

const CITATION_FIELDS = ['title', 'url', 'note'] as const;

/** The domain's rules put a `Fault` code in `error.message`. Returns the text that the reader sees for it. */
export const describeValidationError = (error: { message?: string } | undefined): string | undefined =>
  error?.message && strings.editor.faults[error.message as Fault];

/** The invalid field that is highest on the screen. */
export function findFirstInvalidField(entry: Entry, errors: FieldErrors<Entry>): FieldPath<Entry> | undefined {
  const namesInScreenOrder: FieldPath<Entry>[] = [
    'reading',
    'horizon',
    'thesis',
    'counterpoint',
    ...entry.citations.flatMap((_, index) => CITATION_FIELDS.map((field) => `citations.${index}.${field}` as const)),
    'citations',
    'tags',
    'clippings',
  ];
  return namesInScreenOrder.find((name) => get(errors, name) !== undefined);
}
