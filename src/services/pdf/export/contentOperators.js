// Builds PDF content stream text. Arguments are displayed page coordinates.

/** Coordinates are written as whole hundredths, which format much faster than decimals. */
const UNITS_PER_POINT = 100;

export function toUnits(length) {
  return Math.round(length * UNITS_PER_POINT);
}

/** Converts '#RRGGBB' to the operands of `rg` and `RG`. */
export function formatColor(color) {
  return [1, 3, 5]
    .map(index =>
      (parseInt(color.slice(index, index + 2), 16) / 255).toFixed(3),
    )
    .join(' ');
}

/** Returns the `cm` operator for `matrix`, from displayed points to user space. */
export function formatTransform(matrix) {
  const operands = matrix.map((value, index) =>
    (index < 4 ? value / UNITS_PER_POINT : value).toFixed(10),
  );
  return `${operands.join(' ')} cm\n`;
}

function formatPath(points) {
  let path = '';
  let operator = 'm';
  for (const { x, y } of points) {
    path += `${toUnits(x)} ${toUnits(y)} ${operator}\n`;
    operator = 'l';
  }
  return path;
}

/** One nonzero fill paints every point once, also where the polygon crosses itself. */
export function formatPolygon(points, color) {
  return points.length > 0
    ? `${formatColor(color)} rg\n${formatPath(points)}f\n`
    : '';
}

/** Strokes `polylines` with round caps and joins. */
export function formatPolylines(polylines, color, width) {
  const style = `${formatColor(color)} RG ${toUnits(width)} w 1 J 1 j`;
  return polylines.length > 0
    ? `${style}\n${polylines.map(formatPath).join('')}S\n`
    : '';
}
