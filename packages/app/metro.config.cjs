const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { createProxyMiddleware } = require('http-proxy-middleware');

// Xcode and Android Studio do not pass a shell's variables on.
const envFile = path.join(__dirname, '.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

const { FOREWORD_SERVER_URL = '', HOST = '127.0.0.1', SERVER_PORT = '8787' } = process.env;

function requireServerAddress() {
  if (/^https:\/\/[^\s?#]+$/.test(FOREWORD_SERVER_URL) && URL.canParse(FOREWORD_SERVER_URL)) return;
  throw new Error(
    `A release build needs its server's https address, but FOREWORD_SERVER_URL is ${FOREWORD_SERVER_URL || 'not set'}. ` +
      'Set it in the environment or in packages/app/.env, as in FOREWORD_SERVER_URL=https://foreword.example.com',
  );
}

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // Workspaces keep node_modules and the domain package at the repository's root.
  watchFolders: [path.resolve(__dirname, '../..')],
  // Babel writes the address into the code, which Metro would otherwise take from its cache.
  cacheVersion: FOREWORD_SERVER_URL,
  transformer: {
    getTransformOptions(entryPoints, options, getDependenciesOf) {
      if (!options.dev) requireServerAddress();
      return defaults.transformer.getTransformOptions(entryPoints, options, getDependenciesOf);
    },
  },
  server: {
    // Any emulator or phone that can reach Metro can then reach the server that `npm run dev` started.
    unstable_priorityMiddleware: [['/api', createProxyMiddleware({ target: `http://${HOST}:${SERVER_PORT}` })]],
  },
});
