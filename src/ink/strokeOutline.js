import { getStroke } from 'perfect-freehand';

import { clamp, getBoundingBox, getCenter, getDistance } from './geometry';

/** Opacity of a highlighter stroke, which is also blended with Multiply. */
export const HIGHLIGHTER_OPACITY = 0.45;

/** The pressure at which a pen stroke has its nominal width. */
export const DEFAULT_PRESSURE = 0.5;

/** Effect of pressure on the width: 0.6 gives 40% to 160% of the nominal width. */
const THINNING_BY_TOOL = { pen: 0.6, highlighter: 0 };

/**
 * perfect-freehand has thresholds in absolute units. Every stroke is scaled to
 * this width for it, so that a hairline gets the same shape as a broad stroke.
 */
const NORMALIZED_WIDTH = 8;

/** Outline vertices closer than this fraction of the width add no visible detail. */
const MIN_EDGE_RATIO = 0.15;

/** A curve is cut into straight pieces that each turn by about this angle (10°). */
const PIECE_TURN_ANGLE = Math.PI / 18;

/** A sharper turn between two samples (60°) is a corner and is not rounded. */
const CORNER_ANGLE = Math.PI / 3;

const DOT_VERTEX_COUNT = 16;

/** A dot as wide as the line looks smaller than the line, so it is enlarged. */
const DOT_RADIUS_RATIO = 1.25;

/** Returns half the drawn width of a `tool` with the nominal `width` at `pressure`. */
export function getStrokeRadius({ tool, width }, pressure) {
  'worklet';
  return width * (0.5 + THINNING_BY_TOOL[tool] * (pressure - DEFAULT_PRESSURE));
}

/** Drops points without a position and replaces an unusable pressure. */
function sanitizePoints(points) {
  return points
    .filter(({ x, y }) => Number.isFinite(x) && Number.isFinite(y))
    .map(point =>
      point.pressure >= 0 && point.pressure <= 1
        ? point
        : { ...point, pressure: DEFAULT_PRESSURE },
    );
}

/** Returns the signed turn at `points[index]`, or 0 at an end or a corner. */
function getTurnAngle(points, index) {
  if (index === 0 || index === points.length - 1) {
    return 0;
  }
  const inX = points[index].x - points[index - 1].x;
  const inY = points[index].y - points[index - 1].y;
  const outX = points[index + 1].x - points[index].x;
  const outY = points[index + 1].y - points[index].y;
  const angle = Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY);
  return Math.abs(angle) < CORNER_ANGLE ? angle : 0;
}

/**
 * Returns the centre line as [x, y, pressure] tuples, multiplied by `scale`. Fast
 * writing is sampled sparsely, so a segment that turns the same way at both ends
 * is replaced by an arc.
 */
function getCenterLine(points, scale) {
  const centerLine = [];
  let startTurn = 0;
  points.forEach((start, index) => {
    const end = points[index + 1] ?? start;
    const endTurn = end === start ? 0 : getTurnAngle(points, index + 1);
    // The smaller of the two turns, or 0 when their directions differ.
    const turn = clamp(startTurn, Math.min(endTurn, 0), Math.max(endTurn, 0));
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const maxPieceCount = (getDistance(start, end) * scale) / NORMALIZED_WIDTH;
    const pieceCount = Math.max(
      Math.ceil(Math.min(Math.abs(turn) / PIECE_TURN_ANGLE, maxPieceCount)),
      1,
    );
    for (let pieceIndex = 0; pieceIndex < pieceCount; pieceIndex++) {
      const along = pieceIndex / pieceCount;
      const across = (turn / 2) * along * (1 - along);
      centerLine.push([
        (start.x + deltaX * along + deltaY * across) * scale,
        (start.y + deltaY * along - deltaX * across) * scale,
        start.pressure + (end.pressure - start.pressure) * along,
      ]);
    }
    startTurn = endTurn;
  });
  return centerLine;
}

function getDotOutline(stroke, points) {
  const center = getCenter(getBoundingBox(points));
  // A tap ends before the pressure has built up.
  const pressure = points.reduce(
    (maxPressure, point) => Math.max(maxPressure, point.pressure),
    DEFAULT_PRESSURE,
  );
  const radius = getStrokeRadius(stroke, pressure) * DOT_RADIUS_RATIO;
  return Array.from({ length: DOT_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / DOT_VERTEX_COUNT;
    return {
      x: center.x + radius * Math.cos(angle),
      y: center.y + radius * Math.sin(angle),
    };
  });
}

/**
 * Returns the outline of `stroke` ({ tool, width, points }) as a polygon of
 * { x, y } points, to be filled with the nonzero rule. A tap gives a dot. The
 * polygon is empty when no point has a finite position.
 */
export function getStrokeOutline(stroke) {
  const { tool, width } = stroke;
  const points = sanitizePoints(stroke.points);
  if (points.length === 0 || !(width > 0)) {
    return [];
  }
  if (points.every(point => getDistance(points[0], point) < width / 2)) {
    return getDotOutline(stroke, points);
  }

  const scale = NORMALIZED_WIDTH / width;
  const vertices = getStroke(getCenterLine(points, scale), {
    size: NORMALIZED_WIDTH,
    thinning: THINNING_BY_TOOL[tool],
    // Streamlining would pull the ink away from where the pen went.
    streamline: 0,
    simulatePressure: false,
    last: true,
  });
  const outline = [];
  let previousPoint = { x: Infinity, y: Infinity };
  for (const vertex of vertices) {
    const point = { x: vertex[0] / scale, y: vertex[1] / scale };
    if (getDistance(previousPoint, point) >= width * MIN_EDGE_RATIO) {
      outline.push(point);
      previousPoint = point;
    }
  }
  return outline;
}
