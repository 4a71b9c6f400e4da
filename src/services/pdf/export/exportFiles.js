/** The phone converts each chunk to or from base64 on the JavaScript thread. */
const CHUNK_BYTE_LENGTH = 256 * 1024;

/** A file name holds 255 bytes: 56 characters of up to 4 bytes, and the suffix. */
const MAX_TITLE_LENGTH = 56;

/** Reserved on some file system, or misread in a file URL by a receiving app. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}/\\:*?"<>|%#]/gu;

/** Returns a file name for the copy that is valid wherever it is shared. */
export function getExportFileName(title) {
  const safeTitle = title
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = [...safeTitle].slice(0, MAX_TITLE_LENGTH).join('').trim();
  return `${baseName || 'Document'} (annotated).pdf`;
}

function getExportDirectory(fileSystem) {
  return `${fileSystem.cacheDirectory}/exports`;
}

export function deleteExports(fileSystem) {
  return fileSystem.deleteFile(getExportDirectory(fileSystem));
}

/** Reads a whole file, and awaits `reportProgress(fraction)` before each chunk. */
export async function readInChunks(fileSystem, path, reportProgress) {
  const bytes = new Uint8Array(await fileSystem.getFileSize(path));
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_LENGTH) {
    await reportProgress(offset / bytes.length);
    const chunk = await fileSystem.readFileRange(
      path,
      offset,
      CHUNK_BYTE_LENGTH,
    );
    bytes.set(chunk, offset);
  }
  return bytes;
}

/** Writes the copy and returns its path. A failure leaves no partial file. */
export async function writeExportFile(
  fileSystem,
  { title, bytes },
  reportProgress,
) {
  const directory = getExportDirectory(fileSystem);
  const path = `${directory}/${getExportFileName(title)}`;
  try {
    await fileSystem.createDirectory(directory);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_LENGTH) {
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_LENGTH);
      await fileSystem.appendFile(path, chunk);
      await reportProgress((offset + chunk.length) / bytes.length);
    }
    return path;
  } catch (error) {
    await deleteExports(fileSystem);
    throw error;
  }
}
