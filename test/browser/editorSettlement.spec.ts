import { QUESTIONS } from '../../dev/market/samples';
import {
  COUNTERPOINT,
  field,
  fillDossier,
  openListedDossier,
  openNewDossier,
  openSavedDossier,
  saveDossier,
  storedRows,
  THESIS,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { returnToForeground, tap } from './support/steps';

const getCallout = (page, title) => page.getByRole('status').filter({ hasText: title });

/** Applies `command` to the Fed question at the source, and makes the app refresh. */
async function changeQuestion(page, standIn, command) {
  await standIn.command({ id: QUESTIONS.fedCut, ...command });
  await returnToForeground(page);
}

async function openDossierSettledYes(page, standIn) {
  await openSavedDossier(page, standIn);
  await changeQuestion(page, standIn, { type: 'settle', result: 'yes' });
  await expect(page.getByRole('heading', { name: 'You called it' })).toBeVisible();
}

test.describe('a settled dossier', () => {
  test('shows its verdict and its locked forecast', async ({ page, standIn }) => {
    await openDossierSettledYes(page, standIn);

    await expect(page.getByRole('group', { name: 'Your error 0.30' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Market error 0.38' })).toBeVisible();
    await expect(page.getByText('You were 8 points closer than the market.')).toBeVisible();
    await expect(page.getByRole('heading', { name: /^Locked \d/ })).toBeVisible();
    await expect(page.getByText(COUNTERPOINT)).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveAccessibleName('Thesis');
  });

  test('follows a result that is corrected and then withdrawn', async ({ page, standIn }) => {
    await openDossierSettledYes(page, standIn);
    await changeQuestion(page, standIn, { type: 'reverse' });

    await expect(getCallout(page, 'Result corrected')).toBeVisible();
    await expect(page.getByRole('group', { name: 'Your error 0.70' })).toBeVisible();

    await changeQuestion(page, standIn, { type: 'withdraw' });

    await expect(getCallout(page, 'Result withdrawn')).toBeVisible();
    await expect(page.getByRole('group', { name: /^Your error/ })).toBeHidden();
    await expect(field(page, 'Counterpoint')).toBeHidden();
  });
});

test('a reading saved after the close is kept but not scored', async ({ page, standIn }) => {
  await openSavedDossier(page, standIn);
  await changeQuestion(page, standIn, { type: 'close' });
  await expect(getCallout(page, 'This question has closed')).toBeVisible();
  await fillDossier(page, { reading: 99 });
  await saveDossier(page);

  await standIn.command({ type: 'settle', id: QUESTIONS.fedCut, result: 'yes' });
  await openListedDossier(page, { shelf: 'Settled' });

  await expect(page.getByRole('group', { name: 'Your reading 70' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Reading 99, .*After the close/ })).toBeVisible();
});

test.describe('a question that settles while the editor is open', () => {
  test('turns unsaved forecast changes into a note', async ({ page, standIn }) => {
    await openSavedDossier(page, standIn);
    await fillDossier(page, { reading: 90, thesis: 'A new thesis.', counterpoint: 'A late doubt.', tags: ['rates'] });
    await changeQuestion(page, standIn, { type: 'settle', result: 'yes' });
    await expect(getCallout(page, 'A late doubt.')).toBeInViewport();
    await saveDossier(page);

    const note = 'Not saved before the question settled:\nReading 90\nCounterpoint: A late doubt.';
    expect(await storedRows(page, 'dossier')).toMatchObject([{ thesis: `A new thesis.\n\n${note}` }]);
    expect(await storedRows(page, 'revision')).toMatchObject([{ reading: 70, counterpoint: COUNTERPOINT }]);
  });

  test('keeps a dossier that was never saved as a draft', async ({ page, standIn }) => {
    await openNewDossier(page);
    await fillDossier(page, { thesis: THESIS, counterpoint: COUNTERPOINT });
    await changeQuestion(page, standIn, { type: 'settle', result: 'no' });
    await tap(page, 'Keep as a draft');

    await expect(page.getByText('Draft kept.')).toBeVisible();
    expect(await storedRows(page, 'draft')).toMatchObject([{ entry: { thesis: THESIS, counterpoint: COUNTERPOINT } }]);
    expect(await storedRows(page, 'dossier')).toEqual([]);
  });

  test('replaces an untouched new dossier with a notice', async ({ page, standIn }) => {
    await openNewDossier(page);
    await changeQuestion(page, standIn, { type: 'settle', result: 'no' });

    await expect(page.getByText('A settled question takes no new dossier.')).toBeVisible();
    await expect(field(page, 'Thesis')).toBeHidden();
  });
});

test('a changed rule is shown with the original', async ({ page, standIn }) => {
  await openSavedDossier(page, standIn);
  await changeQuestion(page, standIn, { type: 'reword', rule: 'Only a scheduled meeting counts.' });
  await tap(page, 'Compare the rules');

  await expect(page.getByText('Only a scheduled meeting counts.')).toBeInViewport();
  await expect(page.getByText('Resolves Yes if the change to the upper bound')).toBeVisible();
});

test('marking an unlisted question void can be undone', async ({ page, standIn }) => {
  await openSavedDossier(page, standIn);
  await changeQuestion(page, standIn, { type: 'remove' });
  await tap(getCallout(page, 'No longer listed'), 'Mark void');
  await tap(getCallout(page, 'You marked this void'), 'Undo void');

  await expect(getCallout(page, 'No longer listed')).toBeVisible();
  expect(await storedRows(page, 'dossier')).toMatchObject([{ unlisted: true, voidedByReader: false }]);
});
