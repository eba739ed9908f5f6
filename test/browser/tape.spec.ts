import { DAY, toInstant } from '@foreword/domain/time';
import { QUESTIONS } from '../../dev/market/samples';
import { expect, test } from './support/fixtures';
import { selectOption, transformAnswers } from './support/market';
import { setPanelSwitch } from './support/panel';
import { openQuestion } from './support/question';
import { returnToForeground, tap } from './support/steps';

const id = QUESTIONS.fedCut;
const EMPTY_MESSAGE = 'Nothing has crossed today.';

const getRows = (page, side = '') => page.getByRole('group', { name: new RegExp(`, ${side}.* at \\d+, count `) });

async function openTape(page, title) {
  await openQuestion(page, title);
  await tap(page, /^Tape/);
}

/** Replaces the tape with batches of trades, oldest first. */
async function setTrades(standIn, ...batches) {
  await standIn.command({ type: 'clearTrades', id });
  for (const batch of batches) await standIn.command({ type: 'addTrades', id, ...batch });
}

async function scrollList(page, deltaY) {
  await expect(getRows(page).first()).toBeAttached();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, deltaY);
}

const scrollToEnd = (page) =>
  expect(async () => {
    await scrollList(page, 100_000);
    expect(await page.getByText(/ trades since midnight$/).count()).toBe(1);
  }).toPass({ intervals: [50] });

test('acceptance check 5: the No filter shows only No-side trades', async ({ page, standIn }) => {
  await setTrades(standIn, { count: 10 });
  await openTape(page);
  await expect(getRows(page, 'Yes')).toHaveCount(5);

  await selectOption(page, 'No');

  await expect(getRows(page)).toHaveCount(5);
  await expect(getRows(page, 'No')).toHaveCount(5);
});

test("a row shows the time, the side, that side's price and the count", async ({ page, standIn }) => {
  await setTrades(standIn, { count: 1, side: 'no' });
  await openTape(page);

  await expect(getRows(page)).toHaveText(/^\d\d:\d\d:\d\d\s+No\s+38\s+[\d,]+$/, { useInnerText: true });
});

test('named sides stand beside Yes and No', async ({ page, standIn }) => {
  await standIn.command({ type: 'addTrades', id: QUESTIONS.teams, count: 2 });
  await openTape(page, /Boston vs\. Denver/);
  await selectOption(page, 'No (Denver)');

  await expect(getRows(page).first()).toContainText('No (Denver)');
});

test('an empty tape says that nothing has crossed', async ({ page, standIn }) => {
  await setTrades(standIn);
  await openTape(page);

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test.describe('in Kolkata', () => {
  test.use({ timezoneId: 'Asia/Kolkata' });

  test("the tape starts at the reader's midnight", async ({ page }) => {
    const request = page.waitForRequest(/\/trades\?/, { timeout: 0 });
    await openTape(page);

    expect(new URL((await request).url()).searchParams.get('since')).toMatch(/T18:30:00\.000Z$/);
  });
});

test('a response that spans midnight shows only the trades since then', async ({ page, standIn }) => {
  await setTrades(standIn, { count: 4 });
  await transformAnswers(page, '**/trades*', ({ items, ...rest }) => {
    const yesterdayTrade = { ...items[0], id: 'yesterday', createdAt: toInstant(Date.now() - 1.5 * DAY) };
    return { ...rest, items: [...items, yesterdayTrade], nextCursor: 'older' };
  });
  await openTape(page);

  await expect(page.getByText('4 trades since midnight')).toBeVisible();
});

test('paging has no repeats or gaps while new trades arrive', async ({ page, standIn }) => {
  await setTrades(standIn, { count: 250 });
  await openTape(page);
  await expect(getRows(page).first()).toBeVisible();
  await standIn.command({ type: 'addTrades', id, count: 37 });

  await scrollToEnd(page);

  await expect(page.getByText('250 trades since midnight')).toBeAttached();
});

test('a tape that was scrolled a long way reopens on the newest trades', async ({ page, standIn }) => {
  await setTrades(standIn, { count: 550, side: 'yes' });
  await openTape(page);
  await scrollToEnd(page);
  await tap(page, 'Back');
  await standIn.command({ type: 'addTrades', id, count: 1, side: 'no' });

  await tap(page, /^Tape/);

  await expect(getRows(page, 'No')).toBeInViewport();
});

test('a refresh at the top shows the new trades', async ({ page, standIn }) => {
  await setTrades(standIn, { count: 60, side: 'yes' });
  await openTape(page);
  await expect(getRows(page).first()).toBeVisible();
  await standIn.command({ type: 'addTrades', id, count: 1, side: 'no' });
  await tap(page, 'Refresh');

  await expect(getRows(page, 'No')).toBeInViewport({ ratio: 1 });
});

test('a refresh further down leaves the visible rows where they are', async ({ page, standIn }) => {
  await setTrades(standIn, { count: 30, side: 'yes' }, { count: 1, side: 'no' }, { count: 30, side: 'yes' });
  await openTape(page);
  await scrollList(page, 900);
  await getRows(page, 'No').hover();
  const { y } = await getRows(page, 'No').boundingBox();

  await standIn.command({ type: 'addTrades', id, count: 5, side: 'yes' });
  await returnToForeground(page);

  await expect(page.getByText('66 trades since midnight')).toBeAttached();
  await expect.poll(async () => (await getRows(page, 'No').boundingBox()).y).toBe(y);
});

test('a filter keeps looking past pages with no match', async ({ page, standIn }) => {
  await setTrades(standIn, { count: 3, side: 'no' }, { count: 1200, side: 'yes' });
  await openTape(page);
  await selectOption(page, 'No');

  await expect(getRows(page, 'No')).toHaveCount(3);
});

test('a filter asks before it looks past its bound', async ({ page, standIn }) => {
  await setTrades(standIn, { count: 3, side: 'no' }, { count: 2400, side: 'yes' });
  await openTape(page);
  await selectOption(page, 'No');
  await expect(page.getByRole('button', { name: 'Keep looking' })).toBeVisible();
  await expect(page.getByText(EMPTY_MESSAGE)).toBeHidden();

  await tap(page, 'Keep looking');

  await expect(getRows(page, 'No')).toHaveCount(3);
});

test('a tape that fails to load can be retried', async ({ page, standIn }) => {
  await setTrades(standIn, { count: 4 });
  await page.route('**/trades*', (route) => route.fulfill({ status: 400 }));
  await openTape(page);
  await expect(page.getByText('Market data could not be loaded')).toBeVisible();

  await page.unroute('**/trades*');
  await tap(page, 'Try again');

  await expect(getRows(page)).toHaveCount(4);
});

test('offline, a tape cached on an earlier day is headed with its date', async ({ page, standIn }) => {
  await setTrades(standIn, { count: 4 });
  await openTape(page);
  await expect(getRows(page)).toHaveCount(4);

  await page.clock.setFixedTime(Date.now() + 2 * DAY);
  await setPanelSwitch(page, 'Go offline', true);

  await expect(page.getByRole('heading', { name: /^\w+day \d+ \w+/ })).toBeVisible();
  await expect(getRows(page)).toHaveCount(4);
});
