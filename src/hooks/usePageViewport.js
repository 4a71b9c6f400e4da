import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import {
  INITIAL_VIEW,
  getFitWidthTransform,
  getShowBoxTransform,
  getView,
  getViewTransform,
  isSameTransform,
} from '../ink/viewport';

/** The transform counts as settled when it has not changed for this long. */
const SETTLE_DELAY_MS = 120;

const MOVE_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };

/** Returns the current value of a viewport's `sharedTransform`. */
export function readTransform({ scale, x, y }) {
  'worklet';
  return { scale: scale.get(), x: x.get(), y: y.get() };
}

export function writeTransform({ scale, x, y }, transform) {
  'worklet';
  scale.set(transform.scale);
  x.set(transform.x);
  y.set(transform.y);
}

/** Ends any momentum or animation of `sharedTransform`, and returns where it stopped. */
export function stopTransform(sharedTransform) {
  'worklet';
  const transform = readTransform(sharedTransform);
  writeTransform(sharedTransform, transform);
  return transform;
}

/** Returns the options as a layout that keeps its identity while its numbers are equal. */
function useLayout({ pageSize, paneSize, insets = {}, fitScale, maxZoom }) {
  const { width: pageWidth, height: pageHeight } = pageSize;
  const { width, height } = paneSize;
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  const stableInsets = useMemo(
    () => ({ top, right, bottom, left }),
    [top, right, bottom, left],
  );
  return useMemo(
    () => ({
      pageSize: { width: pageWidth, height: pageHeight },
      paneSize: { width, height },
      insets: stableInsets,
      fitScale,
      maxZoom,
    }),
    [pageWidth, pageHeight, width, height, stableInsets, fitScale, maxZoom],
  );
}

/**
 * Holds the pan and zoom of a page in a pane, for InkCanvas. `fitScale` is the
 * scale at rest, and a `maxZoom` of 1 only scrolls. `sharedTransform` moves on the
 * UI thread; `settledTransform` follows it in React once it comes to rest. The
 * canvas sets the shared value `isPenDown`, during which nothing moves the page.
 */
export function usePageViewport(options) {
  const layout = useLayout(options);
  const [settledView, setSettledView] = useState(INITIAL_VIEW);
  const targetViewRef = useRef(INITIAL_VIEW);
  const settledTransform = useMemo(
    () => getViewTransform(settledView, layout),
    [settledView, layout],
  );
  const scale = useSharedValue(settledTransform.scale);
  const x = useSharedValue(settledTransform.x);
  const y = useSharedValue(settledTransform.y);
  const sharedTransform = useMemo(() => ({ scale, x, y }), [scale, x, y]);
  const isPenDown = useSharedValue(false);
  const settleTimeoutId = useSharedValue(undefined);

  function getTargetTransform() {
    return getViewTransform(targetViewRef.current, layout);
  }

  useLayoutEffect(() => {
    const transform = getViewTransform(targetViewRef.current, layout);
    writeTransform(sharedTransform, transform);
  }, [layout, sharedTransform]);

  const settleTransform = useLatestCallback(transform => {
    // A target that was reached keeps its unclamped focus for the next layout.
    if (!isSameTransform(transform, getTargetTransform())) {
      targetViewRef.current = getView(transform, layout);
    }
    setSettledView({ ...targetViewRef.current });
  });

  useAnimatedReaction(
    () => readTransform(sharedTransform),
    (transform, previous) => {
      if (previous !== null && !isSameTransform(transform, previous)) {
        clearTimeout(settleTimeoutId.get());
        settleTimeoutId.set(
          setTimeout(
            () => scheduleOnRN(settleTransform, transform),
            SETTLE_DELAY_MS,
          ),
        );
      }
    },
  );

  function animateToView(view) {
    if (isPenDown.get()) {
      return;
    }
    targetViewRef.current = view;
    const target = getTargetTransform();
    writeTransform(sharedTransform, {
      scale: withTiming(target.scale, MOVE_TIMING),
      x: withTiming(target.x, MOVE_TIMING),
      y: withTiming(target.y, MOVE_TIMING),
    });
  }

  const showBox = useLatestCallback((box, { minScale = 0 } = {}) => {
    const transform = getShowBoxTransform(
      getTargetTransform(),
      { box, minScale },
      layout,
    );
    animateToView(getView(transform, layout));
  });
  const fitBoxWidth = useLatestCallback(box => {
    const transform = getFitWidthTransform(getTargetTransform(), box, layout);
    animateToView(getView(transform, layout));
  });
  const resetView = useLatestCallback(() => {
    targetViewRef.current = INITIAL_VIEW;
    writeTransform(sharedTransform, getTargetTransform());
    setSettledView(INITIAL_VIEW);
  });

  return useMemo(
    () => ({
      layout,
      sharedTransform,
      settledTransform,
      isPenDown,
      showBox,
      fitBoxWidth,
      resetView,
    }),
    [
      layout,
      sharedTransform,
      settledTransform,
      isPenDown,
      showBox,
      fitBoxWidth,
      resetView,
    ],
  );
}
