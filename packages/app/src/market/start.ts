import type { MarketService } from './service';

import { AppState } from 'react-native';
import { focusManager } from '@tanstack/react-query';

import { strings } from '../strings';
import { showToast } from '../ui/Toast';

/** Starts the service inside the app: it rests while the app is behind another, and says when an outage begins. */
export function startMarket(market: MarketService) {
  market.start();
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
  market.$isOutage.listen((isOutage) => {
    if (isOutage) showToast(strings.market.outage);
  });
}
