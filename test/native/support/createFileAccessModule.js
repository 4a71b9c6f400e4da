import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';

const NO_SPACE_MESSAGES = {
  android: 'write failed: ENOSPC (No space left on device)',
  ios: 'You can’t save the file because the volume “Data” is out of space.',
};

function decodePath(uri) {
  return uri.startsWith('file://') ? fileURLToPath(uri) : uri;
}

/**
 * The native half of react-native-file-access, in memory, with the differences between its Kotlin
 * and Swift sources. A test reads and assigns `disk`; `disk.files` also holds content:// URIs.
 */
export function createFileAccessModule() {
  const files = new Map();
  const directories = new Set();
  const disk = { files, apkAssets: new Map(), freeSpace: 2 ** 32 };

  function readBuffer(uri) {
    if (!files.has(decodePath(uri))) {
      throw new Error(`'${uri}' does not exist.`);
    }
    return files.get(decodePath(uri));
  }

  /** A write that fills the disk leaves the part that fitted. */
  function writeBuffer(filePath, buffer) {
    files.set(filePath, buffer.subarray(0, disk.freeSpace));
    if (buffer.length > disk.freeSpace) {
      throw new Error(NO_SPACE_MESSAGES[Platform.OS]);
    }
  }

  function listTree(rootPath) {
    return [...directories, ...files.keys()].filter(entryPath =>
      `${entryPath}/`.startsWith(`${decodePath(rootPath)}/`),
    );
  }

  return {
    disk,
    getConstants: () => ({
      CacheDir: '/cache',
      DocumentDir: '/documents',
      MainBundleDir: '/Quillback.app',
    }),
    df: async () => ({ internal_free: disk.freeSpace }),
    exists: async entryPath => listTree(entryPath).length > 0,
    isDir: async entryPath => directories.has(entryPath),
    stat: async uri => ({ size: readBuffer(uri).length }),
    ls: async directory =>
      listTree(directory)
        .filter(entryPath => path.dirname(entryPath) === directory)
        .map(entryPath => path.basename(entryPath)),
    readFile: async (uri, encoding) => readBuffer(uri).toString(encoding),
    async readFileChunk(uri, offset, length, encoding) {
      const chunk = readBuffer(uri).subarray(offset, offset + length);
      const resultLength = Platform.OS === 'android' ? length : chunk.length;
      return Buffer.concat([chunk], resultLength).toString(encoding);
    },
    async writeFile(filePath, data, encoding) {
      writeBuffer(filePath, Buffer.from(data, encoding));
    },
    appendFile: jest.fn(async (filePath, data, encoding) => {
      const buffers = [readBuffer(filePath), Buffer.from(data, encoding)];
      writeBuffer(filePath, Buffer.concat(buffers));
    }),
    cp: jest.fn(async (uri, target) => writeBuffer(target, readBuffer(uri))),
    cpAsset: jest.fn(async (assetName, target) => {
      if (!disk.apkAssets.has(assetName)) {
        throw new Error(assetName);
      }
      writeBuffer(target, disk.apkAssets.get(assetName));
    }),
    async mv(uri, target) {
      files.set(target, readBuffer(uri));
      files.delete(decodePath(uri));
    },
    async mkdir(directory) {
      const isRefusedOnAndroid =
        Platform.OS === 'android' && directories.has(directory);
      if (isRefusedOnAndroid || files.has(directory)) {
        throw new Error(`'${directory}' already exists.`);
      }
      directories.add(directory);
    },
    unlink: jest.fn(async rootPath => {
      const entryPaths = listTree(rootPath);
      if (entryPaths.length === 0) {
        throw new Error(`Failed to unlink '${rootPath}'.`);
      }
      for (const entryPath of entryPaths) {
        files.delete(entryPath);
        directories.delete(entryPath);
      }
    }),
  };
}
