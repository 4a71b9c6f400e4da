import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export const RING_SIZE = 22;
const RING_WIDTH = 2.5;
const RADIUS = 8.5;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const TRACK_OPACITY = 0.18;

/** The arc never closes, so that its rotation can be seen. */
const MAX_ARC_RATIO = 0.85;
const ROTATION_DURATION_MS = 900;

/** The ring stays hidden for this long, so that it does not flicker between strokes. */
const APPEAR_DELAY_MS = 250;

/** A ring that fills over `durationMs`, and then turns until it is removed. */
export function CountdownRing({ durationMs, left, top }) {
  const { pageColors } = useAppearance();
  const opacity = useSharedValue(0);
  const arcRatio = useSharedValue(0);
  const turnCount = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.linear;
    // The delay and the arc tell the time, so they also run with Reduce Motion.
    const reduceMotion = ReduceMotion.Never;
    opacity.set(withDelay(APPEAR_DELAY_MS, withTiming(1), reduceMotion));
    arcRatio.set(
      withTiming(MAX_ARC_RATIO, { duration: durationMs, easing, reduceMotion }),
    );
    turnCount.set(
      withDelay(
        durationMs,
        withRepeat(
          withTiming(1, { duration: ROTATION_DURATION_MS, easing }),
          -1,
        ),
      ),
    );
  }, [durationMs, opacity, arcRatio, turnCount]);

  const ringStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ rotate: `${360 * turnCount.get() - 90}deg` }],
  }));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - arcRatio.get()),
  }));
  const circleProps = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RADIUS,
    fill: 'none',
    stroke: pageColors.answerInk,
    strokeWidth: RING_WIDTH,
  };

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Preparing an answer"
      style={[styles.ring, { left, top }, ringStyle]}
    >
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circleProps} strokeOpacity={TRACK_OPACITY} />
        <AnimatedCircle
          {...circleProps}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none' },
});
