import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { LIMITS } from '@foreword/domain/dossier';
import { strings } from '../../../strings';
import { size, space, typeScale } from '../../../theme';
import { IconNote } from '../IconNote';
import { EntryTextField } from './EntryTextField';

function ProseField({ name, hint }: { name: 'thesis' | 'counterpoint'; hint: ReactNode }) {
  const { title, placeholder } = strings.editor[name];
  return (
    <EntryTextField
      name={name}
      label={title}
      placeholder={placeholder}
      hint={hint}
      limit={LIMITS.prose}
      isProse
      multiline
      scrollEnabled={false}
      style={styles.prose}
    />
  );
}

export const ThesisField = ({ hint }: { hint?: string }) => <ProseField name="thesis" hint={hint} />;

export const CounterpointField = () => (
  <ProseField name="counterpoint" hint={<IconNote icon={LockOpen} text={strings.editor.counterpoint.locks} />} />
);

export const CaptionField = ({ index }: { index: number }) => (
  <EntryTextField
    name={`clippings.${index}.caption`}
    label={strings.clippings.caption}
    placeholder={strings.clippings.captionPlaceholder}
    limit={LIMITS.note}
    isProse
    multiline
    submitBehavior="blurAndSubmit"
    enterKeyHint="done"
    style={styles.caption}
  />
);

const getInputHeight = (lineCount: number) => lineCount * typeScale.prose.lineHeight + 2 * (space.sm + size.hairline);

const styles = StyleSheet.create({
  prose: { minHeight: getInputHeight(2) },
  caption: { maxHeight: getInputHeight(4) },
});
