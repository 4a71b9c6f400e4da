// Turns the pointers that navigate into pans, pinches, swipes and taps. Points are
// in pane coordinates, and times in ms.
import { getDistance } from './geometry';

/** Movement in pt below which a touch is a tap, or a resting palm. */
const TOUCH_SLOP = 10;

/** Shortest time over which a velocity is measured: two frames. */
const VELOCITY_INTERVAL_MS = 32;

/** A finger that rested this long before it lifted gives no momentum. */
const MAX_VELOCITY_AGE_MS = 100;

const MIN_SWIPE_DISTANCE = 60;

/** A swipe is at least this many times as wide as it is high. */
const MIN_SWIPE_ASPECT_RATIO = 2;

const ZERO_VELOCITY = { x: 0, y: 0 };

/** Returns the middle of the first two `pointers` and the distance between them. */
function measurePointers(pointers) {
  'worklet';
  const first = pointers[0];
  const second = pointers[1] ?? first;
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    span: getDistance(first, second),
  };
}

/** Starts a navigation, or restarts `previous` (or null) when its pointers change. */
export function anchorNavigation(previous, pointers, time) {
  'worklet';
  const anchor = measurePointers(pointers);
  return {
    anchor,
    center: anchor.center,
    scaleRatio: 1,
    hasMoved: previous?.hasMoved ?? false,
    isSinglePointer: previous === null && pointers.length === 1,
    velocity: ZERO_VELOCITY,
    velocitySample: { ...anchor.center, time },
  };
}

export function moveNavigation(navigation, pointers, time) {
  'worklet';
  const { anchor, velocitySample } = navigation;
  const { center, span } = measurePointers(pointers);
  const moved = {
    ...navigation,
    center,
    scaleRatio: anchor.span > 0 ? span / anchor.span : 1,
    hasMoved:
      navigation.hasMoved ||
      getDistance(anchor.center, center) > TOUCH_SLOP ||
      Math.abs(span - anchor.span) > TOUCH_SLOP,
  };
  const elapsedMs = time - velocitySample.time;
  if (elapsedMs >= VELOCITY_INTERVAL_MS) {
    moved.velocity = {
      x: ((center.x - velocitySample.x) / elapsedMs) * 1000,
      y: ((center.y - velocitySample.y) / elapsedMs) * 1000,
    };
    moved.velocitySample = { ...center, time };
  }
  return moved;
}

/** Returns the velocity in pt/s with which `navigation` ends at `time`. */
export function getReleaseVelocity({ velocity, velocitySample }, time) {
  'worklet';
  const isStale = time - velocitySample.time > MAX_VELOCITY_AGE_MS;
  return isStale ? ZERO_VELOCITY : velocity;
}

/** Returns +1 for a swipe to the next page, -1 to the previous one, and 0 for no swipe. */
export function getSwipeDirection({ anchor, center, isSinglePointer }) {
  'worklet';
  const deltaX = anchor.center.x - center.x;
  const deltaY = anchor.center.y - center.y;
  const isSwipe =
    isSinglePointer &&
    Math.abs(deltaX) >= MIN_SWIPE_DISTANCE &&
    Math.abs(deltaX) >= MIN_SWIPE_ASPECT_RATIO * Math.abs(deltaY);
  return isSwipe ? Math.sign(deltaX) : 0;
}
