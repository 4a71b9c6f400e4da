/**
 * An in-memory `keyValueStore`. A test reads `values` and `calls`, and assigns to `faults`:
 * - readError, writeError: every read or write rejects with this error.
 * - readDelayMs, writeDelayMs: the time that a call takes.
 * - unreadableKeys: a read that includes one of these keys rejects.
 * - maxValueByteLength: a larger value is written but cannot be read, as on Android.
 * - remainingWriteCount: writes after this many reject, as if the app had been stopped.
 */
export function createFakeKeyValueStore(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  const calls = [];
  const faults = {
    readError: null,
    writeError: null,
    readDelayMs: 0,
    writeDelayMs: 0,
    unreadableKeys: [],
    maxValueByteLength: Infinity,
    remainingWriteCount: Infinity,
  };

  async function simulateCall(call, delayMs, error) {
    calls.push(call);
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (error) {
      throw error;
    }
  }

  function beginRead(method, keys) {
    return simulateCall({ method, keys }, faults.readDelayMs, faults.readError);
  }

  async function beginWrite(method, keys) {
    await simulateCall(
      { method, keys },
      faults.writeDelayMs,
      faults.writeError,
    );
    if (faults.remainingWriteCount === 0) {
      throw new Error('remainingWriteCount is 0');
    }
    faults.remainingWriteCount -= 1;
  }

  function getValue(key) {
    const value = values.get(key) ?? null;
    if (
      faults.unreadableKeys.includes(key) ||
      new TextEncoder().encode(value ?? '').length > faults.maxValueByteLength
    ) {
      throw new Error(`key ${key} cannot be read`);
    }
    return value;
  }

  return {
    values,
    calls,
    faults,

    async getItem(key) {
      await beginRead('getItem', [key]);
      return getValue(key);
    },

    async getMany(keys) {
      await beginRead('getMany', keys);
      return Object.fromEntries(keys.map(key => [key, getValue(key)]));
    },

    async getAllKeys() {
      await beginRead('getAllKeys', []);
      return [...values.keys()];
    },

    async setMany(entries) {
      await beginWrite('setMany', Object.keys(entries));
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },

    async removeMany(keys) {
      await beginWrite('removeMany', keys);
      keys.forEach(key => values.delete(key));
    },
  };
}
