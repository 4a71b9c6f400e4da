import { StyleSheet, Text } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { Touchable } from './Touchable';

export function Chip({
  icon: Icon,
  label,
  isActive,
  style,
  ...pressableProps
}) {
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      style={[styles.chip, isActive && styles.active, style]}
      {...pressableProps}
    >
      {Icon && <Icon size={16} color={colors.accent} />}
      <Text style={[styles.label, isActive && styles.activeLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    chip: {
      minWidth: TOUCH_TARGET_SIZE,
      maxWidth: '100%',
      minHeight: TOUCH_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 7,
      paddingHorizontal: 13,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.button,
      backgroundColor: colors.surface,
    },
    active: {
      borderColor: colors.accentTint,
      backgroundColor: colors.accentTint,
    },
    label: { ...TYPOGRAPHY.label, flexShrink: 1, color: colors.text },
    activeLabel: { color: colors.accentStrong },
  });
}
