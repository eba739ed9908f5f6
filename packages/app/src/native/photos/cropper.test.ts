import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import * as skiaTypes from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/full';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { createFakeDisk } from '../../../../../test/native/fakes/fileSystem';
import { createCropper } from './cropper';
import { createJpegEncoder } from './jpeg';

// The real Skia, compiled to WebAssembly.
const encodeJpeg = createJpegEncoder({ ...skiaTypes, Skia: JsiSkApi(await loadCanvasKit()) });

const createImage = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

/** The library's worst case: it returns the whole photo with its metadata, outside the directory that `clean` empties. */
async function setUpCropper(os, image = createImage(40, 30).jpeg()) {
  const disk = createFakeDisk(os);
  const photoPath = join(disk.fs.CachesDirectoryPath, 'photo.jpg');
  writeFileSync(photoPath, await image.toBuffer());
  const openCropper = vi.fn(async ({ path: uri }) => {
    const path = join(disk.fs.CachesDirectoryPath, 'cropped.jpg');
    copyFileSync(new URL(uri), path);
    return { path: os === 'android' ? `file://${path}` : path };
  });
  const measure = (uri) => sharp(readFileSync(new URL(uri))).metadata();
  const cropper = createCropper({ cropPicker: { openCropper, clean: async () => {} }, measure, encodeJpeg }, disk);
  return {
    disk,
    photoPath,
    openCropper,
    cropPhoto: () => cropper.crop({ uri: pathToFileURL(photoPath).href }),
    openImage: (file) => sharp(readFileSync(disk.pathOf(file))),
  };
}

describe.each(['ios', 'android'])('on %s', (os) => {
  it('leaves only the image and its thumbnail on the phone', async () => {
    const { disk, cropPhoto } = await setUpCropper(os);
    const { image, thumbnail } = await cropPhoto();
    expect(new Set(disk.listFilePaths())).toEqual(new Set([image, thumbnail].map(disk.pathOf)));
  });

  it.each([
    ['E_PICKER_CANCELLED', 'cancelled'],
    ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ])('reports %s as %s, and deletes the photo', async (code, expectedOutcome) => {
    const { disk, openCropper, cropPhoto } = await setUpCropper(os);
    openCropper.mockRejectedValue({ code });
    expect(await cropPhoto()).toBe(expectedOutcome);
    expect(disk.listFilePaths()).toEqual([]);
  });

  it('has the photo in scratch while the cropper is open, in case the app is killed', async () => {
    const { disk, openCropper, cropPhoto } = await setUpCropper(os);
    let pathsWhileOpen;
    openCropper.mockImplementation(() => {
      pathsWhileOpen = disk.listFilePaths();
      return Promise.reject({ code: 'E_PICKER_CANCELLED' });
    });
    await cropPhoto();
    expect(pathsWhileOpen).toEqual([expect.stringContaining(disk.folders.scratch)]);
  });
});

it('passes the size of the photo on iOS, whose default is 200 pixels', async () => {
  const { openCropper, cropPhoto } = await setUpCropper('ios', createImage(400, 300).jpeg());
  await cropPhoto();
  expect(openCropper.mock.lastCall[0]).toMatchObject({ width: 400, height: 300, freeStyleCropEnabled: true });
});

it('passes no size on Android, which would stretch the crop to it', async () => {
  const { openCropper, cropPhoto } = await setUpCropper('android');
  await cropPhoto();
  expect(openCropper.mock.lastCall[0]).not.toHaveProperty('width');
});

it('scales the long edge down to 2,000 pixels, and to 320 for the thumbnail', async () => {
  const { cropPhoto, openImage } = await setUpCropper('android', createImage(100, 4000).jpeg());
  const { image, thumbnail, ...size } = await cropPhoto();
  expect(size).toEqual({ width: 50, height: 2000 });
  expect(await openImage(image).metadata()).toMatchObject({ format: 'jpeg', ...size });
  expect(await openImage(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 8, height: 320 });
});

it('removes the location and all other EXIF data', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  const { cropPhoto, openImage, photoPath } = await setUpCropper('android', createImage(40, 30).jpeg().withExif(exif));
  expect(await sharp(readFileSync(photoPath)).metadata()).toHaveProperty('exif');
  const { image, thumbnail } = await cropPhoto();
  expect(await openImage(image).metadata()).not.toHaveProperty('exif');
  expect(await openImage(thumbnail).metadata()).not.toHaveProperty('exif');
});

it('applies the EXIF orientation to the pixels', async () => {
  const { cropPhoto } = await setUpCropper('android', createImage(40, 30).jpeg().withMetadata({ orientation: 6 }));
  expect(await cropPhoto()).toMatchObject({ width: 30, height: 40 });
});

it('makes a transparent background white', async () => {
  const { cropPhoto, openImage } = await setUpCropper('android', createImage(8, 8, 'transparent').png());
  const { image } = await cropPhoto();
  expect(new Set(await openImage(image).raw().toBuffer())).toEqual(new Set([255]));
});

it('rejects a file that is not an image, and deletes it', async () => {
  const { disk, photoPath, cropPhoto } = await setUpCropper('android');
  writeFileSync(photoPath, 'text');
  await expect(cropPhoto()).rejects.toThrow('not a picture');
  expect(disk.listFilePaths()).toEqual([]);
});
