import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';

import { ForecastLocked } from '@foreword/domain/dossier';
import { aDossier, anEntry, aQuestion, revised, settled } from '../../../../dev/record/builders';
import { aPhone } from '../../../../test/dossiers/phone';
import { DiskFull } from '../ports/storage';
import { TagNameTaken } from './changes';
import { RowTooLarge } from './storage/rows';
import { createDossierStore } from './store';

const ferry = aQuestion();
const bridge = aQuestion({ id: 'kalshi:BRIDGE', title: 'Will the bridge open?' });

const keysOf = (phone, kind) => [...phone.rows.keys()].filter((key) => key.startsWith(`${kind}:`));
const tagNames = (store, question) => store.tagsOf(store.get(question.id)).map(({ name }) => name);

async function saveWithPhoto(phone, store, question, fields) {
  const clipping = await store.addClipping(question, anEntry(fields), phone.takePhoto());
  return store.save(question, anEntry({ ...fields, clippings: [clipping] }), question);
}

describe('saving', () => {
  it('keeps the whole dossier, its tags and its photos over a restart', async () => {
    const phone = aPhone();
    const saved = await saveWithPhoto(phone, await phone.launch(), ferry, { tags: ['Ferries'] });

    const store = await phone.launch();
    expect(store.get(ferry.id)).toEqual(saved);
    expect(tagNames(store, ferry)).toEqual(['Ferries']);
    expect(store.getDraft(ferry.id)).toBeUndefined();
    expect(phone.clippingFiles()).toHaveLength(2);
  });

  it('makes one dossier of a double tap', async () => {
    const phone = aPhone();
    const store = await phone.launch();
    const entry = anEntry({ tags: ['Ferries'] });
    await Promise.all([store.save(ferry, entry, ferry), store.save(ferry, entry, ferry)]);
    expect(['dossier', 'revision', 'tag'].map((kind) => keysOf(phone, kind).length)).toEqual([1, 1, 1]);
  });

  it('writes one batch, holding only what changed', async () => {
    const phone = aPhone();
    const store = await phone.launch();
    await store.save(bridge, anEntry(), bridge);
    await store.save(ferry, anEntry(), ferry);

    const setMany = vi.spyOn(phone.storage, 'setMany');
    await store.save(ferry, anEntry({ reading: '80' }), ferry);
    await store.update([ferry.id, bridge.id], (dossier) => dossier);
    const kindsWritten = setMany.mock.calls.map(([rows]) => Object.keys(rows).map((key) => key.split(':')[0]));
    expect(kindsWritten).toEqual([['format', 'revision', 'dossier']]);
  });

  it('changes nothing on a full disk, keeps the draft, and works once there is room', async () => {
    const phone = aPhone();
    const store = await phone.launch();
    await store.saveDraft(ferry, anEntry());
    vi.spyOn(phone.storage, 'setMany').mockRejectedValueOnce(new DiskFull());

    await expect(store.save(ferry, anEntry({ tags: ['new'] }), ferry)).rejects.toThrow(DiskFull);
    expect([store.$all.get(), store.$tags.get()]).toEqual([[], []]);
    expect(store.getDraft(ferry.id).entry).toEqual(anEntry());

    await store.save(ferry, anEntry(), ferry);
    expect(store.$all.get()).toHaveLength(1);
  });

  it('holds the domain’s rules itself, whatever a screen sends', async () => {
    const store = await aPhone().launch();
    await expect(store.save(ferry, anEntry({ counterpoint: ' ' }), ferry)).rejects.toThrow('counterpointMissing');
    await store.save(ferry, anEntry(), ferry);
    await store.update([ferry.id], (dossier) => settled(dossier, 'yes'));
    await expect(store.save(ferry, anEntry({ reading: '99' }), ferry)).rejects.toThrow(ForecastLocked);
  });

  it('refuses a new horizon in the past', async () => {
    const store = await aPhone().launch();
    await expect(store.save(ferry, anEntry({ horizon: '2026-01-01' }), ferry)).rejects.toThrow('horizonPast');
  });

  it('accepts a saved horizon that has since passed', async () => {
    const store = await aPhone().launch();
    const horizon = '2026-01-01';
    await store.importDossiers({ dossiers: [aDossier({ horizon })], tags: [], photos: new Map() });
    expect((await store.save(ferry, anEntry({ horizon, reading: '80' }), ferry)).revisions).toHaveLength(2);
  });

  it('refuses a draft that Android could not read back, and keeps the one before', async () => {
    const store = await aPhone().launch();
    await store.saveDraft(ferry, anEntry({ thesis: 'x'.repeat(100_000) }));
    await expect(store.saveDraft(ferry, anEntry({ thesis: 'x'.repeat(700_000) }))).rejects.toThrow(RowTooLarge);
    expect(store.getDraft(ferry.id).entry.thesis).toHaveLength(100_000);
  });

  it('wakes no list of dossiers for a draft', async () => {
    const store = await aPhone().launch();
    const listener = vi.fn();
    store.$all.listen(listener);
    await store.saveDraft(ferry, anEntry());
    expect(listener).not.toHaveBeenCalled();
    await store.save(ferry, anEntry(), ferry);
    expect(listener).toHaveBeenCalledOnce();
  });
});

