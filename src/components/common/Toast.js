import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, Text, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAppearance } from '../../context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEntryStyle } from '../../hooks/useEntryStyle';
import { useStyles } from '../../hooks/useStyles';
import { GAP, GUTTER, RADII, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { Touchable } from './Touchable';

const TONES = {
  accent: { defaultIcon: Info, colorKey: 'toastAccent' },
  success: { defaultIcon: CircleCheck, colorKey: 'toastSuccess' },
  warning: { defaultIcon: CircleAlert, colorKey: 'toastWarning' },
  danger: { defaultIcon: CircleAlert, colorKey: 'toastDanger' },
};

/** Without an action it lets touches through, so that it never blocks a stroke. */
export function Toast({
  title,
  message,
  icon,
  tone = 'accent',
  action,
  onDismiss,
}) {
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  const entryStyle = useEntryStyle();
  const { defaultIcon, colorKey } = TONES[tone];
  const Icon = icon ?? defaultIcon;
  useAnnouncement(message ? `${title}. ${message}` : title);

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <Animated.View
      role="alert"
      style={[styles.toast, !action && styles.passive, entryStyle]}
    >
      <View style={styles.content}>
        <Icon size={20} color={colors[colorKey]} />
        <View style={styles.texts}>
          <Text numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {message ? (
            <Text numberOfLines={5} style={styles.message}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    toast: {
      width: '100%',
      maxWidth: 420,
      flexDirection: 'row',
      borderRadius: RADII.button,
      backgroundColor: colors.toastBackground,
      boxShadow: colors.floatingShadow,
    },
    passive: { pointerEvents: 'none' },
    content: {
      flex: 1,
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      gap: GAP,
      paddingVertical: GAP,
      paddingHorizontal: GUTTER,
    },
    texts: { flex: 1 },
    title: { ...TYPOGRAPHY.label, color: colors.toastText },
    message: { ...TYPOGRAPHY.bodySmall, color: colors.toastText },
    action: {
      minWidth: TOUCH_TARGET_SIZE,
      justifyContent: 'center',
      paddingHorizontal: GUTTER,
    },
    actionLabel: { ...TYPOGRAPHY.rowTitle, color: colors.toastAccent },
  });
}
