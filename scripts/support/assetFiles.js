import { open, readFile } from 'node:fs/promises';
import path from 'node:path';

/** The directory that the native projects bundle and the preview serves as `data`. */
export const ASSET_DIRECTORY = path.join(__dirname, '../../build/assets/data');

export function getAssetPath(name) {
  return path.join(ASSET_DIRECTORY, name);
}

/** Reads `length` bytes from `offset`, or fewer at the end of the file. */
export async function readFileRange(filePath, offset, length) {
  const file = await open(filePath);
  try {
    const bytes = new Uint8Array(length);
    const { bytesRead } = await file.read(bytes, 0, length, offset);
    return bytes.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

/** The `assetReader` service for scripts and tests. */
export const nodeAssetReader = {
  readAsset: async name => new Uint8Array(await readFile(getAssetPath(name))),
  readAssetText: name => readFile(getAssetPath(name), 'utf8'),
  readAssetRange: (name, offset, length) =>
    readFileRange(getAssetPath(name), offset, length),
};
