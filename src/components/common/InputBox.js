import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';

/**
 * Mirrors `value` in local state. Inside a Sheet, `value` arrives one commit after
 * a keystroke, and TextInput would revert the text and move the caret in between.
 */
function useMirroredText(value) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText];
}

/** The outlined input of TextField and SearchField. `children` follow the text. */
export function InputBox({
  icon: Icon,
  value,
  isInvalid = false,
  onChangeText,
  style,
  children,
  ...inputProps
}) {
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  const [text, setText] = useMirroredText(value);
  const [isFocused, setIsFocused] = useState(false);

  function changeText(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    >
      {Icon && <Icon size={18} color={colors.textMuted} />}
      <TextInput
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        disableFullscreenUI
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {children}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: 14,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.button,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    input: {
      ...TYPOGRAPHY.input,
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET_SIZE,
      paddingVertical: 10,
      paddingLeft: 0,
      paddingRight: 14,
      color: colors.text,
      // The box's border shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { maxHeight: 132, paddingVertical: 12, verticalAlign: 'top' },
  });
}
