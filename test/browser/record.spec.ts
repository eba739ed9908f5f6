import { DAY } from '@foreword/domain/time';
import { QUESTIONS } from '../../dev/market/samples';
import { aDossier, revised } from '../../dev/record/builders';
import { generateRecord } from '../../dev/record/generate';
import { seedDossiers } from '../../dev/record/seedBrowser';
import { createSampleRecord, createTag, launchWith } from '../dossiers/recordFixtures';
import { buildDossier } from './support/dossiers';
import { COUNTERPOINT, fillDossier, openNewDossier, saveDossier, THESIS } from './support/editor';
import { expect, test } from './support/fixtures';
import { captureFile, openSettings, pickFileToRestore, readFileHashes } from './support/record';
import { openTab, tap } from './support/steps';

const record = createSampleRecord();
const { ferry, bridge, tags } = record;

const createBackup = async (contents) => (await launchWith(contents)).backUp();

async function exportRecord(page) {
  const { tags, dossiers } = JSON.parse((await captureFile(page, /^Export as JSON/)).bytes);
  return { tags, dossiers };
}

test('back up, delete all and restore gives back every field and photo byte for byte', async ({ page }) => {
  await seedDossiers(page, { dossiers: [{ ...bridge, settlement: { ...bridge.settlement, final: true } }] });
  await openNewDossier(page);
  const citations = [{ title: 'Minutes', url: 'example.org/minutes', note: 'Page 2' }];
  await fillDossier(page, { thesis: THESIS, counterpoint: COUNTERPOINT, citations, tags: ['rates'], clippings: 1 });
  await saveDossier(page);
  await openSettings(page);
  const expectedRecord = await exportRecord(page);
  const expectedPhotos = await readFileHashes(page, 'clippings');
  expect(Object.keys(expectedPhotos)).toHaveLength(2);

  await tap(page, 'Delete all dossiers');
  const confirmation = page.getByRole('dialog', { name: 'Delete all dossiers?' });
  await expect(confirmation).toContainText('No backup yet');
  const backup = await captureFile(page, 'Back up first', confirmation);
  await expect(confirmation).toContainText('Last backup:');
  await tap(confirmation, 'Delete all dossiers');
  await expect(page.getByText('All dossiers deleted')).toBeVisible();
  expect(await readFileHashes(page, 'clippings')).toEqual({});

  await pickFileToRestore(page, backup);
  await expect(page.getByText('Also adds 1 photo.')).toBeVisible();
  await tap(page, 'Add 2 dossiers');
  await expect(page.getByText('Restored 2 dossiers.')).toBeVisible();
  expect(await readFileHashes(page, 'scratch')).toEqual({});

  await openSettings(page);
  expect(await exportRecord(page)).toEqual(expectedRecord);
  expect(await readFileHashes(page, 'clippings')).toEqual(expectedPhotos);
  await pickFileToRestore(page, backup);
  await expect(page.getByText('Nothing to restore')).toBeVisible();
});

test('cancelling the confirmation deletes nothing', async ({ page }) => {
  await seedDossiers(page, record);
  await openSettings(page);
  await tap(page, 'Delete all dossiers');
  await tap(page, 'Cancel');

  const { name, bytes } = await captureFile(page, /^Export as CSV/);
  expect(name).toMatch(/^foreword-dossiers-\d{4}-\d\d-\d\d\.csv$/);
  expect(bytes.toString().trim().split('\r\n')).toHaveLength(1 + record.dossiers.length);
});