describe('photos', () => {
  it('stay with a draft over a restart, and go when it is discarded', async () => {
    const phone = aPhone();
    const clipping = await (await phone.launch()).addClipping(ferry, anEntry(), phone.takePhoto());

    const store = await phone.launch();
    expect(store.getDraft(ferry.id).entry.clippings).toEqual([clipping]);
    expect(phone.clippingFiles()).toHaveLength(2);
    await store.discardDraft(ferry.id);
    expect(phone.clippingFiles()).toEqual([]);
  });

  it('go when their removal is saved, and not when it is discarded', async () => {
    const phone = aPhone();
    const store = await phone.launch();
    await saveWithPhoto(phone, store, ferry);
    await store.saveDraft(ferry, anEntry());
    await store.discardDraft(ferry.id);
    expect(phone.clippingFiles()).toHaveLength(2);
    await store.save(ferry, anEntry(), ferry);
    expect(phone.clippingFiles()).toEqual([]);
  });

  it('that cannot be listed for the sweep do not fail the load', async () => {
    const { storage, files } = aPhone();
    vi.spyOn(files, 'list').mockRejectedValue(new Error('I/O error'));
    await expect(createDossierStore({ storage, files, clock: Date }).load()).resolves.toBeUndefined();
  });

  it('leave no image behind if the thumbnail cannot be stored', async () => {
    const phone = aPhone();
    const store = await phone.launch();
    const { move } = phone.files;
    vi.spyOn(phone.files, 'move').mockImplementationOnce(move).mockRejectedValueOnce(new DiskFull());

    await expect(store.addClipping(ferry, anEntry(), phone.takePhoto())).rejects.toThrow(DiskFull);
    expect(phone.clippingFiles()).toEqual([]);
  });

  it('are never named by a late draft or save once their files have gone', async () => {
    const phone = aPhone();
    const store = await phone.launch();
    const late = anEntry({ clippings: [await store.addClipping(ferry, anEntry(), phone.takePhoto())] });
    await store.discardDraft(ferry.id);
    await store.saveDraft(ferry, late);
    expect(store.getDraft(ferry.id).entry.clippings).toEqual([]);
    expect((await store.save(ferry, late, ferry)).clippings).toEqual([]);
  });
});

describe('deleting', () => {
  it('takes a dossier’s revisions, draft and photos, and leaves its tags and its neighbours', async () => {
    const phone = aPhone();
    const store = await phone.launch();
    await saveWithPhoto(phone, store, ferry, { tags: ['Ferries'] });
    await store.addClipping(ferry, anEntry(), phone.takePhoto());
    const neighbour = await saveWithPhoto(phone, store, bridge);

    await store.remove([ferry.id]);
    expect(store.$all.get()).toEqual([neighbour]);
    expect(['revision', 'draft', 'tag'].map((kind) => keysOf(phone, kind).length)).toEqual([1, 0, 1]);
    expect(phone.clippingFiles()).toHaveLength(2);
  });

  it('everything takes drafts that never became dossiers too', async () => {
    const phone = aPhone();
    const store = await phone.launch();
    await saveWithPhoto(phone, store, ferry);
    await store.addClipping(bridge, anEntry(), phone.takePhoto());
    await store.removeAll();
    expect([...phone.rows.keys(), ...phone.clippingFiles()]).toEqual(['format']);
  });
});

