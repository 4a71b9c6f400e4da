import { createStore, delMany, get, keys, set, update } from 'idb-keyval';

/**
 * The `fileSystem` service over IndexedDB. A file is an array of Blobs, so that an
 * append writes only its own bytes and a range read loads only that range.
 */
export function createBrowserFileSystem() {
  const store = createStore('quillback-files', 'files');

  /** pdf.js reads hundreds of ranges of one file, and a look-up for each is slow. */
  const blobPromises = new Map();

  async function loadBlob(path) {
    const parts = await get(path, store);
    if (!parts) {
      throw new Error(`path ${path} does not exist`);
    }
    return new Blob(parts);
  }

  function readBlob(path) {
    if (!blobPromises.has(path)) {
      blobPromises.set(path, loadBlob(path));
    }
    return blobPromises.get(path);
  }

  function clearBlobCache() {
    blobPromises.clear();
  }

  return {
    documentsDirectory: '/documents',
    cacheDirectory: '/cache',

    hasFile: async path => (await get(path, store)) !== undefined,
    getFileSize: async path => (await readBlob(path)).size,

    async getFreeSpace() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },

    async readFileRange(path, offset, length) {
      const range = (await readBlob(path)).slice(offset, offset + length);
      return new Uint8Array(await range.arrayBuffer());
    },

    writeFile: (path, bytes) =>
      set(path, [new Blob([bytes])], store).then(clearBlobCache),
    appendFile: (path, bytes) =>
      update(path, (parts = []) => [...parts, new Blob([bytes])], store).then(
        clearBlobCache,
      ),

    async deleteFile(path) {
      const filePaths = await keys(store);
      await delMany(
        filePaths.filter(filePath => `${filePath}/`.startsWith(`${path}/`)),
        store,
      );
      clearBlobCache();
    },

    // IndexedDB has neither directories nor backups.
    createDirectory: async () => {},
    excludeFromBackup: async () => {},
  };
}
