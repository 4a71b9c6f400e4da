// Decides what each touch does. The functions run on the UI thread, update
// `state` in place, and return the actions for the canvas to carry out:
//   { type: 'beginStroke' | 'extendStroke', touch }   { type: 'finishStroke' | 'cancelStroke' }
//   { type: 'anchorView' }   { type: 'moveView', from, to, scaleRatio }
//   { type: 'releaseView', velocity, swipeDirection }   { type: 'doubleTap', point }
// A touch is { id, kind: 'finger' | 'stylus' | 'mouse', x, y, time } in pane
// coordinates. A touch that neither draws nor navigates is a palm, and is not tracked.
import { getDistance } from './geometry';
import {
  anchorNavigation,
  getReleaseVelocity,
  getSwipeDirection,
  moveNavigation,
} from './navigationRules';

/** A touch this soon after the stylus lifted is the palm shifting between two letters. */
const PALM_GUARD_MS = 300;

const MAX_DOUBLE_TAP_DELAY_MS = 350;
const MAX_DOUBLE_TAP_DISTANCE = 40;

export function createPointerState() {
  return {
    drawingTouch: null,
    navigatingTouches: [],
    navigation: null,
    stylusId: null,
    stylusUpTime: -Infinity,
    lastTap: null,
  };
}

function cancelStroke(state) {
  'worklet';
  const wasDrawing = state.drawingTouch !== null;
  state.drawingTouch = null;
  return wasDrawing ? [{ type: 'cancelStroke' }] : [];
}

function setNavigatingTouches(state, touches, time) {
  'worklet';
  state.navigatingTouches = touches;
  if (touches.length === 0) {
    state.navigation = null;
    return [];
  }
  state.navigation = anchorNavigation(state.navigation, touches, time);
  return [{ type: 'anchorView' }];
}

function registerTap(state, touch) {
  'worklet';
  const { lastTap } = state;
  const isDoubleTap =
    lastTap !== null &&
    touch.time - lastTap.time <= MAX_DOUBLE_TAP_DELAY_MS &&
    getDistance(lastTap, touch) <= MAX_DOUBLE_TAP_DISTANCE;
  state.lastTap = isDoubleTap ? null : touch;
  return isDoubleTap ? [{ type: 'doubleTap', point: touch }] : [];
}

/** `canDraw` is false for the read tool, a disabled canvas and a touch beside the page. */
export function handleTouchDown(state, touch, { canDraw, inputMode }) {
  'worklet';
  const actions = [];
  if (touch.kind === 'stylus') {
    // Whatever was down before the stylus is the hand that holds it.
    actions.push(...cancelStroke(state));
    setNavigatingTouches(state, [], touch.time);
    state.stylusId = touch.id;
  } else if (
    state.stylusId !== null ||
    (touch.kind === 'finger' && touch.time - state.stylusUpTime < PALM_GUARD_MS)
  ) {
    return [];
  }

  const otherTouches = state.drawingTouch
    ? [state.drawingTouch]
    : state.navigatingTouches;
  const isDrawingKind = touch.kind !== 'finger' || inputMode === 'finger';
  if (canDraw && isDrawingKind && otherTouches.length === 0) {
    state.drawingTouch = touch;
    return [...actions, { type: 'beginStroke', touch }];
  }
  return [
    ...actions,
    ...cancelStroke(state),
    ...setNavigatingTouches(state, [...otherTouches, touch], touch.time),
  ];
}

export function handleTouchMove(state, touch) {
  'worklet';
  if (state.drawingTouch?.id === touch.id) {
    state.drawingTouch = touch;
    return [{ type: 'extendStroke', touch }];
  }
  const touches = state.navigatingTouches;
  const index = touches.findIndex(({ id }) => id === touch.id);
  if (index < 0) {
    return [];
  }
  touches[index] = touch;
  state.navigation = moveNavigation(state.navigation, touches, touch.time);
  const { anchor, center, scaleRatio, hasMoved } = state.navigation;
  return hasMoved
    ? [{ type: 'moveView', from: anchor.center, to: center, scaleRatio }]
    : [];
}

export function handleTouchCancel(state, touch) {
  'worklet';
  if (state.stylusId === touch.id) {
    state.stylusId = null;
    state.stylusUpTime = touch.time;
  }
  if (state.drawingTouch?.id === touch.id) {
    return cancelStroke(state);
  }
  const touches = state.navigatingTouches.filter(({ id }) => id !== touch.id);
  return touches.length < state.navigatingTouches.length
    ? setNavigatingTouches(state, touches, touch.time)
    : [];
}

export function handleTouchUp(state, touch) {
  'worklet';
  const { drawingTouch, navigation } = state;
  const removalActions = handleTouchCancel(state, touch);
  if (drawingTouch?.id === touch.id) {
    return [{ type: 'extendStroke', touch }, { type: 'finishStroke' }];
  }
  const hasEndedNavigation = navigation !== null && state.navigation === null;
  if (!hasEndedNavigation) {
    return removalActions;
  }
  if (navigation.hasMoved) {
    const velocity = getReleaseVelocity(navigation, touch.time);
    const swipeDirection = getSwipeDirection(navigation);
    return [{ type: 'releaseView', velocity, swipeDirection }];
  }
  return navigation.isSinglePointer ? registerTap(state, touch) : [];
}
