import type { ImageCropPicker } from 'react-native-image-crop-picker';
import type { CroppedPhoto, Cropper } from '../../ports/photos';
import type { Disk } from '../disk/disk';
import type { EncodeJpeg } from './jpeg';

import { noop } from 'es-toolkit';

import { CLIPPING_LONG_EDGE, THUMBNAIL_LONG_EDGE } from '../../ports/photos';
import { common } from '../../strings/common';
import { device } from '../../strings/device';
import { palettes } from '../../theme/tokens';
import { fromUri, newScratchFile, toUri } from '../disk/disk';
import { hasCode } from '../failures';

interface Libraries {
  cropPicker: Pick<ImageCropPicker, 'openCropper' | 'clean'>;
  measure: (uri: string) => Promise<{ width: number; height: number }>;
  encodeJpeg: EncodeJpeg;
}

/** Both platforms' croppers are dark in either theme. */
const OPTIONS = {
  mediaType: 'photo',
  freeStyleCropEnabled: true,
  compressImageMaxWidth: CLIPPING_LONG_EDGE,
  compressImageMaxHeight: CLIPPING_LONG_EDGE,
  // The result is encoded once more, and should lose detail only then.
  compressImageQuality: 1,
  cropperToolbarTitle: device.crop.title,
  cropperChooseText: device.crop.choose,
  cropperCancelText: common.cancel,
  cropperChooseColor: palettes.dark.primary,
  cropperCancelColor: palettes.dark.text,
  cropperActiveWidgetColor: palettes.dark.primary,
  cropperToolbarColor: palettes.dark.background,
  cropperToolbarWidgetColor: palettes.dark.text,
  cropperStatusBarLight: false,
} as const;

export function createCropper({ cropPicker, measure, encodeJpeg }: Libraries, disk: Disk): Cropper {
  /** iOS opens its frame in this shape and fits the result to this size. Android would stretch the result to it. */
  async function frameFor(uri: string) {
    if (disk.os === 'android') return {};
    const { width, height } = await measure(uri);
    const scale = Math.min(1, CLIPPING_LONG_EDGE / Math.min(width, height));
    return { width: Math.round(width * scale), height: Math.round(height * scale) };
  }

  async function writeJpeg(picture: string, longEdge: number) {
    const { base64, ...size } = encodeJpeg(picture, longEdge);
    const file = newScratchFile('.jpg');
    await disk.writeTo(file, (path) => disk.fs.writeFile(path, base64, 'base64'));
    return { file, ...size };
  }

  async function cropFile(uri: string): Promise<CroppedPhoto> {
    const { path } = await cropPicker.openCropper({ ...OPTIONS, ...(await frameFor(uri)), path: uri });
    try {
      const picture = await disk.fs.readFile(path, 'base64');
      const { file: image, width, height } = await writeJpeg(picture, CLIPPING_LONG_EDGE);
      const { file: thumbnail } = await writeJpeg(picture, THUMBNAIL_LONG_EDGE);
      return { image, thumbnail, width, height };
    } finally {
      // Android writes a result that it has shrunk outside the folder that `clean` empties.
      await disk.remove(path);
      await cropPicker.clean().catch(noop);
    }
  }

  return {
    async crop({ uri }) {
      // In `scratch`, the photo is still deleted if the app is killed behind the cropper.
      const original = newScratchFile(/\.\w+$/.exec(uri)?.[0]);
      try {
        await disk.writeTo(original, (path) => disk.fs.moveFile(fromUri(uri), path));
        return await cropFile(toUri(disk.pathOf(original)));
      } catch (failure) {
        if (hasCode(failure, 'E_PICKER_CANCELLED')) return 'cancelled';
        // Up to Android 10 the cropper asks for storage, wherever the photo came from.
        if (hasCode(failure, 'E_NO_LIBRARY_PERMISSION')) return 'denied';
        throw failure;
      } finally {
        await disk.remove(fromUri(uri));
        await disk.remove(disk.pathOf(original));
      }
    },
  };
}
