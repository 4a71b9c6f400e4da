/** Creates a BackHandler whose `pressBack` calls the newest listener first, as Android does. */
export function createFakeBackHandler() {
  const listeners = new Set();

  return {
    addEventListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    pressBack: () => [...listeners].reverse().some(listener => listener()),
  };
}
