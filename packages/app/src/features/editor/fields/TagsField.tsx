import { useState } from 'react';
import { useStore } from '@nanostores/react';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';

import { characterCount, isBlank, LIMITS, tagNameRule } from '@foreword/domain/dossier';
import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { radius, size, space, themedStyles } from '../../../theme';
import { TextButton } from '../../../ui/Button';
import { Chip } from '../../../ui/Chips';
import { FieldError, TextField } from '../../../ui/fields';
import { Overline } from '../../../ui/headings';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useField, wordFault } from '../form/useField';
import { Counter, isNearLimit } from './Counter';
import { suggestTags, withTypedTags } from './tagging';

const words = strings.editor.tags;

export function TagsField() {
  const known = useStore(useServices().dossiers.$tags).map(({ name }) => name);
  const { value, onChange, error } = useField('tags');
  // The entry always holds the chips and the text together, so Save and the draft include a tag still being typed.
  const [chips, setChips] = useState(value);
  const [typed, setTyped] = useState('');
  const [isAdding, setAdding] = useState(false);

  const typedNames = value.slice(chips.length);
  const typedFault = wordFault(tagNameRule.array().safeParse(typedNames).error?.issues[0]);
  const typedLength = characterCount(typedNames.at(-1) ?? '');
  const hasRoom = chips.length < LIMITS.tags;

  function change(nextChips: string[], nextTyped: string) {
    setChips(nextChips);
    setTyped(nextTyped);
    onChange(withTypedTags(nextChips, nextTyped, known));
  }

  function submit() {
    if (isBlank(typed)) setAdding(false);
    if (!typedFault) change(value, '');
  }

  const remove = (name: string) =>
    change(
      chips.filter((other) => other !== name),
      typed,
    );

  return (
    <Column gap="xs">
      <Overline title={words.title} aside={value.length > 0 && <Counter count={value.length} limit={LIMITS.tags} />} />
      <Row wrap>
        {chips.map((name) => (
          <Chip key={name} label={name} aria-label={words.remove(name)} trailingIcon={X} onPress={() => remove(name)} />
        ))}
        {hasRoom && !isAdding && <AddChip text={words.chip} label={words.start} onPress={() => setAdding(true)} />}
      </Row>
      {hasRoom && isAdding && (
        <>
          <Row gap="md">
            <Column fill>
              <TextField
                label={words.field}
                placeholder={words.field}
                value={typed}
                onChangeText={(text) => change(chips, text)}
                onSubmitEditing={submit}
                submitBehavior="submit"
                enterKeyHint="done"
                autoCapitalize="none"
                autoFocus
              />
            </Column>
            {isNearLimit(typedLength, LIMITS.tagName) && <Counter count={typedLength} limit={LIMITS.tagName} />}
            <TextButton tone="you" label={isBlank(typed) ? strings.common.done : words.add} onPress={submit} />
          </Row>
          <Row wrap>
            {suggestTags(chips, typed, known).map((name) => (
              <AddChip
                key={name}
                text={name}
                label={words.suggestion(name)}
                onPress={() => change([...chips, name], '')}
              />
            ))}
          </Row>
        </>
      )}
      <FieldError message={typedFault ?? error} />
    </Column>
  );
}

function AddChip({ text, label, onPress }: { text: string; label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={styles.outline}>
        <Icon glyph={Plus} size="sm" />
        <Text variant="control" tone="secondary" numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center' },
  outline: {
    minHeight: size.chip,
    paddingHorizontal: space.md,
    borderWidth: size.hairline,
    borderStyle: 'dashed',
    borderColor: colours.muted,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
}));
