// A matrix is PDF's [a, b, c, d, e, f]: x' = ax + cy + e and y' = bx + dy + f.
import { getBottom, getBoundingBox, getRight } from '../../ink/geometry';

export function transformVector(matrix, x, y) {
  return {
    x: matrix[0] * x + matrix[2] * y,
    y: matrix[1] * x + matrix[3] * y,
  };
}

export function transformPoint(matrix, x, y) {
  const vector = transformVector(matrix, x, y);
  return { x: vector.x + matrix[4], y: vector.y + matrix[5] };
}

export function getCorners(box) {
  return [
    { x: box.x, y: box.y },
    { x: getRight(box), y: box.y },
    { x: getRight(box), y: getBottom(box) },
    { x: box.x, y: getBottom(box) },
  ];
}

/** Returns the bounding box of the transformed corners of `box`. */
export function transformBox(matrix, box) {
  return getBoundingBox(
    getCorners(box).map(({ x, y }) => transformPoint(matrix, x, y)),
  );
}

/** Returns a rotation that is clockwise when y points down. */
export function createRotationMatrix(degrees) {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return [cos, sin, -sin, cos, 0, 0];
}

export function invertMatrix([a, b, c, d, e, f]) {
  const determinant = a * d - b * c;
  return [d, -b, -c, a, c * f - d * e, b * e - a * f].map(
    value => value / determinant,
  );
}
