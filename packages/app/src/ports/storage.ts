/** Older Android phones refuse a statement with more than 999 values, and a write has two for each key. */
export const MAX_KEYS_PER_CALL = 400;

/** Android cannot read back a row of about 2 MB, and one UTF-16 unit takes up to three bytes. */
export const MAX_VALUE_LENGTH = 600_000;

/** Each call is atomic. Calls that overlap may run in any order. */
export interface KeyValueStore {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}

/** How storage and file adapters report that there is no room left. */
export class DiskFull extends Error {}
