export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const tap = (within, name) =>
  within
    .getByRole('button', { name, exact: typeof name === 'string' })
    .first()
    .click();

/** 'hidden' sends the app to the background, and 'visible' brings it back. */
export const setAppVisibility = (page, visibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

/** Sends the app to the background and brings it back, which refreshes its market data. */
export async function returnToForeground(page) {
  await setAppVisibility(page, 'hidden');
  await setAppVisibility(page, 'visible');
}

/** Playwright's touchscreen can only tap. This returns a function that sends any touch event. */
export async function createTouchDispatcher(page) {
  const session = await page.context().newCDPSession(page);
  return (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
}
