import type { Entry } from '@foreword/domain/dossier';
import type { TagInput } from './tagInput';

import { useState } from 'react';
import { useStore } from '@nanostores/react';
import { without } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { useFormContext } from 'react-hook-form';

import { characterCount, isBlank, LIMITS, tidyTagName } from '@foreword/domain/dossier';
import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { TextButton } from '../../../ui/Button';
import { Chip } from '../../../ui/Chips';
import { FieldError, TextField } from '../../../ui/fields';
import { Column, Row } from '../../../ui/layout';
import { CharacterCounter, Counter } from '../fields/Counter';
import { FieldSection } from '../fields/FieldSection';
import { useField } from '../form/useField';
import { AddChip } from './AddChip';
import { commitText, commitTextBeforeComma, listTagNames } from './tagInput';
import { TagSuggestions } from './TagSuggestions';

const labels = strings.editor.tags;

export function TagsField() {
  const knownNames = useStore(useServices().dossiers.$tags).map(({ name }) => name);
  const { trigger } = useFormContext<Entry>();
  const { value: tagNames, onChange, registerInput, error } = useField('tags');
  const [input, setInput] = useState<TagInput>({ chips: tagNames, text: '' });
  const [isInputOpen, setInputOpen] = useState(false);
  const { chips, text } = input;

  function updateInput(nextInput: TagInput) {
    setInput(nextInput);
    // The form value includes the uncommitted text, so that Save and the draft keep a tag that is still being typed.
    onChange(listTagNames(nextInput, knownNames));
    void trigger('tags');
  }

  function submitText() {
    if (isBlank(text)) setInputOpen(false);
    updateInput(commitText(input, knownNames));
  }

  return (
    <FieldSection name="tags" title={labels.title} hint={<Counter count={tagNames.length} limit={LIMITS.tags} />}>
      <Column gap="xs">
        <Row wrap>
          {chips.map((name) => (
            <Chip
              key={name}
              label={name}
              aria-label={labels.remove(name)}
              trailingIcon={X}
              onPress={() => updateInput({ chips: without(chips, name), text })}
            />
          ))}
          {!isInputOpen && chips.length < LIMITS.tags && (
            <AddChip label={labels.chip} accessibilityLabel={labels.start} onPress={() => setInputOpen(true)} />
          )}
        </Row>
        {isInputOpen && (
          <Row gap="md">
            <Column fill>
              <TextField
                ref={registerInput}
                label={labels.field}
                placeholder={labels.field}
                value={text}
                onChangeText={(nextText) => updateInput(commitTextBeforeComma({ chips, text: nextText }, knownNames))}
                onSubmitEditing={submitText}
                submitBehavior="submit"
                enterKeyHint="done"
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
              />
            </Column>
            <TextButton tone="you" label={isBlank(text) ? strings.common.done : labels.add} onPress={submitText} />
          </Row>
        )}
        <FieldError message={error} />
        <CharacterCounter count={characterCount(tidyTagName(text))} limit={LIMITS.tagName} />
        {isInputOpen && (
          <TagSuggestions input={input} onSelect={(name) => updateInput({ chips: [...chips, name], text: '' })} />
        )}
      </Column>
    </FieldSection>
  );
}
