import { expect } from '@playwright/test';

import { QUESTIONS } from '../../../dev/market/samples';
import { seedDossiers } from '../../../dev/record/seedBrowser';
import { buildDossier } from './dossiers';
import { openTab, tap } from './steps';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

const choice = (page, group, name) => page.getByRole('radiogroup', { name: group }).getByRole('radio', { name });

export async function addTag(page, name) {
  await tap(page, 'Add a tag');
  await field(page, 'Tag name').fill(name);
  await tap(page, 'Add');
  await tap(page, 'Done');
}

export async function addCitation(page, { title, url = '', note = '' }) {
  await tap(page, 'Add citation');
  await field(page, 'Title').fill(title);
  await field(page, 'Web address').fill(url);
  await field(page, 'Note').fill(note);
  await tap(page, 'Done');
}

export const clippingTiles = (page) => page.getByRole('button', { name: /^Clipping \d+$/ });

/** Through Chromium's pretend camera. */
export async function addCameraClipping(page) {
  const before = await clippingTiles(page).count();
  await page.context().grantPermissions(['camera']);
  await tap(page, 'Camera');
  await tap(page, 'Take photo');
  await tap(page, 'Use clipping');
  await expect(clippingTiles(page)).toHaveCount(before + 1);
}

/** Fills in what is given, in an editor that is already open. `clippings` is how many to photograph. */
export async function fillDossier(page, content) {
  const { reading, conviction, weight, thesis, counterpoint, citations = [], tags = [], clippings = 0 } = content;
  if (reading !== undefined) await field(page, 'Reading').fill(String(reading));
  if (conviction) await choice(page, 'Conviction', String(conviction)).click();
  if (weight) await choice(page, 'Weight', weight).click();
  if (thesis !== undefined) await field(page, 'Thesis').fill(thesis);
  if (counterpoint !== undefined) await field(page, 'Counterpoint').fill(counterpoint);
  for (const citation of citations) await addCitation(page, citation);
  for (const tag of tags) await addTag(page, tag);
  for (let count = 0; count < clippings; count++) await addCameraClipping(page);
}

export async function saveDossier(page) {
  await tap(page, /^Save( notes)?$/);
  await expect(field(page, 'Thesis')).toBeHidden();
}

export const THESIS = 'Three soft payroll prints in a row.';
export const COUNTERPOINT = 'One strong jobs report could tip the vote.';

/** From a Question screen, writes or edits its dossier, saves it, and ends back on the Question. */
export async function writeDossier(page, content = {}) {
  await tap(page, /^(Open|Edit) dossier$/);
  await fillDossier(page, { reading: 70, thesis: THESIS, counterpoint: COUNTERPOINT, ...content });
  await saveDossier(page);
}

export const FED = /Fed decision in March\?/;

/** Launches the app and opens the editor on the Lobby's Fed question. */
export async function openNewDossier(page) {
  await page.goto('/');
  await tap(page, FED);
  await tap(page, 'Open dossier');
  await expect(field(page, 'Thesis')).toBeAttached();
}

/** Launches the app afresh and opens a dossier from the Dossiers tab. */
export async function openListedDossier(page, { title = FED, shelf = 'Open' } = {}) {
  await page.goto('/');
  await openTab(page, 'Dossiers');
  await page.getByRole('radio', { name: shelf }).click();
  await tap(page, title);
}

/** Stores an open dossier with a reading of 70, saved a day ago. Launch the app afterwards. */
export async function seedDossier(page, standIn, { questionId = QUESTIONS.fedCut, tags = [], ...content } = {}) {
  const dossier = await buildDossier(standIn, questionId, { thesis: THESIS, counterpoint: COUNTERPOINT, ...content });
  await seedDossiers(page, { dossiers: [dossier], tags });
}

/** Stores a dossier as `seedDossier` does, launches the app and opens its editor. */
export async function openSavedDossier(page, standIn, content = {}) {
  await seedDossier(page, standIn, content);
  await openListedDossier(page, { title: /Conviction \d/ });
  await expect(field(page, 'Thesis')).toBeAttached();
}

export const getAlert = (page, text) => page.getByRole('alert').filter({ hasText: text });

const readDatabase = (page, name, store) =>
  page.evaluate(
    async ([name, store]) => {
      const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await result(indexedDB.open(name));
      const rows = database.transaction(store).objectStore(store);
      const [keys, values] = await Promise.all([result(rows.getAllKeys()), result(rows.getAll())]);
      database.close();
      const texts = await Promise.all(values.map((value) => new Response(value).text()));
      return keys.map((key, index) => ({ key, text: texts[index] }));
    },
    [name, store],
  );

/** The stored records of one kind: dossier, revision, draft or tag. */
export async function storedRows(page, kind) {
  const rows = await readDatabase(page, 'dossiers', 'rows');
  return rows.filter(({ key }) => key.startsWith(`${kind}:`)).map(({ text }) => JSON.parse(text));
}

export const storedPhotos = (page) => readDatabase(page, 'clippings', 'files');
