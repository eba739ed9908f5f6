import { addCitation, field, getAlert, openSavedDossier, saveDossier, storedRows } from './support/editor';
import { expect, test } from './support/fixtures';
import { tap } from './support/steps';

const PAGE_URL = 'https://minutes.test/march';
const PAGE_RESPONSE = { contentType: 'text/html', body: '<h1>The minutes</h1>' };

const buildCitation = (title, url = null) => ({ id: crypto.randomUUID(), title, url, note: '' });

async function saveAndReadCitations(page) {
  await saveDossier(page);
  const [{ citations }] = await storedRows(page, 'dossier');
  return citations;
}

test('Save drops a blank citation and keeps the text of the one below it', async ({ page, standIn }) => {
  await openSavedDossier(page, standIn);
  await tap(page, 'Add citation');
  await tap(page, 'Add citation');
  await expect(field(page, 'Title').last()).toBeFocused();
  await field(page, 'Web address').last().fill('minutes.test/march');
  await field(page, 'Note').last().fill('Page 4.');

  // The missing title fails this save, after it has dropped the blank citation.
  await tap(page, 'Save');
  await expect(field(page, 'Title')).toHaveCount(1);
  await field(page, 'Title').fill('Minutes');

  expect(await saveAndReadCitations(page)).toMatchObject([{ title: 'Minutes', url: PAGE_URL, note: 'Page 4.' }]);
});

test('Save scrolls to a refused address at the end of a long list', async ({ page, standIn }) => {
  const citations = Array.from({ length: 19 }, (_, index) => buildCitation(`Source ${index}`));
  await openSavedDossier(page, standIn, { citations });
  await addCitation(page, { title: 'A script', url: 'javascript:alert(1)' });
  await field(page, 'Reading').focus();
  await tap(page, 'Save');

  await expect(field(page, 'Web address')).toBeFocused();
  await expect(getAlert(page, 'Use a web address (http or https)')).toBeInViewport();
});

test('an edit survives the removal of the citation above it', async ({ page, standIn }) => {
  await openSavedDossier(page, standIn, { citations: [buildCitation('A remark'), buildCitation('Minutes')] });
  await tap(page, 'Options for Minutes');
  await tap(page, 'Edit citation');
  await field(page, 'Note').fill('Page 4.');
  await tap(page, 'Options for A remark');
  await tap(page.getByRole('dialog', { name: 'A remark' }), 'Remove citation');
  await tap(page.getByRole('dialog', { name: 'Remove this citation?' }), 'Remove citation');

  expect(await saveAndReadCitations(page)).toMatchObject([{ title: 'Minutes', note: 'Page 4.' }]);
});

test('the in-app browser retries a failed page, with progress until it has loaded', async ({ page, standIn }) => {
  const browser = page.getByRole('dialog', { name: 'minutes.test' });
  await openSavedDossier(page, standIn, { citations: [buildCitation('Minutes', PAGE_URL)] });
  await page.route(PAGE_URL, (route) => route.abort());
  await tap(page, /^Minutes/);
  await expect(browser).toContainText('This page would not open');

  let releaseResponse;
  const released = new Promise((resolve) => (releaseResponse = resolve));
  await page.route(PAGE_URL, (route) => released.then(() => route.fulfill(PAGE_RESPONSE)));
  await tap(browser, 'Try again');
  await expect(browser.getByRole('progressbar')).toBeVisible();

  releaseResponse();
  await expect(browser.frameLocator('iframe').getByRole('heading')).toHaveText('The minutes');
  await expect(browser.getByRole('progressbar')).toBeHidden();
});
