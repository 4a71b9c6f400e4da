import { StyleSheet, Text } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { getToneColors } from '../../theme/colors';
import { TYPOGRAPHY } from '../../theme/typography';

export function SectionLabel({ tone = 'accent', style, children }) {
  const { colors } = useAppearance();
  const { color } = getToneColors(colors, tone);

  return (
    <Text role="heading" style={[styles.label, { color }, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: TYPOGRAPHY.sectionLabel,
});
