import type { SideNames, Trade } from '@foreword/domain/market';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp, range } from 'es-toolkit';

import { formatCount } from '../../format/numbers';
import { formatSide } from '../../format/question';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { size, space, themedStyles } from '../../theme';
import { Badge } from '../../ui/Badge';
import { Bar } from '../../ui/Bar';
import { Row } from '../../ui/layout';
import { Bone, Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

const words = strings.tape;

/** Column widths at the default text size. */
const TIME_WIDTH = { hours24: 64, hours12: 84 };
const PRICE_WIDTH = 40;
const PAIR_WIDTHS = { first: 156, second: 124 };

const BAR_WIDTH = 64;
/** Keeps the smallest trade's bar visible. */
const MIN_BAR_RATIO = 0.05;

type TapeColumnsProps = ViewProps & Record<'time' | 'side' | 'price' | 'count', ReactNode>;

/** Two pairs of columns. With large text the second pair wraps under the first. */
function TapeColumns({ time, side, price, count, style, ...props }: TapeColumnsProps) {
  const styles = useStyles();
  const { uses24Hours } = useServices().clock;
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  return (
    <Row wrap style={[styles.columns, style]} {...props}>
      <Row style={[styles.pair, { flexBasis: PAIR_WIDTHS.first * fontScale }]}>
        <View style={{ width: (uses24Hours ? TIME_WIDTH.hours24 : TIME_WIDTH.hours12) * fontScale }}>{time}</View>
        <View style={styles.side}>{side}</View>
      </Row>
      <Row style={[styles.pair, { flexBasis: PAIR_WIDTHS.second * fontScale }]}>
        <View style={[styles.price, { width: PRICE_WIDTH * fontScale }]}>{price}</View>
        <View style={styles.count}>{count}</View>
      </Row>
    </Row>
  );
}

function ColumnTitle({ title }: { title: string }) {
  return (
    <Text variant="overline" tone="muted">
      {title}
    </Text>
  );
}

/** Hidden from screen readers, because each row's label names its own values. */
export function ColumnTitles() {
  return (
    <TapeColumns
      aria-hidden
      time={<ColumnTitle title={words.columns.time} />}
      side={<ColumnTitle title={words.columns.side} />}
      price={<ColumnTitle title={words.columns.price} />}
      count={<ColumnTitle title={words.columns.count} />}
    />
  );
}

interface TradeRowProps {
  trade: Trade;
  sideNames: SideNames | null;
  fullBarCount: number;
}

export const TradeRow = memo(function TradeRow({ trade, sideNames, fullBarCount }: TradeRowProps) {
  const styles = useStyles();
  const time = useServices().dates.timeWithSeconds(trade.createdAt);
  const side = formatSide(trade.side, { sideNames });
  const count = formatCount(trade.count);
  const barRatio = clamp(trade.count / fullBarCount, MIN_BAR_RATIO, 1);
  return (
    <TapeColumns
      accessible
      role="group"
      aria-label={words.trade({ time, side, price: trade.price, count })}
      style={styles.row}
      time={
        <Text variant="detail" tone="secondary">
          {time}
        </Text>
      }
      side={<Badge label={side} tone={trade.side} />}
      price={<Text variant="bodyStrong">{trade.price}</Text>}
      count={
        <>
          <Text>{count}</Text>
          <View style={styles.bar}>
            <Bar share={barRatio} tone={trade.side} isThin />
          </View>
        </>
      }
    />
  );
});

export function TradeRowsSkeleton({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  return (
    <Skeleton>
      {range(rowCount).map((index) => (
        <TapeColumns
          key={index}
          style={styles.row}
          time={<Bone width="90%" />}
          side={<Bone width={space.xxl} />}
          price={<Bone width="50%" />}
          count={<Bone width={index % 2 ? '25%' : '40%'} />}
        />
      ))}
    </Skeleton>
  );
}

const useStyles = themedStyles((colours) => ({
  columns: { alignContent: 'center', marginHorizontal: space.lg, paddingVertical: space.sm },
  row: { minHeight: size.touch, borderTopWidth: size.hairline, borderTopColor: colours.grid },
  pair: { flexGrow: 1, flexShrink: 1 },
  side: { flex: 1, alignItems: 'flex-start' },
  price: { alignItems: 'flex-end' },
  count: { flexGrow: 1, alignItems: 'flex-end' },
  // Mirrored, so that the bar grows from the same edge as the digits.
  bar: { position: 'absolute', top: '100%', right: 0, width: BAR_WIDTH, transform: [{ scaleX: -1 }] },
}));
