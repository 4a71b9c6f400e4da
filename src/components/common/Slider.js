import NativeSlider from '@react-native-community/slider';
import { Platform, StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';

/** The platform's slider in the theme's colors. */
export function Slider({ label, style, ...sliderProps }) {
  const { colors } = useAppearance();

  return (
    <NativeSlider
      accessibilityLabel={label}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.handle}
      // Only the iOS thumb has a shadow, which lets white stand out on a white card.
      thumbTintColor={Platform.OS === 'ios' ? undefined : colors.accent}
      style={[styles.slider, style]}
      tapToSeek
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_SIZE },
});