describe('tags', () => {
  it('are shared whatever their spelling, and are renamed and removed everywhere at once', async () => {
    const store = await aPhone().launch();
    await store.save(ferry, anEntry({ tags: ['Transport', 'Islands'] }), ferry);
    await store.save(bridge, anEntry({ tags: [' TRANSPORT '] }), bridge);
    const [islands, transport, ...others] = store.$tags.get();
    expect(others).toEqual([]);

    await expect(store.renameTag(islands.id, 'transport')).rejects.toThrow(TagNameTaken);
    await store.renameTag(transport.id, 'transport');
    expect(tagNames(store, bridge)).toEqual(['transport']);
    await store.removeTags([transport.id]);
    expect(tagNames(store, ferry)).toEqual(['Islands']);
  });

  it.each([
    ['renamed', (store, id) => store.renameTag(id, 'Boats'), ['Boats', 'Ports']],
    ['removed', (store, id) => store.removeTags([id]), ['Ports']],
  ])('are %s in drafts too', async (_description, changeTag, expectedNames) => {
    const phone = aPhone();
    const store = await phone.launch();
    await store.save(ferry, anEntry({ tags: ['Ferries'] }), ferry);
    await store.saveDraft(bridge, anEntry({ tags: ['FERRIES', 'Ports'] }));

    await changeTag(store, store.$tags.get()[0].id);
    expect((await phone.launch()).getDraft(bridge.id).entry.tags).toEqual(expectedNames);
  });
});

describe('a record that cannot be read', () => {
  it.each([
    ['dossier', '{"id":'],
    ['dossier', '{}'],
    ['dossier', 'x'.repeat(700_000)],
    ['revision', 'null'],
  ])('is set aside with all that it may own, while the rest open (%s, %#)', async (kind, damage) => {
    const phone = aPhone();
    const first = await phone.launch();
    await saveWithPhoto(phone, first, ferry);
    phone.rows.set(keysOf(phone, kind)[0], damage);
    const damaged = new Map(phone.rows);
    const neighbour = await first.save(bridge, anEntry(), bridge);

    const store = await phone.launch();
    expect(store.$all.get()).toEqual([neighbour]);
    expect(store.countSetAside()).toBe(1);

    await store.save(ferry, anEntry(), ferry);
    await store.removeAll();
    await phone.launch();
    expect(phone.rows).toEqual(damaged);
    expect(phone.clippingFiles()).toHaveLength(2);
  });

  it('is set aside when only its latest revision is damaged', async () => {
    const phone = aPhone();
    const first = await phone.launch();
    await first.save(ferry, anEntry(), ferry);
    await first.save(ferry, anEntry({ reading: '80' }), ferry);
    phone.rows.set(keysOf(phone, 'revision')[1], '?');

    const store = await phone.launch();
    expect([store.$all.get(), store.countSetAside()]).toEqual([[], 1]);
  });

  it.each(['draft', 'tag'])('is reported and kept when it is a %s', async (kind) => {
    const phone = aPhone({ rows: new Map([[`${kind}:damaged`, '?']]) });
    const store = await phone.launch();
    expect([store.countSetAside(), phone.rows.get(`${kind}:damaged`)]).toEqual([1, '?']);
  });

  it.each(['first', 'last'])('does not displace its successor if it is read again, listed %s', async (position) => {
    const phone = aPhone();
    await (await phone.launch()).save(ferry, anEntry(), ferry);
    const [key] = keysOf(phone, 'dossier');
    const intact = phone.rows.get(key);
    phone.rows.set(key, '?');
    const successor = await (await phone.launch()).save(ferry, anEntry({ reading: '20' }), ferry);
    if (position === 'last') phone.rows.delete(key);
    phone.rows.set(key, intact);

    const store = await phone.launch();
    expect([store.$all.get(), store.countSetAside(), phone.rows.get(key)]).toEqual([[successor], 1, intact]);
  });
});

