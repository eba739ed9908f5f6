import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../ports/storage';
import type { Disk } from './disk';

export function createStorage(database: AsyncStorage, disk: Disk): KeyValueStore {
  let isOutOfCloudBackup = disk.os === 'android';

  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const found = await database.getMany(keys);
      for (const key of keys) found[key] ??= null;
      return found;
    },
    setMany: (entries) =>
      disk.reportingDiskFull(async () => {
        // The library tries this too, but ignores a failure. Here nothing is stored until it has worked.
        if (!isOutOfCloudBackup) await disk.makePrivateFolder(`${disk.fs.LibraryDirectoryPath}/Application Support`);
        isOutOfCloudBackup = true;
        await database.setMany(entries);
      }),
    removeMany: (keys) => disk.reportingDiskFull(() => database.removeMany(keys)),
  };
}
