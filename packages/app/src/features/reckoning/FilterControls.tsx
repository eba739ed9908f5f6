import type { Tag } from '@foreword/domain/dossier';
import type { Filters } from './filters';

import { CATEGORIES } from '@foreword/domain/market';
import { strings } from '../../strings';
import { ChipRail, ChoiceChips, MenuChip } from '../../ui/Chips';
import { Segmented } from '../../ui/Segmented';

const words = strings.reckoning.filters;

const PERIOD_OPTIONS = [
  { value: undefined, label: words.allTime },
  ...[12, 3].map((months) => ({ value: months, label: words.lastMonths(months) })),
];
const CATEGORY_OPTIONS = [
  { value: undefined, label: words.anyCategory },
  ...CATEGORIES.map((category) => ({ value: category, label: category })),
];
const READINGS_OPTIONS = (['final', 'first'] as const).map((value) => ({ value, label: words.readingOptions[value] }));

interface FilterControlProps {
  filters: Filters;
  onChange: (changes: Partial<Filters>) => void;
}

export function FilterChips({ filters, tags, onChange }: FilterControlProps & { tags: Tag[] }) {
  const tagOptions = [
    { value: undefined, label: strings.dossiers.anyTag },
    ...tags.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <ChipRail>
      <ChoiceChips
        label={words.period}
        options={PERIOD_OPTIONS}
        value={filters.periodMonths}
        onChange={(periodMonths) => onChange({ periodMonths })}
      />
      {tags.length > 0 && (
        <MenuChip
          label={strings.dossiers.tag}
          options={tagOptions}
          value={filters.tagId}
          onChange={(tagId) => onChange({ tagId })}
        />
      )}
      <MenuChip
        label={strings.market.category}
        options={CATEGORY_OPTIONS}
        value={filters.category}
        onChange={(category) => onChange({ category })}
      />
    </ChipRail>
  );
}

export function ReadingsSwitch({ filters, onChange }: FilterControlProps) {
  return (
    <Segmented
      label={words.readings}
      options={READINGS_OPTIONS}
      value={filters.readings}
      onChange={(readings) => onChange({ readings })}
    />
  );
}
