import { keyBy, mapValues, noop } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { launchMemoryDevice } from '../../dev/record/memoryDevice';
import { pathOf } from '../../dev/record/memoryPorts';
import { filesOfClipping } from '../../packages/app/src/dossiers/storage/clippingFiles';
import { arbitraryRecord } from './arbitraryRecord';
import { chooseFileForAll, getPreview, launchWith, readStoredState } from './recordFixtures';

const SEED = 20270109;

it('back up, delete all and restore gives back every field and every photo byte for byte', async () => {
  const property = fc.asyncProperty(arbitraryRecord, async (record) => {
    const device = await launchWith(record);
    const expectedState = await readStoredState(device);

    const backup = await device.backUp();
    await device.deleteAll();
    expect(await readStoredState(device)).toEqual({ ...expectedState, dossiers: [], files: {} });

    await device.restore(backup);
    expect(await readStoredState(device)).toEqual(expectedState);
  });
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

it('a backup restored on a new phone gives the same record, tags included', async () => {
  const property = fc.asyncProperty(arbitraryRecord, async (record) => {
    const oldDevice = await launchWith(record);
    const newDevice = await launchMemoryDevice();
    await newDevice.restore(await oldDevice.backUp());
    expect(await readStoredState(newDevice)).toEqual(await readStoredState(oldDevice));
  });
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

it('restoring a file for the second time has nothing to add and changes nothing', async () => {
  const property = fc.asyncProperty(arbitraryRecord, arbitraryRecord, fc.boolean(), async (local, other, isBackup) => {
    const [device, otherDevice] = [await launchWith(local), await launchWith(other)];
    const file = await (isBackup ? otherDevice.backUp() : otherDevice.exportAs('json'));
    await device.restore(file, chooseFileForAll);
    const expected = { rows: new Map(device.rows), disk: new Map(device.disk) };

    expect(await getPreview(device, file)).toMatchObject({ additions: [], conflicts: [], newTags: [] });
    await device.restore(file, chooseFileForAll);
    expect({ rows: device.rows, disk: device.disk }).toEqual(expected);
  });
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

/** Each dossier with its tag names and photo bytes, by question id, as a relaunch finds them. */
async function readWholeDossiers({ rows, disk }) {
  const { store } = await launchMemoryDevice({ rows, disk });
  const readPhoto = ({ id }) => mapValues(filesOfClipping(id), (file) => disk.get(pathOf(file))?.toString('hex'));
  const wholeDossiers = store.$all
    .get()
    .map((dossier) => ({ dossier, tags: store.tagsOf(dossier), photos: dossier.clippings.map(readPhoto) }));
  return keyBy(wholeDossiers, ({ dossier }) => dossier.question.id);
}

/** Restores `backup` on a copy of `device` whose ports all fail after `allowedCallCount` calls. */
async function restoreUntilPowerCut(device, backup, allowedCallCount) {
  let remainingCallCount = Infinity;
  const wrapPort = (port) =>
    mapValues(port, (operation) => async (...args) => {
      if (remainingCallCount-- <= 0) throw new Error('Power cut');
      return operation(...args);
    });
  const copy = await launchMemoryDevice({ rows: new Map(device.rows), disk: new Map(device.disk), wrapPort });
  remainingCallCount = allowedCallCount;
  await copy.restore(backup, chooseFileForAll).catch(noop);
  return { dossiers: await readWholeDossiers(copy), wasInterrupted: remainingCallCount < 0 };
}

/** Gives the first dossier so many revisions that storing the record takes more than one transaction. */
function addLongHistory({ dossiers: [first, ...others], ...record }) {
  return { ...record, dossiers: [{ ...first, revisions: Array(400).fill(first.revisions[0]) }, ...others] };
}

it('a restore cut off at any call leaves each question with its old dossier or its new one, whole', async () => {
  let interruptionCount = 0;
  const property = fc.asyncProperty(arbitraryRecord, arbitraryRecord.map(addLongHistory), async (local, other) => {
    const device = await launchWith(local);
    const backup = await (await launchWith(other)).backUp();
    const before = await readWholeDossiers(device);
    const { dossiers: after } = await restoreUntilPowerCut(device, backup, Infinity);

    for (let callCount = 0; ; callCount++, interruptionCount++) {
      const { dossiers, wasInterrupted } = await restoreUntilPowerCut(device, backup, callCount);
      if (!wasInterrupted) break;
      for (const id of Object.keys({ ...before, ...after }))
        expect([before[id], after[id]]).toContainEqual(dossiers[id]);
      expect(Object.keys(dossiers)).toEqual(expect.arrayContaining(Object.keys(before)));
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: 12 });
  expect(interruptionCount).toBeGreaterThan(150);
});
