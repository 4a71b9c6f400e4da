import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { clamp } from '../../../ink/geometry';
import { TRANSITION_DURATION_MS } from '../../../theme/metrics';
import { getSnapPosition, NEXT_POSITIONS } from './sheetPositions';

const SNAP_TIMING = {
  duration: TRANSITION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

/**
 * Moves the sheet to `position`, and lets the user drag it to another. `rise` is a
 * shared value: how far in pt the sheet stands above its collapsed height.
 */
export function useTabletSheet({ layout, position, setPosition }) {
  const { sheetHeights, isWide } = layout;
  const restingRise = sheetHeights[position] - sheetHeights.collapsed;
  const maxRise = sheetHeights.full - sheetHeights.collapsed;
  const rise = useSharedValue(restingRise);
  const dragStartRise = useSharedValue(0);

  useEffect(() => {
    rise.set(withTiming(restingRise, SNAP_TIMING));
  }, [restingRise, rise]);

  const releaseSheet = useLatestCallback((releaseRise, velocityY) => {
    const height = sheetHeights.collapsed + releaseRise;
    const nextPosition = getSnapPosition(sheetHeights, { height, velocityY });
    const nextRise = sheetHeights[nextPosition] - sheetHeights.collapsed;
    rise.set(withTiming(nextRise, SNAP_TIMING));
    setPosition(nextPosition);
  });

  const dragGesture = usePanGesture({
    enabled: !isWide,
    activeOffsetY: [-8, 8],
    onActivate: () => {
      'worklet';
      dragStartRise.set(rise.get());
    },
    onUpdate: ({ translationY }) => {
      'worklet';
      rise.set(clamp(dragStartRise.get() - translationY, 0, maxRise));
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      scheduleOnRN(releaseSheet, rise.get(), velocityY);
    },
  });

  useBackHandler(!isWide && position !== 'collapsed', () =>
    setPosition('collapsed'),
  );

  return {
    position,
    setPosition,
    rise,
    dragGesture,
    cyclePosition: () => setPosition(NEXT_POSITIONS[position]),
  };
}
