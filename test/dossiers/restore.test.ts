import { omit } from 'es-toolkit';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { blankEntry, entryOf, ForecastLocked } from '@foreword/domain/dossier';
import { DAY, toInstant } from '@foreword/domain/time';
import { aDossier, NOW, revised, settled } from '../../dev/record/builders';
import { launchMemoryDevice } from '../../dev/record/memoryDevice';
import { RestoreInterruptedError } from '../../packages/app/src/features/record/errors';
import { DiskFull } from '../../packages/app/src/ports/storage';
import {
  chooseFileForAll,
  createClipping,
  createSampleRecord,
  createTag,
  editZip,
  getPreview,
  launchWith,
  readStoredState,
} from './recordFixtures';

const record = createSampleRecord();
const { ferry, bridge, tags } = record;

let original, backup, jsonExport;
beforeEach(async () => {
  original = await launchWith(record);
  backup = await original.backUp();
  jsonExport = await original.exportAs('json');
});

const getTagNames = ({ store }, { question }) => store.tagsOf(store.get(question.id)).map(({ name }) => name);

describe('the preview', () => {
  it('separates new dossiers from those that are already here', async () => {
    const device = await launchWith({ dossiers: [bridge] });
    expect(await getPreview(device, backup)).toEqual({
      fileName: backup.name,
      exportedAt: toInstant(NOW),
      isBackup: true,
      additions: [ferry],
      conflicts: [],
      unchangedCount: 1,
      newTags: tags,
      missingPhotoCount: 0,
    });
  });

  it('leaves no row and no file behind when it is cancelled', async () => {
    const device = await launchMemoryDevice();
    await getPreview(device, backup);
    expect([device.rows.size, device.disk.size]).toEqual([0, 0]);
  });

  it('is not shown when the file picker is cancelled', async () => {
    expect(await getPreview(original, undefined)).toBeUndefined();
  });

  it.each([
    [['reading', 'revisions'], revised(ferry, { reading: 5 })],
    [['conviction', 'revisions'], revised(ferry, { conviction: 5 })],
    [['weight', 'revisions'], revised(ferry, { weight: 'major' })],
    [['counterpoint', 'revisions'], revised(ferry, { counterpoint: 'The crew may strike.' })],
    [['revisions'], revised(revised(ferry, { reading: 5 }), { reading: 70 })],
    [['horizon'], { ...ferry, horizon: '2028-01-01' }],
    [['thesis'], { ...ferry, thesis: 'The engines are not fitted.' }],
    [['citations'], { ...ferry, citations: [] }],
    [['tags'], { ...ferry, tagIds: [] }],
    [['clippings'], { ...ferry, clippings: [{ ...ferry.clippings[0], caption: 'Fares' }] }],
    [['state'], { ...ferry, unlisted: true, voidedByReader: true }],
  ])('reports a conflict in %j', async (fields, phoneDossier) => {
    const device = await launchWith({ dossiers: [phoneDossier], tags });
    expect((await getPreview(device, backup)).conflicts).toMatchObject([{ questionId: ferry.question.id, fields }]);
  });

  it('reports no conflict for a dossier that has only settled since the backup', async () => {
    await original.store.update([ferry.question.id], (dossier) => settled(dossier, 'yes'));
    expect(await getPreview(original, backup)).toMatchObject({ conflicts: [], unchangedCount: 2 });
  });

  it('reports no conflict for a void by hand that a result has since replaced', async () => {
    const voidedFerry = { ...ferry, unlisted: true, voidedByReader: true };
    const device = await launchWith({ dossiers: [voidedFerry], tags });
    const file = await device.backUp();
    await device.store.update([ferry.question.id], (dossier) => settled(dossier, 'yes'));
    expect((await getPreview(device, file)).conflicts).toEqual([]);
  });

  it('reports no conflict for the same tags in another order', async () => {
    const device = await launchWith({ dossiers: [{ ...ferry, tagIds: [tags[0].id, tags[1].id] }], tags });
    const file = await device.backUp();
    await device.store.save(ferry.question, entryOf(ferry, [tags[1].name, tags[0].name]));
    expect((await getPreview(device, file)).conflicts).toEqual([]);
  });

  it('reports a conflict for a result that only the file has', async () => {
    const device = await launchWith({ dossiers: [{ ...bridge, settlement: null, unlisted: true }] });
    expect((await getPreview(device, backup)).conflicts).toMatchObject([{ fields: ['state'] }]);
  });
});

