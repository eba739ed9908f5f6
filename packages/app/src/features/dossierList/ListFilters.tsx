import type { Tag } from '@foreword/domain/dossier';
import type { Order, Stage } from './selection';

import { StyleSheet } from 'react-native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';

import { strings } from '../../strings';
import { ChipRail, ChoiceChips, MenuChip } from '../../ui/Chips';
import { SearchField } from '../../ui/fields';
import { Column } from '../../ui/layout';
import { MenuButton } from '../../ui/MenuButton';

export interface Filters {
  search: string;
  stage: Stage;
  tagId: string | undefined;
  order: Order;
}

const words = strings.dossiers;
const STAGES = (['open', 'settled'] as const).map((value) => ({ value, label: words.stages[value] }));
const ORDERS = (['horizon', 'updated'] as const).map((value) => ({ value, label: words.orders[value] }));

interface ListFiltersProps {
  filters: Filters;
  tags: Tag[];
  onChange: (changes: Partial<Filters>) => void;
}

export function ListFilters({ filters, tags, onChange }: ListFiltersProps) {
  const tagOptions = [
    { value: undefined, label: words.anyTag },
    ...tags.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Column gap="xs">
      <Column inset>
        <SearchField label={words.search} value={filters.search} onChangeText={(search) => onChange({ search })} />
      </Column>
      <ChipRail>
        <ChoiceChips
          label={words.show}
          options={STAGES}
          value={filters.stage}
          onChange={(stage) => onChange({ stage })}
        />
        {tags.length > 0 && (
          <MenuChip
            label={words.tag}
            options={tagOptions}
            value={filters.tagId}
            onChange={(tagId) => onChange({ tagId })}
          />
        )}
        <MenuButton
          icon={ArrowDownUp}
          label={words.orders[filters.order]}
          aria-label={words.sortedBy(words.orders[filters.order])}
          menu={{
            label: words.sortBy,
            options: ORDERS,
            value: filters.order,
            onChange: (order) => onChange({ order }),
          }}
          style={styles.order}
        />
      </ChipRail>
    </Column>
  );
}

const styles = StyleSheet.create({ order: { marginLeft: 'auto' } });
