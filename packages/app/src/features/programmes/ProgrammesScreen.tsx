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

const TYPING_PAUSE = 250;

export function ProgrammesScreen() {
  const [category, setCategory] = useState<Category>();
  const [words, setWords] = useState('');
  const widen = category && { label: strings.programmes.allCategories, onPress: () => setCategory(undefined) };

  return (
    <Screen>
      <TabHeader title={strings.common.tabs.Programmes} subtitle={strings.programmes.subtitle}>
        <RefreshButton />
      </TabHeader>
      <SearchBox onSearch={setWords} />
      <CategoryChips value={category} onChange={setCategory} />
      {words ? (
        <SearchResults key={category} words={words} category={category} widen={widen} />
      ) : (
        <SeriesList key={category} category={category} widen={widen} />
      )}
    </Screen>
  );
}

/** Holds the text itself, so that a keystroke renders only the field, and searches when the typing pauses. */
function SearchBox({ onSearch }: { onSearch: (words: string) => void }) {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), text ? TYPING_PAUSE : 0);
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
