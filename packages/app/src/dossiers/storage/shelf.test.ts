import { range } from 'es-toolkit';
import { expect, it, vi } from 'vitest';

import { toInstant } from '@foreword/domain/time';
import { aDossier, anEntry, NOW } from '../../../../../dev/record/builders';
import { memoryStorage } from '../../../../../dev/record/memoryPorts';
import { DiskFull, MAX_KEYS_PER_CALL } from '../../ports/storage';
import { openShelf } from './shelf';

const tag = { id: crypto.randomUUID(), name: 'Ferries' };
const dossiers = range(MAX_KEYS_PER_CALL).map((index) =>
  aDossier({ question: { id: `kalshi:Q-${index}` }, tagIds: [tag.id] }),
);

it('stores tags before the dossiers that refer to them', async () => {
  const storage = memoryStorage();
  const setMany = vi.fn().mockImplementationOnce(storage.setMany).mockRejectedValue(new DiskFull());
  const shelf = await openShelf({ ...storage, setMany });
  await expect(shelf.write({ tags: [tag], dossiers })).rejects.toThrow(DiskFull);

  expect((await openShelf(storage)).tags.all()).toEqual([tag]);
});

it('keeps one row for a renamed tag, so that its removal survives a restart', async () => {
  const storage = memoryStorage();
  const shelf = await openShelf(storage);
  await shelf.write({ tags: [tag] });
  await shelf.write({ tags: [{ ...tag, name: 'Boats' }] });
  await shelf.remove('tag', tag.id);

  expect((await openShelf(storage)).tags.all()).toEqual([]);
});

it('stores nothing of a change that has an invalid row', async () => {
  const storage = memoryStorage();
  const shelf = await openShelf(storage);
  await expect(shelf.write({ dossiers: [...dossiers, aDossier({ reading: 101 })] })).rejects.toThrow('reading');

  expect(await storage.getAllKeys()).toEqual([]);
});

it('removes more dossiers and drafts than one call can take', async () => {
  const storage = memoryStorage();
  const shelf = await openShelf(storage);
  const drafts = dossiers.map(({ question }) => ({ question, entry: anEntry(), updatedAt: toInstant(NOW) }));
  await shelf.write({ dossiers, drafts });
  await shelf.removeQuestions(dossiers.map(({ question }) => question.id));

  expect(await storage.getAllKeys()).toEqual(['format']);
});
