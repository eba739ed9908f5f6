import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { PagedView } from '../hooks';

import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';

import { strings } from '../../strings';
import { space } from '../../theme';
import { Overline } from '../../ui/headings';
import { Icon } from '../../ui/Icon';
import { Column, Row, useSurfaces } from '../../ui/layout';
import { EndOfPage } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { PullToRefresh } from './refreshing';

/** Otherwise the list would follow a row that a refresh has ranked elsewhere, and hide new rows above its top. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface MarketListProps<Item> extends FlashListProps<Item> {
  /** Where the list is a page at a time, its source. */
  pages?: PagedView<unknown>;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
}

/** A list of market data that can be pulled to refresh, and loads its next page before the reader gets there. */
export function MarketList<Item>({ pages, scrollResetKey, ...props }: MarketListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);
  return (
    <FlashList
      ref={listRef}
      refreshControl={<PullToRefresh />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onStartReached={pages?.truncatePages}
      onEndReached={useNextPageRequest(pages)}
      onEndReachedThreshold={1}
      ListFooterComponent={pages?.hasMore ? <NextPage hasFailed={pages.trouble !== undefined} /> : EndOfPage}
      {...props}
    />
  );
}

/** FlashList reports its end only once, so a page requested while offline or failing is loaded on recovery. */
function useNextPageRequest(pages: PagedView<unknown> | undefined) {
  const isRequested = useRef(false);
  const pageCount = pages?.pageSizes.length;
  const loadMore = pages?.trouble ? undefined : pages?.loadMore;

  useEffect(() => {
    isRequested.current = false;
  }, [pageCount]);
  useEffect(() => {
    if (isRequested.current) loadMore?.();
  }, [loadMore]);

  return () => {
    isRequested.current = true;
    loadMore?.();
  };
}

function NextPage({ hasFailed }: { hasFailed: boolean }) {
  return (
    <>
      {hasFailed ? (
        <Text variant="detail" tone="muted" align="center" style={styles.failure}>
          {strings.market.restUnloaded}
        </Text>
      ) : (
        <SkeletonRows count={2} />
      )}
      <EndOfPage />
    </>
  );
}

export function ListHeading({ title }: { title: string }) {
  return (
    <Column inset style={styles.heading}>
      <Overline title={title} />
    </Column>
  );
}

/** Shows or hides the rows under it. */
export function FoldRow({ label, isOpen, onPress }: { label: string; isOpen: boolean; onPress: () => void }) {
  return (
    <Touchable aria-expanded={isOpen} onPress={onPress} style={useSurfaces().listRow}>
      <Row>
        <Text variant="control" tone="secondary" fill>
          {label}
        </Text>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} tone="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg },
  failure: { padding: space.lg },
});
