import { QUESTIONS } from '../../dev/market/samples';
import { COUNTERPOINT, FED, field, writeDossier } from './support/editor';
import { expect, test } from './support/fixtures';
import { expectTiles, getSection } from './support/reckoning';
import { openTab, tap } from './support/steps';

const SNOW = /Snow in Central Park this weekend\?/;

async function writeFromLobby(page, title, content) {
  await openTab(page, 'Lobby');
  await tap(page, title);
  await writeDossier(page, content);
  await tap(page, 'Back');
}

async function settleAndRefresh(page, standIn, resultByQuestion) {
  for (const [id, result] of Object.entries(resultByQuestion)) await standIn.command({ type: 'settle', id, result });
  await openTab(page, 'Lobby');
  await tap(page, 'Refresh');
  await openTab(page, 'Reckoning');
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance check 9: a reading of 70 settled Yes locks, and scores 0.30 and 100%', async ({ page, standIn }) => {
  await writeFromLobby(page, FED, { reading: 70 });
  await openTab(page, 'Reckoning');
  await expect(
    page.getByText("Nothing settled yet. Reckoning appears once a dossier's question resolves."),
  ).toBeVisible();

  await settleAndRefresh(page, standIn, { [QUESTIONS.fedCut]: 'yes' });
  await expectTiles(page, { scored: 1, callsRight: '100%', averageError: '0.30' });

  await tap(getSection(page, 'Best calls'), FED);
  await expect(page.getByRole('heading', { name: 'You called it' })).toBeVisible();
  await expect(page.getByText(COUNTERPOINT)).toBeVisible();
  await expect(field(page, 'Counterpoint')).toHaveCount(0);
});

// (0.5 × 0.8 + 2 × 0.3) / 2.5 = 0.40, and (1 × 0.8 + 2 × 0.3) / 3 = 0.47.
for (const { weight, ...expected } of [
  { weight: 'Minor', averageError: '0.40', callsRight: '80%' },
  { weight: 'Standard', averageError: '0.47', callsRight: '67%' },
]) {
  const title = `a ${weight.toLowerCase()} error of 0.8 and a major one of 0.3 average ${expected.averageError}`;
  test(`acceptance check 10: ${title}`, async ({ page, standIn }) => {
    await writeFromLobby(page, FED, { reading: 80, weight });
    await writeFromLobby(page, SNOW, { reading: 30, weight: 'Major' });
    await settleAndRefresh(page, standIn, { [QUESTIONS.fedCut]: 'no', [QUESTIONS.biggestMove]: 'no' });
    await expectTiles(page, { scored: 2, ...expected });
  });
}

test('acceptance check 11: a reading of 50 counts in the error and not in calls right', async ({ page, standIn }) => {
  await writeFromLobby(page, FED, { reading: 50 });
  await writeFromLobby(page, SNOW, { reading: 70 });

  await settleAndRefresh(page, standIn, { [QUESTIONS.fedCut]: 'yes' });
  await expectTiles(page, { scored: 1, callsRight: '–', averageError: '0.50' });

  await settleAndRefresh(page, standIn, { [QUESTIONS.biggestMove]: 'yes' });
  await expectTiles(page, { scored: 2, callsRight: '100%', averageError: '0.40' });
});
