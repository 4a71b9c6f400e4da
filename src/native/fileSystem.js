import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { ServiceError } from '../services/errors';

/** The library has no error code for a full disk; these are Android's and iOS's messages. */
const NO_SPACE_PATTERN = /ENOSPC|enough space|out of space/;

/** Rethrows a failed write, as ServiceError 'no-space' when the disk is full. */
export function rethrowWriteError(error) {
  throw NO_SPACE_PATTERN.test(error.message)
    ? new ServiceError('no-space', error.message, { cause: error })
    : error;
}

/** Percent-encodes each segment of `path`, for use in a file:// URL. */
export function encodePath(path) {
  return path.split('/').map(encodeURIComponent).join('/');
}

async function getFileSize(path) {
  const { size } = await FileSystem.stat(path);
  return size;
}

async function getFreeSpace() {
  const volumes = await FileSystem.df();
  return volumes.internal_free;
}

async function readFileRange(path, offset, length) {
  // Android pads a read past the end of the file with zeros.
  const byteCount = Math.min(length, (await getFileSize(path)) - offset);
  if (byteCount <= 0) {
    return new Uint8Array(0);
  }
  return toByteArray(
    await FileSystem.readFileChunk(path, offset, byteCount, 'base64'),
  );
}

function writeFile(path, bytes) {
  return FileSystem.writeFile(path, fromByteArray(bytes), 'base64').catch(
    rethrowWriteError,
  );
}

async function appendFile(path, bytes) {
  // On iOS the library does not create the file, and it crashes the app when the disk is full.
  if (!(await FileSystem.exists(path))) {
    return writeFile(path, bytes);
  }
  const freeSpace = await getFreeSpace();
  if (bytes.length > freeSpace) {
    throw new ServiceError(
      'no-space',
      `bytes.length ${bytes.length} exceeds the free space of ${freeSpace}`,
    );
  }
  return FileSystem.appendFile(path, fromByteArray(bytes), 'base64').catch(
    rethrowWriteError,
  );
}

async function createDirectory(path) {
  try {
    await FileSystem.mkdir(path);
  } catch (error) {
    // Android rejects a directory that exists, also one that a concurrent call has just created.
    if (!(await FileSystem.isDir(path))) {
      rethrowWriteError(error);
    }
  }
}

async function deleteFile(path) {
  try {
    await FileSystem.unlink(path);
  } catch (error) {
    if (await FileSystem.exists(path)) {
      throw error;
    }
  }
}

async function excludeFromBackup(path) {
  // Android's manifest excludes every file.
  if (Platform.OS === 'ios') {
    const { ios } = require('react-native-blob-util').default;
    await ios.excludeFromBackupKey(encodePath(path));
  }
}

export function createFileSystem() {
  return {
    documentsDirectory: Dirs.DocumentDir,
    cacheDirectory: Dirs.CacheDir,
    hasFile: path => FileSystem.exists(path),
    getFileSize,
    getFreeSpace,
    readFileRange,
    writeFile,
    appendFile,
    createDirectory,
    deleteFile,
    excludeFromBackup,
  };
}
