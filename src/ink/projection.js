// Table mode: where a page that lies on a horizontal surface appears on screen.
//
// The world is in metres with y up. Every SurfaceCameraView reports the same pose:
//   position     the camera, { x, y, z }
//   orientation  camera to world. The camera looks along its -z, with x to the
//                right and y up on the screen as the interface is turned.
//   focalLength  in screen pt; the optical axis meets the middle of the pane
//   surfaceY     the height of the surface ahead, or null while none is known
//   isTracking   false while the other values cannot be trusted
// A placement is { center, heading, metresPerPoint }: where the page lies, its turn
// about y, and the length there of one screen pt at the time when it was placed.
import {
  createRotation,
  getDotProduct,
  interpolateRotations,
  interpolateVectors,
  invertRotation,
  rotateVector,
} from './quaternion';
import { mapPaneToPage } from './viewport';

/** Angles from straight down. Past 82° the surface is seen edge-on, so a page is placed within 72°. */
const MAX_TILT_ANGLE = (82 * Math.PI) / 180;
const MAX_PLACEMENT_TILT_ANGLE = (72 * Math.PI) / 180;

/** Share of the pane's width or height that a new page covers when it is seen from above. */
const PLACED_SIZE_RATIO = 0.74;

/** Share of the way to a new pose that one frame covers. It hides sensor noise. */
const POSE_SMOOTHING_RATE = 0.5;

/**
 * Returns the world `point` at the height `surfaceY` that the camera looks at and its
 * `depth` in metres, or null when the camera is tilted by more than `maxTiltAngle`.
 */
function findAimPoint({ position, orientation }, surfaceY, maxTiltAngle) {
  'worklet';
  const direction = rotateVector({ x: 0, y: 0, z: -1 }, orientation);
  if (-direction.y < Math.cos(maxTiltAngle) || surfaceY >= position.y) {
    return null;
  }
  const depth = (surfaceY - position.y) / direction.y;
  const x = position.x + direction.x * depth;
  const z = position.z + direction.z * depth;
  return { point: { x, y: surfaceY, z }, depth };
}

/** Returns the placement in the middle of the view, facing the user, or null without a surface there. */
export function getPlacement(pose) {
  'worklet';
  if (!pose?.isTracking || pose.surfaceY === null) {
    return null;
  }
  const aim = findAimPoint(pose, pose.surfaceY, MAX_PLACEMENT_TILT_ANGLE);
  const right = rotateVector({ x: 1, y: 0, z: 0 }, pose.orientation);
  return (
    aim && {
      center: aim.point,
      heading: Math.atan2(-right.z, right.x),
      metresPerPoint: aim.depth / pose.focalLength,
    }
  );
}

/** Returns 'searching', 'ready' (to place), 'placed' or 'lost'. `pose` may be null. */
export function getTableStatus(pose, isPlaced) {
  'worklet';
  if (isPlaced) {
    return pose?.isTracking ? 'placed' : 'lost';
  }
  return getPlacement(pose) === null ? 'searching' : 'ready';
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
  const { center, heading, metresPerPoint } = placement;
  const pivot = findAimPoint(pose, center.y, MAX_TILT_ANGLE);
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
  const fitScale = Math.min(
    paneSize.width / pageSize.width,
    paneSize.height / pageSize.height,
  );
  const scale = PLACED_SIZE_RATIO * fitScale * metresPerPoint * pointsPerMetre;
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
