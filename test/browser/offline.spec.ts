import { writeDossier } from './support/editor';
import { expect, test } from './support/fixtures';
import {
  getBanner,
  getButtons,
  getLobbySection,
  getQuestionRows,
  openFedEvent,
  openLobby,
  restartOffline,
  searchProgrammes,
  setOffline,
} from './support/market';
import { openTab, tap } from './support/steps';

test.describe('a fresh install in airplane mode', () => {
  test.beforeEach(async ({ page }) => {
    await page.addInitScript(() => sessionStorage.setItem('switches', JSON.stringify({ isOffline: true })));
    await page.goto('/');
  });

  test('acceptance check 2: the Lobby says that there is no market data yet', async ({ page }) => {
    await expect(page.getByText('No market data yet, connect to load.')).toBeVisible();
  });

  test('a search waits for a connection, and runs on reconnecting', async ({ page }) => {
    await searchProgrammes(page, 'football');
    await expect(page.getByText('Search needs a connection')).toBeVisible();
    await setOffline(page, false);
    await expect(getButtons(page, /Pro football champion\?/)).toBeVisible();
  });
});

test('every list once seen renders 100 days later, with the date in its banner', async ({ page }) => {
  const DATED_BANNER = /^Offline · Last updated \d+ \w{3}( \d{4})?, \d\d:\d\d$/;
  await openLobby(page);
  await openFedEvent(page);
  await openTab(page, 'Vault');
  await expect(getButtons(page, /^Speaker chosen/)).toBeVisible();
  await restartOffline(page, { daysLater: 100 });

  await expect(getQuestionRows(getLobbySection(page, 'Most traded today'))).toHaveCount(3);
  await expect(getBanner(page)).toHaveText(DATED_BANNER);
  await openFedEvent(page);
  await expect(getBanner(page)).toHaveText(DATED_BANNER);
  await openTab(page, 'Vault');
  await expect(getButtons(page, /^Speaker chosen/)).toBeVisible();
  await expect(getBanner(page)).toHaveText(DATED_BANNER);
});

test('the Lobby renders after a restart even though its last refresh failed', async ({ page, standIn }) => {
  await openLobby(page);
  await standIn.command({ type: 'fault', at: 'server', fault: '5xx' });
  await tap(page, 'Refresh');
  await expect(getBanner(page)).toContainText('Could not refresh');
  await restartOffline(page);
  await expect(getQuestionRows(getLobbySection(page, 'Most traded today'))).toHaveCount(3);
});

test('a question seen only in a list opens offline and takes a dossier', async ({ page }) => {
  await openLobby(page);
  await openFedEvent(page);
  await restartOffline(page, { daysLater: 3 });

  await openFedEvent(page);
  await tap(page, /^Raise more than 25 bps/);
  await writeDossier(page, { reading: 9 });
  await tap(page, 'Back');
  await expect(getButtons(page, /^Raise more than 25 bps.*your reading 9/)).toBeVisible();
});
