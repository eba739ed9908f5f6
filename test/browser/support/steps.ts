export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const tap = (within, name) =>
  within
    .getByRole('button', { name, exact: typeof name === 'string' })
    .first()
    .click();
