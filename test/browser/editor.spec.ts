import { QUESTIONS } from '../../dev/market/samples';
import {
  COUNTERPOINT,
  field,
  fillDossier,
  getAlert,
  openListedDossier,
  openNewDossier,
  openSavedDossier,
  saveDossier,
  seedDossier,
  storedRows,
  THESIS,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { setPanelSwitch } from './support/panel';
import { tap } from './support/steps';

const SMALL_PHONE = { width: 320, height: 568 };

const getSlider = (page) => page.getByRole('slider', { name: 'Reading' });

async function getTrackPoint(page, reading) {
  const track = await getSlider(page).locator('> div').boundingBox();
  return [track.x + (track.width * reading) / 100, track.y + track.height / 2] as const;
}

test.describe('saving', () => {
  test('a reading, a thesis and a counterpoint are enough', async ({ page }) => {
    await openNewDossier(page);
    await page.mouse.click(...(await getTrackPoint(page, 70)));
    await fillDossier(page, { thesis: THESIS, counterpoint: COUNTERPOINT });
    await tap(page, 'Save');

    await expect(page.getByText('Dossier saved')).toBeVisible();
    expect(await storedRows(page, 'revision')).toMatchObject([
      { reading: 70, conviction: 3, weight: 'standard', counterpoint: COUNTERPOINT, market: { price: 62 } },
    ]);
  });

  test('acceptance check 6: a blank counterpoint blocks Save, with the message on its field', async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE);
    await openNewDossier(page);
    await fillDossier(page, { thesis: THESIS, counterpoint: '  \n ' });
    await getSlider(page).scrollIntoViewIfNeeded();
    await tap(page, 'Save');

    await expect(getAlert(page, 'Write the case against your reading')).toBeInViewport();
    await expect(field(page, 'Counterpoint')).toBeFocused();
    expect(await storedRows(page, 'dossier')).toEqual([]);
  });

  test('a double tap makes one dossier and goes back one screen', async ({ page }) => {
    await openNewDossier(page);
    await fillDossier(page, { thesis: THESIS, counterpoint: COUNTERPOINT });
    await page.getByRole('button', { name: 'Save' }).evaluate((button) => {
      button.click();
      button.click();
    });

    await expect(page.getByRole('button', { name: 'Edit dossier' })).toBeVisible();
    expect(await storedRows(page, 'dossier')).toHaveLength(1);
  });

  test('a full disk keeps the editor and its text until a save succeeds', async ({ page }) => {
    await openNewDossier(page);
    await setPanelSwitch(page, 'Fill the disk', true);
    await fillDossier(page, { thesis: THESIS, counterpoint: COUNTERPOINT });
    await tap(page, 'Save');
    await expect(getAlert(page, 'This device is out of space')).toBeInViewport();

    await setPanelSwitch(page, 'Fill the disk', false);
    await saveDossier(page);
    expect(await storedRows(page, 'dossier')).toMatchObject([{ thesis: THESIS }]);
  });
});

test.describe('the reading', () => {
  test('is one value in the slider, the steppers and the number field', async ({ page }) => {
    await openNewDossier(page);
    await field(page, 'Reading').fill(' 59% ');
    await tap(page, 'Raise the reading');
    await getSlider(page).press('PageUp');

    await expect(field(page, 'Reading')).toHaveValue('70');
    await expect(getSlider(page)).toHaveAttribute('aria-valuetext', '70, calls Yes');
    await expect(page.getByText('You call Yes, 8 above the market.')).toBeVisible();
    await expect(page.getByText('Error 0.30 if it resolves Yes, 0.70 if No.')).toBeVisible();
  });

  test('follows a drag past the end of the track, which stays in position', async ({ page, standIn }) => {
    await page.setViewportSize(SMALL_PHONE);
    await openSavedDossier(page, standIn, { questionId: QUESTIONS.teams });
    const initialBox = await getSlider(page).boundingBox();

    await page.mouse.move(...(await getTrackPoint(page, 70)));
    await page.mouse.down();
    await page.mouse.move(...(await getTrackPoint(page, -5)), { steps: 5 });

    await expect(field(page, 'Reading')).toHaveValue('0');
    await expect(page.getByText('You call No (Denver)')).toBeVisible();
    expect(await getSlider(page).boundingBox()).toEqual(initialBox);
  });

  test('gets a message, not a guess, for a fraction', async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE);
    await openNewDossier(page);
    await fillDossier(page, { reading: '0.7', thesis: THESIS, counterpoint: COUNTERPOINT });
    await tap(page, 'Save');

    await expect(getAlert(page, 'Use a whole number from 0 to 100')).toBeInViewport();
    await expect(getSlider(page)).toHaveAttribute('aria-valuenow', '50');
  });

  test('is listed with the price at each revision', async ({ page, standIn }) => {
    await seedDossier(page, standIn);
    await standIn.command({ type: 'setPrice', id: QUESTIONS.fedCut, price: 80 });
    await openListedDossier(page);
    await expect(page.getByText('Market at save62now 80')).toBeVisible();
    await fillDossier(page, { reading: 85, counterpoint: 'A second thought.' });
    await saveDossier(page);
    await tap(page, /Conviction \d/);

    const rows = page.getByRole('group', { name: 'Readings' }).getByRole('button');
    await expect(rows.first()).toHaveAccessibleName(/Reading 85, market 80, Latest, Counterpoint changed$/);
    await expect(rows.last()).toHaveAccessibleName(/Reading 70, market 62, First$/);
    await rows.last().click();
    await expect(page.getByRole('dialog')).toContainText(COUNTERPOINT);
  });
});

test('a paste over the limit stays whole, and Save scrolls to its message', async ({ page }) => {
  const thesis = 'word '.repeat(4_002);
  await openNewDossier(page);
  await fillDossier(page, { thesis, counterpoint: COUNTERPOINT });
  await getSlider(page).scrollIntoViewIfNeeded();
  await tap(page, 'Save');

  await expect(getAlert(page, 'over 20,000 characters')).toBeInViewport();
  await expect(page.getByText('20,010 of 20,000')).toBeInViewport();
  await expect(field(page, 'Thesis')).toHaveValue(thesis);
});

test('the horizon is set from the date picker', async ({ page, standIn }) => {
  await openSavedDossier(page, standIn, { horizon: '2099-03-17' });
  await tap(page, 'Horizon 17 March 2099');
  await tap(page, /next month/i);
  await tap(page, / 14 /);
  await saveDossier(page);

  expect(await storedRows(page, 'dossier')).toMatchObject([{ horizon: '2099-04-14' }]);
});

test.describe('the menu', () => {
  test('opens the question, which leads back to the same unsaved text', async ({ page, standIn }) => {
    await openSavedDossier(page, standIn);
    await fillDossier(page, { thesis: 'Half a thought' });
    await tap(page, 'Dossier options');
    await tap(page, 'Open the question');
    await tap(page, 'Edit dossier');

    await expect(field(page, 'Thesis')).toHaveValue('Half a thought');
    await expect(page.getByRole('button', { name: 'Discard' })).toBeHidden();
  });

  test('deletes the dossier with its unsaved changes', async ({ page, standIn }) => {
    await openSavedDossier(page, standIn);
    await fillDossier(page, { thesis: 'Half a thought' });
    await tap(page, 'Dossier options');
    await tap(page.getByRole('dialog'), 'Delete');
    await tap(page, 'Delete dossier');

    await expect(page.getByRole('button', { name: 'Find a question' })).toBeVisible();
    expect(await storedRows(page, 'dossier')).toEqual([]);
    expect(await storedRows(page, 'draft')).toEqual([]);
  });
});
