import { addTag, field, getAlert, openSavedDossier, saveDossier, storedRows } from './support/editor';
import { expect, test } from './support/fixtures';
import { tap } from './support/steps';

const MACRO_TAG = { id: crypto.randomUUID(), name: 'Macro' };

const getChips = (page) => page.getByRole('button', { name: /^Remove the tag/ });

async function typeTag(page, text) {
  await tap(page, 'Add a tag');
  await field(page, 'Tag name').fill(text);
}

test.beforeEach(({ page, standIn }) => openSavedDossier(page, standIn, { tags: [MACRO_TAG], tagIds: [MACRO_TAG.id] }));

test('a removed tag is suggested, and added with one tap', async ({ page }) => {
  await addTag(page, 'rates');
  await tap(page, 'Remove the tag Macro');
  await typeTag(page, 'ma');
  await tap(page, 'Add the tag Macro');

  await expect(getChips(page)).toHaveText(['rates', 'Macro']);
});

test('Save includes a tag that is still being typed', async ({ page }) => {
  await typeTag(page, 'MACRO, rates, still typing');
  await saveDossier(page);

  const names = (await storedRows(page, 'tag')).map(({ name }) => name);
  expect(names.sort()).toEqual(['Macro', 'rates', 'still typing']);
});

test('the limits on length and count are reported before Save', async ({ page }) => {
  await typeTag(page, 'y'.repeat(31));
  await expect(getAlert(page, 'A tag takes at most 30 characters.')).toBeVisible();

  await field(page, 'Tag name').fill(Array.from({ length: 30 }, (_, index) => index).join(','));
  await expect(getAlert(page, 'A dossier holds at most 30 tags.')).toBeVisible();
});
