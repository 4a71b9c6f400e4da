import { createHash } from 'node:crypto';

const BLOCK_BYTE_LENGTH = 4096;

/** Returns a random number generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let block;
  let blockIndex = 0;
  let offset = BLOCK_BYTE_LENGTH;

  function sampleUniform(min, max) {
    if (offset === BLOCK_BYTE_LENGTH) {
      block = createHash('shake128', { outputLength: BLOCK_BYTE_LENGTH })
        .update(`${seed}/${blockIndex++}`)
        .digest();
      offset = 0;
    }
    const fraction = block.readUInt32LE(offset) / 2 ** 32;
    offset += 4;
    return min + (max - min) * fraction;
  }

  /** Includes both `min` and `max`. */
  function sampleInteger(min, max) {
    return Math.floor(sampleUniform(min, max + 1));
  }

  function sampleNormal(deviation) {
    const radius = Math.sqrt(-2 * Math.log(1 - sampleUniform(0, 1)));
    return deviation * radius * Math.cos(sampleUniform(0, 2 * Math.PI));
  }

  /** `entries` is a list of [weight, item] pairs. */
  function sampleWeighted(entries) {
    let remainder = sampleUniform(
      0,
      entries.reduce((sum, [weight]) => sum + weight, 0),
    );
    for (const [weight, item] of entries) {
      remainder -= weight;
      if (remainder < 0) {
        return item;
      }
    }
    return entries.at(-1)[1];
  }

  function shuffleItems(items) {
    return items
      .map(item => ({ item, key: sampleUniform(0, 1) }))
      .sort((a, b) => a.key - b.key)
      .map(({ item }) => item);
  }

  return {
    sampleUniform,
    sampleInteger,
    sampleNormal,
    sampleWeighted,
    shuffleItems,
    sampleBoolean: probability => sampleUniform(0, 1) < probability,
    sampleItem: items => items[sampleInteger(0, items.length - 1)],
    sampleLogNormal: deviation => Math.exp(sampleNormal(deviation)),
  };
}
