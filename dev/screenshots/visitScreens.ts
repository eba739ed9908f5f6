import type { Locator, Page } from '@playwright/test';

/** Loads the sample track record and navigates to every screen, yielding each one's name once it has its data. */
export async function* visitScreens(page: Page): AsyncGenerator<string> {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).first();
  const getHeading = (name: string) => page.getByRole('heading', { name, exact: true });
  const press = (name: string | RegExp) => getButton(name).click();
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  const closeDialog = () => page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  async function waitForScreen(name: string, content: Locator) {
    await content.first().waitFor();
    return name;
  }

  await page.goto('/');
  await openTab('Dossiers');
  yield waitForScreen('dossiers-empty', getButton('Find a question'));
  await openTab('Reckoning');
  yield waitForScreen('reckoning-empty', page.getByText('Nothing settled yet'));

  await press('Developer panel');
  await press('Load a sample track record');
  yield waitForScreen('developer-panel', page.getByText(/^Added \d+ dossiers/));
  await press('Hide the panel');

  yield waitForScreen('reckoning', getHeading('By conviction'));
  await press(/Average error/);
  yield waitForScreen('dossier-selection', getButton(/Conviction \d/));
  await press('Back');

  await openTab('Lobby');
  yield waitForScreen('lobby', getHeading('Your open dossiers'));
  await openTab('Vault');
  yield waitForScreen('vault', getButton(/Speaker chosen/));

  await openTab('Programmes');
  yield waitForScreen('programmes', getButton(/Fed meetings/));
  await page.getByLabel('Search series and questions').fill('fed');
  yield waitForScreen('search', getButton(/Fed decision in March/));
  await press(/Fed meetings/);
  yield waitForScreen('series', getHeading('Open'));
  await press(/Fed decision in March/);
  yield waitForScreen('event', getButton(/Raise more than 25 bps/));

  await press(/Cut 25 bps/);
  yield waitForScreen('question', getButton('Edit dossier'));
  await press(/^Depth/);
  yield waitForScreen('depth', page.getByText('Spread', { exact: true }));
  await press('Back');
  await press(/^Tape/);
  yield waitForScreen('tape', page.getByLabel(/ at \d+, count /));
  await press('Back');

  await press('Edit dossier');
  yield waitForScreen('dossier', getButton('Save'));
  await press(/^Horizon/);
  yield waitForScreen('date-picker', page.getByRole('grid'));
  await closeDialog();
  await press('Add citation');
  yield waitForScreen('citation', page.getByLabel('Web address'));
  await press('Done');
  await page.context().grantPermissions(['camera']);
  await press('Camera');
  yield waitForScreen('camera', getButton('Take photo'));
  await press('Take photo');
  yield waitForScreen('cropper', getButton('Use clipping'));
  await press('Use clipping');
  await press('Clipping 1');
  yield waitForScreen('clipping', page.getByLabel('Caption'));
  await closeDialog();
  await press('Save');
  await press('Back');

  await openTab('Dossiers');
  yield waitForScreen('dossiers', getButton(/Conviction \d/));
  await page.getByRole('radio', { name: 'Settled' }).click();
  await page.getByLabel('Search your dossiers').fill('Fed decision in December');
  await press(/Fed decision in December/);
  yield waitForScreen('dossier-settled', getButton('Save notes'));
  await press('Back');

  await press('Settings');
  yield waitForScreen('settings', getButton(/^Back up/));
  await press(/^Tags/);
  yield waitForScreen('tags', getButton(/^Rename/));
  await press('Back');
  await press('Delete all dossiers');
  yield waitForScreen('delete-all', getButton('Back up first'));
  await closeDialog();
  await press(/^Licences/);
  yield waitForScreen('licences', page.getByText(/^Foreword is built on/));
}
