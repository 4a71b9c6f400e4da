/**
 * An in-memory `fileSystem`. A test reads `files` (path to bytes), `rangeReads` and
 * `backupExclusions`, and assigns to `faults`:
 * - readError, writeError, deleteError: every such call rejects with this error.
 * - delayMs: the time that such a call takes.
 * - capacityByteLength: the size of the disk. A write that exceeds it rejects.
 */
export function createFakeFileSystem(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));
  const rangeReads = [];
  const backupExclusions = new Set();
  const faults = {
    readError: null,
    writeError: null,
    deleteError: null,
    delayMs: 0,
    capacityByteLength: 64 * 1024 ** 3,
  };

  async function simulateCall(error) {
    if (faults.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, faults.delayMs));
    }
    if (error) {
      throw error;
    }
  }

  function getBytes(path) {
    if (!files.has(path)) {
      throw new Error(`ENOENT: path ${path} does not exist`);
    }
    return files.get(path);
  }

  function getFreeByteLength() {
    return [...files.values()].reduce(
      (freeByteLength, bytes) => freeByteLength - bytes.length,
      faults.capacityByteLength,
    );
  }

  function appendBytes(path, bytes) {
    if (bytes.length > getFreeByteLength()) {
      throw new Error(`ENOSPC: no space left for path ${path}`);
    }
    const existingBytes = files.get(path) ?? new Uint8Array();
    files.set(path, new Uint8Array(Buffer.concat([existingBytes, bytes])));
  }

  return {
    files,
    rangeReads,
    backupExclusions,
    faults,
    documentsDirectory: '/documents',
    cacheDirectory: '/cache',

    hasFile: async path => files.has(path),
    getFileSize: async path => getBytes(path).length,
    getFreeSpace: async () => getFreeByteLength(),

    async readFileRange(path, offset, length) {
      await simulateCall(faults.readError);
      const bytes = getBytes(path).subarray(offset, offset + length);
      rangeReads.push({ path, offset, length: bytes.length });
      return new Uint8Array(bytes);
    },

    async writeFile(path, bytes) {
      await simulateCall(faults.writeError);
      files.set(path, new Uint8Array());
      appendBytes(path, bytes);
    },

    async appendFile(path, bytes) {
      await simulateCall(faults.writeError);
      appendBytes(path, bytes);
    },

    createDirectory: () => simulateCall(faults.writeError),

    async deleteFile(path) {
      await simulateCall(faults.deleteError);
      [...files.keys()]
        .filter(filePath => `${filePath}/`.startsWith(`${path}/`))
        .forEach(filePath => files.delete(filePath));
    },

    async excludeFromBackup(path) {
      backupExclusions.add(path);
    },
  };
}
