import type { EntryWriter } from '../form/entryWriter';

import { memo } from 'react';

import { CitationsField } from '../citations/CitationsField';
import { TagsField } from '../tags/TagsField';
import { ConvictionField, WeightField } from './ChoiceFields';
import { ClippingsField } from './ClippingsField';
import { HorizonField } from './HorizonField';
import { CounterpointField, ThesisField } from './ProseFields';

// Both groups are memoised, so that a market refresh renders none of their fields.

export const ForecastFields = memo(function ForecastFields() {
  return (
    <>
      <ConvictionField />
      <WeightField />
      <HorizonField />
      <ThesisField />
      <CounterpointField />
    </>
  );
});

export const AttachmentFields = memo(function AttachmentFields({ writer }: { writer: EntryWriter }) {
  return (
    <>
      <CitationsField />
      <TagsField />
      <ClippingsField writer={writer} />
    </>
  );
});
