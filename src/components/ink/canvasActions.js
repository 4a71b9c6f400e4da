// Carries out the actions of the pointer rules on the UI thread. `canvas` holds shared
// values, plain options, and `handlers`, which run on the JavaScript thread.
import { withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  readTransform,
  stopTransform,
  writeTransform,
} from '../../hooks/usePageViewport';
import { clamp, getDistance } from '../../ink/geometry';
import { addTipSample } from '../../ink/liveStroke';
import { unprojectPoint } from '../../ink/projection';
import {
  alignPoints,
  getPanLimits,
  isAtPageEdge,
  mapPaneToPage,
} from '../../ink/viewport';

/** A stroke may start this many screen pt beside the page. */
const PAGE_EDGE_SLOP = 12;

/**
 * Returns the page's `scale`, the `pagePoint` nearest to `panePoint`, and whether
 * `panePoint` `isOnPage`. Returns null when no table lies under it.
 */
function locatePoint({ layout, sharedTransform, tableProjection }, panePoint) {
  'worklet';
  const projection = tableProjection?.get();
  if (projection === null) {
    return null;
  }
  const transform = projection?.transform ?? readTransform(sharedTransform);
  const point = projection
    ? unprojectPoint(panePoint, projection)
    : mapPaneToPage(panePoint, transform);
  if (point === null) {
    return null;
  }
  const { scale } = transform;
  const pagePoint = {
    x: clamp(point.x, 0, layout.pageSize.width),
    y: clamp(point.y, 0, layout.pageSize.height),
  };
  const isOnPage = getDistance(point, pagePoint) * scale <= PAGE_EDGE_SLOP;
  return { scale, pagePoint, isOnPage };
}

export function canDrawAt(canvas, panePoint) {
  'worklet';
  return (
    !canvas.isDisabled &&
    canvas.tool !== 'read' &&
    locatePoint(canvas, panePoint)?.isOnPage === true
  );
}

/** Draws `touch` at the live tip. Returns its sample, or null when it adds none. */
function addSample(canvas, touch) {
  'worklet';
  const location = locatePoint(canvas, touch);
  if (location === null) {
    return null;
  }
  const { tool, width, liveTip } = canvas;
  const { pagePoint, scale } = location;
  const brush = { tool, width, scale };
  const sample = addTipSample(liveTip.get(), { touch, pagePoint, brush });
  // Tells the listeners about the change that was made in place.
  liveTip.modify();
  return sample;
}

function extendStroke(canvas, { touch }) {
  'worklet';
  const sample = addSample(canvas, touch);
  if (sample !== null) {
    scheduleOnRN(canvas.handlers.onStrokeSample, sample);
  }
}

function beginStroke(canvas, { touch }) {
  'worklet';
  canvas.isPenDown.set(true);
  stopTransform(canvas.sharedTransform);
  const { scale } = locatePoint(canvas, touch);
  scheduleOnRN(canvas.handlers.onStrokeBegin, addSample(canvas, touch), scale);
}

function endStroke(canvas, { type }) {
  'worklet';
  canvas.isPenDown.set(false);
  canvas.liveTip.get().lastSample = null;
  scheduleOnRN(canvas.handlers.onStrokeEnd, type === 'finishStroke');
}

function anchorView({ sharedTransform, anchorTransform }) {
  'worklet';
  anchorTransform.set(stopTransform(sharedTransform));
}

function moveView(canvas, { from, to, scaleRatio }) {
  'worklet';
  const anchor = canvas.anchorTransform.get();
  const target = {
    pagePoint: mapPaneToPage(from, anchor),
    panePoint: to,
    scale: anchor.scale * scaleRatio,
  };
  writeTransform(canvas.sharedTransform, alignPoints(target, canvas.layout));
}

function releaseView(canvas, { velocity, swipeDirection }) {
  'worklet';
  const { layout, anchorTransform, handlers } = canvas;
  if (
    swipeDirection !== 0 &&
    isAtPageEdge(anchorTransform.get(), swipeDirection, layout)
  ) {
    scheduleOnRN(handlers.onSwipe, swipeDirection);
    return;
  }
  const { scale, x, y } = canvas.sharedTransform;
  const { minX, maxX, minY, maxY } = getPanLimits(scale.get(), layout);
  x.set(withDecay({ velocity: velocity.x, clamp: [minX, maxX] }));
  y.set(withDecay({ velocity: velocity.y, clamp: [minY, maxY] }));
}

function reportDoubleTap(canvas, { point }) {
  'worklet';
  scheduleOnRN(
    canvas.handlers.onDoubleTap,
    locatePoint(canvas, point).pagePoint,
  );
}

const STROKE_ACTIONS = {
  beginStroke,
  extendStroke,
  finishStroke: endStroke,
  cancelStroke: endStroke,
};
const VIEW_ACTIONS = {
  anchorView,
  moveView,
  releaseView,
  doubleTap: reportDoubleTap,
};

export function runActions(canvas, actions) {
  'worklet';
  for (const action of actions) {
    STROKE_ACTIONS[action.type]?.(canvas, action);
    // A page on the table moves only with the camera.
    if (!canvas.tableProjection) {
      VIEW_ACTIONS[action.type]?.(canvas, action);
    }
  }
}
