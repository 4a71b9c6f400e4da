import { getStroke } from 'perfect-freehand';

import { getCenterLine } from './centerLine';
import { getBoundingBox, getCenter, getDistance } from './geometry';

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
  const centerLine = getCenterLine(points, width).map(({ x, y, pressure }) => [
    x * scale,
    y * scale,
    pressure,
  ]);
  const vertices = getStroke(centerLine, {
    size: NORMALIZED_WIDTH,
    thinning: THINNING_BY_TOOL[tool],
    smoothing: MIN_EDGE_RATIO,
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
