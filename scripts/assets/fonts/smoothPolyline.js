import { getDistance } from '../../../src/ink/geometry';

/** A sharper turn stays a corner. */
const MAX_SMOOTH_TURN_RADIANS = (70 * Math.PI) / 180;

/** Turn between two output segments; too small to see at the highest zoom. */
const FLATTENING_TURN_RADIANS = (14 * Math.PI) / 180;

function getDirection(from, to) {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

function getTurn(fromDirection, toDirection) {
  return Math.acos(Math.cos(toDirection - fromDirection));
}

/** Returns the Bézier handle of `points[index]`, or null at an end or a corner. */
function getHandle(points, index) {
  const [previous, point, next] = [-1, 0, 1].map(step => points[index + step]);
  if (!previous || !next) {
    return null;
  }
  const turn = getTurn(
    getDirection(previous, point),
    getDirection(point, next),
  );
  if (turn > MAX_SMOOTH_TURN_RADIANS) {
    return null;
  }
  // The shorter neighbour limits the length, so a long straight stem stays straight.
  const length =
    Math.min(getDistance(previous, point), getDistance(point, next)) / 3;
  return { direction: getDirection(previous, next), length };
}

function offsetPoint({ x, y }, direction, length) {
  return {
    x: x + length * Math.cos(direction),
    y: y + length * Math.sin(direction),
  };
}

function evaluateBezier([a, b, c, d], t) {
  const s = 1 - t;
  const evaluateAxis = axis =>
    s ** 3 * a[axis] +
    3 * s * s * t * b[axis] +
    3 * s * t * t * c[axis] +
    t ** 3 * d[axis];
  return { x: evaluateAxis('x'), y: evaluateAxis('y') };
}

/** Returns samples of the curve after `points[index]`, up to the next point. */
function sampleSegment(points, index) {
  const start = points[index];
  const end = points[index + 1];
  const chord = { direction: getDirection(start, end), length: 0 };
  const startHandle = getHandle(points, index) ?? chord;
  const endHandle = getHandle(points, index + 1) ?? chord;
  const controlPoints = [
    start,
    offsetPoint(start, startHandle.direction, startHandle.length),
    offsetPoint(end, endHandle.direction, -endHandle.length),
    end,
  ];
  const turn =
    getTurn(startHandle.direction, chord.direction) +
    getTurn(chord.direction, endHandle.direction);
  const sampleCount = Math.max(1, Math.ceil(turn / FLATTENING_TURN_RADIANS));
  return Array.from({ length: sampleCount }, (_, sampleIndex) =>
    evaluateBezier(controlPoints, (sampleIndex + 1) / sampleCount),
  );
}

/** Returns a denser polyline that curves through every one of `points`. */
export function smoothPolyline(points) {
  return [
    points[0],
    ...points.slice(1).flatMap((_, index) => sampleSegment(points, index)),
  ];
}
