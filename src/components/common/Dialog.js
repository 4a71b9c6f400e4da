import { ScrollView, StyleSheet, Text, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { GUTTER, RADII } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { Overlay } from './Overlay';
import { Touchable } from './Touchable';

/** A centred question with one or two buttons. Screens show it through useDialog. */
export function Dialog(panelProps) {
  return (
    <Overlay
      onClose={panelProps.onCancel}
      renderContent={progress => (
        <DialogPanel progress={progress} {...panelProps} />
      )}
    />
  );
}

function DialogPanel({
  progress,
  title,
  message,
  confirmLabel = 'OK',
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles(createStyles);
  const { top, bottom } = useSafeAreaInsets();
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.94, 1]) }],
  }));
  useAnnouncement(title);

  return (
    <View style={[styles.container, { marginTop: top, marginBottom: bottom }]}>
      <Animated.View
        role="alertdialog"
        aria-label={title}
        style={[styles.panel, entryStyle]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.texts}
        >
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <Text style={styles.message}>{message}</Text>
        </ScrollView>
        <View style={styles.buttons}>
          {cancelLabel !== null && (
            <Touchable
              onPress={onCancel}
              style={styles.button}
              pressedStyle={styles.pressedCancel}
            >
              <Text style={styles.label}>{cancelLabel}</Text>
            </Touchable>
          )}
          <Touchable
            onPress={onConfirm}
            style={[
              styles.button,
              isDestructive ? styles.destructive : styles.confirm,
            ]}
          >
            <Text
              style={[
                styles.label,
                isDestructive ? styles.destructiveLabel : styles.confirmLabel,
              ]}
            >
              {confirmLabel}
            </Text>
          </Touchable>
        </View>
      </Animated.View>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: GUTTER,
      pointerEvents: 'box-none',
    },
    panel: {
      width: '100%',
      maxWidth: 320,
      flexShrink: 1,
      overflow: 'hidden',
      borderRadius: RADII.dialog,
      backgroundColor: colors.surface,
    },
    texts: { gap: 7, paddingTop: 25, paddingBottom: 20, paddingHorizontal: 22 },
    title: { ...TYPOGRAPHY.heading, textAlign: 'center', color: colors.text },
    message: {
      ...TYPOGRAPHY.body,
      textAlign: 'center',
      color: colors.textMuted,
    },
    buttons: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    button: { flex: 1, minHeight: 52, justifyContent: 'center', padding: 8 },
    pressedCancel: { backgroundColor: colors.pressedOverlay },
    confirm: { backgroundColor: colors.accentStrong },
    destructive: { backgroundColor: colors.dangerStrong },
    label: {
      ...TYPOGRAPHY.rowTitle,
      textAlign: 'center',
      color: colors.textMuted,
    },
    confirmLabel: { color: colors.onAccent },
    destructiveLabel: { color: colors.onDanger },
  });
}
