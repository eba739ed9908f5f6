import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { TabRoutes } from './routes';

import { Platform, View } from 'react-native';
import { useStore } from '@nanostores/react';
import Archive from 'lucide-react-native/icons/archive';
import FolderPen from 'lucide-react-native/icons/folder-pen';
import Landmark from 'lucide-react-native/icons/landmark';
import Library from 'lucide-react-native/icons/library';
import Scale from 'lucide-react-native/icons/scale';

import { formatCompact } from '../format/numbers';
import { useServices } from '../services/context';
import { strings } from '../strings';
import { radius, size, space, themedStyles } from '../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS = { Lobby: Landmark, Programmes: Library, Vault: Archive, Dossiers: FolderPen, Reckoning: Scale };
/** React Native maps `tab` to no iOS trait, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const unseenResults = useStore(useServices().dossiers.$unseenResults).length;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const label = strings.common.tabs[name];
          const isSelected = index === state.index;
          const tone = isSelected ? 'text' : 'muted';
          const news = name === 'Dossiers' ? unseenResults : 0;

          function select() {
            const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected && !press.defaultPrevented) navigation.navigate(name);
          }

          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              aria-label={news > 0 ? strings.common.tabWithNews(label, news) : label}
              // Five labels cannot grow, so iOS shows a large one on a long press, as its own tab bar does.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={select}
              style={styles.tab}
            >
              <Icon glyph={ICONS[name]} size="lg" tone={tone} />
              <Text variant="tab" tone={tone} allowFontScaling={false}>
                {label}
              </Text>
              {news > 0 && (
                <View style={styles.count}>
                  <Text variant="badge" tone="onPrimary" align="center" allowFontScaling={false}>
                    {formatCompact(news)}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { borderTopWidth: size.hairline, borderTopColor: colours.line, backgroundColor: colours.background },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column, alignSelf: 'center' },
  tab: {
    flexGrow: 1,
    minWidth: size.touch + space.md,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
  },
  count: {
    position: 'absolute',
    top: space.xs,
    left: '58%',
    minWidth: space.lg,
    paddingHorizontal: space.xs,
    paddingVertical: size.hairline,
    borderRadius: radius.round,
    backgroundColor: colours.primary,
  },
}));
