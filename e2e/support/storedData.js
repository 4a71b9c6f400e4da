import { restartApp } from './app';

/** Runs in the browser. Puts `entries` into an object store of dev/adapters/, and returns its keys. */
async function accessObjectStore({ storeName, entries = [] }) {
  function waitForResult(request) {
    return new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  }

  const database = await waitForResult(
    indexedDB.open(`quillback-${storeName}`),
  );
  const store = database
    .transaction(storeName, 'readwrite')
    .objectStore(storeName);
  for (const [key, value] of entries) {
    store.put(storeName === 'files' ? [new Blob([value])] : value, key);
  }
  // This transaction starts once the previous one has committed.
  return waitForResult(
    database.transaction(storeName).objectStore(storeName).getAllKeys(),
  );
}

export function readStoredKeys(page) {
  return page.evaluate(accessObjectStore, { storeName: 'values' });
}

export function readStoredFilePaths(page) {
  return page.evaluate(accessObjectStore, { storeName: 'files' });
}

/** Restarts the open app with the values and files of `session`, from launchStores. */
export async function seedStoredData(page, { services, stores }) {
  await stores.flushWrites();
  await page.evaluate(accessObjectStore, {
    storeName: 'values',
    entries: [...services.keyValueStore.values],
  });
  await page.evaluate(accessObjectStore, {
    storeName: 'files',
    entries: [...services.fileSystem.files],
  });
  await restartApp(page);
}
