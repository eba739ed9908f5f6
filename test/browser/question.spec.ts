import sharp from 'sharp';

import { QUESTIONS } from '../../dev/market/samples';
import { writeDossier } from './support/editor';
import { expect, test } from './support/fixtures';
import { setPanelSwitch } from './support/panel';
import { openQuestion } from './support/question';
import { createTouchDispatcher, tap } from './support/steps';

const id = QUESTIONS.fedCut;
const FED_TITLE = /Fed decision in March\?/;

const getChart = (page) => page.getByRole('img', { name: /^Price chart/ });
const getFigure = (page, name) => page.getByRole('group', { name });
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

async function getChartCentre(page) {
  const { x, y, width, height } = await getChart(page).locator('canvas').boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test("a question paints from the list's record before any request is answered", async ({ page }) => {
  await page.route('**/api/questions**', () => {});
  await page.route('**/api/questions/**', () => {});
  await openQuestion(page);

  await expect(page.getByRole('heading', { name: FED_TITLE })).toBeVisible();
  await expect(getVisibleText(page, /^Economics · Closes /)).toBeVisible();
  await expect(getFigure(page, 'Yes, price 62, down 3 in 24 hours')).toBeVisible();
  await expect(getFigure(page, 'No, price 38')).toBeVisible();
  await expect(page.getByText(/^Resolves Yes if/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
});

test('a question links to its event', async ({ page }) => {
  await openQuestion(page);
  await tap(page, /1st of 5 outcomes/);

  await expect(page.getByRole('button', { name: /No change/ })).toBeVisible();
});

test('the rule expands to its whole text', async ({ page, standIn }) => {
  const rule = `${'Resolves Yes on the published figure. '.repeat(20)}This is the last sentence.`;
  await standIn.command({ type: 'reword', id, rule });
  await openQuestion(page);
  const isClipped = () => page.getByText(rule).evaluate((element) => element.scrollHeight > element.clientHeight);
  expect(await isClipped()).toBe(true);

  await tap(page, 'Read the full rule');

  await expect.poll(isClipped).toBe(false);
});

test('a settled question shows its result and date, and takes no dossier', async ({ page }) => {
  await openQuestion(page, /Speaker chosen on the first ballot\?/, 'Vault');

  await expect(getFigure(page, 'Result, No')).toBeVisible();
  await expect(getVisibleText(page, /^Politics · Settled \d+ /)).toBeVisible();
  await expect(getChart(page)).toBeVisible();
  await expect(page.getByRole('button', { name: /dossier$|^Depth|^Tape/ })).toHaveCount(0);
});

test('a question that its source removes stays readable, and takes no dossier', async ({ page, standIn }) => {
  await openQuestion(page);
  await standIn.command({ type: 'remove', id });
  await tap(page, 'Refresh');

  await expect(page.getByText(/^No longer listed · Last updated/)).toBeVisible();
  await expect(page.getByText('Open', { exact: true })).toBeHidden();
  await expect(page.getByRole('heading', { name: FED_TITLE })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open dossier' })).toBeHidden();
});

test('the 1D range charts the change over 24 hours', async ({ page }) => {
  await openQuestion(page);
  await page.getByRole('radio', { name: '1D' }).click();

  await expect(getChart(page)).toHaveAccessibleName(/went from 65 to 62/);
});

test('the chart ends at the refreshed price', async ({ page, standIn }) => {
  await openQuestion(page);
  await expect(getChart(page)).toHaveAccessibleName(/ to 62, with/);
  await standIn.command({ type: 'setPrice', id, price: 80 });
  await tap(page, 'Refresh');

  await expect(getChart(page)).toHaveAccessibleName(/ to 80, with/);
});

test('the chart shows each reading as soon as it is saved', async ({ page }) => {
  await openQuestion(page);
  await writeDossier(page, { reading: 55 });
  await writeDossier(page, { reading: 70 });

  await expect(getChart(page)).toHaveAccessibleName(/Your reading went from 55 to 70\.$/);
});

test('a history that fails to load can be retried', async ({ page }) => {
  await page.route('**/history*', (route) => route.fulfill({ status: 400 }));
  await openQuestion(page);
  await expect(page.getByText('The price history could not be loaded.')).toBeVisible();

  await page.unroute('**/history*');
  await tap(page, 'Try again');

  await expect(getChart(page)).toBeVisible();
});

test('offline, the chart shows cached ranges and explains the others', async ({ page }) => {
  await openQuestion(page);
  await expect(getChart(page)).toBeVisible();
  await setPanelSwitch(page, 'Go offline', true);

  await page.getByRole('radio', { name: '7D' }).click();
  await expect(page.getByText('Connect to load the price history.')).toBeVisible();
  await page.getByRole('radio', { name: '30D' }).click();
  await expect(getChart(page)).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 640 } });

  async function dragFromChartCentre(page, { deltaX = 0, deltaY = 0 }) {
    const { x, y } = await getChartCentre(page);
    const dispatchTouch = await createTouchDispatcher(page);
    // Sent as one batch, so that a slow machine cannot turn the drag into a long press.
    await Promise.all([
      dispatchTouch('touchStart', { x, y }),
      ...[0.25, 0.5, 0.75, 1].map((ratio) =>
        dispatchTouch('touchMove', { x: x + ratio * deltaX, y: y + ratio * deltaY }),
      ),
    ]);
    await dispatchTouch('touchEnd');
  }

  /** The centre of the crosshair's label, which is all that is drawn in the top row of the canvas; otherwise null. */
  async function getCrosshairX(page) {
    const { x, y, width } = await getChart(page).boundingBox();
    const png = await page.screenshot({ clip: { x, y: y + 2, width, height: 1 } });
    const pixels = [...(await sharp(png).greyscale().raw().toBuffer())];
    const isLabel = (brightness) => brightness > 128;
    return pixels.some(isLabel) ? x + (pixels.findIndex(isLabel) + pixels.findLastIndex(isLabel)) / 2 : null;
  }

  test('a horizontal drag moves the crosshair', async ({ page }) => {
    await openQuestion(page);
    const { x } = await getChartCentre(page);
    await dragFromChartCentre(page, { deltaX: 80 });

    await expect.poll(() => getCrosshairX(page)).toEqual(expect.closeTo(x + 80, -1));
  });

  test('a tap toggles the crosshair', async ({ page }) => {
    await openQuestion(page);
    const { x, y } = await getChartCentre(page);

    await page.touchscreen.tap(x, y);
    await expect.poll(() => getCrosshairX(page)).toEqual(expect.closeTo(x, -1));
    await page.touchscreen.tap(x, y);
    await expect.poll(() => getCrosshairX(page)).toBeNull();
  });

  test('a vertical drag on the chart scrolls the page instead', async ({ page }) => {
    await openQuestion(page);
    const { y } = await getChartCentre(page);
    await dragFromChartCentre(page, { deltaY: -100 });

    await expect.poll(async () => (await getChartCentre(page)).y).toBeLessThan(y - 50);
  });
});
