// Makes each occurrence of a glyph differ in shape, size and stroke order.
import {
  getPathLength,
  resamplePath,
  transformPaths,
} from '../../../src/ink/paths';
import { POINT_SPACING, findStem, sampleWave, shiftPhase } from './pathEdits';
import { sizeGlyph } from './sizeGlyph';
import { straightenPath } from './straightenPath';

const ARCHED_LETTERS = 'hmnr';

/** Left-handed writers often draw these clockwise. */
const CIRCULAR_CHARACTERS = 'oO0';

/** Moves the inside of a normalized glyph while its box stays about the same. */
function warpGlyph({ paths, width, height }, strength, random) {
  const bendX = random.sampleNormal(0.3 * strength) / Math.max(width, 0.3);
  const bendY = random.sampleNormal(0.3 * strength) / Math.max(height, 0.3);
  const waveX = sampleWave(
    random.sampleNormal(0.045 * strength),
    [0.8, 2.5],
    random,
  );
  const waveY = sampleWave(
    random.sampleNormal(0.045 * strength) * height,
    [0.8, 2.5],
    random,
  );
  return transformPaths(paths, ({ x, y }) => ({
    x: x + bendX * x * (width - x) + waveX(y),
    y: y + bendY * y * (height - y) + waveY(x),
  }));
}

/** Drift along the path opens and closes loops, which no warp of the plane does. */
function varyPath(path, strength, random) {
  const sampleDrift = () =>
    sampleWave(
      random.sampleNormal(0.07 * strength),
      [2.5 / POINT_SPACING, 9 / POINT_SPACING],
      random,
    );
  const sampleTrimCount = () =>
    random.sampleBoolean(0.25)
      ? Math.floor(path.length * random.sampleUniform(0, 0.12))
      : 0;
  const driftX = sampleDrift();
  const driftY = sampleDrift();
  return path
    .slice(sampleTrimCount(), path.length - sampleTrimCount())
    .map(({ x, y }, index) => ({ x: x + driftX(index), y: y + driftY(index) }));
}

/** A fast writer draws a dot as a dash and a crossbar long, both away from the stem. */
function spreadMarks(paths, spread, random) {
  const stem = findStem(paths);
  return paths.map(path => {
    if (path === stem) {
      return path;
    }
    const addedLength =
      spread * random.sampleUniform(0, 1) * (1 + 1.5 * getPathLength(path));
    const offsetX = spread * (0.2 + random.sampleNormal(0.35));
    const offsetY = -spread * random.sampleUniform(0, 0.4);
    return path.map(({ x, y }, index) => ({
      x: x + offsetX + addedLength * (index / path.length - 0.4),
      y: y + offsetY,
    }));
  });
}

/** Returns the paths of one occurrence of `glyph`, in x-heights. */
export function varyGlyph(glyph, style, random) {
  const strength = style.irregularity;
  const shape = style.isAngular
    ? {
        ...glyph,
        paths: glyph.paths.map(path => straightenPath(path, style.squareness)),
      }
    : glyph;
  const sizedPaths = sizeGlyph(
    { ...glyph, paths: warpGlyph(shape, strength, random) },
    style,
    random,
  );
  const scaleY = random.sampleLogNormal(0.11 * strength);
  const scaleX =
    scaleY *
    random.sampleLogNormal(0.17 * strength) *
    (glyph.text === 'e' ? style.loopWidth : 1);
  const shearX = random.sampleNormal(0.11 * strength);
  const shearY = random.sampleNormal(0.11 * strength);
  const offsetY = random.sampleNormal(0.07 * strength);
  const reversalProbability = CIRCULAR_CHARACTERS.includes(glyph.text)
    ? 0.12
    : 0.03;
  const phaseShift = ARCHED_LETTERS.includes(glyph.text)
    ? style.archPhaseShift
    : 0;
  const paths = transformPaths(sizedPaths, ({ x, y }) => ({
    x: scaleX * x + shearX * y,
    y: scaleY * y + shearY * x + offsetY,
  }))
    .map(path =>
      varyPath(
        shiftPhase(resamplePath(path, POINT_SPACING), phaseShift),
        strength,
        random,
      ),
    )
    .map(path =>
      random.sampleBoolean(reversalProbability) ? path.reverse() : path,
    );
  const markedPaths = 'ijt'.includes(glyph.text)
    ? spreadMarks(paths, style.markSpread, random)
    : paths;
  return random.sampleBoolean(0.1)
    ? random.shuffleItems(markedPaths)
    : markedPaths;
}
