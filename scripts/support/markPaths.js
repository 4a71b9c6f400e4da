// Paths of the marks that a reader draws, for tests and the evaluation.
import { getCenter } from '../../src/ink/geometry';

const STEP_COUNT = 60;

/** `tremor` is the amplitude in points of a fixed, irregular wobble. */
function samplePath(getPoint, tremor) {
  return Array.from({ length: STEP_COUNT + 1 }, (_, index) => {
    const { x, y } = getPoint(index / STEP_COUNT);
    return {
      x: x + tremor * Math.sin(index * 0.9),
      y: y + tremor * Math.sin(index * 0.7) * Math.cos(index * 0.23),
      pressure: 0.5,
      t: index * 8,
    };
  });
}

/** Returns the ellipse inscribed in `box`. One turn closes it. */
export function buildLoopPoints(box, { turnCount = 1, tremor = 0 } = {}) {
  const center = getCenter(box);
  return samplePath(fraction => {
    const angle = 2 * Math.PI * turnCount * fraction;
    return {
      x: center.x - (box.width / 2) * Math.sin(angle),
      y: center.y - (box.height / 2) * Math.cos(angle),
    };
  }, tremor);
}

export function buildLinePoints(start, end, { tremor = 0 } = {}) {
  return samplePath(
    fraction => ({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }),
    tremor,
  );
}