describe('storage that cannot be opened', () => {
  it.each(['getAllKeys', 'getMany'])('is not taken for empty when %s fails, and opens on a retry', async (call) => {
    const phone = aPhone();
    await saveWithPhoto(phone, await phone.launch(), ferry);
    const failing = vi.spyOn(phone.storage, call).mockRejectedValue(new Error('I/O error'));

    const store = await phone.launch();
    expect(store.$status.get()).toBe('failed');
    await expect(store.save(ferry, anEntry(), ferry)).rejects.toThrow();
    expect(phone.clippingFiles()).toHaveLength(2);

    failing.mockRestore();
    await store.load();
    expect([store.$status.get(), store.$all.get().length]).toEqual(['ready', 1]);
  });

  it('is left untouched if a newer format wrote it', async () => {
    const phone = aPhone();
    await saveWithPhoto(phone, await phone.launch(), ferry);
    const newer = new Map(phone.rows.set('format', '2'));

    const store = await phone.launch();
    expect(store.$status.get()).toBe('newerFormat');
    await expect(store.save(bridge, anEntry(), bridge)).rejects.toThrow();
    await expect(store.removeAll()).rejects.toThrow();
    expect([phone.rows, phone.clippingFiles().length]).toEqual([newer, 2]);
  });
});

describe('importing dossiers', () => {
  const aClipping = () => ({ id: crypto.randomUUID(), width: 4, height: 3, caption: '', createdAt: ferry.fetchedAt });

  it('replaces the dossier on the question whole, joins tags by name and drops clippings with no photo', async () => {
    const phone = aPhone();
    const store = await phone.launch();
    await saveWithPhoto(phone, store, ferry, { tags: ['Ferries'] });
    const tags = ['FERRIES', 'Ports'].map((name) => ({ id: crypto.randomUUID(), name }));
    const clippings = [aClipping(), aClipping()];
    const dossier = aDossier({ reading: 5, clippings, tagIds: tags.map(({ id }) => id) });

    await store.importDossiers({ dossiers: [dossier], tags, photos: new Map([[clippings[0].id, phone.takePhoto()]]) });
    expect(store.get(ferry.id)).toMatchObject({
      id: dossier.id,
      revisions: dossier.revisions,
      clippings: [clippings[0]],
    });
    expect(tagNames(store, ferry)).toEqual(['Ferries', 'Ports']);
    expect([keysOf(phone, 'revision').length, phone.clippingFiles().length]).toEqual([1, 2]);
  });

  it('keeps a photo that the dossier already has', async () => {
    const phone = aPhone();
    const store = await phone.launch();
    const dossier = await saveWithPhoto(phone, store, ferry);
    const photos = new Map([[dossier.clippings[0].id, phone.takePhoto()]]);
    await store.importDossiers({ dossiers: [dossier], tags: [], photos });
    expect(store.get(ferry.id).clippings).toEqual(dossier.clippings);
  });

  it('creates one tag for two spellings of a new name', async () => {
    const store = await aPhone().launch();
    const tags = ['Ports', 'PORTS'].map((name) => ({ id: crypto.randomUUID(), name }));
    await store.importDossiers({ dossiers: [], tags, photos: new Map() });
    expect(store.$tags.get()).toEqual([tags[0]]);
  });

  it('never takes over another dossier’s files', async () => {
    const phone = aPhone();
    const store = await phone.launch();
    const { clippings } = await saveWithPhoto(phone, store, bridge);
    const before = new Map(phone.disk);
    await store.importDossiers({
      dossiers: [aDossier({ clippings })],
      tags: [],
      photos: new Map([[clippings[0].id, phone.takePhoto()]]),
    });
    expect(phone.clippingFiles()).toHaveLength(4);
    await store.remove([ferry.id]);
    expect(phone.disk).toEqual(before);
  });

  it('stores a dossier with more revisions than one batch holds', async () => {
    const phone = aPhone();
    const dossier = range(900).reduce((last, index) => revised(last, { reading: index % 2 }), aDossier());
    await (await phone.launch()).importDossiers({ dossiers: [dossier], tags: [], photos: new Map() });
    expect((await phone.launch()).get(ferry.id)).toEqual(dossier);
  });
});
