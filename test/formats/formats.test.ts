// Every release must open every file in samples/. Add a sample for each new version, and never edit an old one.
// expected.json is the samples' content in the current in-memory model, and changes when that model does.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { sortBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { launchMemoryDevice } from '../../dev/record/memoryDevice';
import { pathOf } from '../../dev/record/memoryPorts';
import { filesOfClipping } from '../../packages/app/src/dossiers/storage/clippingFiles';
import { FORMAT } from '../../packages/app/src/dossiers/storage/rows';
import { EXPORT_VERSION } from '../../packages/app/src/features/record/exportFormat';
import expected from './expected.json';

const SAMPLE_HASHES = {
  'storage-v1.json': '5c4c658205e2b634a4314096e10693d08cd254f15a447fa00eb506fefd37083e',
  'export-v1.json': 'f4c239e6b9e7cbd178e7c2740e397179c9c399fccf5132414105f6f3706ed51b',
  'backup-v1.zip': '73f91f4573b00a32354255b81e9bf311a15bcc0dbefa8d6c9c51a04efc571bef',
};

const EXPECTED_PHOTO_HASHES = [
  '8a00f33860189d735e2b016021681be28a1c183a303bcda52ce93103e1a1926f',
  'd0c153dbd49207777271e544611048a89e68effeb62a136cb56f6f718e47a1e7',
];

const computeHash = (bytes) => createHash('sha256').update(bytes).digest('hex');
const readSample = (name) => readFileSync(new URL(`samples/${name}`, import.meta.url));

function launchOnSample(name) {
  const { rows, files } = JSON.parse(readSample(name));
  const disk = Object.entries(files).map(([path, base64]) => [path, Buffer.from(base64, 'base64')]);
  return launchMemoryDevice({ rows: new Map(Object.entries(rows)), disk: new Map(disk) });
}

async function restoreSample(name) {
  const device = await launchMemoryDevice();
  await device.restore({ name, bytes: readSample(name) });
  return device;
}

function readRecord({ store, disk }) {
  const dossiers = sortBy(store.$all.get(), ['createdAt']);
  const photoFiles = dossiers
    .flatMap(({ clippings }) => clippings)
    .flatMap(({ id }) => Object.values(filesOfClipping(id)));
  const photoHashes = photoFiles.map((file) => computeHash(disk.get(pathOf(file))));
  return { dossiers, tags: store.$tags.get(), photoHashes };
}

const expectedRecord = { dossiers: expected.dossiers, tags: expected.tags, photoHashes: EXPECTED_PHOTO_HASHES };

it.each(Object.entries(SAMPLE_HASHES))('%s has not been edited', (name, expectedHash) => {
  expect(computeHash(readSample(name))).toBe(expectedHash);
});

it('the current version of each format has a sample', () => {
  const currentSamples = [`storage-v${FORMAT}.json`, `export-v${EXPORT_VERSION}.json`, `backup-v${EXPORT_VERSION}.zip`];
  expect(Object.keys(SAMPLE_HASHES)).toEqual(expect.arrayContaining(currentSamples));
});

it('the export has the shape of its version’s sample', async () => {
  const device = await launchOnSample(`storage-v${FORMAT}.json`);
  const { bytes } = await device.exportAs('json');
  expect(JSON.parse(bytes)).toEqual(JSON.parse(readSample(`export-v${EXPORT_VERSION}.json`)));
});

describe('storage version 1', () => {
  it('opens with its dossiers, tags and photos', async () => {
    expect(readRecord(await launchOnSample('storage-v1.json'))).toEqual(expectedRecord);
  });

  it('opens with its draft and without the removed one', async () => {
    const { store } = await launchOnSample('storage-v1.json');
    expect([store.$drafts.get(), store.countSetAside()]).toEqual([expected.drafts, 0]);
  });

  it('opens with its preferences', async () => {
    const { services } = await launchOnSample('storage-v1.json');
    expect(services.preferences.$values.get()).toMatchObject(expected.preferences);
  });
});

it('export version 1 restores everything but clippings', async () => {
  const dossiers = expected.dossiers.map((dossier) => ({ ...dossier, clippings: [] }));
  expect(readRecord(await restoreSample('export-v1.json'))).toEqual({ ...expectedRecord, dossiers, photoHashes: [] });
});

it('backup version 1 restores everything', async () => {
  expect(readRecord(await restoreSample('backup-v1.zip'))).toEqual(expectedRecord);
});
