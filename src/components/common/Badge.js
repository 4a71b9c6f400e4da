import { StyleSheet, Text, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { getToneColors } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';

export function Badge({ label, tone = 'accent' }) {
  const { colors } = useAppearance();
  const { color, backgroundColor } = getToneColors(colors, tone);

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.badge,
  },
  label: TYPOGRAPHY.badge,
});