describe('a conflict', () => {
  const phoneFerry = aDossier({ reading: 5, clippings: [createClipping()] });
  const phoneBridge = aDossier({ question: bridge.question, reading: 95 });

  it('keeps the phone’s dossier by default', async () => {
    const device = await launchWith({ dossiers: [phoneFerry] });
    await device.restore(backup);
    expect(device.store.$all.get()).toEqual([phoneFerry, bridge]);
  });

  it('is decided for each question separately', async () => {
    const device = await launchWith({ dossiers: [phoneFerry, phoneBridge] });
    const summary = await device.restore(backup, async () => new Set([bridge.question.id]));
    expect(device.store.$all.get()).toEqual([phoneFerry, bridge]);
    expect(summary).toMatchObject({ addedCount: 0, replacedCount: 1 });
  });

  it('leaves nothing of the phone’s dossier when the file’s is chosen', async () => {
    const device = await launchWith({ dossiers: [phoneFerry] });
    await device.restore(backup, chooseFileForAll);
    expect(await readStoredState(device)).toEqual(await readStoredState(original));
  });
});

describe('a file’s dossier that was exported before the phone learnt the result', () => {
  const questionId = ferry.question.id;
  const settledFerry = settled(revised(ferry, { reading: 5 }), 'no');

  async function restoreOverSettledDossier() {
    const device = await launchWith({ dossiers: [settledFerry], tags });
    await device.restore(backup, chooseFileForAll);
    return device.store;
  }

  it('brings its own forecast and takes the phone’s result', async () => {
    const store = await restoreOverSettledDossier();
    expect(store.get(questionId)).toMatchObject({ revisions: ferry.revisions, settlement: settledFerry.settlement });
  });

  it('does not unlock the forecast', async () => {
    const store = await restoreOverSettledDossier();
    await expect(store.save(ferry.question, { ...entryOf(ferry, []), reading: '0' })).rejects.toThrow(ForecastLocked);
  });
});

describe('a draft that predates the restored dossier', () => {
  const { question } = ferry;

  async function restoreAndSaveDraft(device) {
    await device.restore(backup, chooseFileForAll);
    const { store } = await launchMemoryDevice(device);
    return store.save(question, store.getDraft(question.id).entry);
  }

  it('adds to that dossier when it is saved, and deletes nothing of it', async () => {
    const device = await launchMemoryDevice();
    const typedText = { thesis: 'The crew is hired.', counterpoint: 'A strike.' };
    await device.store.saveDraft(question, { ...blankEntry(question, NOW), ...typedText });

    expect(await restoreAndSaveDraft(device)).toMatchObject({
      revisions: [ferry.revisions[0], { reading: 70, counterpoint: 'A strike.' }],
      thesis: `${ferry.thesis}\n\nThe crew is hired.`,
      citations: ferry.citations,
      tagIds: ferry.tagIds,
      clippings: ferry.clippings,
    });
  });

  it('does not bring back the dossier that the restore replaced', async () => {
    const phoneFerry = aDossier({ reading: 5, thesis: 'The engines are not fitted.' });
    const device = await launchWith({ dossiers: [phoneFerry] });
    await device.store.saveDraft(question, { ...entryOf(phoneFerry, []), horizon: '2028-01-01' });

    expect(await restoreAndSaveDraft(device)).toEqual({ ...ferry, horizon: '2028-01-01' });
  });
});

it.each([
  ['blank', ''],
  ['untrimmed', ' A strike.\r\n'],
  ['over the limit', 'x'.repeat(20_001)],
])('notes can be saved on a restored dossier whose locked counterpoint is %s', async (_description, counterpoint) => {
  const dossier = settled(aDossier({ counterpoint }), 'yes');
  const { store } = await launchWith({ dossiers: [dossier] });

  const savedDossier = await store.save(dossier.question, { ...entryOf(dossier, []), thesis: 'A later note.' });
  expect(savedDossier).toMatchObject({ thesis: 'A later note.', revisions: dossier.revisions });
});

