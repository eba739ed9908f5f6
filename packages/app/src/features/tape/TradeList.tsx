import type { SideNames, Trade } from '@foreword/domain/market';
import type { Tape } from './useTape';

import { noop } from 'es-toolkit';

import { MarketList } from '../../market/parts/lists';
import { EndOfPage } from '../../ui/Screen';
import { getFullBarCount } from './tape';
import { TapeFooter } from './TapeFooter';
import { ColumnTitles, TradeRow } from './TradeRow';

/** Beyond this scroll offset the newest trade is out of view. */
const TOP_THRESHOLD = 40;
/** By default FlashList keeps every row that a fast scroll mounted. */
const MAX_RECYCLED_ROWS = 16;

interface TradeListProps {
  tape: Tape;
  trades: Trade[];
  sideNames: SideNames | null;
  isScrolled: boolean;
  onScrolledChange: (isScrolled: boolean) => void;
}

export function TradeList({ tape, trades, sideNames, isScrolled, onScrolledChange }: TradeListProps) {
  const fullBarCount = getFullBarCount(trades);
  return (
    <>
      <ColumnTitles />
      <MarketList
        pages={tape.pagingState === 'idle' ? tape : { ...tape, loadMore: noop }}
        // No row is focusable, so a keyboard needs the list itself to scroll it.
        tabIndex={0}
        data={trades}
        maxItemsInRecyclePool={MAX_RECYCLED_ROWS}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TradeRow trade={item} sideNames={sideNames} fullBarCount={fullBarCount} />}
        // At the top, new trades push the list down. Further down, the rows being read must not move.
        maintainVisibleContentPosition={{ disabled: !isScrolled }}
        onScroll={({ nativeEvent }) => onScrolledChange(nativeEvent.contentOffset.y > TOP_THRESHOLD)}
        // MarketList drops later pages at the top, which would discard matches that follow empty pages.
        {...(tape.pageSizes.includes(0) && { onStartReached: undefined })}
        ListFooterComponent={
          <>
            <TapeFooter tape={tape} />
            <EndOfPage />
          </>
        }
      />
    </>
  );
}
