import { splitKeys } from './keyBatches';

/** The result for a key whose value could not be read, parsed or decoded. */
export const UNREADABLE = Symbol('unreadable');

/** A key that is never written. Reading it fails only when the whole store does. */
const HEALTH_CHECK_KEY = 'healthCheck';

async function readTexts(keyValueStore, keys) {
  try {
    return await keyValueStore.getMany(keys);
  } catch {
    // One bad value fails the whole call. Unless the store itself is
    // unavailable, reading the keys separately isolates that value.
    await keyValueStore.getItem(HEALTH_CHECK_KEY);
    const texts = await Promise.all(
      keys.map(key => keyValueStore.getItem(key).catch(() => UNREADABLE)),
    );
    return Object.fromEntries(keys.map((key, index) => [key, texts[index]]));
  }
}

function parseText(text, decode) {
  if (text === UNREADABLE) {
    return UNREADABLE;
  }
  try {
    const value = JSON.parse(text ?? 'null');
    return value === null ? null : decode(value);
  } catch {
    return UNREADABLE;
  }
}

/**
 * Returns, for each of `keys`, its decoded value, null if it has none, or UNREADABLE.
 * `pendingValues` take precedence over stored ones. `decode` throws for a value of
 * the wrong shape. Rejects only when the store is unavailable.
 */
export async function readDecodedValues(
  keyValueStore,
  keys,
  { pendingValues, decode },
) {
  const values = [];
  for (const batchKeys of splitKeys(keys)) {
    // Taken before the read, because the queue may drain while it is in flight.
    const pendingTexts = new Map(
      batchKeys
        .filter(key => pendingValues.has(key))
        .map(key => [key, JSON.stringify(pendingValues.get(key))]),
    );
    const storedTexts = await readTexts(keyValueStore, batchKeys);
    for (const key of batchKeys) {
      values.push(parseText(pendingTexts.get(key) ?? storedTexts[key], decode));
    }
  }
  return values;
}
