import { ServiceError } from '../../errors';

/** Relative to the documents directory, which iOS moves on each update. */
export const MODEL_DIRECTORY = 'models';

/** A phone ends an app near half of its memory, and the context needs some too. */
const MAX_MEMORY_FRACTION = 0.4;

/** A file of this share of the memory leaves room for a large PDF. */
const RECOMMENDED_MEMORY_FRACTION = 0.25;

/** Space that must stay free after the copy, so that ink can still be saved. */
const RESERVED_BYTE_LENGTH = 200e6;

export function getModelPath(fileSystem, { fileUri }) {
  return `${fileSystem.documentsDirectory}/${fileUri}`;
}

export function getRecommendedByteLength(totalMemory) {
  return RECOMMENDED_MEMORY_FRACTION * totalMemory;
}

export function assertFitsMemory(byteLength, totalMemory) {
  if (byteLength > MAX_MEMORY_FRACTION * totalMemory) {
    throw new ServiceError(
      'too-large',
      `byteLength ${byteLength} is too large for totalMemory ${totalMemory}`,
    );
  }
}

export function assertFitsStorage(byteLength, freeSpace) {
  if (byteLength + RESERVED_BYTE_LENGTH > freeSpace) {
    throw new ServiceError(
      'no-space',
      `byteLength ${byteLength} is too large for freeSpace ${freeSpace}`,
    );
  }
}
