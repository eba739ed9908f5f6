import type { Entry } from '@foreword/domain/dossier';
import type { EntryWriter } from '../form/entryWriter';

import { FormProvider, useFormContext, useFormState, useWatch } from 'react-hook-form';

import { LIMITS } from '@foreword/domain/dossier';
import { strings } from '../../../strings';
import { FieldError } from '../../../ui/fields';
import { present } from '../../../ui/sheets/present';
import { ClippingGrid } from '../../clippings/ClippingGrid';
import { ClippingViewer } from '../../clippings/ClippingViewer';
import { describeValidationError } from '../form/validationErrors';
import { Counter } from './Counter';
import { FieldSection } from './FieldSection';
import { CaptionField } from './ProseFields';

/** Omits the captions, so that typing one renders no image. */
const useClippings = () =>
  useWatch({ compute: ({ clippings }: Entry) => clippings.map(({ caption, ...image }) => image) });

export function ClippingsField({ writer }: { writer: EntryWriter }) {
  const form = useFormContext<Entry>();
  const clippings = useClippings();

  const openViewer = (index: number) =>
    present((close) => (
      <FormProvider {...form}>
        <EntryClippingViewer initialIndex={index} onLastRemoved={close} />
      </FormProvider>
    ));

  const counter = <Counter count={clippings.length} limit={LIMITS.clippings} />;
  return (
    <FieldSection name="clippings" title={strings.clippings.title} hint={counter}>
      <ClippingGrid
        clippings={clippings}
        onView={(index) => void openViewer(index)}
        saveDraft={writer.syncDraft}
        onAdd={writer.addClipping}
      />
      <ClippingsError clippingCount={clippings.length} />
    </FieldSection>
  );
}

/** A caption is visible only in the viewer, so its error is repeated here with the clipping's number. */
function ClippingsError({ clippingCount }: { clippingCount: number }) {
  const errors = useFormState<Entry>({ name: 'clippings' }).errors.clippings;
  const captionMessages = Array.from({ length: clippingCount }, (_, index) => {
    const message = describeValidationError(errors?.[index]?.caption);
    return message && strings.clippings.captionError(index + 1, message);
  });
  return <FieldError message={describeValidationError(errors?.root ?? errors) ?? captionMessages.find(Boolean)} />;
}

function EntryClippingViewer({ initialIndex, onLastRemoved }: { initialIndex: number; onLastRemoved: () => void }) {
  const { getValues, setValue } = useFormContext<Entry>();
  const clippings = useClippings();

  function removeClipping(id: string) {
    const remaining = getValues('clippings').filter((clipping) => clipping.id !== id);
    if (remaining.length === 0) onLastRemoved();
    setValue('clippings', remaining, { shouldValidate: true });
  }

  return (
    <ClippingViewer
      clippings={clippings}
      initialIndex={initialIndex}
      Caption={CaptionField}
      onRemove={removeClipping}
    />
  );
}
