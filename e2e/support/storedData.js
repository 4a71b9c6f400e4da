import { restartApp } from './app';

/** Runs in the browser. Puts `entries` into an object store of dev/adapters/, and returns its keys. */
async function accessObjectStore({ storeName, entries = [] }) {
  const openRequest = indexedDB.open(`quillback-${storeName}`);
  openRequest.addEventListener('upgradeneeded', () =>
    openRequest.result.createObjectStore(storeName),
  );
  await new Promise(resolve =>
    openRequest.addEventListener('success', resolve),
  );

  const transaction = openRequest.result.transaction(storeName, 'readwrite');
  const store = transaction.objectStore(storeName);
  for (const [key, value] of entries) {
    store.put(storeName === 'files' ? [new Blob([value])] : value, key);
  }
  const keysRequest = store.getAllKeys();
  await new Promise(resolve =>
    transaction.addEventListener('complete', resolve),
  );
  return keysRequest.result;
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
