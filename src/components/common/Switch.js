import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from '../../hooks/useStyles';
import {
  RADII,
  TOUCH_TARGET_SIZE,
  TRANSITION_DURATION_MS,
} from '../../theme/metrics';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

export function Switch({ label, value, disabled, onValueChange }) {
  const styles = useStyles(createStyles);
  const progress = useDerivedValue(() =>
    withTiming(value ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
  );
  const fillStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    target: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
    track: {
      width: TRACK_WIDTH,
      padding: TRACK_PADDING,
      borderRadius: RADII.pill,
      backgroundColor: colors.track,
    },
    fill: {
      ...StyleSheet.absoluteFill,
      borderRadius: RADII.pill,
      backgroundColor: colors.accent,
    },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADII.pill,
      backgroundColor: colors.thumb,
      boxShadow: colors.thumbShadow,
    },
  });
}
