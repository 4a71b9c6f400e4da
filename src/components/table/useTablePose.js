import { useMemo } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { getPlacement, getProjection, smoothPose } from '../../ink/projection';

/** Until it is placed, the page is a translucent preview that follows the camera. */
const PREVIEW_OPACITY = 0.55;

/**
 * Returns InkCanvas's `tablePose` for the page of `layout`, or null unless `table`
 * (from useTableMode) is active. The canvas sets `isHeld` while the pen is down,
 * and the page then stays still.
 */
export function useTablePose(table, layout) {
  const { isActive, pose, placement } = table ?? {};
  const isHeld = useSharedValue(false);
  const shownPose = useSharedValue(null);

  useAnimatedReaction(
    () => pose?.get() ?? null,
    nextPose => {
      if (nextPose === null) {
        shownPose.set(null);
      } else if (nextPose.isTracking && !isHeld.get()) {
        shownPose.set(smoothPose(shownPose.get(), nextPose));
      }
    },
  );

  const projection = useDerivedValue(() => {
    const currentPose = shownPose.get();
    const target = placement ?? getPlacement(currentPose);
    const geometry =
      currentPose && target && getProjection(currentPose, target, layout);
    return (
      geometry && { ...geometry, opacity: placement ? 1 : PREVIEW_OPACITY }
    );
  });

  return useMemo(
    () => (isActive ? { projection, isHeld } : null),
    [isActive, projection, isHeld],
  );
}
