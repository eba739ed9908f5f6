import type { Connectivity } from '../../../packages/app/src/ports/device';
import type { MarketServer } from '../../../packages/app/src/ports/market';

import { atom, computed } from 'nanostores';

import { connectOverHttp } from '../../../packages/app/src/market/httpClient';
import { MarketError } from '../../../packages/app/src/ports/market';
import { $switches } from '../switches';

// The server is on this machine, so a computer that starts with no network is still online to the app.
const $isConnected = atom(true);
addEventListener('online', () => $isConnected.set(true));
addEventListener('offline', () => $isConnected.set(false));

const $isOnline = computed([$isConnected, $switches], (isConnected, { isOffline }) => isConnected && !isOffline);

export const connectivity: Connectivity = {
  watch: (listener) => $isOnline.subscribe((isOnline) => listener(isOnline)),
};

export const marketServer: MarketServer = {
  defaultAddress: `${location.origin}/api`,
  connect: (address) => (name, input) =>
    $isOnline.get() ? connectOverHttp(address)(name, input) : Promise.reject(new MarketError('unreachable')),
};
