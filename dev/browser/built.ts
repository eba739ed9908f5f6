import { build, preview } from 'vite';

import { browserBundleConfig, browserHostConfig } from './viteConfig';

/** A production build of the browser host, for tests and benchmarks. Names are kept, for stacks and profiles. */
export async function buildBrowserHost(outDir: string) {
  await build({
    ...browserBundleConfig(),
    logLevel: 'error',
    build: { outDir, emptyOutDir: true, reportCompressedSize: false, minify: false },
  });
}

export async function serveBuiltHost(outDir: string, standIn: { serverUrl: string; controlUrl: string }) {
  const server = await preview({
    ...browserHostConfig(standIn),
    logLevel: 'silent',
    build: { outDir },
    // Without this header the preview server gzips the whole bundle again for every page load.
    preview: { port: 0, headers: { 'Content-Encoding': 'identity' } },
  });
  return { url: server.resolvedUrls!.local[0]!, close: () => server.close() };
}
