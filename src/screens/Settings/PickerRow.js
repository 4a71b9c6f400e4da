import { Picker } from '@react-native-picker/picker';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { ListRow } from '../../components/common/ListRow';
import { useAppearance } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';

/**
 * A row that chooses one of `options` ({ value, label }). On iOS the picker is a
 * wheel that unfolds below the row. Elsewhere it is a dropdown anchored to the row.
 */
export function PickerRow({
  title,
  options,
  value,
  onValueChange,
  ...rowProps
}) {
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  const pickerRef = useRef(null);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find(option => option.value === value).label;

  function openPicker() {
    if (isWheel) {
      setIsWheelOpen(!isWheelOpen);
    } else {
      pickerRef.current.focus();
    }
  }

  return (
    <View>
      <ListRow
        title={title}
        aria-label={`${title}, ${selectedLabel}`}
        onPress={openPicker}
        {...rowProps}
      >
        <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.value}>
          {selectedLabel}
        </Text>
        <ChevronsUpDown size={18} color={colors.accentStrong} />
      </ListRow>
      {(!isWheel || isWheelOpen) && (
        <Picker
          ref={pickerRef}
          mode="dropdown"
          accessibilityLabel={title}
          selectedValue={String(value)}
          onValueChange={(_, index) => onValueChange(options[index].value)}
          itemStyle={styles.wheel}
          style={isWheel ? undefined : styles.dropdownAnchor}
        >
          {options.map(option => (
            <Picker.Item
              key={option.value}
              label={option.label}
              value={String(option.value)}
            />
          ))}
        </Picker>
      )}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    value: { ...TYPOGRAPHY.rowTitle, color: colors.accentStrong },
    wheel: { height: 150, color: colors.text },
    dropdownAnchor: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      opacity: 0,
    },
  });
}