test.describe('restore', () => {
  test('keeps the phone’s dossier except where the reader chooses the file’s', async ({ page }) => {
    await seedDossiers(page, {
      dossiers: [aDossier({ reading: 5 }), aDossier({ question: bridge.question, reading: 95 })],
    });
    await openSettings(page);
    await pickFileToRestore(page, await createBackup(record));

    const options = page.getByRole('radiogroup', { name: bridge.question.title });
    await expect(options.getByRole('radio', { name: /^This device.*Reading: 95/ })).toBeChecked();
    await options.getByRole('radio', { name: /^The file.*Reading: 20/ }).click();
    await tap(page, 'Replace 1 dossier');

    const { dossiers } = await exportRecord(page);
    const readings = Object.fromEntries(dossiers.map(({ questionId, reading }) => [questionId, reading]));
    expect(readings).toEqual({ [ferry.question.id]: 5, [bridge.question.id]: 20 });
  });

  test('chooses the file for hundreds of conflicts at once, with few of them mounted', async ({ page }) => {
    const { dossiers } = generateRecord(300, 1, Date.now());
    const editedDossiers = dossiers.map((dossier) => revised(dossier, { thesis: 'Second thoughts.' }));
    await seedDossiers(page, { dossiers });
    await openSettings(page);
    await pickFileToRestore(page, await createBackup({ dossiers: editedDossiers }));

    await page.getByRole('radio', { name: 'All from file' }).click();
    await expect(page.getByRole('button', { name: 'Replace 300 dossiers' })).toBeVisible();
    expect(await page.getByRole('radiogroup').count()).toBeLessThan(30);
  });

  test('says that a JSON export has no photos', async ({ page }) => {
    await openSettings(page);
    await pickFileToRestore(page, await (await launchWith(record)).exportAs('json'));
    await expect(page.getByText('A JSON export has no photos')).toBeVisible();
    await expect(page.getByText('1 clipping will be left out.')).toBeVisible();
  });

  test('names the cause when a backup is truncated', async ({ page }) => {
    const { name, bytes } = await createBackup(record);
    await openSettings(page);
    await pickFileToRestore(page, { name, bytes: bytes.subarray(0, 1000) });
    await expect(page.getByRole('dialog', { name: 'Nothing was restored' })).toContainText('This zip is cut short');
  });

  test('stops at Cancel, and leaves no temporary file', async ({ page }) => {
    const { name, bytes } = await createBackup(record);
    await seedDossiers(page, { dossiers: [bridge] });
    await openSettings(page);
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /^Restore/)]);
    await tap(page.getByRole('dialog', { name: 'Restoring' }), 'Cancel');
    await chooser.setFiles({ name, mimeType: 'application/zip', buffer: bytes });

    expect((await exportRecord(page)).dossiers).toHaveLength(1);
    await expect.poll(() => readFileHashes(page, 'scratch')).toEqual({});
  });

  test('learns at once of a result that came after the backup', async ({ page, standIn }) => {
    const backup = await createBackup({ dossiers: [await buildDossier(standIn, QUESTIONS.fedCut)] });
    await standIn.command({ type: 'settle', id: QUESTIONS.fedCut, result: 'yes' });
    await openSettings(page);
    await pickFileToRestore(page, backup);
    await tap(page, 'Add 1 dossier');
    await tap(page, 'Back');
    await expect(page.getByRole('tab', { name: 'Dossiers, 1 newly settled' })).toBeVisible();
  });
});

test.describe('the backup offer', () => {
  const getOffer = (page) => page.getByText('A month’s work has no backup.');

  test.beforeEach(async ({ page }) => {
    await seedDossiers(page, { dossiers: [aDossier({ at: Date.now() - 31 * DAY })] });
    await page.goto('/');
    await openTab(page, 'Dossiers');
    await expect(getOffer(page)).toBeVisible();
  });

  test('goes once a backup is saved', async ({ page }) => {
    await captureFile(page, 'Back up');
    await expect(getOffer(page)).toBeHidden();
  });

  test('stays dismissed after a restart', async ({ page }) => {
    await tap(page, 'Not now');
    await expect(getOffer(page)).toBeHidden();
    await page.reload();
    await openTab(page, 'Dossiers');
    await expect(page.getByRole('button', { name: ferry.question.title })).toBeVisible();
    await expect(getOffer(page)).toBeHidden();
  });
});

test.describe('the Tags screen', () => {
  test.beforeEach(async ({ page }) => {
    await seedDossiers(page, { ...record, tags: [...tags, createTag('Weather')] });
    await openSettings(page);
    await tap(page, /^Tags/);
  });

  async function submitName(page, name) {
    await page.getByRole('textbox', { name: 'Tag name' }).fill(name);
    await tap(page, 'Rename');
  }

  test('renames a tag on its dossiers once the name is valid', async ({ page }) => {
    await tap(page, 'Rename Ferries');
    await submitName(page, ' ');
    await expect(page.getByRole('dialog')).toContainText('Give the tag a name.');
    await submitName(page, ' WEATHER ');
    await expect(page.getByRole('dialog')).toContainText('You already have a tag with that name.');

    await submitName(page, 'Boats');
    await tap(page, /^Boats\s*1 dossier/);
    await expect(page.getByRole('button', { name: ferry.question.title })).toContainText('Boats');
  });

  test('removes a tag and keeps its dossiers', async ({ page }) => {
    await tap(page, 'Remove Ferries');
    await expect(page.getByRole('dialog')).toContainText('The tag comes off 1 dossier.');
    await tap(page, 'Remove tag');
    await tap(page, 'Back');
    expect(await exportRecord(page)).toMatchObject({
      tags: [{ name: 'Unused' }, { name: 'Weather' }],
      dossiers: [{ dossierTags: [] }, { dossierTags: [] }],
    });
  });

  test('removes all unused tags at once', async ({ page }) => {
    await tap(page, 'Remove 2 unused tags');
    await tap(page, 'Remove tags');
    await expect(page.getByRole('button', { name: /^Rename/ })).toHaveCount(1);
    await expect(page.getByRole('button', { name: 'Rename Ferries' })).toBeVisible();
  });
});
