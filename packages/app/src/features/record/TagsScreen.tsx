import type { TagUsage } from './tags/tagUsage';

import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '@nanostores/react';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Tags from 'lucide-react-native/icons/tags';

import { tagIdentity } from '@foreword/domain/dossier';
import { describeStoreFailure } from '../../dossiers/describeStoreFailure';
import { useAllDossiers } from '../../dossiers/hooks';
import { WhenDossiersReady } from '../../dossiers/WhenDossiersReady';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { space } from '../../theme';
import { Button } from '../../ui/Button';
import { SearchField } from '../../ui/fields';
import { PageHeader } from '../../ui/headers';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { EndOfPage, Footer, Screen } from '../../ui/Screen';
import { confirm } from '../../ui/sheets/confirm';
import { showToast } from '../../ui/Toast';
import { TagRow } from './tags/TagRow';
import { listTagUsage } from './tags/tagUsage';

const words = strings.record.tags;

/** A shorter list fits on one screen. */
const MIN_TAGS_FOR_SEARCH = 12;

export function TagsScreen() {
  return (
    <Screen>
      <PageHeader title={words.title} />
      <WhenDossiersReady>
        <TagList />
      </WhenDossiersReady>
    </Screen>
  );
}

function TagList() {
  const store = useServices().dossiers;
  const tags = useStore(store.$tags);
  const dossiers = useAllDossiers();
  const usages = useMemo(() => listTagUsage(tags, dossiers), [tags, dossiers]);
  const [query, setQuery] = useState('');
  if (tags.length === 0) return <Notice icon={Tags} {...words.empty} />;

  const matches = usages.filter(({ tag }) => tagIdentity(tag.name).includes(tagIdentity(query)));
  const unusedMatches = matches.filter(({ questionIds }) => questionIds.length === 0);

  async function removeTags(selected: TagUsage[], confirmation: Parameters<typeof confirm>[0]) {
    if (!(await confirm(confirmation))) return;
    try {
      await store.removeTags(selected.map(({ tag }) => tag.id));
      showToast(words.removed(selected.length));
    } catch (error) {
      showToast(describeStoreFailure(error));
    }
  }

  return (
    <>
      {(tags.length >= MIN_TAGS_FOR_SEARCH || query !== '') && (
        <Column inset style={styles.search}>
          <SearchField label={words.search} value={query} onChangeText={setQuery} />
        </Column>
      )}
      <FlashList
        data={matches}
        keyExtractor={({ tag }) => tag.id}
        renderItem={({ item }) => (
          <TagRow
            usage={item}
            onRemove={() => void removeTags([item], words.confirmRemove(item.tag.name, item.questionIds.length))}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Notice icon={SearchX} {...words.noMatch} />}
        ListFooterComponent={EndOfPage}
      />
      {unusedMatches.length > 1 && (
        <Footer>
          <Button
            kind="secondary"
            label={words.removeUnused(unusedMatches.length)}
            onPress={() => void removeTags(unusedMatches, words.confirmRemoveUnused(unusedMatches.length))}
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingVertical: space.sm } });
