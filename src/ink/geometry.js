// A point is { x, y } and a box is { x, y, width, height }, with y pointing down.

export function clamp(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getDistance(a, b) {
  'worklet';
  return Math.hypot(b.x - a.x, b.y - a.y);
}

/** Returns the smallest box that contains `points`, which must not be empty. */
export function getBoundingBox(points) {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const { x, y } of points) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}

/** Returns the smallest box that contains `boxes`, which must not be empty. */
export function mergeBoxes(boxes) {
  return getBoundingBox(
    boxes.flatMap(box => [box, { x: getRight(box), y: getBottom(box) }]),
  );
}

export function getRight(box) {
  return box.x + box.width;
}

export function getBottom(box) {
  return box.y + box.height;
}

export function getCenter(box) {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Returns `box` grown by `margin` on every side. */
export function expandBox(box, margin) {
  return {
    x: box.x - margin,
    y: box.y - margin,
    width: box.width + 2 * margin,
    height: box.height + 2 * margin,
  };
}

export function containsPoint(box, { x, y }) {
  return x >= box.x && x <= getRight(box) && y >= box.y && y <= getBottom(box);
}

/** Boxes that only share an edge do not intersect. */
export function intersectsBox(a, b) {
  return (
    a.x < getRight(b) &&
    b.x < getRight(a) &&
    a.y < getBottom(b) &&
    b.y < getBottom(a)
  );
}

/** Returns 0 for a `point` inside `box`. */
export function getDistanceToBox(point, box) {
  return getDistance(point, {
    x: clamp(point.x, box.x, getRight(box)),
    y: clamp(point.y, box.y, getBottom(box)),
  });
}
