import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useDossier } from '../../dossiers/hooks';
import { useCachedQuestion, useMarket } from '../../market/hooks';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { ChoiceChips } from '../../ui/Chips';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { PriceChart } from './PriceChart';
import { PriceChartPlaceholder } from './PriceChartPlaceholder';
import { buildPriceSeries } from './series';

const RANGES = (['1', '7', '30'] as const).map((days) => ({ value: days, label: strings.charts.rangeOption(days) }));
type Days = (typeof RANGES)[number]['value'];

interface PriceHistoryProps {
  questionId: string;
  /** Shown beside the range chips. */
  caption?: string;
}

/** A question's price chart with its dossier's readings. Loads its own data and handles every loading state. */
export function PriceHistory({ questionId, caption }: PriceHistoryProps) {
  const { dates } = useServices();
  const [days, setDays] = useState<Days>('30');
  const selectedTime = useSharedValue<number | null>(null);
  const question = useCachedQuestion(questionId);
  const dossier = useDossier(questionId);
  const {
    data: history,
    trouble,
    isPlaceholder,
  } = useMarket('history', { id: questionId, days }, { keepPrevious: true });
  const series = useMemo(
    () => history && buildPriceSeries({ history, dayCount: Number(days), question, dossier }),
    [history, days, question, dossier],
  );

  function selectRange(nextDays: Days) {
    selectedTime.set(null);
    setDays(nextDays);
  }

  return (
    <View>
      <View aria-busy={isPlaceholder} style={isPlaceholder && styles.loading}>
        {series ? (
          <PriceChart series={series} selectedTime={selectedTime} />
        ) : (
          <PriceChartPlaceholder trouble={trouble} />
        )}
      </View>
      <Row spread wrap>
        <ChoiceChips label={strings.charts.range} options={RANGES} value={days} onChange={selectRange} />
        <Text variant="caption" tone="muted">
          {series && trouble ? strings.charts.pricesUntil(dates.dayAndTime(series.endTime)) : caption}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ loading: { opacity: 0.5 } });
