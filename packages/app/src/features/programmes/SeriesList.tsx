import type { Category, Series } from '@foreword/domain/market';

import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Library from 'lucide-react-native/icons/library';

import { dotted } from '../../format/question';
import { useMarketPages } from '../../market/hooks';
import { MarketList } from '../../market/parts/lists';
import { memoRow } from '../../market/parts/rows';
import { FreshnessBanner, MarketListState } from '../../market/parts/states';
import { strings } from '../../strings';
import { radius, size, space, themedStyles } from '../../theme';
import { Icon } from '../../ui/Icon';
import { Column, Row, useSurfaces } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { CATEGORY_ICONS } from './categoryIcons';

export interface InCategory {
  category: Category | undefined;
  /** The way out of a category that has nothing to show. */
  widen: { label: string; onPress: () => void } | undefined;
}

export function SeriesList({ category, widen }: InCategory) {
  const pages = useMarketPages('series', { category });
  return (
    <>
      <FreshnessBanner of={pages} />
      <MarketListState of={pages} empty={<Notice icon={Library} {...strings.programmes.noSeries} action={widen} />}>
        {(series) => (
          <MarketList
            pages={pages}
            data={series}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SeriesRow series={item} />}
          />
        )}
      </MarketListState>
    </>
  );
}

const SeriesRow = memoRow(function SeriesRow({ series }: { series: Series }) {
  const navigation = useNavigation();
  const { id, title, category, source, openEventCount, volume24h } = series;
  return (
    <Touchable onPress={() => navigation.navigate('Series', { seriesId: id, title })} style={useSurfaces().listRow}>
      <Row gap="md">
        <View style={useStyles().emblem}>
          <Icon glyph={CATEGORY_ICONS[category]} />
        </View>
        <Column fill gap="xxs">
          <Text variant="bodyStrong" proportional>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {dotted(
              strings.programmes.openEvents(openEventCount),
              volume24h > 0 && strings.event.traded(volume24h),
              strings.common.source[source],
            )}
          </Text>
        </Column>
        <Icon glyph={ChevronRight} tone="muted" />
      </Row>
    </Touchable>
  );
});

const useStyles = themedStyles((colours) => ({
  emblem: {
    padding: space.sm + size.hairline,
    borderWidth: size.hairline,
    borderColor: colours.line,
    borderRadius: radius.control,
    backgroundColor: colours.raised,
  },
}));
