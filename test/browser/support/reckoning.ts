import { expect } from '@playwright/test';

export const getButton = (within, name) => within.getByRole('button', { name, exact: typeof name === 'string' });

export const getSection = (page, name) => page.getByRole('group', { name, exact: true });

export async function expectTiles(page, { scored, callsRight, averageError }) {
  await expect(getButton(page, /^Scored dossiers/)).toHaveText(`${scored}Scored dossiers`);
  await expect(getButton(page, /^Calls right/)).toHaveText(`${callsRight}Calls right`);
  await expect(getButton(page, /^Average error/)).toHaveText(`${averageError}Average error`);
}
