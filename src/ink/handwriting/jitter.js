/** Few distinct rotations keep the cache of rotated glyph shapes small. */
const ROTATIONS_RADIANS = [-0.035, 0, 0.035];

/** Largest shift of a glyph from the baseline, in font units. */
const MAX_BASELINE_SHIFT = 16;

/** Parameters of the Park-Miller generator. */
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

const NO_JITTER = { rotation: 0, baselineShift: 0 };

/**
 * Returns a function that yields the { rotation, baselineShift } of each glyph
 * in turn. The same `seed` string always yields the same sequence.
 */
export function createJitterSource(font, seed) {
  if (!font.hasJitter) {
    return () => NO_JITTER;
  }
  let state = 1;
  for (const character of String(seed)) {
    state = (state * MULTIPLIER + character.codePointAt(0)) % MODULUS;
  }

  function getRandomFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return () => ({
    rotation:
      ROTATIONS_RADIANS[
        Math.floor(getRandomFraction() * ROTATIONS_RADIANS.length)
      ],
    baselineShift: (2 * getRandomFraction() - 1) * MAX_BASELINE_SHIFT,
  });
}
