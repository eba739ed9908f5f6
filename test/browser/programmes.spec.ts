import { QUESTIONS } from '../../dev/market/samples';
import { expect, test } from './support/fixtures';
import {
  getButtons,
  getLabels,
  getQuestionRows,
  openFedEvent,
  scrollUntilVisible,
  searchProgrammes,
  selectOption,
} from './support/market';
import { openTab, tap } from './support/steps';

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance check 3: an event’s five outcomes are listed in descending price order', async ({ page }) => {
  await openFedEvent(page);
  await expect(getQuestionRows(page)).toHaveCount(5);
  const labels = await getLabels(getQuestionRows(page));
  expect(labels.map((label) => Number(/price (\d+)/.exec(label)[1]))).toEqual([62, 31, 5, 2, 1]);
});

test('a settled outcome folds below the ranking, with its result', async ({ page, standIn }) => {
  await standIn.command({ type: 'settle', id: QUESTIONS.fedHold, result: 'no' });
  await openFedEvent(page);
  await expect(getQuestionRows(page)).toHaveCount(4);
  await tap(page, '1 already settled');
  await expect(getButtons(page, /^No change · Resolved No/)).toBeVisible();
});

test('an event with 200 outcomes mounts a bounded number of rows', async ({ page }) => {
  await searchProgrammes(page, 'coastal open');
  await tap(page, /200 outcomes/);
  await scrollUntilVisible(page, getButtons(page, '24 already settled'));
  expect(await getQuestionRows(page).count()).toBeLessThan(40);
});

test('a category chip filters the series', async ({ page }) => {
  await openTab(page, 'Programmes');
  await selectOption(page, 'Crypto');
  await expect(getButtons(page, /open event/)).toHaveText([/^Bitcoin monthly/, /^Ethereum weekly/, /^Stablecoins/]);
});

test('a series lists open events first, then recently settled ones', async ({ page }) => {
  await openTab(page, 'Programmes');
  await tap(page, /^Fed meetings/);
  await expect(page.getByRole('heading', { name: 'Open', exact: true })).toBeInViewport();
  await scrollUntilVisible(page, getButtons(page, /^Fed decision .* Settled/).first());
  await expect(page.getByRole('heading', { name: 'Recently settled' })).toBeVisible();
});

test('a search with a typo finds an outcome and opens its question', async ({ page }) => {
  await searchProgrammes(page, 'footbal detriot');
  await tap(page, /^Detroit · price/);
  await expect(page.getByRole('heading', { name: 'Pro football champion?' })).toBeVisible();
});

test('a search with no match in its category offers every category', async ({ page }) => {
  await searchProgrammes(page, 'football');
  await selectOption(page, 'Politics');
  await expect(page.getByText('Nothing matches “football”')).toBeVisible();
  await tap(page, 'Show every category');
  await expect(getButtons(page, /Pro football champion\?/)).toBeVisible();
});

test('a render error in one screen leaves the others usable', async ({ page, quietConsole }) => {
  // Only the golf event has a count of 200, so only a screen that shows it throws.
  await page.evaluate(() =>
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      value(count) {
        if (count === 200) throw new Error('Injected render error');
        return String(count);
      },
    }),
  );
  await searchProgrammes(page, 'coastal open');
  await expect(page.getByText('This screen has stopped')).toBeVisible();
  expect(quietConsole.splice(0).join()).toContain('Injected render error');

  await openTab(page, 'Dossiers');
  await expect(page.getByText('No dossiers yet.')).toBeVisible();
  await openTab(page, 'Programmes');
  await tap(page, 'Try again');
  await expect(getButtons(page, /^Fed meetings/)).toBeVisible();
});
