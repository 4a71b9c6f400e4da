// SVG path data for ink. Every shape winds the same way, so shapes that are
// joined into one path add up under the nonzero fill rule.
import { getDistance } from './geometry';
import { memoizeByIdentity } from './memoizeByIdentity';
import { getStrokeOutline } from './strokeOutline';

/** Hundredths of a unit are finer than a pixel at the largest zoom. */
function formatPair(first, second) {
  'worklet';
  return `${Math.round(first * 100) / 100} ${Math.round(second * 100) / 100}`;
}

/** Returns a line with round ends between two { x, y, radius } circles. */
export function getCapsulePath(start, end) {
  'worklet';
  const length = getDistance(start, end);
  const normalX = length > 0 ? (end.y - start.y) / length : 0;
  const normalY = length > 0 ? (start.x - end.x) / length : -1;
  const formatSide = ({ x, y, radius }, side) =>
    formatPair(x + normalX * radius * side, y + normalY * radius * side);
  const formatCap = (circle, side) =>
    `A${formatPair(circle.radius, circle.radius)} 0 0 1 ${formatSide(circle, side)}`;
  return (
    `M${formatSide(start, 1)}L${formatSide(end, 1)}${formatCap(end, -1)}` +
    `L${formatSide(start, -1)}${formatCap(start, 1)}Z`
  );
}

/** Returns the filled outline of a saved `stroke`, or '' when it has none. */
export const getStrokePath = memoizeByIdentity(stroke => {
  const pairs = getStrokeOutline(stroke).map(({ x, y }) => formatPair(x, y));
  return pairs.length > 0 ? `M${pairs.join('L')}Z` : '';
});

/**
 * Returns [{ id, color, path }] in drawing order. Each SVG path is a native view,
 * so consecutive pen strokes of one colour share a path. Highlighter strokes are
 * translucent and stay apart, as they do in an export.
 */
export function mergeStrokePaths(strokes) {
  const groups = [];
  for (const stroke of strokes) {
    const { id, tool, color } = stroke;
    const lastGroup = groups.at(-1);
    if (tool === 'pen' && lastGroup?.color === color) {
      lastGroup.path += getStrokePath(stroke);
    } else {
      groups.push({ id, color, path: getStrokePath(stroke) });
    }
  }
  return groups;
}

/** Tablet strokes store the colour 'default', which stands for the look's `userInk`. */
export function resolveInkColor(color, userInk) {
  return color === 'default' ? userInk : color;
}
