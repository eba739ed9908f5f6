import type { ViewfinderProps } from '../../ports/photos';

import { useImperativeHandle, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';

import { toUri } from '../disk/disk';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function Viewfinder({ shutter, onReady, onError }: ViewfinderProps) {
  const isInSight = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  // iOS would choose HEIC.
  const photos = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(shutter, () => ({
    async capture() {
      const { filePath } = await photos.capturePhotoToFile({}, {});
      return { uri: toUri(filePath) };
    },
  }));

  return (
    <Camera
      device="back"
      outputs={[photos]}
      isActive={isInSight}
      resizeMode="contain"
      // Android's faster preview is a hole in the window, which cannot fade in with its sheet.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
