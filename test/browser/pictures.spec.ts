import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { expect, test } from '@playwright/test';
import { build, preview } from 'vite';

import { browserBundleConfig } from '../../dev/browser/viteConfig';

// After a deliberate change: npx playwright test pictures --update-snapshots, then look at test/pictures/expected.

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

for (const sceneFile of sceneFiles) {
  test(`the ${sceneFile.split('.')[0]} charts match their pictures in both themes`, async ({ page }) => {
    await page.goto(gallery.resolvedUrls.local[0]);
    const pictures = await page.evaluate(async (file) => (await globalThis.gallery).renderScenes(file), sceneFile);

    expect(Object.keys(pictures)).not.toEqual([]);
    for (const [name, png] of Object.entries(pictures)) {
      expect.soft(Buffer.from(png, 'base64')).toMatchSnapshot(name, { threshold: 0 });
    }
  });
}
