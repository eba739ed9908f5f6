import { expect, it } from 'vitest';

import { takeClipping } from './takeClipping';

const PHOTO = { uri: 'file:///photo.jpg' };
const CROPPED_PHOTO = { width: 4, height: 3 };

/** Steps that resolve with `results`. `completedSteps` lists them in the order that they finish. */
function createSteps(results) {
  const completedSteps = [];
  const createStep = (name) => async () => {
    completedSteps.push(name);
    return results[name];
  };
  const steps = {
    openCamera: createStep('camera'),
    saveDraft: () => new Promise(setImmediate).then(createStep('saveDraft')),
    photoLibrary: { pick: createStep('library') },
    cropper: { crop: createStep('crop') },
  };
  return { steps, completedSteps };
}

it.each([
  ['camera', { camera: PHOTO }, ['camera', 'saveDraft', 'crop']],
  ['camera', { camera: 'library', library: PHOTO }, ['camera', 'saveDraft', 'library', 'crop']],
  ['library', { library: PHOTO }, ['saveDraft', 'library', 'crop']],
])('saves the draft before a system screen opens, from the %s with %j', async (source, results, expected) => {
  const { steps, completedSteps } = createSteps({ ...results, crop: CROPPED_PHOTO });

  expect(await takeClipping(source, steps)).toBe(CROPPED_PHOTO);
  expect(completedSteps).toEqual(expected);
});

it.each([
  ['camera', { camera: undefined }, 'cancelled'],
  ['library', { library: 'cancelled' }, 'cancelled'],
  ['library', { library: 'denied' }, 'denied'],
])('does not crop when the %s gives no photo: %j', async (source, results, expected) => {
  const { steps, completedSteps } = createSteps(results);

  expect(await takeClipping(source, steps)).toBe(expected);
  expect(completedSteps).not.toContain('crop');
});
