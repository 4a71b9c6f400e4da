import { useEffect, useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAppearance } from '../../context/AppearanceContext';
import { useStores } from '../../context/StoresContext';
import { getCompletedSegmentPath } from '../../ink/liveStroke';
import { startTool } from './inkTools';
import { useStylusContact } from './useStylusContact';

const NO_IDS = [];

function createProgress(startIndex) {
  return {
    strokeStartIndex: startIndex,
    tipStartIndex: startIndex,
    segmentPaths: [],
  };
}

/**
 * The JavaScript thread's half of the input of a canvas with `props`. Returns the
 * `handlers` that the UI thread calls, the `progress` of the live stroke, and the
 * `hiddenIds` of what the eraser has hit so far.
 */
export function useCanvasHandlers(props) {
  const stores = useStores();
  const { lookId } = useAppearance();
  const strokeRef = useRef(null);
  const [progress, setProgress] = useState(() => createProgress(0));
  const [hiddenIds, setHiddenIds] = useState(NO_IDS);

  const onStrokeSample = useLatestCallback(sample => {
    if (strokeRef.current === null) {
      return;
    }
    const { activeTool, samples } = strokeRef.current;
    samples.push(sample);
    activeTool.addPoint?.(sample.point);
    const segmentPath = getCompletedSegmentPath(samples);
    if (segmentPath !== null) {
      setProgress(current => ({
        ...current,
        tipStartIndex: sample.index + 1,
        segmentPaths: [...current.segmentPaths, segmentPath],
      }));
    }
  });

  const onStrokeBegin = useLatestCallback((sample, scale) => {
    props.onPenDown?.();
    const activeTool = startTool({
      ...props,
      stores,
      scale,
      lookId,
      onHideItems: setHiddenIds,
    });
    strokeRef.current = { activeTool, samples: [] };
    onStrokeSample(sample);
  });

  const onStrokeEnd = useLatestCallback(isFinished => {
    if (strokeRef.current === null) {
      return;
    }
    const { activeTool, samples } = strokeRef.current;
    strokeRef.current = null;
    if (isFinished) {
      activeTool.finish(samples.map(({ point }) => point));
    }
    setProgress(createProgress(samples.at(-1).index + 1));
    setHiddenIds(NO_IDS);
    props.onPenUp?.();
  });

  // Leaving the page cancels its stroke. Events still on their way are then dropped.
  useEffect(() => () => onStrokeEnd(false), [onStrokeEnd]);

  const onStylusDown = useStylusContact();
  const onSwipe = useLatestCallback(direction => props.onSwipe?.(direction));
  const onDoubleTap = useLatestCallback(point => props.onDoubleTap?.(point));

  const handlers = useMemo(
    () => ({
      onStrokeBegin,
      onStrokeSample,
      onStrokeEnd,
      onStylusDown,
      onSwipe,
      onDoubleTap,
    }),
    [
      onStrokeBegin,
      onStrokeSample,
      onStrokeEnd,
      onStylusDown,
      onSwipe,
      onDoubleTap,
    ],
  );
  return { handlers, progress, hiddenIds };
}
