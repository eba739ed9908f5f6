import { range } from 'es-toolkit';

import { MINUTE, SECOND } from '@foreword/domain/time';
import { QUESTIONS } from '../../dev/market/samples';
import { seedDossiers } from '../../dev/record/seedBrowser';
import { toBids } from '../ladder/books';
import { buildDossier } from './support/dossiers';
import { expect, test } from './support/fixtures';
import { createTouchDispatcher, setAppVisibility, tap } from './support/steps';

const id = QUESTIONS.fedCut;
const YES_BIDS = { 61: 100, 60: 300, 58: 600, 50: 1000, 1: 250_000 };
const NO_BIDS = { 37: 50, 30: 200, 20: 750 };
const DEEP_BIDS = Object.fromEntries(range(1, 62).map((price) => [price, 100]));

const setBook = (standIn, yes, no) => standIn.command({ type: 'setBook', id, yes: toBids(yes), no: toBids(no) });

const getLevels = (page, side) => page.getByRole('list', { name: `${side} bids` }).getByRole('listitem');
const getLevel = (page, name) => page.getByRole('listitem', { name: `${name}, size` });
const getCurve = (page) => page.getByRole('img', { name: /^Depth curve/ });
const getReadout = (page) => page.getByRole('slider', { name: 'Selected level' });

/** Asserts the visible price and size of each row, from the top. */
const expectRows = (page, side, rows) => expect(getLevels(page, side)).toHaveText(rows, { useInnerText: true });

async function expectOutlineOn(page, name) {
  await expect(async () => {
    const { x, y } = await getLevel(page, name).boundingBox();
    expect(await page.getByTestId('selection-outline').boundingBox()).toMatchObject({ x, y });
  }).toPass();
}

async function openQuestion(page, title = /Fed decision in March\?/) {
  await page.goto('/');
  await tap(page, title);
}

async function openDepth(page, title) {
  await openQuestion(page, title);
  await tap(page, /^Depth/);
  await expect(getCurve(page).locator('canvas')).toBeVisible();
}

test.beforeEach(({ standIn }) => setBook(standIn, YES_BIDS, NO_BIDS));

test('acceptance check 4: Depth lists both sides best first, and an empty book says so', async ({ page, standIn }) => {
  await openDepth(page);
  await expectRows(page, 'Yes', ['61 100', '60 300', '58 600', '50 1,000', '1 250,000']);
  await expectRows(page, 'No', ['37 50', '30 200', '20 750']);

  await setBook(standIn, {}, {});
  await tap(page, 'Refresh');
  await expect(page.getByText('No standing interest.', { exact: true })).toBeVisible();
});

