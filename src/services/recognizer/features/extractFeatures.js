// The weights are trained on these features, so any change here needs retraining.
import { clamp, getDistance } from '../../../ink/geometry';
import { interpolatePoint, resamplePath } from '../../../ink/paths';
import {
  MAX_ABSOLUTE_Y,
  OCCUPANCY_FEATURE_COUNT,
  createOccupancySampler,
} from './occupancyGrid';

/** Distances between trajectory points, in units of a normalized line. */
const PEN_DOWN_STEP = 0.55;
const PEN_UP_STEP = 0.825;

const MAX_PEN_UP_OFFSET = 4;
const MOTION_FEATURE_COUNT = 9;

export const FEATURE_COUNT = MOTION_FEATURE_COUNT + OCCUPANCY_FEATURE_COUNT;

/** Returns evenly spaced { x, y, penDown } points, with 2 to 5 on each move between strokes. */
function sampleTrajectory(paths) {
  const points = [];
  for (const path of paths) {
    const liftPoint = points.at(-1);
    const penUpCount = liftPoint
      ? clamp(Math.round(getDistance(liftPoint, path[0]) / PEN_UP_STEP), 2, 5)
      : 0;
    for (let index = 1; index <= penUpCount; index++) {
      const { x, y } = interpolatePoint(liftPoint, path[0], index / penUpCount);
      points.push({ x, y, penDown: 0 });
    }
    for (const { x, y } of resamplePath(path, PEN_DOWN_STEP).slice(1)) {
      points.push({ x, y, penDown: 1 });
    }
  }
  return points;
}

/** Yields the features of each trajectory point of a normalized line, scaled to about unit variance. */
export function* extractFeatures(paths) {
  const points = sampleTrajectory(paths);
  const sampleOccupancy = createOccupancySampler(points);
  let previous = { ...paths[0][0], directionX: 0, directionY: 0 };
  let maxX = -Infinity;
  for (const point of points) {
    const { x, y, penDown } = point;
    const penUp = 1 - penDown;
    const dx = x - previous.x;
    const dy = y - previous.y;
    // The added length gives a dot no direction.
    const stepLength = Math.sqrt(dx * dx + dy * dy) + 0.02;
    const stepDeficit = penDown * (1 - Math.min(stepLength / PEN_DOWN_STEP, 1));
    const directionX = (penDown * dx) / stepLength;
    const directionY = (penDown * dy) / stepLength;
    const curvature =
      previous.directionX * directionY - previous.directionY * directionX;
    maxX = Math.max(maxX, x);
    const backtrackDistance = Math.tanh((maxX - x) / 4);
    previous = { x, y, directionX, directionY };
    yield [
      directionX,
      directionY,
      penUp * clamp(dx, -MAX_PEN_UP_OFFSET, MAX_PEN_UP_OFFSET),
      penUp * clamp(dy, -MAX_PEN_UP_OFFSET, MAX_PEN_UP_OFFSET),
      penUp,
      0.7 * clamp(y, -MAX_ABSOLUTE_Y, MAX_ABSOLUTE_Y),
      2 * backtrackDistance,
      curvature,
      2 * stepDeficit,
    ].concat(sampleOccupancy(point));
  }
}
