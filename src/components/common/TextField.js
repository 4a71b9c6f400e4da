import { StyleSheet, Text, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { TYPOGRAPHY } from '../../theme/typography';
import { InputBox } from './InputBox';

/** An input with `label` above it and `error` below. Other props go to TextInput. */
export function TextField({ label, error, style, ...inputProps }) {
  const styles = useStyles(createStyles);
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      <InputBox aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
      {error ? (
        <Text role="alert" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    field: { gap: 6 },
    label: { ...TYPOGRAPHY.label, color: colors.textMuted },
    error: { ...TYPOGRAPHY.bodySmall, color: colors.danger },
  });
}
