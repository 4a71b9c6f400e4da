import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { GAP } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { IconTile } from './IconTile';

/**
 * Fills its parent with a centred `illustration` or `icon`, an explanation, and
 * `children` as the buttons that say what to do next.
 */
export function EmptyState({
  illustration,
  icon,
  tone,
  title,
  message,
  children,
}) {
  const styles = useStyles(createStyles);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration ?? <IconTile icon={icon} tone={tone} isLarge />}
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {message ? <Text style={styles.message}>{message}</Text> : null}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    content: {
      flexGrow: 1,
      width: '100%',
      maxWidth: 360,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      padding: 24,
    },
    title: {
      ...TYPOGRAPHY.title,
      marginTop: GAP,
      textAlign: 'center',
      color: colors.text,
    },
    message: {
      ...TYPOGRAPHY.body,
      textAlign: 'center',
      color: colors.textMuted,
    },
    actions: { alignSelf: 'stretch', gap: 8, marginTop: 14 },
  });
}
