/** Each key is one SQLite variable, and older Android versions allow 999 in a statement. */
const MAX_BATCH_KEY_COUNT = 500;

/** Splits `keys` into arrays small enough for one getMany or removeMany call. */
export function splitKeys(keys) {
  const batches = [];
  for (let start = 0; start < keys.length; start += MAX_BATCH_KEY_COUNT) {
    batches.push(keys.slice(start, start + MAX_BATCH_KEY_COUNT));
  }
  return batches;
}
