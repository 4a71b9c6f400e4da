// Distortions of a whole line, in x-heights: those of the hand, then those of the device.
import { resamplePath, transformPaths } from '../../../src/ink/paths';
import {
  POINT_SPACING,
  getDirection,
  sampleWave,
  shiftPhase,
  smoothPath,
} from './pathEdits';

/** A pen that lands early or lifts late draws a hook towards the neighbouring stroke. */
function addHooks(paths, random) {
  const probability = random.sampleItem([0, 0, 0.2, 0.6]);

  function sampleHook(point, target) {
    if (!target || !random.sampleBoolean(probability)) {
      return [];
    }
    const direction = getDirection(point, target);
    const length = random.sampleUniform(0.03, 0.25);
    return [
      {
        x: point.x + length * (direction.x + random.sampleNormal(0.4)),
        y: point.y + length * (direction.y + random.sampleNormal(0.4)),
      },
    ];
  }

  return paths.map((path, index) =>
    sampleHook(path[0], paths[index - 1]?.at(-1)).concat(
      path,
      sampleHook(path.at(-1), paths[index + 1]?.[0]),
    ),
  );
}

function warpLine(paths, random) {
  const width = random.sampleLogNormal(0.22);
  const slant = random.sampleNormal(0.25) - 0.1;
  const slope = random.sampleNormal(0.05);
  const getBaseline = sampleWave(random.sampleNormal(0.14), [6, 30], random);
  const getGrowth = sampleWave(random.sampleNormal(0.1), [6, 30], random);
  return transformPaths(paths, ({ x, y }) => ({
    x: width * x + slant * y,
    y: y * (1 + getGrowth(x)) + getBaseline(x) + slope * x,
  }));
}

/** A finger or a mouse gives few samples, so curves become polygons. */
function simulateDevice(paths, random) {
  const step = random.sampleBoolean(0.15)
    ? random.sampleUniform(0.2, 0.5)
    : POINT_SPACING;
  const noise = random.sampleBoolean(0.25)
    ? step * random.sampleUniform(0, 0.25)
    : 0;
  const sampledPaths = paths.map(path => resamplePath(path, step));
  return noise === 0
    ? sampledPaths
    : transformPaths(sampledPaths, ({ x, y }) => ({
        x: x + random.sampleUniform(-noise, noise),
        y: y + random.sampleUniform(-noise, noise),
      }));
}

/** The points of `paths` are about POINT_SPACING apart. */
export function distortLine(paths, random) {
  const phaseShift = random.sampleNormal(0.04);
  const passCount = random.sampleItem([0, 0, 1, 2, 4, 7]);
  const roundedPaths = paths.map(path =>
    smoothPath(shiftPhase(path, phaseShift), passCount),
  );
  return simulateDevice(
    warpLine(addHooks(roundedPaths, random), random),
    random,
  );
}
