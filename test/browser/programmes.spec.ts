import { range } from 'es-toolkit';

import { MINUTE, toInstant } from '@foreword/domain/time';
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
  setOffline,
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

test.describe('a list of six pages', () => {
  /** Serves `pageSizes[index]` series on each page, titled by their page and position. */
  const serveSeriesPages = (page, pageSizes) =>
    page.route(/\/api\/series/, (route) => {
      const index = Number(new URL(route.request().url()).searchParams.get('cursor'));
      const fetchedAt = toInstant(Date.now());
      const items = range(pageSizes[index]).map((position) => ({
        id: `kalshi:S-${index}-${position}`,
        title: `Page ${index} series ${position}`,
        source: 'primary',
        category: 'Sport',
        openEventCount: 0,
        volume24h: 0,
        fetchedAt,
      }));
      const nextCursor = index + 1 < pageSizes.length ? String(index + 1) : null;
      return route.fulfill({ json: { items, nextCursor, fetchedAt } });
    });

  test('refreshes automatically again once it is back at the top', async ({ page }) => {
    await page.clock.install();
    await serveSeriesPages(page, [10, 10, 10, 10, 10, 10]);
    await openTab(page, 'Programmes');
    await scrollUntilVisible(page, getButtons(page, /^Page 5 series 0/));
    await openTab(page, 'Programmes');
    await expect(getButtons(page, /^Page 0 series 0/)).toBeInViewport();

    const request = page.waitForRequest(/\/api\/series/);
    await page.clock.fastForward(5 * MINUTE);
    expect((await request).url()).not.toContain('cursor');
  });

  test('keeps the rows in view at the top when its first pages are nearly empty', async ({ page }) => {
    await serveSeriesPages(page, [1, 1, 1, 1, 30, 30]);
    await openTab(page, 'Programmes');
    await scrollUntilVisible(page, getButtons(page, /^Page 5 series 20/));
    await setOffline(page, true);
    await openTab(page, 'Programmes');
    await expect(getButtons(page, /^Page 0 series 0/)).toBeInViewport();
    await expect(getButtons(page, /^Page 4 series 0/)).toBeInViewport();
  });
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
