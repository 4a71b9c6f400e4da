import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { InputBox } from '../../../components/common/InputBox';
import { Slider } from '../../../components/common/Slider';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStyles } from '../../../hooks/useStyles';
import { TYPOGRAPHY } from '../../../theme/typography';
import { parsePageNumber } from './parsePageNumber';

/** The field calls `onSubmit` with a valid page number; the slider calls `onPreview` on release. */
export function PageNumberForm({ pageNumber, pageCount, onPreview, onSubmit }) {
  const styles = useStyles(createStyles);
  const [text, setText] = useState(String(pageNumber));
  const [error, setError] = useState(null);
  useAnnouncement(error);

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  function submitText() {
    const enteredPageNumber = parsePageNumber(text, pageCount);
    if (enteredPageNumber === null) {
      setError(`Enter a page from 1 to ${pageCount}.`);
    } else {
      onSubmit(enteredPageNumber);
    }
  }

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <InputBox
          aria-label="Page number"
          value={text}
          isInvalid={error !== null}
          inputMode="numeric"
          enterKeyHint="go"
          selectTextOnFocus
          onChangeText={changeText}
          onSubmitEditing={submitText}
          style={styles.field}
        >
          <Text style={styles.pageCount}>of {pageCount}</Text>
        </InputBox>
        <Button
          label="Go"
          isCompact
          onPress={submitText}
          style={styles.button}
        />
      </View>
      {error && (
        <Text role="alert" style={styles.error}>
          {error}
        </Text>
      )}
      {pageCount > 1 && (
        <Slider
          label="Page"
          minimumValue={1}
          maximumValue={pageCount}
          step={1}
          value={pageNumber}
          onValueChange={value => changeText(String(value))}
          onSlidingComplete={onPreview}
        />
      )}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    form: { gap: 6 },
    row: { flexDirection: 'row', gap: 8 },
    field: { flex: 1 },
    pageCount: {
      ...TYPOGRAPHY.input,
      marginRight: 14,
      color: colors.textMuted,
    },
    button: { minWidth: 76 },
    error: { ...TYPOGRAPHY.bodySmall, color: colors.danger },
  });
}
