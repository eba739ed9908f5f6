import type * as ReactNativeSkia from '@shopify/react-native-skia';

import { JPEG_QUALITY } from '../../ports/photos';

type Library = Pick<typeof ReactNativeSkia, 'Skia' | 'FilterMode' | 'MipmapMode' | 'ImageFormat'>;

/** Draws a picture upright on a blank page and encodes the page, so nothing but pixels can carry over. */
export const createJpegEncoder = ({ Skia, FilterMode, MipmapMode, ImageFormat }: Library) =>
  function encodeJpeg(base64: string, longEdge: number) {
    const picture = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
    if (!picture) throw new Error('This is not a picture that can be read.');
    const scale = Math.min(1, longEdge / Math.max(picture.width(), picture.height()));
    const width = Math.max(1, Math.round(picture.width() * scale));
    const height = Math.max(1, Math.round(picture.height() * scale));

    const page = Skia.Surface.Make(width, height);
    if (!page) throw new Error('There is no memory left to draw the picture.');
    const canvas = page.getCanvas();
    // JPEG would turn a transparent background black.
    canvas.clear(Skia.Color('white'));
    canvas.scale(width / picture.width(), height / picture.height());
    canvas.drawImageOptions(picture, 0, 0, FilterMode.Linear, MipmapMode.Linear);

    const drawn = page.makeImageSnapshot();
    const jpeg = drawn.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY * 100);
    for (const pixels of [drawn, page, picture]) pixels.dispose();
    return { base64: jpeg, width, height };
  };

export type EncodeJpeg = ReturnType<typeof createJpegEncoder>;
