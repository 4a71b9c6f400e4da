import { ServiceError } from '../errors';
import { MAX_PDF_BYTE_LENGTH } from '../pdf/limits';

/** Space that an import leaves free, so that ink and notes can still be saved. */
const RESERVED_BYTE_LENGTH = 5 * 1024 * 1024;

/** Relative, because iOS moves the documents directory when the app is updated. */
export function getFileUri(documentId) {
  return `${documentId}.pdf`;
}

export function getDocumentPath(fileSystem, { fileUri }) {
  return `${fileSystem.documentsDirectory}/${fileUri}`;
}

export async function assertFreeSpace(fileSystem, byteLength) {
  const freeByteLength = await fileSystem.getFreeSpace();
  if (freeByteLength < byteLength + RESERVED_BYTE_LENGTH) {
    throw new ServiceError(
      'no-space',
      `byteLength ${byteLength} does not fit in ${freeByteLength} free bytes`,
    );
  }
}

/** Refuses a file of `byteLength` bytes before it is copied. */
export async function assertFileFits(fileSystem, byteLength) {
  if (byteLength > MAX_PDF_BYTE_LENGTH) {
    throw new ServiceError(
      'too-large',
      `byteLength ${byteLength} exceeds ${MAX_PDF_BYTE_LENGTH}`,
    );
  }
  await assertFreeSpace(fileSystem, byteLength);
}

/** Runs `copyFile(path)`. A failure becomes 'no-space' or 'copy-failed'. */
export async function copyDocumentFile(fileSystem, path, copyFile) {
  try {
    await copyFile(path);
    await fileSystem.excludeFromBackup(path);
  } catch (error) {
    if (error instanceof ServiceError) {
      throw error;
    }
    await assertFreeSpace(fileSystem, 0);
    throw new ServiceError('copy-failed', `copy to path ${path} failed`, {
      cause: error,
    });
  }
}
