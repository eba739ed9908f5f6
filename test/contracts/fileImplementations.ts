import './browserGlobals';

import { readFile, writeFile } from 'node:fs/promises';

import * as browser from '../../dev/browser/ports/files';
import { memoryFiles, pathOf } from '../../dev/record/memoryPorts';
import { createZipArchive } from '../../dev/record/zipArchive';
import { createArchive } from '../../packages/app/src/native/disk/archive';
import { createFiles } from '../../packages/app/src/native/disk/files';
import { createFakeDisk } from '../native/fakes/fileSystem';
import { createFakeZipLibrary } from '../native/fakes/zipLibrary';

function openPhone(os) {
  const disk = createFakeDisk(os);
  return {
    files: createFiles(disk),
    archive: createArchive(createFakeZipLibrary(os), disk),
    readBytes: (file) => readFile(disk.pathOf(file)),
    writeBytes: (file, bytes) => disk.writeTo(file, (path) => writeFile(path, bytes)),
  };
}

async function openBrowser() {
  for (const folder of ['clippings', 'scratch']) {
    for (const { name } of await browser.files.list(folder)) await browser.files.remove({ folder, name });
  }
  return { ...browser, archive: createZipArchive(browser) };
}

function openMemory() {
  const disk = new Map();
  const byteStore = {
    readBytes: async (file) => Uint8Array.from(disk.get(pathOf(file))),
    writeBytes: async (file, bytes) => void disk.set(pathOf(file), Buffer.from(bytes)),
  };
  return { ...byteStore, files: memoryFiles(disk), archive: createZipArchive(byteStore) };
}

/** Each opens an empty device: its `files` and `archive` ports, and direct access to a file's bytes. */
export const fileImplementations = [
  ['iOS', () => openPhone('ios')],
  ['Android', () => openPhone('android')],
  ['browser', openBrowser],
  ['memory', openMemory],
];

export const toScratchFile = (name) => ({ folder: 'scratch', name });
