import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { launchMemoryDevice } from '../../dev/record/memoryDevice';
import { fileImplementations } from '../contracts/fileImplementations';
import { createSampleRecord, editZip, launchWith, withPrefix } from './recordFixtures';

const record = createSampleRecord();
const original = await launchWith(record);
const backup = await original.backUp();

describe.each(fileImplementations)('on the %s file adapters', (_name, openFileSystem) => {
  const launchDevice = async () => launchMemoryDevice({ fileSystem: await openFileSystem() });

  it.each(['', 'My backup/', 'backup\\'])(
    'a backup zipped under %j restores and backs up unchanged',
    async (prefix) => {
      const device = await launchDevice();
      await device.restore(editZip(backup, (entries) => withPrefix(entries, prefix)));
      expect(unzipSync((await device.backUp()).bytes)).toEqual(unzipSync(backup.bytes));
      expect(await device.services.files.list('scratch')).toEqual([]);
    },
  );

  it('a backup without photos restores', async () => {
    const device = await launchDevice();
    await device.restore(await (await launchWith({ dossiers: [record.bridge] })).backUp());
    expect(device.store.$all.get()).toEqual([record.bridge]);
  });

  it('a JSON export restores', async () => {
    const device = await launchDevice();
    expect(await device.restore(await original.exportAs('json'))).toMatchObject({ addedCount: 2 });
  });

  it('an empty file is reported as empty', async () => {
    const restoring = (await launchDevice()).restore({ ...backup, bytes: Buffer.of() });
    await expect(restoring).rejects.toMatchObject({ problem: { reason: 'empty' } });
  });
});
