import X from 'lucide-react-native/icons/x';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  Text,
  View,
  useWindowDimensions,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useStyles } from '../../hooks/useStyles';
import { GAP, GUTTER, MAX_CONTENT_WIDTH, RADII } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

/** A drag of the header closes the sheet beyond this distance (pt) or speed (pt/s). */
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/**
 * A bottom sheet that stays above the keyboard and scrolls its `children`. Pass
 * `isScrollable={false}` when they hold a list of their own.
 */
export function Sheet({ isOpen, ...panelProps }) {
  if (!isOpen) {
    return null;
  }
  return (
    <Overlay
      onClose={panelProps.onClose}
      renderContent={progress => (
        <SheetPanel progress={progress} {...panelProps} />
      )}
    />
  );
}

function SheetPanel({
  progress,
  title,
  isScrollable = true,
  onClose,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);
  useAnnouncement(title);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0));
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get(),
      },
    ],
  }));
  const contentStyle = [
    styles.content,
    { paddingBottom: Math.max(bottomInset, GUTTER) },
  ];

  return (
    // An edge-to-edge Android window is not resized, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + GAP }]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        onLayout={event => panelHeight.set(event.nativeEvent.layout.height)}
        style={[styles.panel, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text
                role="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={() => onClose()} />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.shrinkable]}>{children}</View>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    panel: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      flexShrink: 1,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.surface,
    },
    handle: {
      width: 36,
      height: 5,
      alignSelf: 'center',
      marginTop: 8,
      borderRadius: RADII.pill,
      backgroundColor: colors.handle,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingVertical: 6,
      paddingLeft: GUTTER,
      paddingRight: 8,
    },
    title: { ...TYPOGRAPHY.title, flex: 1, color: colors.text },
    content: { gap: GAP, paddingHorizontal: GUTTER },
    shrinkable: { flexShrink: 1 },
  });
}
