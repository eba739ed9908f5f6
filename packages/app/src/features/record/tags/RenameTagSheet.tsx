import type { Fault, Tag } from '@foreword/domain/dossier';

import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { tagNameRule } from '@foreword/domain/dossier';
import { TagNameTaken } from '../../../dossiers/changes';
import { describeStoreFailure } from '../../../dossiers/describeStoreFailure';
import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { Button } from '../../../ui/Button';
import { TextField } from '../../../ui/fields';
import { Overline } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheets/Sheet';

const words = strings.record.tags;
const resolver = zodResolver(z.object({ name: tagNameRule }));

export function RenameTagSheet({ tag, onDone }: { tag: Tag; onDone: () => void }) {
  const { dossiers } = useServices();
  const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { name: tag.name } });
  const { field, fieldState } = useController({ control, name: 'name' });
  const { error } = fieldState;

  const submit = handleSubmit(async ({ name }) => {
    try {
      await dossiers.renameTag(tag.id, name);
      onDone();
    } catch (cause) {
      const message = cause instanceof TagNameTaken ? words.nameTaken : describeStoreFailure(cause);
      setError('name', { type: 'store', message });
    }
  });

  return (
    <Sheet title={words.renameTitle} actions={<Button label={words.rename} onPress={() => void submit()} />}>
      <Column gap="sm">
        <Overline title={words.name} />
        <TextField
          label={words.name}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => void submit()}
          error={error && (error.type === 'store' ? error.message : strings.editor.faults[error.message as Fault])}
          enterKeyHint="done"
          autoCapitalize="none"
          autoFocus
          selectTextOnFocus
        />
      </Column>
    </Sheet>
  );
}
