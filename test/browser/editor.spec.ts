import { QUESTIONS } from '../../dev/market/samples';
import {
  addCitation,
  addTag,
  choice,
  COUNTERPOINT,
  FED,
  field,
  fillDossier,
  openListedDossier,
  openNewDossier,
  saveDossier,
  storedRows,
  THESIS,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { tap } from './support/steps';

const slider = (page) => page.getByRole('slider', { name: 'Reading' });

async function pointOnTrack(page, reading) {
  const track = await slider(page).locator('> div').boundingBox();
  return [track.x + (track.width * reading) / 100, track.y + track.height / 2] as const;
}

test('acceptance check 6: a blank counterpoint blocks Save, with the message on its field', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNewDossier(page);
  await fillDossier(page, { thesis: THESIS, counterpoint: '  \n ' });
  await field(page, 'Reading').fill('70');
  await tap(page, 'Save');

  const message = page.getByRole('alert').filter({ hasText: 'Write the case against your reading' });
  await expect(message).toBeInViewport();
  await expect(field(page, 'Counterpoint')).toBeFocused();
  expect(await storedRows(page, 'dossier')).toEqual([]);

  await page.keyboard.type('No.');
  await expect(message).toBeHidden();

  await test.step('a double tap on Save makes one dossier, and goes back one page', async () => {
    await page.getByRole('button', { name: 'Save' }).evaluate((button) => [button.click(), button.click()]);
    await expect(page.getByText('Dossier saved')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Edit dossier' })).toBeVisible();
    expect(await storedRows(page, 'dossier')).toHaveLength(1);
    expect(await storedRows(page, 'revision')).toMatchObject([{ reading: 70, counterpoint: 'No.' }]);
  });
});

test('the slider, steppers and number field set one reading, and bad text gets a message', async ({ page }) => {
  await openNewDossier(page);
  const reading = field(page, 'Reading');

  await page.mouse.click(...(await pointOnTrack(page, 70)));
  await expect(reading).toHaveValue('70');
  await expect(page.getByText('You call Yes, 8 above the market.')).toBeVisible();
  await expect(page.getByText('Error 0.30 if it resolves Yes, 0.70 if No.')).toBeVisible();

  await page.mouse.down();
  await page.mouse.move(...(await pointOnTrack(page, -5)), { steps: 5 });
  await page.mouse.up();
  await tap(page, 'Lower the reading');
  await expect(reading).toHaveValue('0');

  await tap(page, 'Raise the reading');
  await slider(page).press('PageUp');
  await expect(slider(page)).toHaveAttribute('aria-valuetext', '11, calls No');

  for (const [typed, message] of [
    ['0.7', 'Use a whole number'],
    ['101', 'A reading runs from 0 to 100.'],
    ['70.5', 'Use a whole number'],
    ['', 'Give a reading from 0 to 100.'],
  ]) {
    await reading.fill(typed);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(slider(page)).toHaveAttribute('aria-valuenow', '11');
  }

  await fillDossier(page, { thesis: THESIS, counterpoint: COUNTERPOINT, tags: ['rates'] });
  await tap(page, 'Save');
  await expect(reading).toBeInViewport();

  await reading.fill(' 100% ');
  await saveDossier(page);
  expect(await storedRows(page, 'revision')).toMatchObject([{ reading: 100, conviction: 3, weight: 'standard' }]);
});

test('a new reading takes the price of the day, and mending a typo does not', async ({ page, standIn }) => {
  await openNewDossier(page);
  await fillDossier(page, { reading: 55, thesis: THESIS, counterpoint: 'A strnog report.' });
  await saveDossier(page);
  await standIn.command({ type: 'setPrice', id: QUESTIONS.fedCut, price: 80 });

  await tap(page, 'Edit dossier');
  await expect(page.getByText('Market at save62now 80')).toBeVisible();
  await expect(page.getByText('Market moved')).toBeVisible();
  await fillDossier(page, { counterpoint: 'A strong report.' });
  await saveDossier(page);

  await tap(page, 'Edit dossier');
  await fillDossier(page, { reading: 85, weight: 'Major' });
  await expect(page.getByText('Market now8062 at last save')).toBeVisible();
  await saveDossier(page);

  await tap(page, 'Edit dossier');
  await expect(choice(page, 'Weight', 'Major')).toBeChecked();
  const readings = page.getByRole('group', { name: 'Readings' }).getByRole('button');
  await expect(readings).toHaveText([
    /85market 80LatestMajor$/,
    /55market 62Counterpoint changed$/,
    /55market 62First$/,
  ]);
  await readings.last().click();
  await expect(page.getByRole('dialog')).toContainText('A strnog report.');
});

test('text, tags and the horizon are kept as they were given', async ({ page }) => {
  const thesis = '<b>שלום</b> 👩🏽‍🔬 **not bold** &amp;\n\nمرحبا';
  await openNewDossier(page);

  await test.step('a paste that is too long stays whole, with a message', async () => {
    await field(page, 'Thesis').fill('x'.repeat(20_001));
    await expect(page.getByText('20,001 of 20,000')).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('over 20,000 characters');
    expect(await field(page, 'Thesis').inputValue()).toHaveLength(20_001);
  });

  await fillDossier(page, { thesis, counterpoint: COUNTERPOINT });
  await expect(page.getByRole('alert')).toBeHidden();

  await tap(page, /^Horizon/);
  await tap(page, /next month/i);
  await tap(page, / 14 /);
  await expect(page.getByRole('button', { name: /^Horizon 14 / })).toBeVisible();

  await addTag(page, 'Café  rates, macro');
  await addTag(page, ' CAFE\u0301 RATES ');
  await tap(page, 'Add a tag');
  await field(page, 'Tag name').fill('y'.repeat(31));
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('A tag takes at most 30 characters.');
  await field(page, 'Tag name').fill('still typing');
  await saveDossier(page);

  await openListedDossier(page);
  await expect(field(page, 'Thesis')).toHaveValue(thesis);
  await expect(page.getByRole('button', { name: /^Horizon 14 / })).toBeVisible();
  const chips = page.getByRole('button', { name: /^Remove the tag/ });
  await expect(chips).toHaveText(['Café rates', 'macro', 'still typing']);

  await tap(page, 'Remove the tag macro');
  await tap(page, 'Add a tag');
  await field(page, 'Tag name').fill('MA');
  await tap(page, 'Add the tag macro');
  await expect(chips).toHaveText(['Café rates', 'still typing', 'macro']);
});

test('a citation is added, opened in the app, edited and removed', async ({ page }) => {
  let isSiteUp = false;
  await page.route('https://minutes.test/**', (route) =>
    isSiteUp ? route.fulfill({ contentType: 'text/html', body: '<h1>The minutes</h1>' }) : route.abort(),
  );
  await openNewDossier(page);
  await fillDossier(page, { thesis: THESIS, counterpoint: COUNTERPOINT });
  await addCitation(page, { title: 'A remark', note: 'Heard on the radio.' });

  await addCitation(page, { title: '', url: 'javascript:alert(1)' });
  await expect(page.getByRole('alert')).toHaveText([/Give this citation a title/, /Use a web address/]);
  await field(page, 'Title').fill('Minutes');
  await field(page, 'Web address').fill('minutes.test/march');
  await tap(page, 'Done');

  await tap(page, /^Minutes/);
  const browser = page.getByRole('dialog', { name: 'minutes.test' });
  await expect(browser).toContainText('This page would not open');
  isSiteUp = true;
  await tap(browser, 'Try again');
  await expect(browser.frameLocator('iframe').getByRole('heading')).toHaveText('The minutes');
  await expect(browser.getByRole('progressbar')).toBeHidden();
  await tap(browser, 'Close');

  await tap(page, 'Options for Minutes');
  await tap(page, 'Edit citation');
  await field(page, 'Note').fill('Page 4.');
  await tap(page, 'Options for A remark');
  await tap(page, 'Remove citation');
  await tap(page.getByRole('dialog', { name: 'Remove this citation?' }), 'Remove citation');
  await expect(field(page, 'Note')).toHaveValue('Page 4.');

  await tap(page, 'Add citation');
  await saveDossier(page);
  const [{ citations }] = await storedRows(page, 'dossier');
  expect(citations).toMatchObject([{ title: 'Minutes', url: 'https://minutes.test/march', note: 'Page 4.' }]);
});

test('the menu leads to the question and back to the same editor, and deletes after asking', async ({ page }) => {
  await openNewDossier(page);
  await fillDossier(page, { thesis: THESIS, counterpoint: COUNTERPOINT });
  await saveDossier(page);
  await tap(page, 'Edit dossier');
  await field(page, 'Thesis').fill('Half a thought');

  await tap(page, 'Dossier options');
  await tap(page, 'Open the question');
  await tap(page, 'Edit dossier');
  await expect(field(page, 'Thesis')).toHaveValue('Half a thought');
  await expect(page.getByRole('button', { name: 'Discard' })).toBeHidden();

  await tap(page, 'Dossier options');
  await tap(page, 'Delete');
  await tap(page, 'Delete dossier');
  await expect(page.getByRole('button', { name: 'Open dossier' })).toBeVisible();
  await expect(page.getByRole('heading', { name: FED })).toBeVisible();
  expect([await storedRows(page, 'dossier'), await storedRows(page, 'draft')]).toEqual([[], []]);
});
