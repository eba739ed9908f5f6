import { MINUTE } from '@foreword/domain/time';
import { expect, test } from './support/fixtures';
import { getButtons, getQuestionRows, scrollUntilVisible, selectOption, setOffline } from './support/market';
import { openTab, tap } from './support/steps';

async function openVault(page) {
  await page.goto('/');
  await openTab(page, 'Vault');
  await expect(getButtons(page, /^Speaker chosen on the first ballot\? · Resolved No/)).toBeVisible();
}

test('the category and result filters combine', async ({ page }) => {
  await openVault(page);
  await selectOption(page, 'Sport');
  await selectOption(page.getByRole('radiogroup', { name: 'Result' }), 'Other');
  await expect(getQuestionRows(page)).toHaveText([/^Brisbane quarter-final completed\?.*Other$/]);
});

test('an event’s outcomes unfold, and lead to the whole event', async ({ page }) => {
  await openVault(page);
  await selectOption(page, 'Sport');
  const siblings = getButtons(page, /^[^·?]+ · Resolved No$/);
  await expect(getButtons(page, '2 more outcomes · all No').first()).toBeVisible();
  await expect(siblings).toHaveCount(0);
  await tap(page, '2 more outcomes · all No');
  await expect(siblings).toHaveCount(2);
  await tap(page, 'See the whole event');
  await expect(page.getByRole('heading', { name: '200 outcomes' })).toBeVisible();
});

test('a row opens its question read-only, with the result', async ({ page }) => {
  await openVault(page);
  await tap(page, /^Speaker chosen/);
  await expect(page.getByText('Resolved No').first()).toBeVisible();
  await expect(getButtons(page, 'Open dossier')).toBeHidden();
});

test('the list keeps its scroll position while it is covered for half an hour', async ({ page }) => {
  await page.clock.install();
  await openVault(page);
  const row = getButtons(page, /^Jobless claims above/).first();
  await scrollUntilVisible(page, row);
  await row.click();
  await expect(page.getByRole('heading', { name: /^Jobless claims above/ })).toBeVisible();
  await page.clock.fastForward(30 * MINUTE);
  await tap(page, 'Back');
  await expect(row).toBeInViewport();
});

test('a page requested offline loads on reconnecting', async ({ page }) => {
  await openVault(page);
  await setOffline(page, true);
  await scrollUntilVisible(page, page.getByText('There is more, which will load'));
  const nextPage = page.waitForResponse(/\/vault\?cursor=/);
  await setOffline(page, false);
  expect((await nextPage).ok()).toBe(true);
});
