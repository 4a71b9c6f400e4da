import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { getPlacement, getProjection, smoothPose } from '../../ink/projection';

/** Until it is placed, the page is a translucent preview that follows the camera. */
const PREVIEW_OPACITY = 0.55;

/**
 * Returns InkCanvas's `tableProjection` for the page of a viewport, or null unless
 * `table` (from useTableMode) is active. The pose is held while the pen is down.
 */
export function useTableProjection(table, { layout, isPenDown }) {
  const { isActive, pose, placement } = table ?? {};
  const shownPose = useSharedValue(null);

  useAnimatedReaction(
    () => pose?.get() ?? null,
    nextPose => {
      if (nextPose === null) {
        shownPose.set(null);
      } else if (nextPose.isTracking && !isPenDown.get()) {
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

  return isActive ? projection : null;
}
