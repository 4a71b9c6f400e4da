import { useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { readTransform } from '../../hooks/usePageViewport';
import {
  getMovingRegion,
  getSettledRegion,
  getWholePageRegion,
} from '../../ink/inkRegion';
import { isSameTransform } from '../../ink/viewport';

/** Returns the region of the page in which ink is drawn. It follows `viewport`. */
export function useInkRegion(viewport, isOnTable) {
  const { layout, sharedTransform, settledTransform } = viewport;
  const settledRegion = useMemo(
    () =>
      isOnTable
        ? getWholePageRegion(layout)
        : getSettledRegion(settledTransform, layout),
    [isOnTable, layout, settledTransform],
  );
  const [movement, setMovement] = useState(null);
  const requestedRegion = useSharedValue(settledRegion);
  const showMovingRegion = useLatestCallback(region =>
    setMovement({ settledRegion, region }),
  );

  useEffect(() => {
    requestedRegion.set(settledRegion);
  }, [requestedRegion, settledRegion]);

  useAnimatedReaction(
    () => readTransform(sharedTransform),
    (transform, previous) => {
      if (previous === null || isSameTransform(transform, previous)) {
        return;
      }
      const region = getMovingRegion(requestedRegion.get(), transform, layout);
      if (region !== null) {
        requestedRegion.set(region);
        scheduleOnRN(showMovingRegion, region);
      }
    },
  );

  // A movement ends when the viewport settles again.
  return movement?.settledRegion === settledRegion
    ? movement.region
    : settledRegion;
}
