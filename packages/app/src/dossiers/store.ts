import type { Dossier, Tag } from '@foreword/domain/dossier';
import type { Clock } from '@foreword/domain/time';
import type { Files } from '../ports/files';
import type { KeyValueStore } from '../ports/storage';
import type { Desk } from './changes';

import { Mutex } from 'es-toolkit';
import { atom, computed } from 'nanostores';

import * as changes from './changes';
import { importDossiers } from './importDossiers';
import { trackClippingFiles } from './storage/clippingFiles';
import { NewerFormat } from './storage/readShelf';
import { openShelf } from './storage/shelf';

export type StoreStatus = 'loading' | 'ready' | 'failed' | 'newerFormat';

// On Android, Hermes creates a new collator for every call to `localeCompare`.
const collator = new Intl.Collator();
const compareTagNames = (a: Tag, b: Tag) => collator.compare(a.name, b.name);

/** The reader's dossiers, drafts and tags. Every change waits its turn, and resolves only once it is stored. */
export function createDossierStore({ storage, files, clock }: { storage: KeyValueStore; files: Files; clock: Clock }) {
  const $status = atom<StoreStatus>('loading');
  // Counters rather than copies, so that a save costs the same however many dossiers there are.
  const editions = { dossiers: atom(0), drafts: atom(0), tags: atom(0) };
  const turn = new Mutex();
  let opened: Omit<Desk, 'now'> | undefined;

  function publish() {
    for (const kind of ['tags', 'dossiers', 'drafts'] as const) editions[kind].set(opened?.shelf[kind].edition ?? 0);
  }

  async function open() {
    try {
      const shelf = await openShelf(storage);
      opened = { shelf, clippingFiles: trackClippingFiles(files, shelf) };
    } catch (error) {
      $status.set(error instanceof NewerFormat ? 'newerFormat' : 'failed');
      throw error;
    }
    publish();
    $status.set('ready');
    await opened.shelf.clearLitter();
    await opened.clippingFiles.sweep();
    return opened;
  }

  const inTurn =
    <Args extends unknown[], Result>(change: (desk: Desk, ...args: Args) => Promise<Result>) =>
    async (...args: Args): Promise<Result> => {
      await turn.acquire();
      try {
        return await change({ ...(opened ?? (await open())), now: clock.now() }, ...args);
      } finally {
        turn.release();
        publish();
      }
    };

  const $all = computed(editions.dossiers, () => opened?.shelf.dossiers.all() ?? []);

  return {
    $status,
    /** Changes whenever any dossier does. */
    $edition: editions.dossiers,
    $all,
    $unseenResults: computed($all, (all) => all.filter(({ resultUnseen }) => resultUnseen)),
    $drafts: computed(editions.drafts, () => opened?.shelf.drafts.all() ?? []),
    $tags: computed(editions.tags, () => opened?.shelf.tags.all().sort(compareTagNames) ?? []),

    get: (questionId: string) => opened?.shelf.dossiers.get(questionId),
    getDraft: (questionId: string) => opened?.shelf.drafts.get(questionId),
    tagsOf: ({ tagIds }: Dossier): Tag[] => tagIds.flatMap((id) => opened?.shelf.tags.get(id) ?? []),
    /** How many stored records could not be read. */
    countSetAside: () => opened?.shelf.setAsideCount ?? 0,

    load: inTurn(() => Promise.resolve()),
    save: inTurn(changes.save),
    saveDraft: inTurn(changes.saveDraft),
    addClipping: inTurn(changes.addClipping),
    discardDraft: inTurn(changes.discardDraft),
    update: inTurn(changes.update),
    remove: inTurn(changes.remove),
    removeAll: inTurn(changes.removeAll),
    renameTag: inTurn(changes.renameTag),
    removeTags: inTurn(changes.removeTags),
    importDossiers: inTurn(importDossiers),
  };
}

export type DossierStore = ReturnType<typeof createDossierStore>;
