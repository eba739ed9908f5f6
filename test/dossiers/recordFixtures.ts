import { mapKeys, sortBy } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';

import { toInstant } from '@foreword/domain/time';
import { aDossier, NOW, revised, settled } from '../../dev/record/builders';
import { launchMemoryDevice } from '../../dev/record/memoryDevice';
import { pathOf } from '../../dev/record/memoryPorts';

export const createTag = (name) => ({ id: crypto.randomUUID(), name });

export const createClipping = (caption = '') => ({
  id: crypto.randomUUID(),
  width: 4,
  height: 3,
  caption,
  createdAt: toInstant(NOW),
});

/** Launches a device that holds `dossiers`. Each photo's bytes are `photoBytes` followed by its clipping id and size. */
export async function launchWith({ dossiers, tags = [], photoBytes = [0xff, 0xd8, 0x00] }) {
  const device = await launchMemoryDevice();
  function writePhoto(name) {
    const file = { folder: 'scratch', name };
    device.disk.set(pathOf(file), Buffer.concat([Buffer.from(photoBytes), Buffer.from(name)]));
    return file;
  }
  const photos = dossiers
    .flatMap(({ clippings }) => clippings)
    .map(({ id }) => [id, { image: writePhoto(`${id} image`), thumbnail: writePhoto(`${id} thumbnail`) }]);
  await device.store.importDossiers({ dossiers, tags, photos: new Map(photos) });
  return device;
}

/** An open dossier with a tag, a citation and a clipping, and a revised, settled one with none of those. */
export function createSampleRecord() {
  const tags = [createTag('Ferries'), createTag('Unused')];
  const ferry = aDossier({
    thesis: 'Sea trials finished a month early, says the café owner ⛴',
    tagIds: [tags[0].id],
    citations: [{ id: crypto.randomUUID(), title: 'Harbour notice', url: 'https://example.org/notice', note: '' }],
    clippings: [createClipping('The timetable')],
  });
  const question = { id: 'kalshi:BRIDGE', title: 'Will the bridge open?' };
  const bridge = settled(revised(aDossier({ question, at: NOW + 1 }), { reading: 20 }), 'no');
  return { ferry, bridge, dossiers: [ferry, bridge], tags };
}

/** Everything that a relaunch of `device` finds: records, and the bytes of every file. */
export async function readStoredState({ rows, disk }) {
  const { store } = await launchMemoryDevice({ rows, disk });
  return {
    dossiers: sortBy(store.$all.get(), [({ question }) => question.id]),
    tags: sortBy(store.$tags.get(), ['id']),
    unreadableCount: store.countSetAside(),
    files: Object.fromEntries([...disk].map(([path, bytes]) => [path, bytes.toString('hex')])),
  };
}

/** Opens `file` as far as the preview, and cancels. */
export async function getPreview(device, file) {
  let shownPreview;
  await device.restore(file, async (preview) => void (shownPreview = preview));
  return shownPreview;
}

export const chooseFileForAll = async ({ conflicts }) => new Set(conflicts.map(({ questionId }) => questionId));

export const editText = (file, edit) => ({ ...file, bytes: Buffer.from(edit(file.bytes.toString())) });

export const editJson = (file, mutate) =>
  editText(file, (text) => {
    const json = JSON.parse(text);
    mutate(json);
    return JSON.stringify(json);
  });

/** `edit` maps the zip's entries, as bytes by path, to those of the new zip. */
export const editZip = (file, edit) => ({ ...file, bytes: Buffer.from(zipSync(edit(unzipSync(file.bytes)))) });

export const withPrefix = (entries, prefix) => mapKeys(entries, (_bytes, path) => prefix + path);
