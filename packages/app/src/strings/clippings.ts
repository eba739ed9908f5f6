export const clippings = {
  title: 'Clippings',
  camera: 'Camera',
  library: 'Library',
  numbered: (number: number) => `Clipping ${number}`,
  position: (number: number, count: number) => `Clipping ${number} of ${count}`,
  caption: 'Caption',
  captionPlaceholder: 'What does this show?',
  captionFault: (number: number, fault: string) => `Caption of clipping ${number}: ${fault}`,
  previous: 'Previous clipping',
  next: 'Next clipping',
  remove: 'Remove clipping',
  removeTitle: 'Remove this clipping?',
  removeBody: 'The photo is deleted from Foreword when you save.',
  unreadable: 'That photo could not be read. Try another.',

  takePhoto: 'Take photo',
  framing: 'Fill the frame. You can crop next.',
  captureFailed: 'The photo was not taken. Try again.',
  chooseFromLibrary: 'Choose from library',
  openSettings: 'Open settings',
  cameraTrouble: {
    denied: {
      title: 'Camera access is off',
      body: 'Allow it in your phone’s settings to photograph a clipping, or choose a photo that you already have.',
    },
    noCamera: { title: 'This device has no camera', body: 'You can still choose a photo that you already have.' },
    failed: { title: 'The camera would not start', body: 'Another app may be using it.' },
  },
  photosDenied: {
    title: 'Photo access is off',
    body: 'Foreword needs it to choose and crop a photo. Allow it in your phone’s settings.',
  },
};
