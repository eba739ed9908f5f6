import { createServer, mergeConfig } from 'vite';

import { browserHostConfig } from '../browser/viteConfig';
import { CannotStart, portInUse } from './options';

/** Serves the app to a browser, and returns its address. */
export async function startBrowserHost(market: { serverUrl: string; controlUrl: string }, port: number) {
  // Warming up compiles the app while its reader is still reaching for the address.
  const server = { port, strictPort: true, warmup: { clientFiles: ['./mount.tsx'] } };
  const vite = await createServer(mergeConfig(browserHostConfig(market), { clearScreen: false, server }));
  try {
    return (await vite.listen()).resolvedUrls?.local[0];
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    if (message.includes('already in use')) throw portInUse('PORT', port);
    throw code === 'EACCES' ? new CannotStart(`Port ${port} is not allowed. Set PORT above 1023.`) : cause;
  }
}
