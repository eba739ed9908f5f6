import type { MarketView } from '../../market/hooks';

import { StyleSheet } from 'react-native';

import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { Text } from '../../ui/Text';

/** "Updated 14:02:11" in a page header. Hidden whenever `FreshnessBanner` shows the time instead. */
export function UpdatedTime({ of: { fetchedAt, trouble, isDelayed } }: { of: MarketView }) {
  const { dates } = useServices();
  if (!fetchedAt || trouble || isDelayed) return null;
  const isToday = dates.daysAhead(fetchedAt) === 0;
  return (
    <Text variant="caption" tone="muted" align="right" maxFontSizeMultiplier={1.2} style={styles.time}>
      {strings.question.updated(isToday ? dates.timeWithSeconds(fetchedAt) : dates.dayAndTime(fetchedAt))}
    </Text>
  );
}

const styles = StyleSheet.create({ time: { maxWidth: '42%' } });
