import { MINUTE } from '@foreword/domain/time';
import {
  clippingTiles,
  field,
  fillDossier,
  openListedDossier,
  openNewDossier,
  openSavedDossier,
  storedPhotos,
  storedRows,
  THESIS,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { openTab, setAppVisibility, tap } from './support/steps';

const waitForDraft = (page, entry) => expect.poll(() => storedRows(page, 'draft')).toMatchObject([{ entry }]);

test('text, a photo and a half-written citation are offered again after a kill', async ({ page }) => {
  await openNewDossier(page);
  await fillDossier(page, { reading: 35, thesis: 'Half a tho', clippings: 1 });
  await tap(page, 'Add citation');
  await field(page, 'Web address').fill('minutes.te');
  await waitForDraft(page, { citations: [{ url: 'minutes.te' }] });

  await page.reload();
  await openTab(page, 'Dossiers');
  await tap(page, 'Resume');

  await expect(page.getByText(/^Unsaved draft from/)).toBeVisible();
  await expect(field(page, 'Reading')).toHaveValue('35');
  await expect(field(page, 'Thesis')).toHaveValue('Half a tho');
  await expect(field(page, 'Web address')).toHaveValue('minutes.te');
  await expect(clippingTiles(page).locator('img')).toHaveJSProperty('naturalWidth', 320);
});

test('the last keystrokes are stored when the app leaves the foreground', async ({ page }) => {
  await page.clock.install();
  await openNewDossier(page);
  // With timers paused, as Android pauses them in the background, the throttle stores only the first change.
  await page.clock.pauseAt(Date.now() + MINUTE);
  await fillDossier(page, { thesis: 'Half' });
  await waitForDraft(page, { thesis: 'Half' });
  await fillDossier(page, { thesis: 'Half a thought' });
  await setAppVisibility(page, 'hidden');

  await waitForDraft(page, { thesis: 'Half a thought' });
});

test('discarding an offered draft restores the saved dossier', async ({ page, standIn }) => {
  await openSavedDossier(page, standIn);
  await fillDossier(page, { thesis: 'Half a thought' });
  await waitForDraft(page, { thesis: 'Half a thought' });

  await openListedDossier(page, { title: /Conviction \d/ });
  await tap(page, 'Discard');
  await tap(page, 'Discard draft');

  await expect(field(page, 'Thesis')).toHaveValue(THESIS);
  expect(await storedRows(page, 'draft')).toEqual([]);
});

test.describe('closing the editor', () => {
  test('does not ask when a change has been undone', async ({ page }) => {
    await openNewDossier(page);
    await tap(page, 'Raise the reading');
    await tap(page, 'Lower the reading');
    await tap(page, 'Close');

    await expect(page.getByRole('button', { name: 'Open dossier' })).toBeVisible();
    await expect.poll(() => storedRows(page, 'draft')).toEqual([]);
  });

  test('keeps the changes when it is cancelled, and when a draft is chosen', async ({ page }) => {
    await openNewDossier(page);
    await fillDossier(page, { thesis: THESIS });
    await tap(page, 'Close');
    await tap(page, 'Keep editing');
    await tap(page, 'Close');
    await tap(page, 'Keep as a draft');
    await tap(page, 'Open dossier');

    await expect(field(page, 'Thesis')).toHaveValue(THESIS);
  });

  test('can discard the changes, photos included', async ({ page }) => {
    await openNewDossier(page);
    await fillDossier(page, { thesis: THESIS, clippings: 1 });
    await tap(page, 'Close');
    await tap(page, 'Discard changes');

    await expect(field(page, 'Thesis')).toBeHidden();
    await expect.poll(() => storedRows(page, 'draft')).toEqual([]);
    await expect.poll(() => storedPhotos(page)).toEqual([]);
  });
});
