import sharp from 'sharp';

import {
  addCameraClipping,
  clippingTiles,
  FED,
  field,
  getAlert,
  openNewDossier,
  openSavedDossier,
  saveDossier,
  storedPhotos,
  storedRows,
  writeDossier,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { setPanelSwitch } from './support/panel';
import { openTab, returnToForeground, tap } from './support/steps';

/** A JPEG with GPS coordinates in its EXIF data. */
const createPhoto = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'tan' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();

async function chooseFile(page, buttonName, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function readImageMetadata(image) {
  const bytes = await image.evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  return sharp(Buffer.from(bytes)).metadata();
}

test('acceptance check 7: a dossier is listed with its tag and thumbnail after a restart', async ({ page }) => {
  await page.goto('/');
  await tap(page, FED);
  await writeDossier(page, { reading: 70, conviction: 4, weight: 'Major', tags: ['rates'], clippings: 1 });

  await page.reload();
  await openTab(page, 'Dossiers');

  const row = page.getByRole('button', { name: FED });
  for (const text of ['You 70', 'Conviction 4', 'Major', 'rates']) await expect(row).toContainText(text);
  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 320);
});

test('acceptance check 8: a denied camera offers the settings, and the library still works', async ({ page }) => {
  // Chromium denies the camera to a context that has not been granted it.
  await openNewDossier(page);
  await tap(page, 'Camera');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await chooseFile(page, 'Choose from library', await createPhoto(400, 300));
  await tap(page, 'Use clipping');
  await expect(clippingTiles(page)).toHaveCount(1);
});

test('denied photo access disables the library until the reader returns from the settings', async ({ page }) => {
  const libraryButton = page.getByRole('button', { name: 'Library' });
  await openNewDossier(page);
  await setPanelSwitch(page, 'Deny photos', true);
  await libraryButton.click();
  await expect(page.getByText('Photo access is off')).toBeInViewport();
  await expect(libraryButton).toBeDisabled();

  await tap(page, 'Open settings');
  await returnToForeground(page);
  await expect(libraryButton).toBeEnabled();
});

test('a device with no camera offers only the library', async ({ page }) => {
  await openNewDossier(page);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('No video input.', 'NotFoundError'));
  });
  await tap(page, 'Camera');

  await expect(page.getByText('This device has no camera')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Choose from library' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeHidden();
});

test('the library takes only images, and stores them at 2,000 pixels without their location', async ({ page }) => {
  await openNewDossier(page);
  await chooseFile(page, 'Library', Buffer.from('not a JPEG'));
  await expect(getAlert(page, 'That photo could not be read.')).toBeInViewport();
  await expect(clippingTiles(page)).toHaveCount(0);

  await chooseFile(page, 'Library', await createPhoto(3000, 1500));
  await tap(page, 'Use clipping');
  await tap(page, 'Clipping 1');

  const { width, height, exif } = await readImageMetadata(page.getByRole('dialog').locator('img'));
  expect({ width, height, exif }).toEqual({ width: 2000, height: 1000, exif: undefined });
});

test.describe('the viewer', () => {
  test.beforeEach(async ({ page, standIn }) => {
    await openSavedDossier(page, standIn);
    await addCameraClipping(page);
    await addCameraClipping(page);
    await tap(page, 'Clipping 1');
    await expect(page.getByRole('dialog').locator('img')).toHaveCount(2);
  });

  test('swipes to the next clipping, which has its own caption', async ({ page }) => {
    await field(page, 'Caption').fill('Front page');
    await page.mouse.move(350, 400);
    await page.mouse.down();
    await page.mouse.move(30, 400, { steps: 8 });
    await page.mouse.up();
    await field(page.getByRole('dialog', { name: 'Clipping 2 of 2' }), 'Caption').fill('The chart');
    await tap(page.getByRole('dialog'), 'Close');
    await saveDossier(page);

    const [{ clippings }] = await storedRows(page, 'dossier');
    expect(clippings).toMatchObject([{ caption: 'Front page' }, { caption: 'The chart' }]);
  });

  test('removes a clipping with its files', async ({ page }) => {
    await field(page, 'Caption').fill('Blurred');
    await tap(page, 'Remove clipping');
    await tap(page.getByRole('dialog', { name: 'Remove this clipping?' }), 'Remove clipping');
    await tap(page.getByRole('dialog', { name: 'Clipping 1 of 1' }), 'Close');
    await saveDossier(page);

    const [{ clippings }] = await storedRows(page, 'dossier');
    const fileNames = (await storedPhotos(page)).map(({ key }) => key);
    expect(clippings).toMatchObject([{ caption: '' }]);
    expect(fileNames).toEqual([`${clippings[0].id}.jpg`, `${clippings[0].id}.small.jpg`]);
  });
});
