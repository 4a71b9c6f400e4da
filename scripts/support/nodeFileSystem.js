import { existsSync } from 'node:fs';
import {
  appendFile,
  mkdir,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises';
import { readFileRange } from './assetFiles';

/** The `fileSystem` service for scripts. The app writes only under `directory`. */
export function createNodeFileSystem(directory) {
  return {
    documentsDirectory: directory,
    cacheDirectory: directory,
    hasFile: async path => existsSync(path),
    getFileSize: async path => (await stat(path)).size,
    async getFreeSpace() {
      const { bavail, bsize } = await statfs(directory);
      return bavail * bsize;
    },
    readFileRange,
    writeFile,
    appendFile,
    createDirectory: path => mkdir(path, { recursive: true }),
    deleteFile: path => rm(path, { recursive: true, force: true }),
  };
}
