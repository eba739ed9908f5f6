import type { TurboModule } from 'react-native';
import type { BuildSettings } from './marketServer';

import { TurboModuleRegistry } from 'react-native';

/** Babel inlines the value at build time. */
declare const process: { env: { FOREWORD_SERVER_URL?: string } };

interface SourceCode extends TurboModule {
  getConstants: () => { scriptURL: string };
}

export const buildSettings: BuildSettings = {
  isDebug: __DEV__,
  serverUrl: process.env.FOREWORD_SERVER_URL,
  bundleUrl: TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants().scriptURL,
};
