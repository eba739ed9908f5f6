import type { FlashListProps } from '@shopify/flash-list';
import type { PagedView } from '../hooks';

import { StyleSheet } from 'react-native';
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
const STAY_PUT = { disabled: true };

interface MarketListProps<Item> extends FlashListProps<Item> {
  /** Where the list is a page at a time, its source. */
  pages?: PagedView<unknown>;
}

/** A list of market data that can be pulled to refresh, and loads its next page before the reader gets there. */
export function MarketList<Item>({ pages, ...props }: MarketListProps<Item>) {
  return (
    <FlashList
      refreshControl={<PullToRefresh />}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={pages?.loadMore}
      onEndReachedThreshold={1}
      ListFooterComponent={pages?.hasMore ? <NextPage isStuck={pages.trouble !== undefined} /> : EndOfPage}
      {...props}
    />
  );
}

function NextPage({ isStuck }: { isStuck: boolean }) {
  return (
    <>
      {isStuck ? (
        <Text variant="detail" tone="muted" align="center" style={styles.stuck}>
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
  stuck: { padding: space.lg },
});
