import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../theme/metrics';

const RISE_DISTANCE = 10;

/** Returns the style of an Animated.View that fades in and rises when it mounts. */
export function useEntryStyle() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: TRANSITION_DURATION_MS }));
  }, [progress]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
}
