import type { PropsWithChildren } from 'react';
import type { Tape } from './useTape';

import { StyleSheet } from 'react-native';

import { strings } from '../../strings';
import { space } from '../../theme';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TradeRowsSkeleton } from './TradeRow';

const words = strings.tape;

/** What follows the loaded trades: the next page, the reason that it is not loading, or the end of the day. */
export function TapeFooter({ tape }: { tape: Tape }) {
  const { data: trades = [], pagingState, trouble, isLoadingMore, loadMore } = tape;
  if (pagingState === 'complete') return <FooterMessage text={words.end(trades.length)} />;
  if (trouble) return <FooterMessage text={strings.market.restUnloaded} />;
  if (pagingState === 'paused' && !isLoadingMore) {
    return (
      <FooterMessage text={trades.length === 0 ? words.noRecentMatches : words.noFurtherMatches}>
        <Button kind="secondary" label={words.keepLooking} onPress={loadMore} />
      </FooterMessage>
    );
  }
  return <TradeRowsSkeleton rowCount={3} />;
}

function FooterMessage({ text, children }: PropsWithChildren<{ text: string }>) {
  return (
    <Column gap="md" style={styles.message}>
      <Text variant="detail" tone="muted" align="center">
        {text}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ message: { alignItems: 'center', padding: space.xl } });
