import { createRotation, multiplyRotations } from '../../src/ink/quaternion';

/**
 * Returns the pose of a camera above a table at height 0. `tilt` (from straight down),
 * `heading` and `roll` are in degrees. Other `fields` replace those of the pose.
 */
export function buildCameraPose({
  tilt = 0,
  heading = 0,
  roll = 0,
  ...fields
} = {}) {
  const orientation = [
    ['y', heading],
    ['x', tilt - 90],
    ['z', roll],
  ]
    .map(([axis, degrees]) => createRotation(axis, (degrees * Math.PI) / 180))
    .reduce(multiplyRotations);
  return {
    position: { x: 0, y: 0.35, z: 0 },
    orientation,
    focalLength: 640,
    surfaceY: 0,
    isTracking: true,
    ...fields,
  };
}
