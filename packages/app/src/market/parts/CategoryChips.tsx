import type { Category } from '@foreword/domain/market';
import type { ChoiceProps } from '../../ui/Chips';

import { memo } from 'react';

import { CATEGORIES } from '@foreword/domain/market';
import { strings } from '../../strings';
import { ChipRail, ChoiceChips } from '../../ui/Chips';

const OPTIONS = [
  { value: undefined, label: strings.common.all },
  ...CATEGORIES.map((category) => ({ value: category, label: category })),
];

export const CategoryChips = memo(function CategoryChips(
  props: Pick<ChoiceProps<Category | undefined>, 'value' | 'onChange'>,
) {
  return (
    <ChipRail>
      <ChoiceChips label={strings.market.category} options={OPTIONS} {...props} />
    </ChipRail>
  );
});
