import type { Question } from '@foreword/domain/market';
import type { Colour, TypeVariant } from '../../theme';

import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { formatChange, formatPrice } from '../../format/numbers';
import { strings } from '../../strings';
import { duration, radius, space, themedStyles } from '../../theme';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { ResultBadge } from './badges';

function Tint({ isRise }: { isRise: boolean }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withTiming(0, { duration: duration.tint })), [opacity]);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.tint, isRise ? styles.rise : styles.fall, fading]} />;
}

interface PriceProps {
  /** A recycled row shows another question's price, which is no change. */
  questionId: string;
  price: number | null;
  variant?: TypeVariant;
  tone?: Colour;
}

/** A price from 0 to 100, tinted for a moment when it changes. */
export function Price({ questionId, price, variant = 'figure', tone = 'text' }: PriceProps) {
  const [shown, setShown] = useState({ questionId, price, move: 0 });
  if (shown.questionId !== questionId || shown.price !== price) {
    const before = shown.questionId === questionId ? shown.price : null;
    setShown({ questionId, price, move: price === null || before === null ? 0 : price - before });
  }
  return (
    <View>
      {shown.move !== 0 && <Tint key={price} isRise={shown.move > 0} />}
      <Text variant={variant} tone={price === null ? 'muted' : tone}>
        {formatPrice(price)}
      </Text>
    </View>
  );
}

/** The change over 24 hours, with its sign. */
export function PriceChange({ change }: { change: number }) {
  const direction = change > 0 ? 'yes' : 'no';
  return (
    <Text variant="caption" tone={change === 0 ? 'muted' : direction}>
      {change === 0 ? strings.market.noChange : formatChange(change)}
    </Text>
  );
}

/** The end of a row: the change and the price on one line, or once trading has ended, how the question stands. */
export function PriceOrResult({ question, variant }: { question: Question; variant?: TypeVariant }) {
  const styles = useStyles();
  if (question.status !== 'open') return <ResultBadge question={question} />;
  return (
    <Row>
      {question.yesPrice !== null && <PriceChange change={question.priceChange24h} />}
      <View style={styles.lane}>
        <Price questionId={question.id} price={question.yesPrice} variant={variant} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  tint: { position: 'absolute', top: 0, bottom: 0, left: -space.xs, right: -space.xs, borderRadius: radius.badge },
  // Room for two digits, so that the changes line up down a list.
  lane: { minWidth: space.xxl, alignItems: 'flex-end' },
  rise: { backgroundColor: colours.yesTint },
  fall: { backgroundColor: colours.noTint },
}));
