import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';

const BAR_COUNT = 37;
const MAX_BAR_HEIGHT = 42;
const MIN_BAR_HEIGHT = 6;

/** Bridges the gap between two level events. */
const SMOOTHING_DURATION_MS = 120;

/** A waveform whose height follows `level`, a shared value from 0 to 1. */
export function LevelBars({ level }) {
  const styles = useStyles(createStyles);
  const smoothLevel = useDerivedValue(() =>
    withTiming(level.get(), { duration: SMOOTHING_DURATION_MS }),
  );

  return (
    <View aria-hidden style={styles.bars}>
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <LevelBar key={index} index={index} level={smoothLevel} />
      ))}
    </View>
  );
}

function LevelBar({ index, level }) {
  const styles = useStyles(createStyles);
  const envelope = Math.sin((Math.PI * (index + 0.5)) / BAR_COUNT) ** 1.5;

  const heightStyle = useAnimatedStyle(() => {
    // The level also shifts the ripple, so that the crests travel during speech.
    const ripple = Math.abs(Math.sin(0.56 * index + 3 * level.get()));
    const amplitude = Math.sqrt(level.get()) * envelope * ripple;
    return {
      height: MIN_BAR_HEIGHT + amplitude * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
    };
  });

  return <Animated.View testID="level-bar" style={[styles.bar, heightStyle]} />;
}

function createStyles(colors) {
  return StyleSheet.create({
    bars: {
      height: 64,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: 22,
      borderRadius: RADII.button,
      backgroundColor: colors.surfaceMuted,
    },
    bar: { width: 3.5, borderRadius: 2, backgroundColor: colors.accent },
  });
}
