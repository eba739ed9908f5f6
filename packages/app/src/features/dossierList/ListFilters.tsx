import type { Tag } from '@foreword/domain/dossier';
import type { Order, Stage } from './selection';

import { StyleSheet } from 'react-native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';

import { strings } from '../../strings';
import { TextButton } from '../../ui/Button';
import { ChipRail, ChoiceChips, MenuChip } from '../../ui/Chips';
import { SearchField } from '../../ui/fields';
import { Column } from '../../ui/layout';
import { choose } from '../../ui/sheets/choose';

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

  async function chooseOrder() {
    const selected = ORDERS.find(({ value }) => value === filters.order);
    const choice = await choose({ title: words.sortBy, options: ORDERS, selected });
    if (choice) onChange({ order: choice.value });
  }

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
        <TextButton
          icon={ArrowDownUp}
          label={words.orders[filters.order]}
          aria-label={words.sortedBy(words.orders[filters.order])}
          onPress={() => void chooseOrder()}
          style={styles.order}
        />
      </ChipRail>
    </Column>
  );
}

const styles = StyleSheet.create({ order: { marginLeft: 'auto' } });
