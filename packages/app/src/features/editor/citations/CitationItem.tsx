import type { Entry } from '@foreword/domain/dossier';

import { useState } from 'react';
import { Keyboard } from 'react-native';
import Trash from 'lucide-react-native/icons/trash';
import { useFormContext } from 'react-hook-form';

import { citationRules, LIMITS } from '@foreword/domain/dossier';
import { strings } from '../../../strings';
import { themedStyles } from '../../../theme';
import { Button, TextButton } from '../../../ui/Button';
import { Card, Row } from '../../../ui/layout';
import { confirm } from '../../../ui/sheets/confirm';
import { EntryTextField } from '../fields/EntryTextField';
import { isBlankCitation } from './citation';
import { CitationRow } from './CitationRow';

const words = strings.editor.citations;

/** A citation is edited in place, as part of the entry, so the draft holds it while the reader fetches its address. */
export function CitationItem({ index, onRemove }: { index: number; onRemove: () => void }) {
  const styles = useStyles();
  const { getValues, trigger, setFocus } = useFormContext<Entry>();
  const name = `citations.${index}` as const;
  const asSaved = () => citationRules.safeParse(getValues(name)).data;
  const [finished, setFinished] = useState(asSaved);

  async function finish() {
    if (isBlankCitation(getValues(name))) return onRemove();
    if (!(await trigger(name, { shouldFocus: true }))) return;
    Keyboard.dismiss();
    setFinished(asSaved());
  }

  async function remove() {
    const question = { title: words.removeTitle, body: words.removeBody, action: words.remove };
    if (isBlankCitation(getValues(name)) || (await confirm(question))) onRemove();
  }

  if (finished) {
    return <CitationRow citation={finished} onEdit={() => setFinished(undefined)} onRemove={() => void remove()} />;
  }

  const field = (part: keyof typeof words.fields) =>
    ({ name: `${name}.${part}`, label: words.fields[part], placeholder: words.placeholders[part] }) as const;
  const leadsTo = (part: keyof typeof words.fields) =>
    ({ enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(`${name}.${part}`) }) as const;

  return (
    <Card gap="md" style={styles.form}>
      <EntryTextField {...field('title')} {...leadsTo('url')} limit={LIMITS.citationTitle} />
      <EntryTextField
        {...field('url')}
        {...leadsTo('note')}
        limit={LIMITS.note}
        hint={words.optional}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <EntryTextField
        {...field('note')}
        limit={LIMITS.note}
        hint={words.optional}
        isProse
        multiline
        scrollEnabled={false}
      />
      <Row spread wrap>
        <TextButton icon={Trash} label={words.remove} onPress={() => void remove()} />
        <Button kind="secondary" label={strings.common.done} onPress={() => void finish()} />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({ form: { backgroundColor: colours.background } }));
