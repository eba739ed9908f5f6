import { FED, field, writeDossier } from './support/editor';
import { expect, test } from './support/fixtures';
import { loadSampleTrackRecord, pressInPanel } from './support/panel';
import { openTab, tap } from './support/steps';

test('settling from the panel locks and scores a dossier saved before a reload', async ({ page }) => {
  await page.goto('/');
  await tap(page, FED);
  await writeDossier(page, { reading: 70 });
  await page.reload();
  await tap(page, FED);

  await pressInPanel(page, 'Settle Yes', 'Settled Yes.');
  await tap(page, 'Edit dossier');

  await expect(page.getByText('0.30').filter({ visible: true }).first()).toBeVisible();
  await expect(field(page, 'Counterpoint')).toBeHidden();
});

test('the sample track record is added only once', async ({ page }) => {
  await page.goto('/');
  await loadSampleTrackRecord(page);

  await pressInPanel(page, 'Load a sample track record', 'The sample track record is already here.');

  await openTab(page, 'Dossiers');
  await expect(page.getByText(/^[1-9]\d* open · [1-9]\d* settled$/)).toBeVisible();
});
