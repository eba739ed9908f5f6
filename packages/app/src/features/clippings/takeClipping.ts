import type { Ports } from '../../ports';
import type { CroppedPhoto, Photo } from '../../ports/photos';

export type PhotoSource = 'camera' | 'library';

interface Steps extends Pick<Ports, 'photoLibrary' | 'cropper'> {
  /** The reader may turn from the camera to the library. */
  openCamera: () => Promise<Photo | 'library' | undefined>;
  /** Awaited first, because Android may kill the app while the picker or the cropper is in front. */
  saveDraft: () => Promise<unknown>;
}

/** From a tap on Camera or Library to a cropped photo. */
export async function takeClipping(source: PhotoSource, steps: Steps): Promise<CroppedPhoto | 'cancelled' | 'denied'> {
  const shot = source === 'camera' ? await steps.openCamera() : source;
  if (!shot) return 'cancelled';
  await steps.saveDraft();
  const photo = shot === 'library' ? await steps.photoLibrary.pick() : shot;
  return typeof photo === 'string' ? photo : steps.cropper.crop(photo);
}
