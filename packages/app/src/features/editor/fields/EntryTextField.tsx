import type { Entry } from '@foreword/domain/dossier';
import type { ReactNode } from 'react';
import type { TextFieldProps } from '../../../ui/fields';

import { useFormContext } from 'react-hook-form';

import { characterCount } from '@foreword/domain/dossier';
import { TextField } from '../../../ui/fields';
import { useField } from '../form/useField';
import { CharacterCounter } from './Counter';
import { FieldSection } from './FieldSection';

interface EntryTextInputProps extends TextFieldProps {
  name: 'thesis' | 'counterpoint' | `citations.${number}.${'title' | 'url' | 'note'}` | `clippings.${number}.caption`;
  /** In characters. Not applied as `maxLength`, which would truncate a long paste. */
  limit: number;
}

export function EntryTextField({ hint, ...inputProps }: EntryTextInputProps & { hint?: ReactNode }) {
  return (
    <FieldSection name={inputProps.name} title={inputProps.label} hint={hint}>
      <EntryTextInput {...inputProps} />
    </FieldSection>
  );
}

function EntryTextInput({ name, limit, ...props }: EntryTextInputProps) {
  const { trigger } = useFormContext<Entry>();
  const { value, onChange, registerInput, error } = useField(name);
  const text = value ?? '';

  function changeText(nextText: string) {
    onChange(nextText);
    if (error || characterCount(nextText) > limit) void trigger(name);
  }

  return (
    <>
      <TextField ref={registerInput} value={text} onChangeText={changeText} error={error} {...props} />
      {/* Below the input, because the label of a long text is many screens above the caret. */}
      <CharacterCounter count={characterCount(text)} limit={limit} />
    </>
  );
}
