import type { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../../ports/photos';

/** Takes the library only when asked: loading it starts the phone's camera service, which launch should not wait for. */
export function createCameraAccess(loadLibrary: () => typeof VisionCamera): Camera['requestAccess'] {
  // After one refusal Android still says "not determined", and would ask again at every call.
  let answer: Promise<boolean> | undefined;

  return async () => {
    const camera = loadLibrary();
    if (camera.cameraPermissionStatus === 'not-determined') await (answer ??= camera.requestCameraPermission());
    if (camera.cameraPermissionStatus !== 'authorized') return 'denied';
    return (await camera.createDeviceFactory()).getDefaultCamera('back') ? 'granted' : 'noCamera';
  };
}
