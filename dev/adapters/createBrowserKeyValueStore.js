import { createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';

/** The `keyValueStore` service over IndexedDB, where setMany is also one transaction. */
export function createBrowserKeyValueStore() {
  const store = createStore('quillback-values', 'values');

  return {
    getItem: async key => (await get(key, store)) ?? null,
    async getMany(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return Object.fromEntries(
        requestedKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: removedKeys => delMany(removedKeys, store),
    getAllKeys: () => keys(store),
  };
}