test('summarises the book: best bids, spread, near shares and the size up to the reading', async ({
  page,
  standIn,
}) => {
  await seedDossiers(page, { dossiers: [await buildDossier(standIn, id, { reading: 70 })] });
  await openDepth(page);

  for (const name of ['Best Yes bid 61', 'Spread 2', 'Best No bid 37', 'Yes 1,000, 80%. No 250, 20%.']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await expect(page.getByText('250 stands between the market and your reading of 70.')).toBeVisible();
});

test('merges sub-point prices and fractional sizes into whole levels', async ({ page, standIn }) => {
  await setBook(standIn, { 0.1: 4e10, 60.6: 0.3, 61.4: 2.4, 59.5: 0.01 }, { 38.5: 7 });
  await openDepth(page);

  await expectRows(page, 'Yes', ['61 3', '60 1', '1 40,000,000,000']);
  await expect(page.getByRole('group', { name: 'Spread <1' })).toBeVisible();
});

test('names the sides of a question that has named sides', async ({ page }) => {
  await openDepth(page, /Boston vs\. Denver/);
  await expect(page.getByText('No bidsSizeDenver')).toBeVisible();

  await getLevels(page, 'No (Denver)').first().click();
  await expect(getReadout(page)).toContainText(/No \(Denver\) \d+ or better/);
});

test.describe('selection', () => {
  test('follows a drag along the curve, and scrolls the ladder to the level', async ({ page, standIn }) => {
    await setBook(standIn, DEEP_BIDS, NO_BIDS);
    await openDepth(page);
    const { x, y } = await getCurve(page).boundingBox();
    await getCurve(page).hover({ position: { x: 170, y: 60 } });
    await page.mouse.down();
    await page.mouse.move(x + 1, y + 60, { steps: 5 });
    await page.mouse.up();

    await expect(getReadout(page)).toContainText('Yes 42 or better');
    await expect(getLevel(page, 'Yes 42')).toBeInViewport({ ratio: 0.9 });
    await expectOutlineOn(page, 'Yes 42');
  });

  test('moves along the Yes-price axis without touch', async ({ page }) => {
    await openDepth(page);
    await getReadout(page).press('ArrowLeft');
    await expect(getReadout(page)).toHaveAttribute('aria-valuetext', 'Yes 61 or better · 100 standing · average 61');
    await getReadout(page).press('ArrowRight');
    await expect(getReadout(page)).toHaveAttribute('aria-valuetext', 'No 37 or better · 50 standing · average 37');
  });

  test.describe('on a touch screen', () => {
    test.use({ hasTouch: true });

    test('follows a long press and drag along the ladder', async ({ page }) => {
      await openDepth(page);
      const { x, y, height } = await getLevel(page, 'Yes 61').boundingBox();
      const dispatchTouch = await createTouchDispatcher(page);
      const getRowCentre = (rowIndex) => ({ x: x + 80, y: y + (rowIndex + 0.5) * height });
      await dispatchTouch('touchStart', getRowCentre(0));
      await expect(getReadout(page)).toContainText('Yes 61 or better');
      for (const rowIndex of [1, 2, 3, 2]) await dispatchTouch('touchMove', getRowCentre(rowIndex));
      await dispatchTouch('touchEnd');

      await expect(getReadout(page)).toHaveText('Yes 58 or better 1,000 standing · average 59', { useInnerText: true });
      await expectOutlineOn(page, 'Yes 58');
    });

    test('is not started by a vertical swipe, which scrolls', async ({ page, standIn }) => {
      await setBook(standIn, DEEP_BIDS, NO_BIDS);
      await page.clock.install();
      await openDepth(page);
      // With timers paused, a slow machine cannot turn the swipe into a long press.
      await page.clock.pauseAt(Date.now() + 10 * MINUTE);
      const dispatchTouch = await createTouchDispatcher(page);
      await dispatchTouch('touchStart', { x: 100, y: 680 });
      for (const y of [640, 560, 480, 400]) await dispatchTouch('touchMove', { x: 100, y });
      await dispatchTouch('touchEnd');
      await page.clock.runFor(SECOND);

      await expect(getLevel(page, 'Yes 61')).not.toBeInViewport();
      await expect(getReadout(page)).toHaveAttribute('aria-valuetext', 'None');
    });
  });
});

test.describe('a refresh', () => {
  test('keeps the scroll offset and the selected price', async ({ page, standIn }) => {
    await setBook(standIn, DEEP_BIDS, NO_BIDS);
    await openDepth(page);
    await getLevel(page, 'Yes 58').click();
    await expectOutlineOn(page, 'Yes 58');
    await getLevel(page, 'Yes 20').scrollIntoViewIfNeeded();
    const firstRowBox = await getLevels(page, 'Yes').first().boundingBox();

    await setBook(standIn, { ...DEEP_BIDS, 62: 600 }, NO_BIDS);
    await tap(page, 'Refresh');

    await expect(getReadout(page)).toHaveText('Yes 58 or better 1,000 standing · average 61', { useInnerText: true });
    await expectOutlineOn(page, 'Yes 58');
    expect(await getLevels(page, 'Yes').first().boundingBox()).toEqual(firstRowBox);
  });

  test('moves the selection to the next better level if the selected one has gone', async ({ page, standIn }) => {
    await openDepth(page);
    await getLevel(page, 'No 30').click();
    await setBook(standIn, YES_BIDS, { 37: 50, 20: 750 });
    await tap(page, 'Refresh');

    await expect(getReadout(page)).toContainText('No 37 or better');
    await expectOutlineOn(page, 'No 37');
  });

  test('tints only the level that changed', async ({ page, standIn }) => {
    await openDepth(page);
    await setBook(standIn, YES_BIDS, { ...NO_BIDS, 30: 999 });
    await tap(page, 'Refresh');

    const tint = page.getByTestId('changed-level');
    await expect(tint).toHaveCount(1);
    const { x, y } = await getLevel(page, 'No 30').boundingBox();
    expect(await tint.boundingBox()).toMatchObject({ x, y });
  });

  test('that finds the question closed says so', async ({ page, standIn }) => {
    await page.clock.install();
    await openDepth(page);
    await standIn.command({ type: 'close', id });
    await page.clock.fastForward(30 * SECOND);

    await expect(page.getByText('This question has closed')).toBeVisible();
  });
});

test.describe('auto-refresh', () => {
  /** Counted synchronously in the page, so the count is final as soon as the clock has advanced. */
  const getRequestCount = (page) => page.evaluate('depthRequestCount');

  /** Runs `trigger`, then waits with the clock still paused until the book that it requested is on the screen. */
  async function expectRefresh({ page, standIn }, size, trigger) {
    await setBook(standIn, { 61: size }, {});
    await trigger();
    await expect(async () => {
      // React Query delivers a result from a zero-delay timer.
      await page.clock.runFor(1);
      expect(await getLevels(page, 'Yes').allTextContents()).toEqual([`61${size}`]);
    }).toPass();
  }

  test.beforeEach(async ({ page, standIn }) => {
    await page.clock.install();
    await openDepth(page);
    await expectRefresh({ page, standIn }, 1, () => page.clock.pauseAt(Date.now() + 10 * MINUTE));
    await page.evaluate(() => {
      const { fetch } = globalThis;
      globalThis.depthRequestCount = 0;
      globalThis.fetch = (input, init) => {
        if (String(input.url ?? input).endsWith('/depth')) globalThis.depthRequestCount++;
        return fetch(input, init);
      };
    });
  });

  test('runs every 30 seconds until the screen is left', async ({ page, standIn }) => {
    await page.clock.fastForward(29 * SECOND);
    expect(await getRequestCount(page)).toBe(0);
    await expectRefresh({ page, standIn }, 2, () => page.clock.fastForward(SECOND));
    await expectRefresh({ page, standIn }, 3, () => page.clock.fastForward(30 * SECOND));

    await tap(page, 'Back');
    await expect(getCurve(page)).toBeHidden();
    await page.clock.fastForward(5 * MINUTE);
    expect(await getRequestCount(page)).toBe(2);
  });

  test('stops while the app is in the background, and catches up on return', async ({ page, standIn }) => {
    await setAppVisibility(page, 'hidden');
    await page.clock.fastForward(5 * MINUTE);
    expect(await getRequestCount(page)).toBe(0);

    await expectRefresh({ page, standIn }, 2, () => setAppVisibility(page, 'visible'));
  });
});

test('a one-sided book names its empty side and has no spread', async ({ page, standIn }) => {
  await setBook(standIn, {}, NO_BIDS);
  await openDepth(page);

  await expect(page.getByText('Nothing stands on Yes.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Spread –' })).toBeVisible();
});

test('offline, keeps the last book under a banner', async ({ page, context }) => {
  await openDepth(page);
  await context.setOffline(true);

  await expect(page.getByRole('status').getByText(/^Offline · Last updated/)).toBeVisible();
  await expect(getLevels(page, 'Yes')).toHaveCount(5);
});

test('a failed first load says so, and can be retried', async ({ page, standIn }) => {
  await openQuestion(page);
  await standIn.command({ type: 'fault', at: 'server', fault: '5xx' });
  await tap(page, /^Depth/);
  await expect(page.getByText('Market data could not be loaded').filter({ visible: true })).toBeVisible();

  await standIn.command({ type: 'clearFault' });
  await tap(page, 'Refresh');
  await expect(getLevels(page, 'Yes')).toHaveCount(5);
});
