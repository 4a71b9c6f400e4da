// Table mode: where a page that lies on a horizontal surface appears on screen.
//
// The world is in metres with y up. Every SurfaceCameraView reports the same pose:
//   position     the camera, { x, y, z }
//   orientation  camera to world. The camera looks along its -z, with x to the
//                right and y up on the screen as the interface is turned.
//   focalLength  in screen pt; the optical axis meets the middle of the pane
//   surfaceY     the height of the surface ahead, or null while none is known
//   isTracking   false while the other values cannot be trusted
// A placement is { center, heading, metresPerUnit } of the page in the world.
import {
  createRotation,
  getDotProduct,
  interpolateRotations,
  interpolateVectors,
  invertRotation,
  rotateVector,
} from './quaternion';
import { mapPaneToPage } from './viewport';

/** Beyond this angle from straight down (82°), the surface is seen edge-on. */
const MAX_TILT_ANGLE = (82 * Math.PI) / 180;

/** Largest shares of the pane that a new page covers when it is seen from above. */
const PLACED_WIDTH_RATIO = 0.72;
const PLACED_HEIGHT_RATIO = 0.72;

/** Share of the way to a new pose that one frame covers. It hides sensor noise. */
const POSE_SMOOTHING_RATE = 0.5;

/**
 * Follows the camera-space `ray` to the height `surfaceY`. Returns the world
 * `point` and its `depth` in multiples of `ray`, or null when the ray misses.
 */
function castRay({ position, orientation }, ray, surfaceY) {
  'worklet';
  const direction = rotateVector(ray, orientation);
  const cosTilt = -direction.y / Math.hypot(ray.x, ray.y, ray.z);
  if (cosTilt < Math.cos(MAX_TILT_ANGLE) || surfaceY >= position.y) {
    return null;
  }
  const depth = (surfaceY - position.y) / direction.y;
  const x = position.x + direction.x * depth;
  const z = position.z + direction.z * depth;
  return { point: { x, y: surfaceY, z }, depth };
}

/**
 * Returns the placement that centres the page on the surface under `panePoint`,
 * facing the user, or null when no surface lies there.
 */
export function placePage(pose, panePoint, { pageSize, paneSize }) {
  'worklet';
  const ray = {
    x: (panePoint.x - paneSize.width / 2) / pose.focalLength,
    y: (paneSize.height / 2 - panePoint.y) / pose.focalLength,
    z: -1,
  };
  const hit = pose.surfaceY === null ? null : castRay(pose, ray, pose.surfaceY);
  if (hit === null) {
    return null;
  }
  const right = rotateVector({ x: 1, y: 0, z: 0 }, pose.orientation);
  const scale = Math.min(
    (PLACED_WIDTH_RATIO * paneSize.width) / pageSize.width,
    (PLACED_HEIGHT_RATIO * paneSize.height) / pageSize.height,
  );
  return {
    center: hit.point,
    heading: Math.atan2(-right.z, right.x),
    metresPerUnit: (scale * hit.depth) / pose.focalLength,
  };
}

/**
 * Returns how the placed page is drawn, or null when the camera looks past the
 * surface. `transform` moves the page within a pane-sized plane, and that plane is
 * turned about its middle so that its x, y and z lie along `axes` (y down, z towards
 * the viewer). Android splits a view's matrix into such steps and drops what is
 * left over, so two nested views look the same everywhere and one matrix would not.
 */
export function getProjection(pose, placement, { pageSize, paneSize }) {
  'worklet';
  const { center, heading, metresPerUnit } = placement;
  const pivot = castRay(pose, { x: 0, y: 0, z: -1 }, center.y);
  if (pivot === null) {
    return null;
  }
  const pageRotation = createRotation('y', heading);
  const right = rotateVector({ x: 1, y: 0, z: 0 }, pageRotation);
  const down = rotateVector({ x: 0, y: 0, z: 1 }, pageRotation);
  const axes = [right, down, { x: 0, y: 1, z: 0 }].map(worldAxis => {
    const axis = rotateVector(worldAxis, invertRotation(pose.orientation));
    return { ...axis, y: -axis.y };
  });

  const pointsPerMetre = pose.focalLength / pivot.depth;
  const scale = metresPerUnit * pointsPerMetre;
  const offset = {
    x: (center.x - pivot.point.x) * pointsPerMetre,
    y: 0,
    z: (center.z - pivot.point.z) * pointsPerMetre,
  };
  const origin = { x: paneSize.width / 2, y: paneSize.height / 2 };
  const transform = {
    scale,
    x: origin.x + getDotProduct(offset, right) - (pageSize.width * scale) / 2,
    y: origin.y + getDotProduct(offset, down) - (pageSize.height * scale) / 2,
  };
  return { origin, focalLength: pose.focalLength, axes, transform };
}

/** Returns the `transform` style that turns the pane-sized plane of `projection`. */
export function getPlaneTransformStyle({ focalLength, axes }) {
  'worklet';
  const [right, down, normal] = axes;
  const angles = [
    Math.atan2(-normal.y, normal.z),
    Math.asin(normal.x),
    Math.atan2(-down.x, right.x),
  ];
  // toFixed avoids the exponent notation of a tiny angle.
  const [rotateX, rotateY, rotateZ] = angles.map(
    angle => `${angle.toFixed(6)}rad`,
  );
  return [{ perspective: focalLength }, { rotateX }, { rotateY }, { rotateZ }];
}

/** Returns the page point that is seen at `panePoint`, or null above the horizon. */
export function unprojectPoint(panePoint, projection) {
  'worklet';
  const { origin, focalLength, axes, transform } = projection;
  const [right, down, normal] = axes;
  const eye = { x: 0, y: 0, z: focalLength };
  const target = { x: panePoint.x - origin.x, y: panePoint.y - origin.y, z: 0 };
  const eyeHeight = getDotProduct(eye, normal);
  const descent = eyeHeight - getDotProduct(target, normal);
  if (descent <= 0) {
    return null;
  }
  const hit = interpolateVectors(eye, target, eyeHeight / descent);
  const planePoint = {
    x: origin.x + getDotProduct(hit, right),
    y: origin.y + getDotProduct(hit, down),
  };
  return mapPaneToPage(planePoint, transform);
}

/** Returns `pose` eased in from `previous`, which may be null. */
export function smoothPose(previous, pose) {
  'worklet';
  if (previous === null) {
    return pose;
  }
  const rate = POSE_SMOOTHING_RATE;
  return {
    ...pose,
    position: interpolateVectors(previous.position, pose.position, rate),
    orientation: interpolateRotations(
      previous.orientation,
      pose.orientation,
      rate,
    ),
  };
}
