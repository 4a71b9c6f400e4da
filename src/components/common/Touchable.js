import { Pressable, StyleSheet } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../../theme/metrics';

/** A Pressable with the button role, a pressed state and a disabled state. */
export function Touchable({
  disabled = false,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
