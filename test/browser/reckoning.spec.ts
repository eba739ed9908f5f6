import { range } from 'es-toolkit';

import { DAY, HOUR } from '@foreword/domain/time';
import { aDossier, NOW, revised, settled } from '../../dev/record/builders';
import { seedDossiers } from '../../dev/record/seedBrowser';
import { buildSettledDossier } from '../../dev/scoring/builders';
import { expect, test } from './support/fixtures';
import { expectTiles, getButton, getSection } from './support/reckoning';
import { openTab, tap } from './support/steps';

async function openReckoning(page, dossiers, tags = []) {
  await seedDossiers(page, { dossiers, tags });
  await page.goto('/');
  await openTab(page, 'Reckoning');
}

const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

const getListedDossiers = (page) => page.getByRole('button', { name: /Conviction \d/ });

/** Taps a figure, checks the list that it opens, and returns to the Reckoning. */
async function expectSelection(page, figure, { explanation, titles }) {
  await tap(page, figure);
  await expect(page.getByText(explanation)).toBeVisible();
  await expect(getListedDossiers(page)).toHaveText(titles.map((title) => new RegExp(`^${title}`)));
  await tap(page, 'Back');
}

const buildNamedDossier = (title, reading, result, { category = 'World', ...options } = {}) =>
  buildSettledDossier(reading, result, { question: { title, category }, ...options });

const RECORD = [
  buildNamedDossier('Ferry', 90, 'yes', { conviction: 5, price: 60, settledAt: Date.parse('2026-09-15') }),
  buildNamedDossier('Strike', 80, 'no', { conviction: 5, price: 50, settledAt: Date.parse('2026-11-10') }),
  buildNamedDossier('Harvest', 50, 'yes', { conviction: 1, price: null, settledAt: Date.parse('2026-11-20') }),
];

test('every tile, row, bar and point explains itself and lists its dossiers', async ({ page }) => {
  await openReckoning(page, RECORD);
  for (const [figure, explanation, titles] of [
    ['Scored dossiers 3', 'the last reading you saved before the close', ['Harvest', 'Strike', 'Ferry']],
    ['Calls right 50%', 'right on 1 of 2 calls', ['Strike', 'Ferry']],
    ['Average error 0.47', 'The largest errors come first', ['Strike', 'Harvest', 'Ferry']],
    ['Conviction 5, Count 2, Hit rate 50%, Avg error 0.45', 'a conviction of 5 out of 5', ['Strike', 'Ferry']],
    ['November 2026, average error 0.65, 2 dossiers', 'is 0.55 higher than September', ['Harvest', 'Strike']],
    ['You 0.325', 'Your readings score 0.325', ['Strike', 'Ferry']],
    ['Market 0.205', 'on the same dossiers and weights', ['Strike', 'Ferry']],
    ['You closer 1', 'Your reading was nearer', ['Ferry']],
    ['1 not compared', 'the market had no price', ['Harvest']],
    [/you were 85% sure of a call, and 50% came right/, 'The surest calls come first', ['Ferry', 'Strike']],
    ['Readings 80 to 100, 50% happened, 2 dossiers', 'between 9% and 91%', ['Strike', 'Ferry']],
  ]) {
    await test.step(String(figure), () => expectSelection(page, figure, { explanation, titles }));
  }
});

test('a worst miss shows the counterpoint that the reader wrote', async ({ page }) => {
  await openReckoning(page, RECORD);
  await expect(getButton(getSection(page, 'Worst misses'), /^Strike/)).toContainText('The berth has not been dredged.');
});

test('the calibration table gives each bin its count and Wilson interval', async ({ page }) => {
  await openReckoning(page, RECORD);
  await tap(page, 'Show the figures');
  await expect(getButton(page, 'Readings 80 to 100, Count 2, Happened 50%, 95% range 9–91%')).toBeVisible();
});

