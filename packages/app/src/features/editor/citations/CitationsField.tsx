import type { Entry } from '@foreword/domain/dossier';

import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormState } from 'react-hook-form';
import { v4 as uuid } from 'uuid';

import { LIMITS } from '@foreword/domain/dossier';
import { strings } from '../../../strings';
import { TextButton } from '../../../ui/Button';
import { FieldError } from '../../../ui/fields';
import { Overline } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { Counter } from '../fields/Counter';
import { wordFault } from '../form/useField';
import { CitationItem } from './CitationItem';

const words = strings.editor.citations;

export function CitationsField() {
  const { fields, append, remove } = useFieldArray<Entry, 'citations'>({ name: 'citations' });
  const add = () => append({ id: uuid(), title: '', url: null, note: '' });
  return (
    <Column>
      <Column gap="sm">
        <Overline title={words.title} aside={<Counter count={fields.length} limit={LIMITS.citations} />} />
        {fields.map(({ id }, index) => (
          <CitationItem key={id} index={index} onRemove={() => remove(index)} />
        ))}
        <ListFault />
      </Column>
      {fields.length < LIMITS.citations && <TextButton icon={Plus} label={words.add} onPress={add} />}
    </Column>
  );
}

function ListFault() {
  const { citations } = useFormState<Entry>({ name: 'citations', exact: true }).errors;
  return <FieldError message={wordFault(citations?.root ?? citations)} />;
}
