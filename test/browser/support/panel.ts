import { expect } from '@playwright/test';

/** Presses a button in the developer panel's drawer, waits for its work to end and shuts the drawer again. */
export async function pressInPanel(page, name, expectedStatus) {
  await page.getByRole('button', { name: 'Developer panel' }).click();
  const drawer = page.getByRole('dialog', { name: 'Developer panel' });
  await drawer.getByRole('button', { name, exact: true }).click();
  await expect(drawer.getByRole('status')).toHaveText(expectedStatus);
  await drawer.getByRole('button', { name: 'Hide the panel' }).click();
}

/** Sets one of the panel's phone switches, such as "Go offline" or "Fill the disk". */
export async function setPanelSwitch(page, name, isOn) {
  await page.getByRole('button', { name: 'Developer panel' }).click();
  await page.getByRole('switch', { name }).setChecked(isOn);
  await page.getByRole('button', { name: 'Hide the panel' }).click();
}

export const loadSampleTrackRecord = (page) => pressInPanel(page, 'Load a sample track record', /^Added \d+ dossiers/);