describe('a JSON export', () => {
  it('is previewed with the number of clippings that it cannot bring', async () => {
    const preview = await getPreview(await launchMemoryDevice(), jsonExport);
    expect(preview).toMatchObject({ isBackup: false, missingPhotoCount: 1 });
  });

  it('lacks no photo on the phone that exported it', async () => {
    expect(await getPreview(original, jsonExport)).toMatchObject({ conflicts: [], missingPhotoCount: 0 });
  });

  it('restores everything but the clippings', async () => {
    const device = await launchMemoryDevice();
    await device.restore(jsonExport);
    expect(device.store.$all.get()).toEqual([{ ...ferry, clippings: [] }, bridge]);
  });

  it('keeps the clippings whose photos are already on the phone', async () => {
    const expectedState = await readStoredState(original);
    await original.store.save(ferry.question, { ...entryOf(ferry, []), reading: '5' });
    await original.restore(jsonExport, chooseFileForAll);
    expect(await readStoredState(original)).toEqual(expectedState);
  });

  it('can be completed with the photos of a backup afterwards', async () => {
    const device = await launchMemoryDevice();
    await device.restore(jsonExport);
    await device.restore(backup, chooseFileForAll);
    expect(await readStoredState(device)).toEqual(await readStoredState(original));
  });
});

describe('photos', () => {
  const imageName = `${ferry.clippings[0].id}.jpg`;

  it('that were removed from the zip are counted in the preview and left out', async () => {
    const withoutImage = editZip(backup, (entries) => omit(entries, [imageName]));
    const preview = await getPreview(await launchMemoryDevice(), withoutImage);
    expect(preview).toMatchObject({ missingPhotoCount: 1, additions: [{ clippings: [] }, {}] });
  });

  it('that were removed from the zip do not prevent the restore of the rest', async () => {
    const device = await launchMemoryDevice();
    await device.restore(editZip(backup, (entries) => omit(entries, [imageName])));
    expect(device.store.$all.get()).toEqual([{ ...ferry, clippings: [] }, bridge]);
  });

  it('of an unreadable dossier are not overwritten when that dossier is restored', async () => {
    const [rowKey] = [...original.rows].find(([, text]) => text.includes(ferry.id));
    const device = await launchMemoryDevice({ rows: original.rows.set(rowKey, '{'), disk: original.disk });
    await device.restore(backup);
    expect(device.disk.size).toBe(4);
    expect(await getPreview(device, backup)).toMatchObject({ unchangedCount: 2 });
  });
});

describe('tags', () => {
  it('join the phone’s tag of the same name', async () => {
    const device = await launchWith({ dossiers: [], tags: [createTag('FERRIES')] });
    await device.restore(backup);
    expect(getTagNames(device, ferry)).toEqual(['FERRIES']);
  });

  it('keep a name that they were given after the backup', async () => {
    await original.store.renameTag(tags[0].id, 'Boats');
    await original.deleteAll();
    await original.restore(backup);
    expect(getTagNames(original, ferry)).toEqual(['Boats']);
  });

  it('that were removed do not return to a dossier for which the phone’s version is kept', async () => {
    await original.store.removeTags([tags[0].id]);
    await original.restore(backup);
    expect(getTagNames(original, ferry)).toEqual([]);
  });
});

describe('the time of the last backup', () => {
  const getLastBackupAt = ({ services }) => services.preferences.$values.get().lastBackupAt;

  it('becomes that of a backup restored to an empty phone', async () => {
    const device = await launchMemoryDevice();
    vi.spyOn(device.services.clock, 'now').mockReturnValue(NOW + 90 * DAY);
    await device.restore(backup);
    expect(getLastBackupAt(device)).toBe(toInstant(NOW));
  });

  it('is unchanged by a JSON export, which has no photos', async () => {
    const device = await launchMemoryDevice();
    await device.restore(jsonExport);
    expect(getLastBackupAt(device)).toBeNull();
  });

  it('is unchanged if the phone had dossiers of its own', async () => {
    const device = await launchWith({ dossiers: [aDossier({ question: { id: 'kalshi:TUNNEL' } })] });
    await device.restore(backup);
    expect(getLastBackupAt(device)).toBeNull();
  });
});

it('a restore that runs out of space says so, and a second one completes it', async () => {
  const device = await launchMemoryDevice();
  vi.spyOn(device.services.files, 'move').mockRejectedValueOnce(new DiskFull());
  const error = await device.restore(backup).catch((error) => error);
  expect([error.constructor, error.cause.constructor]).toEqual([RestoreInterruptedError, DiskFull]);

  await device.restore(backup);
  expect(await readStoredState(device)).toEqual(await readStoredState(original));
});
