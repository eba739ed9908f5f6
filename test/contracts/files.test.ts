import { readFile } from 'node:fs/promises';

import { beforeEach, describe, expect, it } from 'vitest';

import { fileImplementations, toScratchFile } from './fileImplementations';

const file = toScratchFile('a note.txt');
const clipping = { folder: 'clippings', name: 'photo.jpg' };

const readUri = async (uri) => (uri.startsWith('file:') ? readFile(new URL(uri), 'utf8') : (await fetch(uri)).text());

describe.each(fileImplementations)('Files: %s', (_name, openDevice) => {
  let files, writeBytes;
  beforeEach(async () => {
    ({ files, writeBytes } = await openDevice());
  });

  it('lists nothing before the first write', async () => {
    expect(await files.list('clippings')).toEqual([]);
  });

  it('lists the files of one folder, with sizes in bytes', async () => {
    await files.appendText(file, 'é');
    await files.appendText(clipping, 'pixels');
    expect(await files.list('scratch')).toEqual([{ name: 'a note.txt', size: 2 }]);
  });

  it('appends in order', async () => {
    await files.appendText(file, 'first\r\n');
    await files.appendText(file, 'second');
    expect(await files.readText(file)).toBe('first\r\nsecond');
  });

  it('reads an empty file', async () => {
    await files.appendText(file, '');
    expect(await files.readText(file)).toBe('');
  });

  it('keeps a byte-order mark', async () => {
    await writeBytes(file, Uint8Array.of(0xef, 0xbb, 0xbf, 0x61));
    expect(await files.readText(file)).toBe('\uFEFFa');
  });

  it('reads megabytes of text in which no four-byte character is aligned', async () => {
    const text = `a${'🎯'.repeat(500_000)}`;
    await files.appendText(file, text);
    expect((await files.readText(file)) === text).toBe(true);
  });

  it('writes a lone surrogate as the replacement character', async () => {
    await files.appendText(file, 'a\uD83C');
    expect(await files.readText(file)).toBe('a\uFFFD');
  });

  it.each([
    ['Latin-1', [0x63, 0xe9, 0x61]],
    ['a truncated last character', [0x61, 0xf0, 0x9f]],
  ])('rejects %s with a TypeError', async (_description, bytes) => {
    await writeBytes(file, Uint8Array.from(bytes));
    await expect(files.readText(file)).rejects.toThrow(TypeError);
  });

  it('rejects reading a missing file', async () => {
    await expect(files.readText(file)).rejects.toThrow();
  });

  it('moves a file into a folder that has not been used', async () => {
    await files.appendText(file, 'pixels');
    await files.move(file, clipping);
    expect(await files.readText(clipping)).toBe('pixels');
    expect(await files.list('scratch')).toEqual([]);
  });

  it('rejects moving a missing file, and creates nothing', async () => {
    await expect(files.move(file, clipping)).rejects.toThrow();
    expect(await files.list('clippings')).toEqual([]);
  });

  it('removes a file', async () => {
    await files.appendText(file, 'text');
    await files.remove(file);
    expect(await files.list('scratch')).toEqual([]);
  });

  it('accepts removing a missing file', async () => {
    await expect(files.remove(file)).resolves.toBeUndefined();
  });

  it('returns an image URI that loads the file', async () => {
    await files.appendText(clipping, 'pixels');
    expect(await readUri(await files.imageUri(clipping))).toBe('pixels');
  });

  it('reports free space in bytes', async () => {
    expect(await files.freeBytes()).toBeGreaterThan(1e9);
  });
});
