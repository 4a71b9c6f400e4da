import { NavigationContext } from '@react-navigation/native';
import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  selectTopOverlayId,
  useOverlayStore,
} from '../../context/OverlayContext';
import { useStyles } from '../../hooks/useStyles';
import { TRANSITION_DURATION_MS } from '../../theme/metrics';

const TRANSITION = {
  duration: TRANSITION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

/** Draws every Overlay above `children`. Screen readers reach only the top layer. */
export function OverlayHost({ children }) {
  const styles = useStyles(createStyles);
  const overlays = useOverlayStore(state => state.overlays);
  const topOverlayId = useOverlayStore(selectTopOverlayId);

  return (
    <View style={styles.host}>
      <View
        collapsable={false}
        aria-hidden={topOverlayId !== null}
        style={styles.host}
      >
        {children}
      </View>
      {overlays.map(overlay => (
        <OverlayLayer
          key={overlay.id}
          overlay={overlay}
          isTop={overlay.id === topOverlayId}
        />
      ))}
    </View>
  );
}

function OverlayLayer({ overlay, isTop }) {
  const { id, isOpen, navigation, renderContent, onClose } = overlay;
  const styles = useStyles(createStyles);
  const removeOverlay = useOverlayStore(state => state.removeOverlay);
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, TRANSITION));
    if (isOpen) {
      return undefined;
    }
    const timer = setTimeout(() => removeOverlay(id), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isOpen, progress, removeOverlay]);

  return (
    <View
      collapsable={false}
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <NavigationContext value={navigation}>
        {renderContent(progress)}
      </NavigationContext>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    host: { flex: 1 },
    closing: { pointerEvents: 'none' },
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  });
}
