import type { CallInput } from '@foreword/domain/market';

import { useState } from 'react';
import Archive from 'lucide-react-native/icons/archive';

import { useMarketPages } from '../../market/hooks';
import { CategoryChips } from '../../market/parts/CategoryChips';
import { RefreshButton } from '../../market/parts/refreshing';
import { FreshnessBanner, MarketListState } from '../../market/parts/states';
import { strings } from '../../strings';
import { ChipRail, ChoiceChips } from '../../ui/Chips';
import { TabHeader } from '../../ui/headers';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { VaultList } from './VaultList';

type Filters = CallInput<'vault'>;

const RESULTS = [
  { value: undefined, label: strings.vault.anyResult },
  { value: 'yes', label: strings.market.result.yes },
  { value: 'no', label: strings.market.result.no },
  { value: 'other', label: strings.market.result.void },
] as const;

export function VaultScreen() {
  const [category, setCategory] = useState<Filters['category']>();
  const [result, setResult] = useState<Filters['result']>();
  const pages = useMarketPages('vault', { category, result });

  function clearFilters() {
    setCategory(undefined);
    setResult(undefined);
  }
  const noMatch = { ...strings.vault.noMatch, action: { label: strings.vault.clearFilters, onPress: clearFilters } };

  return (
    <Screen>
      <TabHeader title={strings.common.tabs.Vault} subtitle={strings.vault.subtitle}>
        <RefreshButton />
      </TabHeader>
      <FreshnessBanner of={pages} />
      <CategoryChips value={category} onChange={setCategory} />
      <ChipRail>
        <ChoiceChips label={strings.vault.result} options={RESULTS} value={result} onChange={setResult} />
      </ChipRail>
      <MarketListState
        of={pages}
        empty={<Notice icon={Archive} {...(category || result ? noMatch : strings.vault.empty)} />}
      >
        {(questions) => <VaultList key={`${category} ${result}`} questions={questions} pages={pages} />}
      </MarketListState>
    </Screen>
  );
}
