import { StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useTooltip } from '../../context/TooltipContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { Touchable } from './Touchable';

const LARGE_SIZE = 50;

/** `variant` is 'plain' or 'accent' (a filled circle). A long press shows `label`. */
export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  isActive,
  isLarge = false,
  style,
  ...pressableProps
}) {
  const { colors } = useAppearance();
  const { showTooltip } = useTooltip();
  const styles = useStyles(createStyles);
  const isAccent = variant === 'accent';
  const plainColor = isActive ? colors.accentStrong : colors.text;

  function showLabel({ nativeEvent }) {
    showTooltip({ label, x: nativeEvent.pageX, y: nativeEvent.pageY });
  }

  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      onLongPress={showLabel}
      style={[
        styles.button,
        isActive && styles.active,
        isAccent && styles.accent,
        isLarge && styles.large,
        style,
      ]}
      pressedStyle={isAccent ? undefined : styles.pressed}
      {...pressableProps}
    >
      <Icon
        size={isLarge ? 24 : 21}
        color={isAccent ? colors.onAccent : plainColor}
      />
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    button: {
      width: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    // It takes the room of a normal button, so that seven fit a 320 pt screen.
    large: {
      width: LARGE_SIZE,
      height: LARGE_SIZE,
      marginHorizontal: (TOUCH_TARGET_SIZE - LARGE_SIZE) / 2,
    },
    active: { backgroundColor: colors.accentTint },
    accent: { backgroundColor: colors.accent, boxShadow: colors.accentShadow },
    pressed: { backgroundColor: colors.pressedOverlay },
  });
}
