import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

/** `placeholder` is also the accessibility label. Other props go to TextInput. */
export function SearchField({
  placeholder,
  value,
  onChangeText,
  ...inputProps
}) {
  return (
    <InputBox
      icon={Search}
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...inputProps}
    >
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </InputBox>
  );
}
