import type { Entry } from '@foreword/domain/dossier';
import type { DraftKeeper } from '../form/draftKeeper';

import { FormProvider, useFormContext, useFormState, useWatch } from 'react-hook-form';

import { LIMITS } from '@foreword/domain/dossier';
import { strings } from '../../../strings';
import { FieldError } from '../../../ui/fields';
import { Overline } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { present } from '../../../ui/sheets/present';
import { ClippingGrid } from '../../clippings/ClippingGrid';
import { ClippingViewer } from '../../clippings/ClippingViewer';
import { wordFault } from '../form/useField';
import { Counter } from './Counter';
import { CaptionField } from './ProseFields';

const words = strings.clippings;

/** Without their captions, so that typing one renders no picture. */
const useClippings = () =>
  useWatch({ compute: ({ clippings }: Entry) => clippings.map(({ caption, ...picture }) => picture) });

export function ClippingsField({ keeper }: { keeper: DraftKeeper }) {
  const form = useFormContext<Entry>();
  const clippings = useClippings();

  const view = (index: number) =>
    present((close) => (
      <FormProvider {...form}>
        <Viewer startAt={index} onEmptied={close} />
      </FormProvider>
    ));

  return (
    <Column gap="sm">
      <Overline title={words.title} aside={<Counter count={clippings.length} limit={LIMITS.clippings} />} />
      <ClippingGrid
        clippings={clippings}
        onView={(index) => void view(index)}
        beforeLeaving={keeper.keep}
        onAdd={keeper.addClipping}
      />
      <Faults count={clippings.length} />
    </Column>
  );
}

function Faults({ count }: { count: number }) {
  const faults = useFormState<Entry>({ name: 'clippings' }).errors.clippings;
  const ofCaptions = Array.from({ length: count }, (_, index) => {
    const fault = wordFault(faults?.[index]?.caption);
    return fault && words.captionFault(index + 1, fault);
  });
  return <FieldError message={wordFault(faults?.root ?? faults) ?? ofCaptions.find(Boolean)} />;
}

function Viewer({ startAt, onEmptied }: { startAt: number; onEmptied: () => void }) {
  const { getValues, setValue } = useFormContext<Entry>();
  const clippings = useClippings();

  function remove(id: string) {
    const rest = getValues('clippings').filter((clipping) => clipping.id !== id);
    if (rest.length === 0) onEmptied();
    setValue('clippings', rest, { shouldValidate: true });
  }

  return <ClippingViewer clippings={clippings} startAt={startAt} Caption={CaptionField} onRemove={remove} />;
}
