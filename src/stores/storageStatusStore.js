import { createStore } from 'zustand/vanilla';

const ACKNOWLEDGED_KEYS_KEY = 'acknowledgedKeys';

/** Keeps the stored list of acknowledged keys under 256 KB. */
const MAX_ACKNOWLEDGED_KEY_COUNT = 2000;

/**
 * What the user must be told about storage. `isSaveFailing` is true while changes
 * exist only in memory and are being retried. `unreadableKeys` lists the damaged
 * values that the user has not been told about.
 */
export function createStorageStatusStore(database) {
  const failingSources = new Set();
  let acknowledgedKeys = [];

  return createStore((set, get) => ({
    isSaveFailing: false,
    unreadableKeys: [],

    async loadAcknowledgedKeys() {
      const [storedKeys] = await database.readLatestValues(
        [ACKNOWLEDGED_KEYS_KEY],
        keys => keys.map(String),
      );
      acknowledgedKeys = Array.isArray(storedKeys) ? storedKeys : [];
      set({
        unreadableKeys: get().unreadableKeys.filter(
          key => !acknowledgedKeys.includes(key),
        ),
      });
    },

    /** Records the latest attempt of `source` to save. `error` is null after a success. */
    reportSaveResult(source, error) {
      if (error) {
        failingSources.add(source);
      } else {
        failingSources.delete(source);
      }
      set({ isSaveFailing: failingSources.size > 0 });
    },

    reportUnreadableKey(key) {
      const { unreadableKeys } = get();
      if (!acknowledgedKeys.includes(key) && !unreadableKeys.includes(key)) {
        set({ unreadableKeys: [...unreadableKeys, key] });
      }
    },

    /** Empties `unreadableKeys`. Those keys are not reported again, even after a restart. */
    acknowledgeUnreadableKeys() {
      acknowledgedKeys = [...acknowledgedKeys, ...get().unreadableKeys].slice(
        -MAX_ACKNOWLEDGED_KEY_COUNT,
      );
      database.writeValue(ACKNOWLEDGED_KEYS_KEY, acknowledgedKeys);
      set({ unreadableKeys: [] });
    },
  }));
}
