import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { expect, test } from '@playwright/test';
import { build, preview } from 'vite';

import { browserBundleConfig } from '../../dev/browser/viteConfig';

// After a deliberate change: npx playwright test pictures --update-snapshots, then look at test/pictures/expected.

const EXACT_MATCH = { threshold: 0 };

const resolvePath = (relative) => fileURLToPath(new URL(relative, import.meta.url));
const sceneFiles = readdirSync(resolvePath('../pictures')).filter((file) => file.endsWith('.scenes.tsx'));

// One worker, so that the gallery is built once.
test.describe.configure({ mode: 'default' });

let gallery;
test.beforeAll(async () => {
  const config = {
    ...browserBundleConfig(),
    root: resolvePath('../pictures/gallery'),
    logLevel: 'error',
    build: {
      outDir: resolvePath('../../build/gallery'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
    },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  gallery = await preview(config);
});
test.afterAll(() => gallery.close());

/** Returns [snapshot name, PNG] pairs. */
async function renderScenes(page, fileName, exportName) {
  await page.goto(gallery.resolvedUrls.local[0]);
  const pictures = await page.evaluate(
    async (args) => (await globalThis.gallery).renderScenes(...args),
    [fileName, exportName],
  );
  expect(Object.keys(pictures)).not.toEqual([]);
  return Object.entries(pictures).map(([name, base64]) => [name, Buffer.from(base64, 'base64')]);
}

for (const sceneFile of sceneFiles) {
  test(`the ${sceneFile.split('.')[0]} charts match their pictures in both themes`, async ({ page }) => {
    for (const [name, png] of await renderScenes(page, sceneFile, 'scenes')) {
      expect.soft(png).toMatchSnapshot(name, EXACT_MATCH);
    }
  });
}

test('a price chart with one line missing does not match its picture', async ({ page }) => {
  for (const [name, png] of await renderScenes(page, 'price.scenes.tsx', 'incompleteScenes')) {
    const themeSuffix = name.split('-').at(-1);
    expect.soft(png, name).not.toMatchSnapshot(`price-month-${themeSuffix}`, EXACT_MATCH);
  }
});
