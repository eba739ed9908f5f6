import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

import { hermesRules } from './dev/lint/hermes.js';
import { noRawText } from './dev/lint/noRawText.js';
import { safeWorklets } from './dev/lint/safeWorklets.js';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-fs',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-crop-picker',
  'react-native-image-picker',
  'react-native-keyboard-controller',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-webview',
  'react-native-zip-archive',
];

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import icons singly, from lucide-react-native/icons/<name>: the barrel adds 2 MB of bytecode.',
};

const mayNotImport = (target, ...from) => ({ target, from: [...from, './dev', './test', './bench'] });

export default defineConfig(
  globalIgnores(['**/build', 'packages/app/{android,ios}', 'test-results', 'playwright-report']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    name: 'boundaries',
    files: ['packages/**'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            mayNotImport('./packages/domain', './packages/server', './packages/app'),
            mayNotImport('./packages/server', './packages/app'),
            mayNotImport('./packages/app', './packages/server'),
            { target: './packages/app/src/!(native)/**', from: './packages/app/src/native' },
          ],
        },
      ],
    },
  },
  {
    name: 'the domain is pure',
    files: ['packages/domain/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-native*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  {
    name: 'React',
    files: ['packages/app/src/**', 'dev/**/*.tsx', 'dev/browser/**'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'react-hooks/exhaustive-deps': 'error', 'no-restricted-imports': ['error', { paths: [ICON_BARREL] }] },
  },
  {
    name: 'only native/ needs a device',
    files: ['packages/app/src/**'],
    ignores: ['packages/app/src/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [ICON_BARREL], patterns: [{ group: DEVICE_LIBRARIES, message: 'Reach the device through a port.' }] },
      ],
    },
  },
  {
    name: 'shared code runs on a phone',
    files: ['packages/{app,domain}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { foreword: { rules: { 'no-raw-text': noRawText, 'safe-worklets': safeWorklets } } },
    rules: { ...hermesRules, 'foreword/no-raw-text': 'error', 'foreword/safe-worklets': 'error' },
  },
  {
    name: 'tests and configuration need no annotations',
    files: [...TESTS, '**/*.{js,mjs,cjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
  },
  { files: ['packages/app/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
