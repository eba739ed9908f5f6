import { expect } from '@playwright/test';

import { openTab, tap } from './steps';

/** Launches the app and opens a question from one of the tabs that list questions. */
export async function openQuestion(page, title = /Fed decision in March\?/, tab = 'Lobby') {
  await page.goto('/');
  await openTab(page, tab);
  await tap(page, title);
  await expect(page.getByRole('heading', { name: 'Resolution rule' })).toBeAttached();
}
