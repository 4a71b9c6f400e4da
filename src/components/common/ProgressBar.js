import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ progress, label, style }) {
  const styles = useStyles(createStyles);
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    track: {
      height: 4,
      overflow: 'hidden',
      borderRadius: RADII.pill,
      backgroundColor: colors.track,
    },
    fill: {
      height: '100%',
      borderRadius: RADII.pill,
      backgroundColor: colors.accent,
    },
  });
}
