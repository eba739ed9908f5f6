import type { Tag } from '@foreword/domain/dossier';
import type { Filters } from './filters';

import { StyleSheet } from 'react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import { CATEGORIES } from '@foreword/domain/market';
import { strings } from '../../strings';
import { ChipRail, MenuChip } from '../../ui/Chips';
import { MenuButton } from '../../ui/MenuButton';

const words = strings.reckoning.filters;

const PERIOD_OPTIONS = [
  { value: undefined, label: words.allTime },
  ...[12, 6, 3, 1].map((months) => ({ value: months, label: words.lastMonths(months) })),
];
const CATEGORY_OPTIONS = [
  { value: undefined, label: words.anyCategory },
  ...CATEGORIES.map((category) => ({ value: category, label: category })),
];
const READINGS_OPTIONS = (['final', 'first'] as const).map((value) => ({ value, label: words.readingOptions[value] }));

interface FilterBarProps {
  filters: Filters;
  tags: Tag[];
  onChange: (changes: Partial<Filters>) => void;
}

export function FilterBar({ filters, tags, onChange }: FilterBarProps) {
  const tagOptions = [
    { value: undefined, label: strings.dossiers.anyTag },
    ...tags.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <ChipRail>
      <MenuChip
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
      <MenuButton
        icon={ArrowLeftRight}
        label={words.shortReadings[filters.readings]}
        aria-label={words.readingOptions[filters.readings]}
        tone={filters.readings === 'first' ? 'you' : 'secondary'}
        menu={{
          label: words.readings,
          options: READINGS_OPTIONS,
          value: filters.readings,
          onChange: (readings) => onChange({ readings }),
        }}
        style={styles.readings}
      />
    </ChipRail>
  );
}

const styles = StyleSheet.create({ readings: { marginLeft: 'auto' } });
