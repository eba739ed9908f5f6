import type { KeyValueStore } from '../ports/storage';

import { limitAsync } from 'es-toolkit/promise';
import { atom, map } from 'nanostores';
import { z } from 'zod';

import { instantSchema } from '@foreword/domain/time';

const KEY = 'preferences';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
/** Zero is "only when I ask". */
export const REFRESH_MINUTES = [1, 5, 15, 0] as const;

// Each field falls back alone, so one that cannot be read does not cost the others.
const preferencesSchema = z.object({
  theme: z.enum(THEME_CHOICES).catch('system'),
  refreshMinutes: z.literal(REFRESH_MINUTES).catch(5),
  /** Null for the address that the app was built with. */
  serverAddress: z.string().nullable().catch(null),
  lastBackupAt: instantSchema.nullable().catch(null),
  backupOfferDismissedAt: instantSchema.nullable().catch(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferenceStore(storage: KeyValueStore) {
  const $values = map(preferencesSchema.parse({}));
  const $isLoaded = atom(false);

  async function read(): Promise<Preferences> {
    const stored = (await storage.getMany([KEY]))[KEY];
    try {
      return preferencesSchema.parse(JSON.parse(stored ?? '{}'));
    } catch {
      return $values.get();
    }
  }

  return {
    $values,
    $isLoaded,
    /** The app opens on the defaults if storage cannot be read; the dossier store reports that. */
    async load() {
      $values.set(await read().catch(() => $values.get()));
      $isLoaded.set(true);
    },
    /** Takes effect once it is stored. */
    change: limitAsync(async (changes: Partial<Preferences>) => {
      const values = { ...(await read()), ...changes };
      await storage.setMany({ [KEY]: JSON.stringify(values) });
      $values.set(values);
    }, 1),
  };
}

export type PreferenceStore = ReturnType<typeof createPreferenceStore>;
