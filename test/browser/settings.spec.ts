import { MINUTE } from '@foreword/domain/time';
import { QUESTIONS } from '../../dev/market/samples';
import { seedDossiers } from '../../dev/record/seedBrowser';
import { buildDossier } from './support/dossiers';
import { expect, test } from './support/fixtures';
import { getButtons, openLobby, selectOption, setOffline } from './support/market';
import { openTab, tap } from './support/steps';

async function openSettings(page) {
  await openLobby(page);
  await tap(page, 'Settings');
}

async function submitServerAddress(page, address) {
  await tap(page, /^Server/);
  await page.getByRole('textbox', { name: 'Server address' }).fill(address);
  await tap(page, 'Check and use');
}

test('the Lobby refreshes at the chosen interval', async ({ page, standIn }) => {
  await page.clock.install();
  await openSettings(page);
  await tap(page, /^Refresh interval/);
  await selectOption(page, 'Every minute');
  await expect(getButtons(page, 'Refresh interval Every minute')).toBeVisible();
  await standIn.command({ type: 'setPrice', id: QUESTIONS.fedCut, price: 64 });
  await tap(page, 'Back');
  await expect(getButtons(page, /Cut 25 bps · price 64/).first()).toBeVisible();

  await standIn.command({ type: 'setPrice', id: QUESTIONS.fedCut, price: 66 });
  await page.clock.fastForward(MINUTE);
  await expect(getButtons(page, /Cut 25 bps · price 66/).first()).toBeVisible();
});

test('the chosen theme overrides the system’s after a restart', async ({ page }) => {
  await openSettings(page);
  await selectOption(page, 'Light');
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Lobby' })).toHaveCSS('color', 'rgb(24, 24, 27)');
});

test('clearing the cache removes market data and leaves dossiers', async ({ page, standIn }) => {
  await seedDossiers(page, { dossiers: [await buildDossier(standIn, QUESTIONS.fedCut)] });
  await openSettings(page);
  await setOffline(page, true);
  await tap(page, /^Clear market cache [\d.]+ KB$/);
  await tap(page, 'Clear cache');
  await expect(getButtons(page, 'Clear market cache Empty')).toBeVisible();

  await page.reload();
  await expect(page.getByText('No market data yet, connect to load.')).toBeVisible();
  await openTab(page, 'Dossiers');
  await expect(getButtons(page, /Fed decision in March\?/).first()).toBeVisible();
});

test('a licence opens in full', async ({ page }) => {
  await openSettings(page);
  await tap(page, 'Licences');
  await tap(page, /^Inter/);
  await expect(page.getByRole('dialog', { name: 'Inter' })).toContainText('SIL OPEN FONT LICENSE');
});

test.describe('the server address', () => {
  test('is used, once checked, after a restart', async ({ page, standIn }) => {
    await openSettings(page);
    await submitServerAddress(page, ` ${new URL(standIn.serverUrl).host}/health `);
    await expect(page.getByRole('alert')).toHaveText(/^Connected\. This server lists \d+ series\.$/);

    await page.reload();
    const response = page.waitForResponse(/\/vault$/);
    await openTab(page, 'Vault');
    expect((await response).url()).toBe(`${standIn.serverUrl}/vault`);
  });

  test('is not changed when the check fails', async ({ page, baseURL }) => {
    await openSettings(page);
    await submitServerAddress(page, baseURL);
    await expect(page.getByRole('alert')).toContainText('it is not a Foreword server');
    await tap(page, 'Close');
    await expect(getButtons(page, `Server ${baseURL}api`)).toBeVisible();
  });

  test('can be reset to the built-in one', async ({ page, standIn, baseURL }) => {
    await openSettings(page);
    await submitServerAddress(page, standIn.serverUrl);
    await tap(page, `Server ${standIn.serverUrl}`);
    await tap(page, 'Use the built-in server');
    await expect(getButtons(page, `Server ${baseURL}api`)).toBeVisible();
  });
});
