import { omit } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';

import { aDossier } from '../../dev/record/builders';
import { launchMemoryDevice } from '../../dev/record/memoryDevice';
import { MAX_DOSSIER_COUNT, MAX_JSON_BYTES } from '../../packages/app/src/features/record/limits';
import {
  chooseFileForAll,
  createClipping,
  createSampleRecord,
  editJson,
  editText,
  editZip,
  launchWith,
  readStoredState,
  withPrefix,
} from './recordFixtures';

const original = await launchWith(createSampleRecord());
const [backup, json, csv] = [await original.backUp(), await original.exportAs('json'), await original.exportAs('csv')];

const truncateFile = (file, byteCount) => ({ ...file, bytes: file.bytes.subarray(0, byteCount) });
const editFirstDossier = (changes) => editJson(json, ({ dossiers }) => Object.assign(dossiers[0], changes));

async function restoreOnNewDevice(file) {
  const device = await launchMemoryDevice();
  await device.restore(file);
  return readStoredState(device);
}

/** Returns why `file` was rejected by a device that has a dossier of its own, after checking that nothing changed. */
async function getRejection(file, prepareServices = () => {}) {
  const device = await launchWith({ dossiers: [aDossier({ reading: 5, clippings: [createClipping()] })] });
  const expected = { rows: new Map(device.rows), disk: new Map(device.disk) };
  prepareServices(device.services);
  const error = await device.restore(file, chooseFileForAll).catch((error) => error);
  expect({ rows: device.rows, disk: device.disk }).toEqual(expected);
  return error.problem;
}

