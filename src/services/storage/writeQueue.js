import { splitKeys } from './keyBatches';

/** Time from the first queued change to its write. Later changes do not extend it. */
const WRITE_DELAY_MS = 200;

/** Time from a failed storage call to the next attempt. */
export const RETRY_DELAY_MS = 2000;

/**
 * Collects changes and writes them in serial transactions. A change stays queued
 * until its write succeeds. `onWriteSettled` receives the error of each attempt, or null.
 */
export function createWriteQueue(keyValueStore, onWriteSettled) {
  const pendingValues = new Map();
  let lastFlush = Promise.resolve(true);
  let timer = null;

  function scheduleFlush(delayMs) {
    timer ??= setTimeout(flushWrites, delayMs);
  }

  async function writeEntries(entries) {
    const removedKeys = entries
      .filter(([, value]) => value === null)
      .map(([key]) => key);

    // Removed keys are first set to JSON null, which reads as a missing value,
    // so that updates and removals take effect in the same transaction.
    if (removedKeys.length < entries.length) {
      await keyValueStore.setMany(
        Object.fromEntries(
          entries.map(([key, value]) => [key, JSON.stringify(value)]),
        ),
      );
    }
    for (const keys of splitKeys(removedKeys)) {
      await keyValueStore.removeMany(keys);
    }
  }

  async function writePendingValues() {
    const entries = [...pendingValues];
    try {
      await writeEntries(entries);
    } catch (error) {
      scheduleFlush(RETRY_DELAY_MS);
      onWriteSettled(error);
      return false;
    }
    for (const [key, value] of entries) {
      if (pendingValues.get(key) === value) {
        pendingValues.delete(key);
      }
    }
    onWriteSettled(null);
    return true;
  }

  /** Writes the queued changes now. Resolves to false on failure, and never rejects. */
  function flushWrites() {
    clearTimeout(timer);
    timer = null;
    lastFlush = lastFlush.then(writePendingValues);
    return lastFlush;
  }

  /** Queues `value`, which must not be mutated afterwards. Null removes `key`. */
  function enqueueValue(key, value) {
    pendingValues.set(key, value);
    scheduleFlush(WRITE_DELAY_MS);
  }

  return { pendingValues, enqueueValue, flushWrites };
}
