import type { Ladder } from '@foreword/domain/ladder';
import type { SideNames } from '@foreword/domain/market';
import type { ReactNode } from 'react';

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { PullToRefresh } from '../../market/parts/refreshing';
import { space } from '../../theme';
import { Column } from '../../ui/layout';
import { Footer } from '../../ui/Screen';
import { BestBids } from './BestBids';
import { DepthCurve } from './curve/DepthCurve';
import { ColumnHeadings } from './ladder/ColumnHeadings';
import { LadderRows } from './ladder/LadderRows';
import { useViewport } from './ladder/viewport';
import { NearShares } from './NearShares';
import { ReadingSentence } from './ReadingSentence';
import { useLevelSelection } from './selection';
import { SelectionReadout } from './SelectionReadout';

/** The window height that the pinned layout needs to show about six rows. The `text` part grows with the font scale. */
const MIN_PINNED_HEIGHT = { fixed: 300, text: 360 };

interface BookProps {
  heading: ReactNode;
  /** Must have at least one level. */
  ladder: Ladder;
  sideNames: SideNames | null;
  reading: number | undefined;
}

/** Where they fit, the curve and the shares are pinned and only the rows scroll. Otherwise they scroll with the rows. */
export function Book({ heading, ladder, sideNames, reading }: BookProps) {
  const { height, fontScale } = useWindowDimensions();
  const isPinned = height >= MIN_PINNED_HEIGHT.fixed + MIN_PINNED_HEIGHT.text * fontScale;
  const selection = useLevelSelection(ladder);
  const viewport = useViewport();
  const { scrollRef, onLayout } = viewport;

  const overview = (
    <View>
      {heading}
      <Column inset gap="xs">
        <BestBids ladder={ladder} />
        <DepthCurve ladder={ladder} reading={reading} sideNames={sideNames} selection={selection} />
        {reading !== undefined && <ReadingSentence ladder={ladder} reading={reading} />}
      </Column>
    </View>
  );
  const columnHeadings = <ColumnHeadings sideNames={sideNames} />;

  return (
    <>
      {isPinned && overview}
      {isPinned && columnHeadings}
      <Animated.ScrollView
        ref={scrollRef}
        tabIndex={0}
        stickyHeaderIndices={[1]}
        refreshControl={<PullToRefresh />}
        onLayout={onLayout}
      >
        <View>{!isPinned && overview}</View>
        <View>{!isPinned && columnHeadings}</View>
        <LadderRows
          ladder={ladder}
          sideNames={sideNames}
          selection={selection}
          viewport={viewport}
          // Otherwise a drag on the curve would scroll the curve itself away.
          shouldScrollToSelection={isPinned}
        />
        {!isPinned && (
          <View style={styles.scrollingShares}>
            <NearShares ladder={ladder} sideNames={sideNames} isStacked />
          </View>
        )}
      </Animated.ScrollView>
      <Footer>
        <SelectionReadout ladder={ladder} sideNames={sideNames} selection={selection} />
        {isPinned && <NearShares ladder={ladder} sideNames={sideNames} />}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  scrollingShares: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