describe('a JSON export restores as the original does when it', () => {
  const reverseKeys = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  it.each([
    ['is indented', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
    ['has its keys reordered', (text) => JSON.stringify(JSON.parse(text), reverseKeys)],
    ['has a byte-order mark', (text) => `\uFEFF${text}`],
    ['has Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['has escaped characters', (text) => text.replaceAll('é', '\\u00e9').replaceAll('/', '\\/')],
    ['has timestamps without milliseconds', (text) => text.replaceAll('.000Z', 'Z')],
    ['has timestamps in another zone', (text) => text.replaceAll('T12:00:00.000Z', 'T13:00:00+01:00')],
    ['has timestamps as a database prints them', (text) => text.replaceAll('T12:00:00.000Z', ' 07:00:00-0500')],
    ['has unknown fields', (text) => text.replaceAll('"thesis":', '"myNote":1,"thesis":')],
    ['has a fileUri outside the backup', (text) => text.replace('"fileUri":"', '"fileUri":"../../')],
  ])('%s', async (_description, edit) => {
    const variant = editText(json, edit);
    expect(variant).not.toEqual(json);
    expect(await restoreOnNewDevice(variant)).toEqual(await restoreOnNewDevice(json));
  });

  it('has lost its extension', async () => {
    expect(await restoreOnNewDevice({ ...json, name: 'Document' })).toEqual(await restoreOnNewDevice(json));
  });
});

describe('a backup restores as the original does when it', () => {
  const junk = Buffer.from('junk');

  it.each([
    ['is zipped again inside a directory', (entries) => withPrefix(entries, 'Sauvegardes/été 2027/')],
    ['is zipped again with backslashes', (entries) => withPrefix(entries, 'backup\\')],
    [
      'is zipped again by Finder',
      (entries) => ({ '__MACOSX/b/._dossiers.json': junk, 'b/.DS_Store': junk, ...withPrefix(entries, 'b/') }),
    ],
    [
      'holds JSON with a byte-order mark',
      (entries) => ({ ...entries, 'dossiers.json': Buffer.concat([Buffer.from('\uFEFF'), entries['dossiers.json']]) }),
    ],
    [
      'has extra entries with paths outside the archive',
      (entries) => ({ ...entries, '../evil.jpg': junk, '/clippings/evil.jpg': junk }),
    ],
  ])('%s', async (_description, edit) => {
    expect(await restoreOnNewDevice(editZip(backup, edit))).toEqual(await readStoredState(original));
  });

  it('has lost its extension', async () => {
    expect(await restoreOnNewDevice({ ...backup, name: 'Document' })).toEqual(await readStoredState(original));
  });
});

describe('a bad file changes nothing and is rejected with its cause:', () => {
  it.each([
    ['no bytes', truncateFile(backup, 0), 'empty'],
    ['only whitespace', editText(json, () => '\uFEFF\r\n'), 'empty'],
    ['truncated JSON', truncateFile(json, 100), 'damagedJson'],
    ['JSON after a comment', editText(json, (text) => `// Mine\n${text}`), 'damagedJson'],
    ['a truncated zip', truncateFile(backup, -30), 'damagedZip'],
    ['UTF-16 JSON', { ...json, bytes: Buffer.from(`\uFEFF${json.bytes}`, 'utf16le') }, 'notUtf8'],
    ['a CSV export', csv, 'csv'],
    ['a photo', { name: 'photo.jpg', bytes: Buffer.of(0xff, 0xd8, 0xff) }, 'foreign'],
    ['plain text', { name: 'notes.txt', bytes: Buffer.from('Milk, eggs') }, 'foreign'],
    ['another app’s JSON', editText(json, () => '{"version":1,"dossiers":[]}'), 'foreign'],
    ['another app’s zip', editZip(backup, (entries) => omit(entries, ['dossiers.json'])), 'foreignZip'],
    ['a backup outside its archive', editZip(backup, (entries) => withPrefix(entries, '../')), 'foreignZip'],
    ['two backups', editZip(backup, (entries) => ({ ...entries, ...withPrefix(entries, 'b/') })), 'multipleBackups'],
    ['a newer version', editText(json, () => '{"format":"foreword-dossiers","version":2}'), 'newerVersion'],
    ['a thesis too long to store', editFirstDossier({ thesis: 'x'.repeat(700_000) }), 'dossierTooLarge'],
  ])('%s', async (_description, file, reason) => {
    expect(await getRejection(file)).toEqual({ reason });
  });

  it.each([
    ['dossiers[0].reading', { reading: 101 }],
    ['dossiers[0].thesis', { thesis: undefined }],
    ['dossiers[0].horizon', { horizon: '01/02/2027' }],
    ['dossiers[0].createdAt', { createdAt: '2027-01-07T12:00:00' }],
    ['dossiers[0].updatedAt', { updatedAt: '2027-02-30T12:00:00Z' }],
    ['dossiers[0].state', { state: 'settled' }],
    ['dossiers[0].result', { result: 'yes' }],
    ['dossiers[0].clippings', { clippings: Array.from({ length: 13 }, () => createClipping()) }],
    ['dossiers[0].clippings[0].id', { clippings: [{ ...createClipping(), id: '../../databases/dossiers' }] }],
    ['dossiers[0].citations[0].url', { citations: [{ id: crypto.randomUUID(), title: 'A', url: 'tel:1', note: '' }] }],
  ])('an invalid %s', async (path, changes) => {
    expect(await getRejection(editFirstDossier(changes))).toMatchObject({ reason: 'invalidValue', path });
  });

  it.each([
    ['dossiers[2].questionId', ({ dossiers }) => dossiers.push(dossiers[1])],
    ['dossiers[1].clippings[0].id', ({ dossiers }) => (dossiers[1].clippings = dossiers[0].clippings)],
    ['tags[2].id', ({ tags }) => tags.push(tags[0])],
  ])('a duplicate %s', async (path, mutate) => {
    expect(await getRejection(editJson(json, mutate))).toEqual({ reason: 'duplicateValue', path });
  });

  it('a zip with one flipped bit in a photo', async () => {
    const bytes = Buffer.from(zipSync(unzipSync(backup.bytes), { level: 0 }));
    bytes[bytes.indexOf(' thumbnail')] ^= 1;
    expect(await getRejection({ ...backup, bytes })).toEqual({ reason: 'damagedZip' });
  });

  it('JSON that is truncated at any byte', async () => {
    const device = await launchMemoryDevice();
    const reasons = new Set();
    for (let byteCount = 1; byteCount < json.bytes.length - '\n'.length; byteCount++) {
      reasons.add(await device.restore(truncateFile(json, byteCount)).catch(({ problem }) => problem.reason));
    }
    expect(reasons).toEqual(new Set(['damagedJson', 'notUtf8']));
  });
});

describe('a file past a limit is rejected before the costly step:', () => {
  const failIfCalled = (port, name) => vi.spyOn(port, name).mockRejectedValue(new Error(`${name} was called.`));

  it('too many dossiers, before any is validated', async () => {
    const file = editJson(json, (exported) => (exported.dossiers = Array(MAX_DOSSIER_COUNT + 1).fill(null)));
    expect(await getRejection(file)).toEqual({ reason: 'tooManyDossiers', actual: 100_001, limit: 100_000 });
  });

  it('too much JSON, before it is read', async () => {
    const file = { ...json, bytes: Buffer.alloc(MAX_JSON_BYTES + 1) };
    const problem = await getRejection(file, ({ files }) => failIfCalled(files, 'readText'));
    expect(problem).toEqual({ reason: 'tooLarge', actual: 200_000_001, limit: 200_000_000 });
  });

  it('too much JSON inside a zip, before it is extracted', async () => {
    const problem = await getRejection(backup, ({ archive }) => {
      vi.spyOn(archive, 'list').mockResolvedValue([{ path: 'dossiers.json', size: MAX_JSON_BYTES + 1 }]);
      failIfCalled(archive, 'unpack');
    });
    expect(problem).toMatchObject({ reason: 'tooLarge' });
  });

  it('photos larger than the free space, before they are extracted', async () => {
    const record = { dossiers: [aDossier({ clippings: [createClipping()] })], photoBytes: Buffer.alloc(60_000) };
    const largeBackup = await (await launchWith(record)).backUp();
    const problem = await getRejection(largeBackup, ({ files }) =>
      vi.spyOn(files, 'freeBytes').mockResolvedValue(100_000),
    );
    expect(problem).toMatchObject({ reason: 'insufficientSpace', limit: 100_000 });
  });
});
