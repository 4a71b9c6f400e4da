/** Returns a function that runs `load()`, or joins the load of `key` that is in flight. */
export function createLoadDeduplicator() {
  const activeLoads = new Map();

  return function deduplicateLoad(key, load) {
    if (!activeLoads.has(key)) {
      // `load` starts after registration, so a store listener cannot start a second one.
      const activeLoad = Promise.resolve()
        .then(load)
        .finally(() => activeLoads.delete(key));
      activeLoads.set(key, activeLoad);
    }
    return activeLoads.get(key);
  };
}
