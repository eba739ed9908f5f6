import { QUESTIONS } from '../../dev/market/samples';
import { seedDossiers } from '../../dev/record/seedBrowser';
import { buildDossier } from './support/dossiers';
import { expect, test } from './support/fixtures';
import { getLobbySection, getQuestionRows, openLobby } from './support/market';
import { openTab, tap } from './support/steps';

test('acceptance check 1: a fresh install fills the Lobby, with Dossiers and Reckoning empty', async ({ page }) => {
  await openLobby(page);
  for (const name of ['Closing soon', 'Most traded today', 'Biggest moves']) {
    await expect(getQuestionRows(getLobbySection(page, name)).first()).toBeVisible();
  }
  await expect(getLobbySection(page, 'Your open dossiers')).toContainText('None open.');
  await openTab(page, 'Dossiers');
  await expect(page.getByText('No dossiers yet. Open one from any question.')).toBeVisible();
  await openTab(page, 'Reckoning');
  await expect(page.getByText('Nothing settled yet.')).toBeVisible();
});

test('a section unfolds to its top ten', async ({ page }) => {
  await openLobby(page);
  await tap(page, 'All 10 · Biggest moves');
  await expect(getQuestionRows(getLobbySection(page, 'Biggest moves'))).toHaveCount(10);
});

test('a tapped question shows the list’s record while the server hangs', async ({ page, standIn }) => {
  await openLobby(page);
  await standIn.command({ type: 'fault', at: 'server', fault: 'timeout' });
  await tap(page, /^Fed decision in March\?/);
  await expect(page.getByRole('heading', { name: 'Fed decision in March?' })).toBeVisible();
});

test.describe('with a dossier', () => {
  test.beforeEach(async ({ page, standIn }) => {
    await seedDossiers(page, { dossiers: [await buildDossier(standIn, QUESTIONS.fedCut)] });
    await openLobby(page);
  });

  test('a row has the title, outcome, close date, dossier badge, price and change', async ({ page }) => {
    await expect(getQuestionRows(getLobbySection(page, 'Most traded today')).first()).toHaveText(
      /^Fed decision in March\?\s+Cut 25 bps · 17 Mar( \d{4})?\s+You 70\s+62\s+−3$/,
      { useInnerText: true },
    );
  });

  test('a refresh updates the price in every section', async ({ page, standIn }) => {
    await standIn.command({ type: 'setPrice', id: QUESTIONS.fedCut, price: 66 });
    await tap(page, 'Refresh');
    for (const name of ['Most traded today', 'Your open dossiers']) {
      await expect(getQuestionRows(getLobbySection(page, name)).first()).toHaveAccessibleName(/price 66/);
    }
  });

  test('a removed question shows as no longer listed, with no price', async ({ page, standIn }) => {
    await standIn.command({ type: 'remove', id: QUESTIONS.fedCut });
    await tap(page, 'Refresh');
    await expect(getQuestionRows(getLobbySection(page, 'Your open dossiers'))).toHaveAccessibleName(
      /no price, your reading 70 · No longer listed$/,
    );
  });
});
