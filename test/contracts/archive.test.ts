import { mapValues } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { fileImplementations, toScratchFile } from './fileImplementations';

const [zipFile, firstFile, secondFile] = ['backup.zip', 'first.json', 'second.jpg'].map(toScratchFile);
const destination = { folder: 'clippings', name: 'restored.jpg' };

/** Uncompressed, so that a test can find an entry's text among the bytes. */
const createZip = (texts) =>
  Buffer.from(
    zipSync(
      mapValues(texts, (text) => strToU8(text)),
      { level: 0 },
    ),
  );
const parseZip = (bytes) => mapValues(unzipSync(bytes), (content) => strFromU8(content));

describe.each(fileImplementations)('Archive: %s', (_name, openDevice) => {
  let archive, files, readBytes, writeBytes, onProgress;
  const getDistinctProgress = () => [...new Set(onProgress.mock.calls.flat())];

  beforeEach(async () => {
    ({ archive, files, readBytes, writeBytes } = await openDevice());
    onProgress = vi.fn();
  });

  describe('pack', () => {
    beforeEach(async () => {
      await files.appendText(firstFile, 'one');
      await files.appendText(destination, 'two');
    });

    it('writes a standard zip with the files of both folders at its top level', async () => {
      await archive.pack([firstFile, destination], zipFile, onProgress);
      expect(parseZip(await readBytes(zipFile))).toEqual({ 'first.json': 'one', 'restored.jpg': 'two' });
    });

    it('replaces an existing archive', async () => {
      await writeBytes(zipFile, createZip({ 'stale.txt': 'old' }));
      await archive.pack([firstFile], zipFile, onProgress);
      expect(parseZip(await readBytes(zipFile))).toEqual({ 'first.json': 'one' });
    });

    it('reports progress after each file', async () => {
      await archive.pack([firstFile, destination], zipFile, onProgress);
      expect(getDistinctProgress()).toEqual([0.5, 1]);
    });

    it('rejects a missing file', async () => {
      await expect(archive.pack([firstFile, secondFile], zipFile, onProgress)).rejects.toThrow();
    });
  });

  describe('list', () => {
    it('returns paths and unpacked sizes, without directories', async () => {
      await writeBytes(zipFile, zipSync({ backup: { 'a.json': strToU8('x'.repeat(500)) } }));
      expect(await archive.list(zipFile)).toEqual([{ path: 'backup/a.json', size: 500 }]);
    });

    it.each([
      ['text', strToU8('This is long enough to be a zip, but it is not one.')],
      ['a truncated zip', createZip({ a: 'one' }).subarray(0, -30)],
    ])('rejects %s', async (_description, bytes) => {
      await writeBytes(zipFile, bytes);
      await expect(archive.list(zipFile)).rejects.toThrow();
    });
  });

  describe('unpack', () => {
    it('writes only the requested entry, at the given destination', async () => {
      await writeBytes(zipFile, createZip({ 'backup/a.jpg': 'one', 'backup/b.jpg': 'two' }));
      await archive.unpack(zipFile, [{ path: 'backup/a.jpg', to: destination }], onProgress);
      expect(await files.readText(destination)).toBe('one');
      expect(await files.list('scratch')).toMatchObject([{ name: 'backup.zip' }]);
    });

    it('accepts an empty selection', async () => {
      await writeBytes(zipFile, createZip({ a: 'one' }));
      await expect(archive.unpack(zipFile, [], onProgress)).resolves.toBeUndefined();
    });

    it('reports progress after each entry', async () => {
      await writeBytes(zipFile, createZip({ a: 'one', b: 'two' }));
      await archive.unpack(
        zipFile,
        [
          { path: 'a', to: firstFile },
          { path: 'b', to: secondFile },
        ],
        onProgress,
      );
      expect(getDistinctProgress()).toEqual([0.5, 1]);
    });

    it('rejects a missing entry', async () => {
      await writeBytes(zipFile, createZip({ a: 'one' }));
      await expect(archive.unpack(zipFile, [{ path: 'b', to: destination }], onProgress)).rejects.toThrow();
    });

    it('rejects an entry that fails its checksum, and does not write it', async () => {
      const bytes = createZip({ a: 'original' });
      bytes.write('modified', bytes.indexOf('original'));
      await writeBytes(zipFile, bytes);
      await expect(archive.unpack(zipFile, [{ path: 'a', to: destination }], onProgress)).rejects.toThrow();
      expect(await files.list('clippings')).toEqual([]);
    });
  });
});
