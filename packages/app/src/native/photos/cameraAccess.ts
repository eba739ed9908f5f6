import type { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../../ports/photos';

/** `loadLibrary` is lazy because loading the library starts the phone's camera service, which would delay launch. */
export function createCameraAccess(loadLibrary: () => typeof VisionCamera): Camera['requestAccess'] {
  // After one refusal Android still reports "not-determined", and would prompt again at every call.
  let hasPrompted = false;

  return async () => {
    const camera = loadLibrary();
    if (camera.cameraPermissionStatus === 'not-determined' && !hasPrompted) {
      await camera.requestCameraPermission();
      hasPrompted = true;
    }
    if (camera.cameraPermissionStatus !== 'authorized') return 'denied';
    return (await camera.createDeviceFactory()).getDefaultCamera('back') ? 'granted' : 'noCamera';
  };
}
