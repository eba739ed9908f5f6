import type { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../../ports/photos';
import type { Disk } from '../disk/disk';

import { delay } from 'es-toolkit';

import { fromUri } from '../disk/disk';

/** iOS resolves as its picker starts to close, and a cropper presented during that animation may never appear. */
const PICKER_DISMISSAL_MS = 600;
const TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** On Android the library copies each photo into the cache twice, metadata included, and returns only one copy. */
async function removeOtherCopies(disk: Disk, returnedPath: string) {
  for (const { name, path } of await disk.fs.readDir(disk.fs.CachesDirectoryPath)) {
    if (name.startsWith(TEMPORARY_FILE_PREFIX) && path !== returnedPath) await disk.remove(path);
  }
}

/** The system's picker exposes only the chosen photo, so it needs no permission, full or limited. */
export const createPhotoLibrary = (launchPicker: typeof launchImageLibrary, disk: Disk): PhotoLibrary => ({
  async pick() {
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker({
      mediaType: 'photo',
      // JPEG instead of HEIC, which Android's cropper cannot read.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) return 'cancelled';
    if (errorCode === 'permission') return 'denied';
    const uri = assets?.[0]?.uri;
    if (!uri) throw new Error(errorMessage ?? 'launchImageLibrary returned no asset.');

    if (disk.os === 'ios') await delay(PICKER_DISMISSAL_MS);
    else await removeOtherCopies(disk, fromUri(uri));
    return { uri };
  },
});
