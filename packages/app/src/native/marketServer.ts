import type { TurboModule } from 'react-native';
import type { MarketServer } from '../ports/market';

import { TurboModuleRegistry } from 'react-native';
import { trimEnd } from 'es-toolkit';

import { connectOverHttp } from '../market/httpClient';
import { MarketError } from '../ports/market';

/** Babel puts the value here as the app is built. */
declare const process: { env: { FOREWORD_SERVER_URL?: string } };

interface SourceCode extends TurboModule {
  getConstants: () => { scriptURL: string };
}

/** Metro passes /api on to the development server. Only a debug build can lack an address of its own. */
function throughMetro(): string {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
  return `${new URL(scriptURL).origin}/api`;
}

const refuse = () => Promise.reject(new MarketError('refused'));

export const marketServer: MarketServer = {
  defaultAddress: trimEnd(process.env.FOREWORD_SERVER_URL || throughMetro(), '/'),
  // iOS by itself would let a release speak plain http on the local network.
  connect: (address) => (__DEV__ || address.startsWith('https:') ? connectOverHttp(address) : refuse),
};
