import type { ReactNode } from 'react';
import type { MarketView, Trouble } from '../hooks';

import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { SECOND } from '@foreword/domain/time';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { IconButton, TextButton } from '../../ui/Button';
import { Banner, Notice } from '../../ui/Notice';
import { SkeletonRows } from '../../ui/Skeleton';
import { PullToRefresh } from './refreshing';

const ICONS = { offline: WifiOff, failed: CloudAlert, notFound: SearchX, delayed: ClockAlert };

/** A normal refresh replaces old data within this time, so the banner does not flash at every launch. */
const BANNER_DELAY = 2 * SECOND;

/** True once `isActive` has been true for BANNER_DELAY. */
function useDelayedFlag(isActive = false) {
  const [hasElapsed, setElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setElapsed(true), BANNER_DELAY);
    return () => {
      clearTimeout(timer);
      setElapsed(false);
    };
  }, [isActive]);
  return isActive && hasElapsed;
}

function useRetry(trouble: Trouble | undefined) {
  const { market } = useServices();
  return trouble === 'failed' ? { label: strings.common.tryAgain, onPress: () => void market.refresh() } : undefined;
}

/** "Offline · Last updated 09:41" above data that could not be refreshed. Otherwise nothing. */
export function FreshnessBanner({ of: { fetchedAt, trouble, isDelayed } }: { of: MarketView }) {
  const { dates } = useServices();
  const retry = useRetry(trouble);
  // A text button would then take half the banner's width.
  const hasLargeText = useWindowDimensions().fontScale > 1.3;
  const isStillDelayed = useDelayedFlag(isDelayed);
  const reason = trouble ?? (isStillDelayed ? 'delayed' : undefined);
  if (!reason || !fetchedAt) return null;
  const when = dates.daysAhead(fetchedAt) === 0 ? dates.time(fetchedAt) : dates.dayAndTime(fetchedAt);
  return (
    <Banner icon={ICONS[reason]} message={strings.market.lastUpdated(strings.market.stale[reason], when)}>
      {retry &&
        (hasLargeText ? <IconButton icon={RefreshCw} tone="text" {...retry} /> : <TextButton tone="text" {...retry} />)}
    </Banner>
  );
}

interface MarketStateProps<Data> {
  of: MarketView<Data>;
  /** The shape of what is loading, where that is not plain rows. */
  skeleton?: ReactNode;
  /** Stands in for a list with nothing in it. */
  empty?: ReactNode;
  /** Replaces the usual notice when offline with nothing cached. */
  offline?: ReactNode;
  children: (data: Data) => ReactNode;
}

const isEmptyList = (data: unknown) => Array.isArray(data) && data.length === 0;

/** The data if there is any; otherwise that it is loading, or why there is none. */
export function MarketState<Data>({
  of: { data, trouble },
  skeleton,
  empty,
  offline,
  children,
}: MarketStateProps<Data>) {
  const retry = useRetry(trouble);
  if (empty && isEmptyList(data)) return empty;
  if (data !== undefined) return children(data);
  if (!trouble) return skeleton ?? <SkeletonRows />;
  if (trouble === 'offline' && offline) return offline;
  return <Notice icon={ICONS[trouble]} {...strings.market[trouble]} action={retry} />;
}

/** `MarketState` around a `MarketList`: the other states get a scroll view of their own, with pull to refresh. */
export function MarketListState<Data>(props: MarketStateProps<Data>) {
  const { data } = props.of;
  if (data !== undefined && !isEmptyList(data)) return props.children(data);
  return (
    <ScrollView
      refreshControl={<PullToRefresh />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      <MarketState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
