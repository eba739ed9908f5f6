import { expect, it, vi } from 'vitest';

import { createCameraAccess } from './cameraAccess';

function setUpCamera({ status = 'not-determined', statusAfterPrompt = 'authorized', hasBackCamera = true } = {}) {
  const library = {
    cameraPermissionStatus: status,
    requestCameraPermission: vi.fn(async () => {
      library.cameraPermissionStatus = statusAfterPrompt;
      return statusAfterPrompt === 'authorized';
    }),
    createDeviceFactory: async () => ({ getDefaultCamera: () => (hasBackCamera ? { id: '0' } : undefined) }),
  };
  return { library, requestAccess: createCameraAccess(() => library) };
}

it('is granted when the reader accepts the prompt', async () => {
  expect(await setUpCamera().requestAccess()).toBe('granted');
});

it.each(['denied', 'restricted'])('is denied with no prompt when the status is %s', async (status) => {
  const { library, requestAccess } = setUpCamera({ status });
  expect(await requestAccess()).toBe('denied');
  expect(library.requestCameraPermission).not.toHaveBeenCalled();
});

it('prompts only once, although Android reports not-determined after a refusal', async () => {
  const { library, requestAccess } = setUpCamera({ statusAfterPrompt: 'not-determined' });
  expect([await requestAccess(), await requestAccess()]).toEqual(['denied', 'denied']);
  expect(library.requestCameraPermission).toHaveBeenCalledOnce();
});

it('is granted after the reader reverses a refusal in Settings', async () => {
  const { library, requestAccess } = setUpCamera({ statusAfterPrompt: 'denied' });
  await requestAccess();
  library.cameraPermissionStatus = 'authorized';
  expect(await requestAccess()).toBe('granted');
});

it('prompts again when the first prompt could not be shown', async () => {
  const { library, requestAccess } = setUpCamera();
  library.requestCameraPermission.mockRejectedValueOnce(new Error('No Activity!'));
  await expect(requestAccess()).rejects.toThrow('No Activity!');
  expect(await requestAccess()).toBe('granted');
});

it('reports a device with no back camera', async () => {
  expect(await setUpCamera({ hasBackCamera: false }).requestAccess()).toBe('noCamera');
});
