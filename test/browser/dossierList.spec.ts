import { DAY } from '@foreword/domain/time';
import { QUESTIONS } from '../../dev/market/samples';
import { seedDossiers, seedRows } from '../../dev/record/seedBrowser';
import { buildDossier, getDateInDays } from './support/dossiers';
import { FED, storedPhotos, storedRows, writeDossier } from './support/editor';
import { expect, test } from './support/fixtures';
import { openTab, tap } from './support/steps';

const SNOW = /Snow in Central Park/;

const getRows = (page) => page.getByRole('button', { name: /Conviction \d/ });

async function launchOnDossiersTab(page) {
  await page.goto('/');
  await openTab(page, 'Dossiers');
}

async function seedFedDossier(page, standIn, content?) {
  await seedDossiers(page, { dossiers: [await buildDossier(standIn, QUESTIONS.fedCut, content)] });
}

/** The Fed dossier has the nearer horizon; the snow dossier has the later update and the only tag. */
async function seedFedAndSnowDossiers(page, standIn) {
  const tag = { id: crypto.randomUUID(), name: 'weather' };
  const fed = await buildDossier(standIn, QUESTIONS.fedCut, { horizon: getDateInDays(5), at: Date.now() - 3 * DAY });
  const snow = await buildDossier(standIn, QUESTIONS.biggestMove, {
    counterpoint: 'The café thermometer says it is too warm.',
    tagIds: [tag.id],
  });
  await seedDossiers(page, { dossiers: [fed, snow], tags: [tag] });
}

async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 3, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('acceptance check 12: a deleted dossier takes its clippings with it', async ({ page }) => {
  await page.goto('/');
  await tap(page, FED);
  await writeDossier(page, { clippings: 1 });
  expect(await storedPhotos(page)).not.toEqual([]);

  await launchOnDossiersTab(page);
  await swipeLeft(page, getRows(page));
  await tap(page, 'Delete');
  await tap(page, 'Delete dossier');

  await expect(page.getByText('No dossiers yet. Open one from any question.')).toBeVisible();
  await expect.poll(() => storedPhotos(page)).toEqual([]);
  await expect.poll(() => storedRows(page, 'revision')).toEqual([]);
  await openTab(page, 'Lobby');
  await tap(page, FED);
  await expect(page.getByRole('button', { name: 'Open dossier' })).toBeVisible();
});

test('cancelling the confirmation after a long press keeps the dossier', async ({ page, standIn }) => {
  await seedFedDossier(page, standIn);
  await launchOnDossiersTab(page);

  await getRows(page).hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: 'Delete this dossier?' })).toBeVisible();
  await page.mouse.up();
  await tap(page, 'Cancel');

  await expect(getRows(page)).toHaveText([FED]);
});

test('sorts by horizon or by last update', async ({ page, standIn }) => {
  await seedFedAndSnowDossiers(page, standIn);
  await launchOnDossiersTab(page);
  await expect(getRows(page)).toHaveText([FED, SNOW]);

  await tap(page, 'Sort by: Horizon');
  await page.getByRole('radio', { name: 'Updated' }).click();

  await expect(getRows(page)).toHaveText([SNOW, FED]);
});

test('filters by tag', async ({ page, standIn }) => {
  await seedFedAndSnowDossiers(page, standIn);
  await launchOnDossiersTab(page);

  await tap(page, /^Tag/);
  await page.getByRole('radio', { name: 'weather' }).click();

  await expect(getRows(page)).toHaveText([SNOW]);
});

test('searches text that the row does not show', async ({ page, standIn }) => {
  await seedFedAndSnowDossiers(page, standIn);
  await launchOnDossiersTab(page);

  await page.getByLabel('Search your dossiers').fill('CAFE thermo');

  await expect(getRows(page)).toHaveText([SNOW]);
});

test('flags a passed horizon, a changed rule and a moved price', async ({ page, standIn }) => {
  await seedFedDossier(page, standIn, { horizon: getDateInDays(-2) });
  await standIn.command({ type: 'reword', id: QUESTIONS.fedCut });
  await standIn.command({ type: 'setPrice', id: QUESTIONS.fedCut, price: 85 });

  await launchOnDossiersTab(page);

  for (const badge of ['Past horizon', 'Rule changed', 'Market moved']) {
    await expect(getRows(page)).toContainText(badge);
  }
});

test('a dossier on a removed question stays open until it is marked void', async ({ page, standIn }) => {
  await seedFedDossier(page, standIn);
  await standIn.command({ type: 'remove', id: QUESTIONS.fedCut });
  await launchOnDossiersTab(page);
  await expect(getRows(page)).toContainText('No longer listed');

  await tap(page, 'Mark void');
  await tap(page, 'Show 1 settled');

  await expect(getRows(page)).toContainText('Not scored');
});

test('a new result is counted on the tab until the tab is opened', async ({ page, standIn }) => {
  await seedFedDossier(page, standIn);
  await standIn.command({ type: 'settle', id: QUESTIONS.fedCut, result: 'yes' });
  await page.goto('/');
  const tab = page.getByRole('tab', { name: 'Dossiers' });
  await expect(tab).toHaveAccessibleName(/1/);

  await tab.click();

  await expect(page.getByText('1 dossier has settled since you last looked.')).toBeVisible();
  await expect(tab).toHaveAccessibleName('Dossiers');
});

test('reports an unreadable record and lists the others', async ({ page, standIn }) => {
  await seedFedDossier(page, standIn);
  await seedRows(page, [['dossier:truncated', '{"id":']]);

  await launchOnDossiersTab(page);

  await expect(page.getByText(/^1 stored record could not be read/)).toBeVisible();
  await expect(getRows(page)).toHaveText([FED]);
});

test('asks for an update when the storage format is newer', async ({ page }) => {
  await seedRows(page, [['format', '2']]);

  await launchOnDossiersTab(page);

  await expect(page.getByText('Your dossiers need a newer Foreword')).toBeVisible();
});
