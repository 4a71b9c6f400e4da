import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { joinSamplePaths, trimLiveTip } from '../../ink/liveStroke';
import { HIGHLIGHTER_OPACITY } from '../../ink/strokeOutline';
import { resolveInkColor } from '../../ink/strokePaths';
import { InkSvg } from './InkSvg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Draws nothing. An empty `d` would leave the previous path on screen. */
const EMPTY_PATH = 'M0 0';

/** Android allocates an Svg's whole bitmap again on every change, which for the tip is every frame. */
const TIP_RESOLUTION_RATIO = Platform.select({ android: 0.5, default: 1 });

function TipPath({ liveTip, startIndex, fill }) {
  const animatedProps = useAnimatedProps(() => ({
    d: joinSamplePaths(liveTip.get().samples, startIndex) || EMPTY_PATH,
  }));
  return <AnimatedPath animatedProps={animatedProps} fill={fill} />;
}

function getToolColor(tool, color, pageColors) {
  switch (tool) {
    case 'eraser':
      return pageColors.caption;
    case 'lasso':
      return pageColors.answerInk;
    default:
      return resolveInkColor(color, pageColors.userInk);
  }
}

/**
 * The stroke under the pen: `segmentPaths` from React, and the samples of the shared
 * value `liveTip` from `tipStartIndex` on, drawn by the UI thread.
 */
export function LiveStroke({
  liveTip,
  progress,
  tool,
  color,
  pageColors,
  region,
}) {
  const { strokeStartIndex, tipStartIndex, segmentPaths } = progress;
  const fill = getToolColor(tool, color, pageColors);

  useEffect(() => {
    liveTip.modify(tip => {
      'worklet';
      trimLiveTip(tip, tipStartIndex);
      return tip;
    });
  }, [liveTip, tipStartIndex]);

  // The pieces are opaque and fade as a group, so overlaps are no darker. The key
  // removes a finished tip in the same commit that adds its saved stroke.
  return (
    <View
      needsOffscreenAlphaCompositing
      testID="live-stroke"
      style={[StyleSheet.absoluteFill, styles[tool]]}
    >
      {segmentPaths.length > 0 && (
        <InkSvg region={region}>
          {segmentPaths.map((path, index) => (
            <Path key={index} d={path} fill={fill} />
          ))}
        </InkSvg>
      )}
      <InkSvg
        region={{
          ...region,
          resolution: region.resolution * TIP_RESOLUTION_RATIO,
        }}
      >
        <TipPath
          key={strokeStartIndex}
          liveTip={liveTip}
          startIndex={tipStartIndex}
          fill={fill}
        />
      </InkSvg>
    </View>
  );
}

const styles = StyleSheet.create({
  highlighter: { opacity: HIGHLIGHTER_OPACITY, mixBlendMode: 'multiply' },
  eraser: { opacity: 0.15 },
});
