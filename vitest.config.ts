import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*/src,dev,test,bench}/**/*.test.{ts,tsx}'],
    // A limit for hangs only: no test here measures time.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
