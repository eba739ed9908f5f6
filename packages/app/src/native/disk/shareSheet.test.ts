import { readFileSync } from 'node:fs';

import { expect, it, vi } from 'vitest';

import { createFakeDisk } from '../../../../../test/native/fakes/fileSystem';
import { clearScratch } from '../../dossiers/storage/scratch';
import { createFiles } from './files';
import { createShareSheet } from './shareSheet';

const file = { folder: 'scratch', name: 'record.csv' };

async function shareFile(os) {
  const disk = createFakeDisk(os);
  const files = createFiles(disk);
  const open = vi.fn();
  await files.appendText(file, 'a,b');
  await createShareSheet({ open }, disk).share(file, 'text/csv');
  return { disk, files, options: open.mock.lastCall[0] };
}

it.each(['ios', 'android'])('shares the file under its own name on %s, and allows a cancel', async (os) => {
  const { options } = await shareFile(os);
  expect(options).toEqual({ url: expect.stringMatching(/\/record\.csv$/), type: 'text/csv', failOnCancel: false });
  expect(readFileSync(new URL(options.url), 'utf8')).toBe('a,b');
});

it('keeps the file readable for an Android app after the caller has removed it', async () => {
  const { files, options } = await shareFile('android');
  await files.remove(file);
  expect(readFileSync(new URL(options.url), 'utf8')).toBe('a,b');
});

it('leaves nothing on Android after the next launch', async () => {
  const { disk, files } = await shareFile('android');
  await clearScratch(files);
  expect(disk.listFilePaths()).toEqual([]);
});
