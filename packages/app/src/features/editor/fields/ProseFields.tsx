import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { LIMITS } from '@foreword/domain/dossier';
import { strings } from '../../../strings';
import { size, space, typeScale } from '../../../theme';
import { IconNote } from '../IconNote';
import { EntryTextField } from './EntryTextField';

function ProseField({ name, aside }: { name: 'thesis' | 'counterpoint'; aside: ReactNode }) {
  const { title, placeholder } = strings.editor[name];
  return (
    <EntryTextField
      name={name}
      label={title}
      placeholder={placeholder}
      aside={aside}
      limit={LIMITS.prose}
      isProse
      multiline
      scrollEnabled={false}
      style={styles.prose}
    />
  );
}

export const ThesisField = ({ isLocked }: { isLocked: boolean }) => (
  <ProseField name="thesis" aside={isLocked && strings.editor.thesis.afterLock} />
);

export const CounterpointField = () => (
  <ProseField name="counterpoint" aside={<IconNote icon={LockOpen} text={strings.editor.counterpoint.locks} />} />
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

const heightOf = (lines: number) => lines * typeScale.prose.lineHeight + 2 * (space.sm + size.hairline);

const styles = StyleSheet.create({
  prose: { minHeight: heightOf(2) },
  caption: { maxHeight: heightOf(4) },
});
