import type { ReactNode } from 'react';
import type { MarketView, Trouble } from '../hooks';

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { TextButton } from '../../ui/Button';
import { Banner, Notice } from '../../ui/Notice';
import { SkeletonRows } from '../../ui/Skeleton';

const ICONS = { offline: WifiOff, failed: CloudAlert, notFound: SearchX };

function useRetry(trouble: Trouble | undefined) {
  const { market } = useServices();
  return trouble === 'failed' ? { label: strings.common.tryAgain, onPress: () => void market.refresh() } : undefined;
}

/** "Offline · Last updated 09:41" above data that could not be refreshed. Otherwise nothing. */
export function FreshnessBanner({ of: { fetchedAt, trouble } }: { of: MarketView }) {
  const { dates } = useServices();
  const retry = useRetry(trouble);
  if (!trouble || !fetchedAt) return null;
  const when = dates.daysAhead(fetchedAt) === 0 ? dates.time(fetchedAt) : dates.dayAndTime(fetchedAt);
  return (
    <Banner icon={ICONS[trouble]} message={strings.market.lastUpdated(strings.market.stale[trouble], when)}>
      {retry && <TextButton tone="text" {...retry} />}
    </Banner>
  );
}

interface MarketStateProps<Data> {
  of: MarketView<Data>;
  /** The shape of what is loading, where that is not plain rows. */
  skeleton?: ReactNode;
  /** Stands in for a list with nothing in it. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The data if there is any; otherwise that it is loading, or why there is none. */
export function MarketState<Data>({ of: { data, trouble }, skeleton, empty, children }: MarketStateProps<Data>) {
  const retry = useRetry(trouble);
  if (empty && Array.isArray(data) && data.length === 0) return empty;
  if (data !== undefined) return children(data);
  if (!trouble) return skeleton ?? <SkeletonRows />;
  return <Notice icon={ICONS[trouble]} {...strings.market[trouble]} action={retry} />;
}
