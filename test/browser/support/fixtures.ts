import { test as base, expect } from '@playwright/test';

import { serveBuiltHost } from '../../../dev/browser/built';
import { startStandIn } from '../../../dev/market/standIn';
import { BUILT_HOST } from './buildHost';

/** Chromium itself reports each failed request, which the tests of faults cause on purpose. */
const FAILED_REQUEST = /^Failed to load resource/;
/** Chromium's software renderer remarks on its own speed. */
const SOFTWARE_RENDERER = /GL Driver Message|software WebGL/;

export const test = base.extend({
  // Each worker has its own exchange and server, so tests that run together never see each other's commands.
  workerStandIn: [
    async ({ browserName: _browser }, use) => {
      const standIn = await startStandIn({});
      await use(standIn);
      await standIn.close();
    },
    { scope: 'worker' },
  ],

  host: [
    async ({ workerStandIn }, use) => {
      const host = await serveBuiltHost(BUILT_HOST, workerStandIn);
      await use(host);
      await host.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ host }, use) => use(host.url),

  standIn: [
    async ({ workerStandIn }, use) => {
      await workerStandIn.command({ type: 'reset' });
      await use(workerStandIn);
    },
    { auto: true },
  ],

  quietConsole: [
    async ({ page }, use) => {
      const complaints = [];
      page.on('pageerror', (error) => complaints.push(error.stack));
      page.on('console', (message) => complaints.push(message.text()));
      await use(complaints);
      expect(complaints.filter((text) => !FAILED_REQUEST.test(text) && !SOFTWARE_RENDERER.test(text))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
