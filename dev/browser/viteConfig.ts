import type { InlineConfig, Plugin, ProxyOptions } from 'vite';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';

// `.web.js` picks the libraries' own browser files. We have no such twins, so `.web.ts` is not listed.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const worklets = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {
      id: /(packages\/app\/src|react-native-(reanimated|worklets|gesture-handler|skia|zoom-toolkit)\/lib)\/.*\.[jt]sx?$/,
      code: /worklet|reanimated|gesture-handler|useAnimated|useDerivedValue/i,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
});

const nativeGlobals = (): Plugin => ({
  name: 'native-globals',
  config: (_config, { mode }) => ({ define: { __DEV__: String(mode !== 'production'), global: 'globalThis' } }),
});

/** How the app is bundled for a browser. */
export const browserBundleConfig = (): InlineConfig => ({
  configFile: false,
  root: import.meta.dirname,
  logLevel: 'warn',
  plugins: [nativeGlobals(), react(), worklets()],
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [worklets()] } },
});

const forward = (prefix: string, target: string): Record<string, ProxyOptions> => ({
  [prefix]: { target, rewrite: (path) => path.slice(prefix.length) },
});

/** The same, served with `/api` leading to the server and `/control` to the stand-in. */
export function browserHostConfig({ serverUrl, controlUrl }: { serverUrl: string; controlUrl: string }): InlineConfig {
  const proxy = { ...forward('/api', serverUrl), ...forward('/control', controlUrl) };
  return { ...browserBundleConfig(), server: { host: '127.0.0.1', proxy } };
}
