import { getDistance } from '../geometry';

/** Font glyph to a Map from rotation to shape. */
const shapeCache = new Map();

function decodeStroke(coordinates, { rotation, pivotX }) {
  const cos = Math.cos(rotation);
  const sin = Math.sin(rotation);
  const points = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    const x = coordinates[index] - pivotX;
    const y = coordinates[index + 1];
    points.push({
      x: Math.round(x * cos - y * sin + pivotX),
      y: Math.round(x * sin + y * cos),
    });
  }
  return points;
}

/**
 * Follows `strokes` for `maxLength` font units. Returns the relative SVG path
 * commands from the glyph's origin, the `length` drawn, and the pen's `tip`.
 */
export function traceStrokes(strokes, maxLength) {
  'worklet';
  let pathData = '';
  let length = 0;
  let tip = { x: 0, y: 0 };
  for (const points of strokes) {
    pathData += `m${points[0].x - tip.x} ${points[0].y - tip.y}`;
    tip = points[0];
    for (const point of points.slice(1)) {
      const segmentLength = getDistance(tip, point);
      if (length + segmentLength > maxLength) {
        const fraction = (maxLength - length) / segmentLength;
        const deltaX = Math.round((point.x - tip.x) * fraction);
        const deltaY = Math.round((point.y - tip.y) * fraction);
        return {
          pathData: `${pathData}l${deltaX} ${deltaY}`,
          length: maxLength,
          tip: { x: tip.x + deltaX, y: tip.y + deltaY },
        };
      }
      pathData += `l${point.x - tip.x} ${point.y - tip.y}`;
      length += segmentLength;
      tip = point;
    }
  }
  return { pathData, length, tip };
}

function createShape(glyph, rotation) {
  const strokes = glyph.strokes.map(coordinates =>
    decodeStroke(coordinates, { rotation, pivotX: glyph.advance / 2 }),
  );
  const { pathData, length } = traceStrokes(strokes, Infinity);
  return { strokes, pathData, length };
}

/**
 * Returns the { strokes, pathData, length } of a font glyph at `rotation`
 * radians. `pathData` is relative, so one string serves every position.
 */
export function getGlyphShape(glyph, rotation) {
  if (!shapeCache.has(glyph)) {
    shapeCache.set(glyph, new Map());
  }
  const shapes = shapeCache.get(glyph);
  if (!shapes.has(rotation)) {
    shapes.set(rotation, createShape(glyph, rotation));
  }
  return shapes.get(rotation);
}
