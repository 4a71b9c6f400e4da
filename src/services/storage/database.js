import { isKeyInTree } from './pageRefs';
import { readDecodedValues, UNREADABLE } from './valueReader';
import { createWriteQueue } from './writeQueue';

/** Returns the key that takes the writes for `key` once its value is unreadable. */
function getReplacementKey(key) {
  return `${key}~`;
}

/**
 * JSON values over `keyValueStore`, with queued writes. Reads see the queue. An
 * unreadable value is passed to `onUnreadableKey` and is never overwritten.
 */
export function createDatabase(
  keyValueStore,
  { onWriteSettled, onUnreadableKey },
) {
  const { pendingValues, enqueueValue, flushWrites } = createWriteQueue(
    keyValueStore,
    onWriteSettled,
  );
  const replacedKeys = new Set();
  const deletedParentKeys = [];

  function readKeys(keys, decode) {
    return readDecodedValues(keyValueStore, keys, { pendingValues, decode });
  }

  function reportUnreadableKeys(keys, values) {
    keys
      .filter((key, index) => values[index] === UNREADABLE)
      .forEach(key => onUnreadableKey(key));
  }

  function getWritableKey(key) {
    return replacedKeys.has(key) ? getWritableKey(getReplacementKey(key)) : key;
  }

  /** Reads the latest replacement of each key, without reporting unreadable ones. */
  async function readLatestValues(keys, decode) {
    const replacementKeys = keys.map(getReplacementKey);
    const values = await readKeys([...keys, ...replacementKeys], decode);
    const replacements = values.splice(keys.length);

    for (const [index, key] of keys.entries()) {
      const hasReplacement = replacements[index] !== null;
      if (hasReplacement || values[index] === UNREADABLE) {
        replacedKeys.add(key);
      }
      if (hasReplacement) {
        const replacementKey = replacementKeys[index];
        [values[index]] = await readLatestValues([replacementKey], decode);
      }
    }
    return values;
  }

  /** Returns the decoded value of `key`, null or UNREADABLE. `key` stays writable. */
  async function readValue(key, decode) {
    const values = await readLatestValues([key], decode);
    reportUnreadableKeys([key], values);
    return values[0];
  }

  /** Reads collection records. They need no replacement, since their keys are not reused. */
  async function readRecordValues(keys, decode) {
    const values = await readKeys(keys, decode);
    reportUnreadableKeys(keys, values);
    return values;
  }

  /** Returns true when `key` or one of its parents was passed to deleteKeyTree. */
  function isDeleted(key) {
    return deletedParentKeys.some(parentKey => isKeyInTree(key, parentKey));
  }

  /** Queues `value`, which must not be mutated afterwards. Null removes `key`. */
  function writeValue(key, value) {
    if (!isDeleted(key)) {
      enqueueValue(getWritableKey(key), value);
    }
  }

  /** Returns the stored and queued keys under `parentKey`. It scans every key. */
  async function listKeys(parentKey) {
    const pendingKeys = [...pendingValues.keys()];
    const storedKeys = await keyValueStore.getAllKeys();
    const keys = [...pendingKeys, ...storedKeys].filter(key =>
      key.startsWith(`${parentKey}/`),
    );
    return [...new Set(keys)];
  }

  /**
   * Removes every key under `parentKey`, and ignores later writes there.
   * Resolves to false when the store failed, and never rejects.
   */
  async function deleteKeyTree(parentKey) {
    deletedParentKeys.push(parentKey);
    try {
      const keys = await listKeys(parentKey);
      keys.forEach(key => enqueueValue(key, null));
    } catch {
      return false;
    }
    return flushWrites();
  }

  return {
    readValue,
    readLatestValues,
    readRecordValues,
    writeValue,
    listKeys,
    deleteKeyTree,
    isDeleted,
    flushWrites,
  };
}
