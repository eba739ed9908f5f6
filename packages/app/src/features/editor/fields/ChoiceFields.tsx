import { CONVICTIONS, WEIGHTS } from '@foreword/domain/dossier';
import { strings } from '../../../strings';
import { Segmented } from '../../../ui/Segmented';
import { useField } from '../form/useField';
import { FieldSection } from './FieldSection';

const { conviction, weight } = strings.editor;

const CONVICTION_OPTIONS = CONVICTIONS.map((value) => ({
  value,
  label: String(value),
  accessibilityLabel: `${value}, ${conviction.words[value]}`,
}));

const WEIGHT_OPTIONS = WEIGHTS.map((value) => ({
  value,
  label: `${strings.common.weight[value]} ${weight.factors[value]}`,
}));

export function ConvictionField() {
  const { value, onChange } = useField('conviction');
  return (
    <FieldSection name="conviction" title={conviction.title} hint={conviction.words[value]}>
      <Segmented label={conviction.title} options={CONVICTION_OPTIONS} value={value} onChange={onChange} />
    </FieldSection>
  );
}

export function WeightField() {
  const { value, onChange } = useField('weight');
  return (
    <FieldSection name="weight" title={weight.title} hint={weight.effects[value]}>
      <Segmented label={weight.title} options={WEIGHT_OPTIONS} value={value} onChange={onChange} />
    </FieldSection>
  );
}
