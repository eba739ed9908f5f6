export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const tap = (within, name) =>
  within
    .getByRole('button', { name, exact: typeof name === 'string' })
    .first()
    .click();

/** Sends the app to the background and brings it back, which refreshes its market data. */
export async function returnToForeground(page) {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}
