import type { Dossier, Tag } from '@foreword/domain/dossier';
import type { Page } from '@playwright/test';

import { createDossierStore } from '../../packages/app/src/dossiers/store';
import { memoryFiles, memoryStorage } from './memoryPorts';

/** Writes rows straight into the browser host's dossier database. Open the app afterwards. */
export async function seedRows(page: Page, rows: Iterable<[string, string]>) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto('/blank');
  await page.evaluate(
    async (json) => {
      const opening = indexedDB.open('dossiers');
      opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore('rows'));
      await new Promise((resolve) => opening.addEventListener('success', resolve));
      const writing = opening.result.transaction('rows', 'readwrite');
      for (const [key, text] of JSON.parse(json) as [string, string][]) writing.objectStore('rows').put(text, key);
      await new Promise((resolve) => writing.addEventListener('complete', resolve));
      opening.result.close();
    },
    JSON.stringify([...rows]),
  );
}

/** The same for whole dossiers, stored by the app's own code. */
export async function seedDossiers(page: Page, { dossiers, tags = [] }: { dossiers: Dossier[]; tags?: Tag[] }) {
  const rows = new Map<string, string>();
  const store = createDossierStore({ storage: memoryStorage(rows), files: memoryFiles(), clock: Date });
  await store.importDossiers({ dossiers, tags, photos: new Map() });
  await seedRows(page, rows);
}
