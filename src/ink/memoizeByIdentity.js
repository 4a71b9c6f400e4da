/** Caches `computeResult(input)` for as long as `input`, an immutable object, is alive. */
export function memoizeByIdentity(computeResult) {
  const results = new WeakMap();
  return input => {
    if (!results.has(input)) {
      results.set(input, computeResult(input));
    }
    return results.get(input);
  };
}
