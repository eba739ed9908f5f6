import type { Entry } from '@foreword/domain/dossier';
import type { ReactNode } from 'react';
import type { TextFieldProps } from '../../../ui/fields';

import { useFormContext } from 'react-hook-form';

import { characterCount } from '@foreword/domain/dossier';
import { TextField } from '../../../ui/fields';
import { Overline } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { useField } from '../form/useField';
import { Counter, isNearLimit } from './Counter';

interface EntryTextFieldProps extends TextFieldProps {
  name: 'thesis' | 'counterpoint' | `citations.${number}.${'title' | 'url' | 'note'}` | `clippings.${number}.caption`;
  limit: number;
  /** Gives way to a counter as the limit nears. */
  aside?: ReactNode;
}

/** A labelled text of the entry. It has no `maxLength`: a long paste stays whole, with a message. */
export function EntryTextField({ name, limit, aside, ...props }: EntryTextFieldProps) {
  const { trigger } = useFormContext<Entry>();
  const { value, onChange, attach, error } = useField(name);
  const count = characterCount(value ?? '');

  function type(text: string) {
    onChange(text);
    if (error || characterCount(text) > limit) void trigger(name);
  }

  return (
    <Column gap="sm">
      <Overline
        title={props.label}
        aside={isNearLimit(count, limit) ? <Counter count={count} limit={limit} /> : aside}
      />
      <TextField ref={attach} value={value ?? ''} onChangeText={type} error={error} {...props} />
    </Column>
  );
}
