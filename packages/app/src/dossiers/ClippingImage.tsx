import type { ImageProps } from 'react-native';
import type { PhotoFiles } from './storage/clippingFiles';

import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { noop } from 'es-toolkit';

import { useServices } from '../services/context';
import { filesOfClipping } from './storage/clippingFiles';

interface ClippingImageProps extends Pick<ImageProps, 'style'> {
  clippingId: string;
  size: keyof PhotoFiles;
  /** Read out for the whole image only: a thumbnail's row or tile is already a screen-reader stop. */
  label?: string;
}

/** A thumbnail fills its box; the whole image fits inside it. */
export function ClippingImage({ clippingId, size, label, style }: ClippingImageProps) {
  const { files } = useServices();
  const [found, setFound] = useState<{ clippingId: string; uri: string }>();

  useEffect(() => {
    let isCurrent = true;
    files.imageUri(filesOfClipping(clippingId)[size]).then((uri) => isCurrent && setFound({ clippingId, uri }), noop);
    return () => {
      isCurrent = false;
    };
  }, [files, clippingId, size]);

  // A recycled row must not show the last dossier's photo meanwhile.
  if (found?.clippingId !== clippingId) return <View style={style} />;
  return (
    <Image
      accessible={size === 'image'}
      aria-hidden={size === 'thumbnail'}
      aria-label={label}
      accessibilityIgnoresInvertColors
      source={{ uri: found.uri }}
      resizeMode={size === 'thumbnail' ? 'cover' : 'contain'}
      style={style}
    />
  );
}
