import { readFile } from 'node:fs/promises';

import { tap } from './steps';

export async function openSettings(page) {
  await page.goto('/');
  await tap(page, 'Settings');
}

/** Taps the button and returns the file that the browser's stand-in for the share sheet or file picker receives. */
export async function captureFile(page, buttonName, within = page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(within, buttonName)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function pickFileToRestore(page, { name, bytes }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /^Restore/)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: bytes });
}

/** Returns the SHA-256 of every file in the `clippings` or `scratch` directory, by name. */
export const readFileHashes = (page, directory) =>
  page.evaluate(async (databaseName) => {
    const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open(databaseName));
    const store = database.transaction('files').objectStore('files');
    const [names, blobs] = await Promise.all([getResult(store.getAllKeys()), getResult(store.getAll())]);
    database.close();
    const hashes = {};
    for (const [index, name] of names.entries()) {
      hashes[name] = new Uint8Array(await crypto.subtle.digest('SHA-256', await blobs[index].arrayBuffer())).join();
    }
    return hashes;
  }, directory);
