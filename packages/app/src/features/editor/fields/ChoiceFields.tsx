import { CONVICTIONS, WEIGHTS } from '@foreword/domain/dossier';
import { strings } from '../../../strings';
import { Overline } from '../../../ui/headings';
import { Column } from '../../../ui/layout';
import { Segmented } from '../../../ui/Segmented';
import { useField } from '../form/useField';

const { conviction, weight } = strings.editor;

const CONVICTION_OPTIONS = CONVICTIONS.map((value) => ({ value, label: String(value) }));

const WEIGHT_OPTIONS = WEIGHTS.map((value) => ({
  value,
  label: `${strings.common.weight[value]} ${weight.factors[value]}`,
}));

export function ConvictionField() {
  const { value, onChange } = useField('conviction');
  return (
    <Column gap="sm">
      <Overline title={conviction.title} aside={conviction.words[value]} />
      <Segmented label={conviction.title} options={CONVICTION_OPTIONS} value={value} onChange={onChange} />
    </Column>
  );
}

export function WeightField() {
  const { value, onChange } = useField('weight');
  return (
    <Column gap="sm">
      <Overline title={weight.title} aside={weight.effects[value]} />
      <Segmented label={weight.title} options={WEIGHT_OPTIONS} value={value} onChange={onChange} />
    </Column>
  );
}
