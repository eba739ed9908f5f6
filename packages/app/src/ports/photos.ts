import type { ComponentType, Ref } from 'react';
import type { FileRef } from './files';

export const CLIPPING_LONG_EDGE = 2000;
export const THUMBNAIL_LONG_EDGE = 320;
export const JPEG_QUALITY = 0.8;

/** A temporary copy from the camera or the library, metadata and all. */
export interface Photo {
  uri: string;
}

export interface Shutter {
  capture: () => Promise<Photo>;
}

export interface ViewfinderProps {
  shutter: Ref<Shutter>;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Asks the reader only if they have not answered before. */
  requestAccess: () => Promise<'granted' | 'denied' | 'noCamera'>;
  /** The live picture, filling its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface PhotoLibrary {
  pick: () => Promise<Photo | 'cancelled' | 'denied'>;
}

/** Two JPEGs in `scratch`, encoded afresh so that no location survives. */
export interface CroppedPhoto {
  image: FileRef;
  thumbnail: FileRef;
  width: number;
  height: number;
}

export interface Cropper {
  /** Deletes the temporary photo, however the crop ends. */
  crop: (photo: Photo) => Promise<CroppedPhoto | 'cancelled' | 'denied'>;
}
