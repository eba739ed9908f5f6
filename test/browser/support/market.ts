import { expect } from '@playwright/test';

import { DAY } from '@foreword/domain/time';
import { setPanelSwitch } from './panel';
import { openTab, tap } from './steps';

export const getButtons = (scope, name) => scope.getByRole('button', { name });

export const getQuestionRows = (scope) => getButtons(scope, / · (price \d+|no price|Resolved|Void|Closed)/);

export const getLobbySection = (page, name) => page.getByRole('region', { name });

export const getBanner = (page) => page.getByRole('status').filter({ hasText: 'Last updated' });

export const getLabels = (locator) => locator.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));

export const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export async function openLobby(page) {
  await page.goto('/');
  await expect(getQuestionRows(getLobbySection(page, 'Most traded today'))).toHaveCount(3);
}

export async function openFedEvent(page) {
  await openTab(page, 'Programmes');
  await tap(page, /^Fed meetings/);
  await tap(page, /^Fed decision in March\?/);
  await expect(page.getByRole('heading', { name: '5 outcomes' })).toBeVisible();
}

export async function searchProgrammes(page, query) {
  await openTab(page, 'Programmes');
  await page.getByRole('searchbox').fill(query);
}

/** Runs in the page. Unlike a wheel event it takes effect at once, so a slow machine cannot scroll past a row. */
function scrollListDown() {
  const elements = document.elementsFromPoint(innerWidth / 2, innerHeight / 2);
  elements.find((element) => getComputedStyle(element).overflowY === 'auto').scrollTop += 500;
}

/** Scrolls the list in view until `locator` is on the screen. A virtual list mounts it only then. */
export async function scrollUntilVisible(page, locator) {
  await expect(async () => {
    if (await locator.isVisible()) await locator.scrollIntoViewIfNeeded();
    else await page.evaluate(scrollListDown);
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    await expect(locator).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

/** Sets airplane mode, which outlasts a reload. */
export const setOffline = (page, isOffline) => setPanelSwitch(page, 'Go offline', isOffline);

export async function restartOffline(page, { daysLater = 0 } = {}) {
  await setOffline(page, true);
  // Settings shows the cache's size only once pending writes are stored.
  await openTab(page, 'Lobby');
  await tap(page, 'Settings');
  await expect(getButtons(page, /^Clear market cache .*(B|Empty)$/)).toBeVisible();
  if (daysLater > 0) await page.clock.setSystemTime(Date.now() + daysLater * DAY);
  await page.reload();
}

/** Passes the server's answers for `url` through `transform`. */
export const transformAnswers = (page, url, transform) =>
  page.route(url, async (route) => route.fulfill({ json: transform(await (await route.fetch()).json()) }));
