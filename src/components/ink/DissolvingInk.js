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

/** Relative to the path, because Android ignores the viewBox for bounds in user space. */
const FILTER_BOUNDS = { x: '-50%', y: '-50%', width: '200%', height: '200%' };

/** The fractions of the duration at which a stage has each of its `opacities`. */
const KEYFRAME_TIMES = [0, 0.2, 0.45, 0.7, 1];

/**
 * The ink is sharp, then feathers along the fibres, then is a blotchy stain. Fibres and
 * blots are irregular dashes around its outline. Each stage is drawn once and only its
 * opacity is animated, because a native blur is too slow to run per frame.
 */
const STAGES = [
  {
    name: 'stain',
    blur: 1.9,
    opacities: [0, 0.04, 0.3, 0.24, 0],
    pathProps: {
      fillOpacity: 0.4,
      strokeWidth: 5,
      strokeLinecap: 'round',
      strokeDasharray: [0.5, 17, 4, 29, 1, 11, 2, 37],
    },
  },
  {
    name: 'feathered',
    blur: 0.65,
    opacities: [0, 0.75, 0.5, 0.1, 0],
    pathProps: {
      strokeWidth: 3.6,
      strokeOpacity: 0.8,
      strokeLinejoin: 'round',
      strokeDasharray: [0.5, 1.1, 0.3, 2.9, 1.2, 0.7, 0.4, 4.3, 0.7, 1.7],
    },
  },
  { name: 'sharp', blur: 0, opacities: [1, 0.6, 0, 0, 0] },
];

function DissolveStage({ stage, progress, path, color, region }) {
  const { name, blur, opacities, pathProps } = stage;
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
              <Filter id={name} {...FILTER_BOUNDS}>
                <FeGaussianBlur stdDeviation={blur} />
              </Filter>
            </Defs>
            <Path
              d={path}
              fill={color}
              stroke={color}
              {...pathProps}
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
