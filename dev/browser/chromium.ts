import type { LaunchOptions } from '@playwright/test';

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const ON_PATH = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const ON_MACOS = ['Chromium', 'Google Chrome'].map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`);

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = ON_PATH.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name)));
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ...ON_MACOS]).find((path) => existsSync(path));
  if (found) return found;
  console.error(
    `No Chromium at ${CHROMIUM_PATH || 'any usual place'}: install Chromium or Chrome, or set CHROMIUM_PATH to it.`,
  );
  process.exit(1);
}

/** The machine's own browser, with a pretend camera. */
export const chromiumOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream'],
});
