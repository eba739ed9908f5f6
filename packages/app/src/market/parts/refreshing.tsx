import type { RefreshControlProps } from 'react-native';

import { useState } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { size, useColours } from '../../theme';
import { Icon } from '../../ui/Icon';
import { showToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';

/** A refresh that the reader asked for. Those that run by themselves show no spinner. */
function useRefresh() {
  const { market } = useServices();
  const [isRefreshing, setRefreshing] = useState(false);
  function refresh() {
    if (!market.$isOnline.get()) showToast(strings.market.cannotRefresh);
    setRefreshing(true);
    void market.refresh().then(() => setRefreshing(false));
  }
  return { isRefreshing, refresh };
}

export function RefreshButton() {
  const { isRefreshing, refresh } = useRefresh();
  const { secondary } = useColours();
  return (
    <Touchable aria-label={strings.market.refresh} aria-busy={isRefreshing} onPress={refresh} style={styles.button}>
      {isRefreshing ? <ActivityIndicator aria-hidden color={secondary} /> : <Icon glyph={RefreshCw} />}
    </Touchable>
  );
}

/** A list's `refreshControl`. On Android the list hands it children and a style, which must be passed on. */
export function PullToRefresh(props: Pick<RefreshControlProps, 'children' | 'style'>) {
  const { isRefreshing, refresh } = useRefresh();
  const { secondary, raised } = useColours();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={secondary}
      colors={[secondary]}
      progressBackgroundColor={raised}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
