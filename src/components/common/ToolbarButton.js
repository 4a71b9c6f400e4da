import { StyleSheet, Text, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { Touchable } from './Touchable';

/** A button with text, and optionally an icon, inside a Toolbar. */
export function ToolbarButton({
  icon: Icon,
  label,
  isActive,
  ...pressableProps
}) {
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  const color = isActive ? colors.accentStrong : colors.textMuted;

  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      style={styles.target}
      {...pressableProps}
    >
      <View style={[styles.content, isActive && styles.active]}>
        {Icon && <Icon size={16} color={color} />}
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    target: {
      minWidth: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      flexShrink: 1,
      padding: 4,
    },
    content: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 11,
      borderRadius: RADII.pill,
    },
    active: { backgroundColor: colors.accentTint },
    label: { ...TYPOGRAPHY.label, flexShrink: 1 },
  });
}
