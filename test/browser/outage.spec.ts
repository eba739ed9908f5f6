import { DAY, SECOND, toInstant } from '@foreword/domain/time';
import { expect, test } from './support/fixtures';
import { getBanner, getButtons, getLobbySection, getQuestionRows, openLobby, transformAnswers } from './support/market';
import { openTab, tap } from './support/steps';

const getMostTradedRows = (page) => getQuestionRows(getLobbySection(page, 'Most traded today'));

test('an outage shows one toast, however many screens fail', async ({ page, standIn }) => {
  await page.clock.install();
  await openLobby(page);
  await standIn.command({ type: 'fault', at: 'server', fault: '429' });
  await tap(page, 'Refresh');
  await expect(page.getByRole('alert')).toContainText('Market data could not be refreshed');
  await page.clock.fastForward(10 * SECOND);
  await expect(page.getByRole('alert')).toBeHidden();

  await openTab(page, 'Vault');
  await expect(page.getByText('Market data could not be loaded')).toBeVisible();
  expect(await page.getByRole('alert', { includeHidden: true }).count()).toBe(0);
});

test('a screen that failed with nothing cached loads on Try again', async ({ page }) => {
  await page.route('**/api/lobby', (route) => route.fulfill({ body: '<h1>Hotel Wi-Fi</h1>' }), { times: 1 });
  await page.goto('/');
  await tap(page, 'Try again');
  await expect(getMostTradedRows(page)).toHaveCount(3);
});

test('a malformed answer leaves the cached Lobby under its banner', async ({ page }) => {
  await openLobby(page);
  await transformAnswers(page, '**/api/lobby', (lobby) => ({ ...lobby, mostTraded: 'none' }));
  await tap(page, 'Refresh');
  await expect(getBanner(page)).toContainText('Could not refresh · Last updated');
  await expect(getMostTradedRows(page)).toHaveCount(3);
});

test('a malformed record is left out of its list', async ({ page }) => {
  await transformAnswers(page, '**/api/vault', (vault) => ({ ...vault, items: [{ id: 7 }, ...vault.items] }));
  await page.goto('/');
  await openTab(page, 'Vault');
  await expect(getButtons(page, /^Speaker chosen/)).toBeVisible();
});

test('an old copy from a server whose source is down shows its age', async ({ page }) => {
  await transformAnswers(page, '**/api/lobby', (lobby) => ({ ...lobby, fetchedAt: toInstant(Date.now() - 2 * DAY) }));
  await openLobby(page);
  await expect(getBanner(page)).toHaveText(/^Out of date · Last updated \d+ \w{3}/);
});
