import type { KnipConfig } from 'knip';

export default {
  workspaces: {
    '.': {
      entry: [
        'bench/*/{suite,withoutJit}.ts',
        'dev/browser/main.ts',
        'dev/market/exchange/main.ts',
        'dev/score-csv.ts',
        'test/*/check*.ts',
        'test/pictures/gallery/main.ts',
      ],
      // Referenced only as the browser host's alias for react-native.
      ignoreDependencies: ['react-native-web'],
      ignoreBinaries: ['nginx'],
    },
    // React Native's CLI loads this plugin by name.
    'packages/app': { ignoreDependencies: ['@react-native/community-cli-plugin'] },
  },
} satisfies KnipConfig;
