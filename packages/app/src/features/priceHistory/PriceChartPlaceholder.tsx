import type { Trouble } from '../../market/hooks';

import { View } from 'react-native';

import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { radius, space, themedStyles } from '../../theme';
import { TextButton } from '../../ui/Button';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { PRICE_CHART_HEIGHT } from './PriceChart';

/** Occupies the chart's space while the history loads or after it fails, so that the page does not shift. */
export function PriceChartPlaceholder({ trouble }: { trouble?: Trouble }) {
  const styles = useStyles();
  const { market } = useServices();
  if (!trouble) {
    return (
      <Skeleton>
        <View style={styles.panel} />
      </Skeleton>
    );
  }
  return (
    <View style={styles.panel}>
      <Text variant="detail" tone="secondary" align="center">
        {strings.charts.unavailable[trouble]}
      </Text>
      {trouble === 'failed' && (
        <TextButton tone="text" label={strings.common.tryAgain} onPress={() => void market.refresh()} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: {
    minHeight: PRICE_CHART_HEIGHT - 2 * space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colours.raised,
  },
}));
