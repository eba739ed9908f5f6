import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { describe, expect, it, vi } from 'vitest';

import { createFakeDisk } from '../../../../../test/native/fakes/fileSystem';
import { DiskFull } from '../../ports/storage';
import { createFilePicker } from './filePicker';

const CANCELLATION = { code: 'OPERATION_CANCELED' };

function setUpPicker(content = '{}') {
  const disk = createFakeDisk('android');
  const library = {
    pick: vi.fn(async () => [{ uri: 'content://documents/1', name: 'My record.json', size: content.length }]),
    keepLocalCopy: vi.fn(async ({ files: [{ fileName }] }) => {
      if (!content) return [{ status: 'error', copyError: 'No data was copied to the destination file' }];
      const path = join(mkdtempSync(`${disk.fs.CachesDirectoryPath}/`), fileName);
      writeFileSync(path, content);
      return [{ status: 'success', localUri: pathToFileURL(path).href }];
    }),
    saveDocuments: vi.fn(async () => [{ error: null }]),
  };
  return { disk, library, picker: createFilePicker(library, disk) };
}

describe('pick', () => {
  it('copies the document into scratch', async () => {
    const { disk, picker } = setUpPicker();
    const picked = await picker.pick();
    expect(picked).toMatchObject({ file: { folder: 'scratch' }, originalName: 'My record.json', size: 2 });
    expect(readFileSync(disk.pathOf(picked.file), 'utf8')).toBe('{}');
  });

  it('removes the directory that the library creates', async () => {
    const { disk, picker } = setUpPicker();
    await picker.pick();
    expect(readdirSync(disk.fs.CachesDirectoryPath)).toEqual(['scratch']);
  });

  it('measures a document whose provider reports no metadata', async () => {
    const { library, picker } = setUpPicker();
    library.pick.mockResolvedValue([{ uri: 'content://documents/1', name: null, size: null }]);
    expect(await picker.pick()).toMatchObject({ originalName: '', size: 2 });
  });

  it('returns an empty document, which the library cannot copy', async () => {
    expect(await setUpPicker('').picker.pick()).toMatchObject({ size: 0 });
  });

  it('rejects when the library resolves with an error status', async () => {
    const { library, picker } = setUpPicker();
    library.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'write failed: ENOSPC' }]);
    await expect(picker.pick()).rejects.toThrow(DiskFull);
  });

  it('reports a cancel', async () => {
    const { library, picker } = setUpPicker();
    library.pick.mockRejectedValue(CANCELLATION);
    expect(await picker.pick()).toBe('cancelled');
  });
});

describe('save', () => {
  const file = { folder: 'scratch', name: 'backup.zip' };

  it('saves a copy under the name of the file', async () => {
    const { disk, library, picker } = setUpPicker();
    expect(await picker.save(file, 'application/zip')).toBe('saved');
    expect(library.saveDocuments).toHaveBeenCalledWith({
      sourceUris: [pathToFileURL(disk.pathOf(file)).href],
      mimeType: 'application/zip',
      fileName: 'backup.zip',
      copy: true,
    });
  });

  it('rejects when the library resolves with an error', async () => {
    const { library, picker } = setUpPicker();
    library.saveDocuments.mockResolvedValue([{ error: 'No output stream found for destination file' }]);
    await expect(picker.save(file, 'application/zip')).rejects.toThrow('No output stream');
  });

  it('reports a cancel', async () => {
    const { library, picker } = setUpPicker();
    library.saveDocuments.mockRejectedValue(CANCELLATION);
    expect(await picker.save(file, 'application/zip')).toBe('cancelled');
  });
});
