import type Share from 'react-native-share';
import type { FileRef, ShareSheet } from '../../ports/files';
import type { Disk } from './disk';

import { newScratchFile, toUri } from './disk';

export function createShareSheet(library: Pick<typeof Share, 'open'>, disk: Disk): ShareSheet {
  /** Out of the caller's reach but still in `scratch`, so it lasts until the next launch. */
  const setAside = (file: FileRef) =>
    disk.writeTo(newScratchFile(), async (folder) => {
      const path = `${folder}/${file.name}`;
      await disk.makePrivateFolder(folder);
      await disk.fs.moveFile(disk.pathOf(file), path);
      return path;
    });

  return {
    async share(file, type) {
      // iOS answers once the other app has its copy. On Android that app may read ours at any time afterwards.
      const path = disk.os === 'android' ? await setAside(file) : disk.pathOf(file);
      await library.open({ url: toUri(path), type, failOnCancel: false });
    },
  };
}
