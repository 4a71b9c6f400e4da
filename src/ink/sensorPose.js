// The pose of Table mode on Android, where only the device's rotation is known.
import { createRotation, multiplyRotations } from './quaternion';

/** A seated user holds the phone about this many metres above the table. */
const ASSUMED_CAMERA_HEIGHT = 0.35;

/** A typical main camera (26 mm equivalent): focal length over the long side of its 4:3 image. */
const FOCAL_LENGTH_RATIO = 0.75;
const IMAGE_ASPECT_RATIO = 4 / 3;

/** Returns the focal length in pt of a typical camera whose image covers `paneSize`. */
export function estimateFocalLength({ width, height }) {
  const imageLength = Math.max(
    width,
    height,
    Math.min(width, height) * IMAGE_ASPECT_RATIO,
  );
  return FOCAL_LENGTH_RATIO * imageLength;
}

/**
 * Converts an unadjusted value of Reanimated's rotation sensor on Android. Returns
 * null for the zero quaternion that it holds before its first reading.
 */
export function getSensorPose(
  { qx, qy, qz, qw, interfaceOrientation },
  focalLength,
) {
  'worklet';
  if (Math.hypot(qx, qy, qz, qw) === 0) {
    return null;
  }
  // Reanimated reports (x, z, -y), which turns both the world and the device from z up
  // to y up. The world should be turned; the device is turned back.
  const deviceToWorld = multiplyRotations(
    { x: qx, y: qy, z: qz, w: qw },
    createRotation('x', -Math.PI / 2),
  );
  const screenToDevice = createRotation(
    'z',
    (-interfaceOrientation * Math.PI) / 180,
  );
  return {
    position: { x: 0, y: ASSUMED_CAMERA_HEIGHT, z: 0 },
    orientation: multiplyRotations(deviceToWorld, screenToDevice),
    focalLength,
    surfaceY: 0,
    isTracking: true,
  };
}
