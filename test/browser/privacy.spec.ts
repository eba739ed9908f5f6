import { QUESTIONS } from '../../dev/market/samples';
import { FED, writeDossier } from './support/editor';
import { expect, test } from './support/fixtures';
import { openTab, tap } from './support/steps';

const MARKER = 'zqxmarker';

test('no request contains dossier text, and none goes to another origin', async ({ page, standIn, baseURL }) => {
  const requests = [];
  page.context().on('request', (request) => requests.push(request));
  const webSocketUrls = [];
  page.on('websocket', (socket) => webSocketUrls.push(socket.url()));

  await page.goto('/');
  await tap(page, FED);
  await writeDossier(page, {
    thesis: `The thesis is ${MARKER}.`,
    counterpoint: `The counterpoint is ${MARKER}.`,
    citations: [{ title: MARKER, url: `${baseURL}${MARKER}`, note: MARKER }],
    tags: [MARKER],
    clippings: 1,
  });
  await standIn.command({ type: 'settle', id: QUESTIONS.fedCut, result: 'yes' });
  await page.reload();
  await openTab(page, 'Dossiers');
  await tap(page, 'See how');
  await page.getByLabel('Search your dossiers').fill(MARKER);
  await tap(page, FED);
  await expect(page.getByText(`The counterpoint is ${MARKER}.`)).toBeVisible();

  const origins = new Set(requests.map((request) => new URL(request.url()).origin));
  const serializedRequests = requests.map((request) =>
    JSON.stringify([request.url(), request.headers(), request.postData()]),
  );
  expect(serializedRequests).toContainEqual(expect.stringContaining('/api/questions?ids='));
  expect(serializedRequests.filter((request) => request.includes(MARKER))).toEqual([]);
  expect([...origins]).toEqual([new URL(baseURL).origin]);
  expect(webSocketUrls).toEqual([]);
});
