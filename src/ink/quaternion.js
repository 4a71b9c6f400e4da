// A vector is { x, y, z } and a rotation is a unit quaternion { x, y, z, w }.

export function getDotProduct(a, b) {
  'worklet';
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

/** Returns the right-handed rotation by `angle` radians about the `axis` 'x', 'y' or 'z'. */
export function createRotation(axis, angle) {
  'worklet';
  const rotation = { x: 0, y: 0, z: 0, w: Math.cos(angle / 2) };
  rotation[axis] = Math.sin(angle / 2);
  return rotation;
}

/** Returns the rotation that applies `b` first and `a` second. */
export function multiplyRotations(a, b) {
  'worklet';
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
    w: a.w * b.w - getDotProduct(a, b),
  };
}

export function invertRotation({ x, y, z, w }) {
  'worklet';
  return { x: -x, y: -y, z: -z, w };
}

export function rotateVector(vector, rotation) {
  'worklet';
  const { x, y, z } = multiplyRotations(
    multiplyRotations(rotation, { ...vector, w: 0 }),
    invertRotation(rotation),
  );
  return { x, y, z };
}

export function interpolateVectors(from, to, fraction) {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    z: from.z + (to.z - from.z) * fraction,
  };
}

/** Returns the rotation at `fraction` of the shorter way from `from` to `to`. */
export function interpolateRotations(from, to, fraction) {
  'worklet';
  // A quaternion and its negative are the same rotation.
  const isOpposite = getDotProduct(from, to) + from.w * to.w < 0;
  const toWeight = isOpposite ? -fraction : fraction;
  const [x, y, z, w] = ['x', 'y', 'z', 'w'].map(
    key => from[key] * (1 - fraction) + to[key] * toWeight,
  );
  const length = Math.hypot(x, y, z, w);
  return { x: x / length, y: y / length, z: z / length, w: w / length };
}
