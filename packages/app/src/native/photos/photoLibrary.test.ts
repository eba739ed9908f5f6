import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, it, onTestFinished, vi } from 'vitest';

import { createFakeDisk } from '../../../../../test/native/fakes/fileSystem';
import { createPhotoLibrary } from './photoLibrary';

const pickPhoto = (response, disk = createFakeDisk('android')) => createPhotoLibrary(async () => response, disk).pick();

it('reports a cancel', async () => {
  expect(await pickPhoto({ didCancel: true })).toBe('cancelled');
});

it('reports a denied permission', async () => {
  expect(await pickPhoto({ errorCode: 'permission' })).toBe('denied');
});

it('rejects with the message of any other error', async () => {
  await expect(pickPhoto({ errorCode: 'others', errorMessage: 'Unsupported file type' })).rejects.toThrow(
    'Unsupported',
  );
});

it('removes the second copy that the library makes on Android, and nothing else', async () => {
  const disk = createFakeDisk('android');
  const names = ['other.jpg', 'rn_image_picker_lib_temp_1.jpg', 'rn_image_picker_lib_temp_2.jpg'];
  const [unrelatedPath, returnedPath, duplicatePath] = names.map((name) => join(disk.fs.CachesDirectoryPath, name));
  for (const path of [unrelatedPath, returnedPath, duplicatePath]) writeFileSync(path, 'pixels');
  const uri = pathToFileURL(returnedPath).href;

  expect(await pickPhoto({ assets: [{ uri }] }, disk)).toEqual({ uri });
  expect(disk.listFilePaths()).toEqual([unrelatedPath, returnedPath]);
});

it('resolves on iOS only after the picker has had time to close', async () => {
  vi.useFakeTimers();
  onTestFinished(vi.useRealTimers);
  const onPicked = vi.fn();
  pickPhoto({ assets: [{ uri: 'file:///photo.jpg' }] }, createFakeDisk('ios')).then(onPicked);

  await vi.advanceTimersByTimeAsync(500);
  expect(onPicked).not.toHaveBeenCalled();
  await vi.runAllTimersAsync();
  expect(onPicked).toHaveBeenCalledWith({ uri: 'file:///photo.jpg' });
});
