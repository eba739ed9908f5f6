import type { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../../ports/photos';
import type { PhoneOs } from '../disk/disk';

import { delay } from 'es-toolkit';

/** iOS answers as its picker starts to slide away, and a cropper presented before it has gone may never appear. */
const PICKER_EXIT = 600;

/** The system's own picker hands over only the chosen photo, so it needs no permission, full or limited. */
export const createPhotoLibrary = (launch: typeof launchImageLibrary, os: PhoneOs): PhotoLibrary => ({
  async pick() {
    const { didCancel, errorCode, errorMessage, assets } = await launch({
      mediaType: 'photo',
      // JPEG in place of HEIC, which Android's cropper cannot read.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) return 'cancelled';
    if (errorCode === 'permission') return 'denied';
    const uri = assets?.[0]?.uri;
    if (!uri) throw new Error(errorMessage ?? 'The library gave no photo.');
    if (os === 'ios') await delay(PICKER_EXIT);
    return { uri };
  },
});
