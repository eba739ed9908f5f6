import type { Category } from '@foreword/domain/market';

import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_SEARCH_LENGTH } from '@foreword/domain/market';
import { CategoryChips } from '../../market/parts/CategoryChips';
import { RefreshButton } from '../../market/parts/refreshing';
import { strings } from '../../strings';
import { space } from '../../theme';
import { SearchField } from '../../ui/fields';
import { TabHeader } from '../../ui/headers';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SearchResults } from './SearchResults';
import { SeriesList } from './SeriesList';

const SEARCH_DEBOUNCE = 250;

export function ProgrammesScreen() {
  const [category, setCategory] = useState<Category>();
  const [query, setQuery] = useState('');
  const widen = category && { label: strings.programmes.allCategories, onPress: () => setCategory(undefined) };

  return (
    <Screen>
      <TabHeader title={strings.common.tabs.Programmes} subtitle={strings.programmes.subtitle}>
        <RefreshButton />
      </TabHeader>
      <SearchBox onSearch={setQuery} />
      <CategoryChips value={category} onChange={setCategory} />
      {query ? (
        <SearchResults key={category} query={query} category={category} widen={widen} />
      ) : (
        <SeriesList key={category} category={category} widen={widen} />
      )}
    </Screen>
  );
}

/** Holds the text itself, so that a keystroke renders only the field, and searches when the typing pauses. */
function SearchBox({ onSearch }: { onSearch: (query: string) => void }) {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), text ? SEARCH_DEBOUNCE : 0);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <Column inset style={styles.search}>
      <SearchField
        label={strings.programmes.search}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: space.xs },
});
