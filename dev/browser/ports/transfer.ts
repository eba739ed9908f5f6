import type { FilePicker, ShareSheet } from '../../../packages/app/src/ports/files';
import type { PhotoLibrary } from '../../../packages/app/src/ports/photos';

import { $switches } from '../switches';
import { readBlob, writeScratch } from './files';

const chooseFile = (accept: string) =>
  new Promise<File | undefined>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

export const photoLibrary: PhotoLibrary = {
  async pick() {
    if ($switches.get().arePhotosDenied) return 'denied';
    const photo = await chooseFile('image/*');
    return photo ? { uri: URL.createObjectURL(photo) } : 'cancelled';
  },
};

export const filePicker: FilePicker = {
  async pick() {
    const chosen = await chooseFile('.zip,.json');
    return chosen ? { file: await writeScratch(chosen), originalName: chosen.name, size: chosen.size } : 'cancelled';
  },
};

/** A download stands in for the share sheet. */
export const shareSheet: ShareSheet = {
  async share(file, type) {
    const href = URL.createObjectURL(new Blob([await readBlob(file)], { type }));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    return 'shared';
  },
};
