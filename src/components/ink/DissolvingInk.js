import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Defs, FeGaussianBlur, Filter, Path } from 'react-native-svg';

import { DISSOLVE_DURATION_MS } from '../../constants/timing';
import { expandBox, getBoundingBox } from '../../ink/geometry';
import { cropRegion } from '../../ink/inkRegion';
import { getStrokePath, resolveInkColor } from '../../ink/strokePaths';
import { InkSvg } from './InkSvg';

/** Room in page units for the widest stage to spread into. */
const SPREAD_MARGIN = 18;

const KEYFRAME_TIMES = [0, 0.2, 0.45, 0.7, 1];

/**
 * The ink stays sharp, then bleeds unevenly along the fibres, then is a pale stain.
 * `spread` and `dashes` stroke its outline with irregular blots. Each stage is drawn
 * once and only its opacity is animated: a native blur is too slow to run per frame.
 */
const STAGES = [
  {
    name: 'stain',
    blur: 3,
    spread: 3.5,
    dashes: [5, 13, 1, 19, 9, 11, 2, 23],
    opacities: [0, 0.1, 0.42, 0.3, 0],
  },
  {
    name: 'bleed',
    blur: 1,
    spread: 1.8,
    dashes: [2, 7, 0.5, 12, 5, 6, 1, 16],
    opacities: [0, 0.8, 0.5, 0.08, 0],
  },
  { name: 'sharp', blur: 0, spread: 0, opacities: [1, 0.65, 0, 0, 0] },
];

function DissolveStage({ stage, progress, path, color, region }) {
  const { name, blur, spread, dashes, opacities } = stage;
  const { x, y, width, height } = region;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), KEYFRAME_TIMES, opacities),
  }));
  return (
    <Animated.View
      testID={`dissolving-ink-${name}`}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <InkSvg region={region}>
        {blur === 0 ? (
          <Path d={path} fill={color} />
        ) : (
          <>
            <Defs>
              <Filter
                id={name}
                filterUnits="userSpaceOnUse"
                {...{ x, y, width, height }}
              >
                <FeGaussianBlur stdDeviation={blur} />
              </Filter>
            </Defs>
            <Path
              d={path}
              fill={color}
              stroke={color}
              strokeWidth={spread}
              strokeDasharray={dashes}
              strokeLinecap="round"
              strokeLinejoin="round"
              filter={`url(#${name})`}
            />
          </>
        )}
      </InkSvg>
    </Animated.View>
  );
}

/** Shows `strokes` soaking into the page, from when it is mounted. */
export const DissolvingInk = memo(function DissolvingInk({
  strokes,
  region,
  userInk,
}) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DISSOLVE_DURATION_MS, easing: Easing.linear }),
    );
  }, [progress]);

  const box = getBoundingBox(strokes.flatMap(({ points }) => points));
  const stageRegion = cropRegion(region, expandBox(box, SPREAD_MARGIN));
  const path = strokes.map(getStrokePath).join('');
  return STAGES.map(stage => (
    <DissolveStage
      key={stage.name}
      stage={stage}
      progress={progress}
      path={path}
      color={resolveInkColor(strokes[0].color, userInk)}
      region={stageRegion}
    />
  ));
});
