import type { FilePicker, FileRef, ShareSheet } from '../../../packages/app/src/ports/files';
import type { PhotoLibrary } from '../../../packages/app/src/ports/photos';

import { $switches } from '../switches';
import { readBlob, writeScratch } from './files';

const chooseFile = (accept: string) =>
  new Promise<File | undefined>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

async function download(file: FileRef, type: string) {
  const href = URL.createObjectURL(new Blob([await readBlob(file)], { type }));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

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
  save: (file, type) => download(file, type).then(() => 'saved'),
};

export const shareSheet: ShareSheet = { share: download };