test('the verdict opens the conditions that it is waiting for', async ({ page }) => {
  await openReckoning(page, RECORD);
  await tap(page, /too early to tell/);
  const sheet = page.getByRole('dialog', { name: 'Against the market' });
  await expect(sheet.getByRole('group', { name: 'Not yet: 30 separate events. You have 2.' })).toBeVisible();
});

test('first readings expose an early miss, in the tiles and in the list behind them', async ({ page }) => {
  await openReckoning(page, [settled(revised(aDossier({ reading: 20 }), { reading: 90 }), 'yes')]);
  await expectTiles(page, { scored: 1, callsRight: '100%', averageError: '0.10' });

  await tap(page, 'Final readings');
  await selectOption(page, 'First readings');
  await expectTiles(page, { scored: 1, callsRight: '0%', averageError: '0.80' });
  await tap(page, 'Average error 0.80');
  await expect(getListedDossiers(page)).toHaveText([/You 20.*Error 0\.80/]);
});

test('period, tag and category narrow the figures together, and can be cleared', async ({ page }) => {
  const tag = { id: crypto.randomUUID(), name: 'rates' };
  const [recently, longAgo] = [40, 400].map((dayCount) => Date.now() - dayCount * DAY);
  const dossiers = [
    buildNamedDossier('Match', 90, 'yes', { settledAt: recently, tagIds: [tag.id], category: 'Economics' }),
    buildNamedDossier('Other category', 70, 'yes', { settledAt: recently, tagIds: [tag.id] }),
    buildNamedDossier('Untagged', 80, 'no', { settledAt: recently, category: 'Economics' }),
    buildNamedDossier('Old', 80, 'no', { settledAt: longAgo, tagIds: [tag.id], category: 'Economics' }),
  ];
  await openReckoning(page, dossiers, [tag]);

  await tap(page, 'Period');
  await selectOption(page, '12 months');
  await expectTiles(page, { scored: 3, callsRight: '67%', averageError: '0.40' });
  await tap(page, 'Tag');
  await selectOption(page, 'rates');
  await expectTiles(page, { scored: 2, callsRight: '100%', averageError: '0.20' });
  await tap(page, 'Category');
  await selectOption(page, 'Economics');
  await expectTiles(page, { scored: 1, callsRight: '100%', averageError: '0.10' });

  await tap(page, 'Category: Economics');
  await selectOption(page, 'Sport');
  await expect(page.getByText('No scored dossier matches')).toBeVisible();
  await tap(page, 'Clear filters');
  await expectTiles(page, { scored: 4, callsRight: '50%', averageError: '0.50' });
});

test('a record with nothing to score accounts for what is left out', async ({ page }) => {
  const writtenAfterClose = settled(aDossier({ question: { title: 'Late' } }), 'yes', { closedAt: NOW - HOUR });
  const open = aDossier({ question: { id: 'kalshi:PENDING', title: 'Pending' } });
  await openReckoning(page, [buildNamedDossier('Cancelled', 70, 'void'), writtenAfterClose, open]);

  await expect(page.getByText('Nothing to score yet')).toBeVisible();
  await expectSelection(page, '1 open', { explanation: 'no result yet', titles: ['Pending'] });
  await expectSelection(page, '1 void', { explanation: 'never scored', titles: ['Cancelled'] });
  await expectSelection(page, '1 written after the close', { explanation: 'had closed', titles: ['Late'] });
});

test('three years of months open on the latest, and the overview scrolls back to the first', async ({ page }) => {
  const dossiers = range(36).map((month) => buildSettledDossier(70, 'yes', { settledAt: Date.UTC(2024, month, 15) }));
  await openReckoning(page, dossiers);
  const overview = page.getByRole('img', { name: 'Overview of 36 months' });
  await overview.scrollIntoViewIfNeeded();
  await expect(getButton(page, /^December 2026/)).toBeInViewport();
  await expect(getButton(page, /^January 2024/)).not.toBeInViewport();

  await overview.click({ position: { x: 4, y: 10 } });
  await expect(getButton(page, /^January 2024/)).toBeInViewport();
});
