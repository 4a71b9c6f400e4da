import { getDistance } from '../../../src/ink/geometry';
import { interpolatePoint } from '../../../src/ink/paths';
import { POINT_SPACING, getDirection } from './pathEdits';

/** Points over which the direction at the end of a path is measured. */
const TANGENT_POINT_COUNT = 3;

function evaluateBezier(controlPoints, fraction) {
  return controlPoints.length === 1
    ? controlPoints[0]
    : evaluateBezier(
        controlPoints
          .slice(1)
          .map((point, index) =>
            interpolatePoint(controlPoints[index], point, fraction),
          ),
        fraction,
      );
}

function movePoint({ x, y }, direction, distance) {
  return { x: x + direction.x * distance, y: y + direction.y * distance };
}

/** Returns the direction from the start of `nextPath` towards where the pen comes from. */
function getApproachDirection(nextPath, chord, isLooped) {
  const tangent = getDirection(
    nextPath[0],
    nextPath.slice(0, TANGENT_POINT_COUNT).at(-1),
  );
  if (tangent.x * chord.x + tangent.y * chord.y > 0) {
    return { x: -tangent.x, y: -tangent.y };
  }
  // The pen reverses: it either loops round from the right or retraces the letter's start.
  return isLooped && tangent.y > 0.5 ? { x: 1.3, y: 0.1 } : tangent;
}

/** Returns one path that continues from `path` into `nextPath` along a curved ligature. */
export function joinPaths(path, nextPath, isLooped, random) {
  const start = path.at(-1);
  const [end] = nextPath;
  const distance = getDistance(start, end);
  const chord = getDirection(start, end);
  const exitTangent = getDirection(path.slice(-TANGENT_POINT_COUNT)[0], start);
  const exitDirection = {
    x: exitTangent.x + 0.6 * Math.sign(chord.x),
    y: exitTangent.y,
  };
  const sampleReach = () =>
    Math.min(distance, 1.5) * random.sampleUniform(0.05, 0.4);
  const controlPoints = [
    start,
    movePoint(start, exitDirection, 0.7 * sampleReach()),
    movePoint(
      end,
      getApproachDirection(nextPath, chord, isLooped),
      1.5 * sampleReach(),
    ),
    end,
  ];
  const pointCount = Math.ceil(distance / POINT_SPACING);
  const ligature = Array.from({ length: pointCount }, (_, index) =>
    evaluateBezier(controlPoints, (index + 1) / (pointCount + 1)),
  );
  return path.concat(ligature, nextPath);
}
