import { getDistance } from '../../src/ink/geometry';
import { getGlyphPolylines, layoutText } from '../../src/ink/handwriting';

/** Distance in pt between the samples of a hand that writes at an ordinary speed. */
const SAMPLE_DISTANCE = 3;

function thinPoints(points) {
  const keptPoints = [points[0]];
  for (const point of points.slice(1, -1)) {
    if (getDistance(keptPoints.at(-1), point) >= SAMPLE_DISTANCE) {
      keptPoints.push(point);
    }
  }
  return [...keptPoints, points.at(-1)];
}

/**
 * Returns `text` as a hand would print it: one array of { x, y } for each stroke
 * of a single-line font. The first baseline is at `y` + `lineHeight`.
 */
export function buildTextPolylines(
  text,
  { x = 24, y = 170, width = 340, lineHeight = 44 } = {},
) {
  const layout = layoutText(text, { lookId: 'paper', x, y, width, lineHeight });
  return getGlyphPolylines(layout).map(thinPoints);
}

/** Returns `pointCount` evenly spaced points from `start` to `end`. */
export function buildLinePoints(start, end, pointCount = 8) {
  return Array.from({ length: pointCount }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / (pointCount - 1),
    y: start.y + ((end.y - start.y) * index) / (pointCount - 1),
  }));
}

/** Returns what the ink store's addStroke takes, for `points` sampled at 120 Hz. */
export function buildDrawing(points, fields) {
  return {
    tool: 'pen',
    color: 'default',
    width: 3,
    points: points.map((point, index) => ({
      pressure: 0.5,
      t: index * 8,
      ...point,
    })),
    ...fields,
  };
}

/** Returns `pointCount` samples of cursive loops that run to the right from `start`. */
export function buildLoopPoints(start, pointCount) {
  return Array.from({ length: pointCount }, (_, index) => ({
    x: start.x + index / 4 + 6 * Math.sin(index / 4),
    y: start.y + 10 * Math.cos(index / 4),
  }));
}
