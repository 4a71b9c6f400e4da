import { ServiceError } from '../../errors';

/** A phone ends an app near half of its memory, and the context needs some too. */
const MAX_MEMORY_FRACTION = 0.4;

/** A file of this share of the memory leaves room for a large PDF. */
const RECOMMENDED_MEMORY_FRACTION = 0.25;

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
