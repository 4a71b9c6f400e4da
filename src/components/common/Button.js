import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { GUTTER, RADII, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { Touchable } from './Touchable';

const CONTENT_COLOR_KEYS = {
  filled: 'onAccent',
  tinted: 'accentStrong',
  plain: 'text',
  danger: 'onDanger',
  link: 'accentStrong',
};

export function Button({
  label,
  icon: Icon,
  variant = 'filled',
  isCompact = false,
  isPill = false,
  isLoading = false,
  disabled = false,
  maxFontSizeMultiplier,
  style,
  ...pressableProps
}) {
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  const color = colors[CONTENT_COLOR_KEYS[variant]];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isPill && styles.pill,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {Icon && !isLoading && <Icon size={18} color={color} />}
      <Text
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, isCompact && styles.compactLabel, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    button: {
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingHorizontal: GUTTER,
      paddingVertical: 6,
      borderRadius: RADII.button,
    },
    compact: { minHeight: TOUCH_TARGET_SIZE, gap: 6, paddingHorizontal: 14 },
    pill: { borderRadius: RADII.pill },
    filled: {
      backgroundColor: colors.accentStrong,
      boxShadow: colors.accentShadow,
    },
    tinted: { backgroundColor: colors.accentTint },
    plain: { backgroundColor: colors.surfaceMuted },
    danger: { backgroundColor: colors.dangerStrong },
    label: { ...TYPOGRAPHY.rowTitle, flexShrink: 1, textAlign: 'center' },
    compactLabel: { fontSize: 14 },
  });
}
