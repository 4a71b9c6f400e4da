import { getBoundingBox, getDistance } from '../../../src/ink/geometry';
import { findMaxBy } from '../../../src/ink/sequences';
import { transformPaths } from '../../../src/ink/paths';

/** Distance between the points of a synthesized path, in x-heights. */
export const POINT_SPACING = 0.1;

export function getInkBox(paths) {
  return getBoundingBox([].concat(...paths));
}

/** Returns the tallest of the paths of a letter. */
export function findStem(paths) {
  return findMaxBy(paths, path => getBoundingBox(path).height);
}

export function translatePaths(paths, dx, dy) {
  return transformPaths(paths, ({ x, y }) => ({ x: x + dx, y: y + dy }));
}

export function rotatePaths(paths, angle) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return transformPaths(paths, ({ x, y }) => ({
    x: x * cosine - y * sine,
    y: x * sine + y * cosine,
  }));
}

/** Returns the unit vector from `start` to `end`, or zero when they are equal. */
export function getDirection(start, end) {
  const distance = getDistance(start, end) + 1e-9;
  return { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

/** Applies a 1-2-1 filter `passCount` times. The ends of `path` do not move. */
export function smoothPath(path, passCount) {
  if (passCount === 0) {
    return path;
  }
  return smoothPath(
    path.map((point, index) =>
      index === 0 || index === path.length - 1
        ? point
        : {
            x: (path[index - 1].x + 2 * point.x + path[index + 1].x) / 4,
            y: (path[index - 1].y + 2 * point.y + path[index + 1].y) / 4,
          },
    ),
    passCount - 1,
  );
}

/**
 * Moves downstrokes right and upstrokes left by `offset`. A negative offset turns
 * arches into cusps, as when a fast "n" resembles a "u". A positive one closes loops.
 */
export function shiftPhase(path, offset) {
  const radius = 3;
  return path.map(({ x, y }, index) => {
    const dy =
      path[Math.min(index + radius, path.length - 1)].y -
      path[Math.max(index - radius, 0)].y;
    return { x: x + (offset * dy) / (2 * radius * POINT_SPACING), y };
  });
}

/** Returns a sine function with a random phase and a wavelength in `wavelengthRange`. */
export function sampleWave(amplitude, wavelengthRange, random) {
  const frequency = (2 * Math.PI) / random.sampleUniform(...wavelengthRange);
  const phase = random.sampleUniform(0, 2 * Math.PI);
  return position => amplitude * Math.sin(frequency * position + phase);
}
