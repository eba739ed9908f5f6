import type { MarketServer } from '../ports/market';

import { trimEnd } from 'es-toolkit';

import { connectOverHttp } from '../market/httpClient';
import { MarketError } from '../ports/market';

export interface BuildSettings {
  isDebug: boolean;
  /** FOREWORD_SERVER_URL. Only a debug build can lack it. */
  serverUrl: string | undefined;
  /** Where the JavaScript bundle was loaded from, which in a debug build is Metro. */
  bundleUrl: string;
}

const rejectInsecureCall = () => Promise.reject(new MarketError('insecure'));

export const createMarketServer = ({ isDebug, serverUrl, bundleUrl }: BuildSettings): MarketServer => ({
  // metro.config.cjs proxies /api to the development server.
  defaultAddress: serverUrl ? trimEnd(serverUrl, '/') : `${new URL(bundleUrl).origin}/api`,
  // iOS itself would allow a release to use http on the local network.
  connect: (address) => (isDebug || address.startsWith('https:') ? connectOverHttp(address) : rejectInsecureCall),
});
