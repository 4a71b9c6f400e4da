import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { getToneColors } from '../../theme/colors';
import { RADII } from '../../theme/metrics';

export function IconTile({ icon: Icon, tone = 'accent', isLarge = false }) {
  const { colors } = useAppearance();
  const { color, backgroundColor } = getToneColors(colors, tone);

  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>
      <Icon size={isLarge ? 30 : 18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  large: { width: 68, height: 68, borderRadius: RADII.card },
});
