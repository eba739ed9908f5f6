/** One AsyncStorage database. `getMany` returns only the rows that exist, as its JavaScript layer allows. */
export function createFakeAsyncStorage() {
  const rows = new Map();
  return {
    getAllKeys: async () => [...rows.keys()],
    getMany: async (keys) => Object.fromEntries([...rows].filter(([key]) => keys.includes(key))),
    setMany: async (entries) => Object.entries(entries).forEach(([key, value]) => rows.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}
