import { clamp, getDistance } from './geometry';

/** A sharper turn between two samples (60°) is a corner and is not rounded. */
const CORNER_ANGLE = Math.PI / 3;

/** An arc is cut into straight pieces that each turn by about this angle (6°). */
const PIECE_TURN_ANGLE = Math.PI / 30;

/** Distance of the two extra points from a corner, as a fraction of the stroke width. */
const CORNER_INSET_RATIO = 0.25;

/** Returns the signed turn at `points[index]`, or 0 at either end. */
function getTurnAngle(points, index) {
  if (index === 0 || index === points.length - 1) {
    return 0;
  }
  const inX = points[index].x - points[index - 1].x;
  const inY = points[index].y - points[index - 1].y;
  const outX = points[index + 1].x - points[index].x;
  const outY = points[index + 1].y - points[index].y;
  return Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY);
}

/** Returns the point at the fraction `along` of an arc that turns by the angle `turn`. */
function getArcPoint(start, end, along, turn) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const across = (turn / 2) * along * (1 - along);
  return {
    x: start.x + deltaX * along + deltaY * across,
    y: start.y + deltaY * along - deltaX * across,
    pressure: start.pressure + (end.pressure - start.pressure) * along,
  };
}

/**
 * Returns `points` with the points added that a sparsely sampled stroke of `width`
 * needs. A segment that turns the same way at both ends becomes an arc. A corner gets
 * a close point on each side, or perfect-freehand would taper the whole segment.
 */
export function getCenterLine(points, width) {
  const centerLine = [points[0]];
  let startTurn = 0;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const endTurn = getTurnAngle(points, index);
    const widthCount = getDistance(start, end) / width;
    if (Math.max(Math.abs(startTurn), Math.abs(endTurn)) < CORNER_ANGLE) {
      // The smaller of the two turns, or 0 when their directions differ.
      const turn = clamp(startTurn, Math.min(endTurn, 0), Math.max(endTurn, 0));
      const pieceCount = Math.ceil(
        Math.min(Math.abs(turn) / PIECE_TURN_ANGLE, widthCount),
      );
      for (let pieceIndex = 1; pieceIndex < pieceCount; pieceIndex++) {
        centerLine.push(getArcPoint(start, end, pieceIndex / pieceCount, turn));
      }
    } else if (widthCount > 1) {
      const inset = CORNER_INSET_RATIO / widthCount;
      centerLine.push(
        getArcPoint(start, end, inset, 0),
        getArcPoint(start, end, 1 - inset, 0),
      );
    }
    centerLine.push(end);
    startTurn = endTurn;
  }
  return centerLine;
}
