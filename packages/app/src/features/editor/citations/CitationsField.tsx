import type { Entry } from '@foreword/domain/dossier';

import { StyleSheet } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormState } from 'react-hook-form';
import { v4 as uuid } from 'uuid';

import { LIMITS } from '@foreword/domain/dossier';
import { strings } from '../../../strings';
import { space } from '../../../theme';
import { TextButton } from '../../../ui/Button';
import { FieldError } from '../../../ui/fields';
import { Counter } from '../fields/Counter';
import { FieldSection } from '../fields/FieldSection';
import { describeValidationError } from '../form/validationErrors';
import { CitationItem } from './CitationItem';

const labels = strings.editor.citations;

export function CitationsField() {
  const { fields, append, remove } = useFieldArray<Entry, 'citations'>({ name: 'citations' });
  const addCitation = () => append({ id: uuid(), title: '', url: null, note: '' });
  const counter = <Counter count={fields.length} limit={LIMITS.citations} />;
  return (
    <FieldSection name="citations" title={labels.title} hint={counter}>
      {fields.map(({ id }, index) => (
        <CitationItem key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <CitationCountError />
      {fields.length < LIMITS.citations && (
        <TextButton icon={Plus} label={labels.add} onPress={addCitation} style={styles.addButton} />
      )}
    </FieldSection>
  );
}

function CitationCountError() {
  const { citations } = useFormState<Entry>({ name: 'citations', exact: true }).errors;
  return <FieldError message={describeValidationError(citations?.root ?? citations)} />;
}

const styles = StyleSheet.create({
  // The button's touch target is taller than its label, and supplies the spacing.
  addButton: { marginVertical: -space.sm },
});
