import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { readTransform } from '../../hooks/usePageViewport';
import { getPlaneTransformStyle } from '../../ink/projection';

/** A page that the camera does not see is moved this far, so that its buttons take no taps. */
const OUT_OF_VIEW_OFFSET = 10000;

/** A view that takes no touches itself, though its children may. */
function Layer({ style, ...viewProps }) {
  return <View {...viewProps} style={[styles.layer, style]} />;
}

const AnimatedLayer = Animated.createAnimatedComponent(Layer);

/**
 * Positions `children`, which are laid out in page units, in the pane: by a viewport's
 * `sharedTransform`, or on the table when the shared value `projection` is given.
 */
export function PagePlane({ pageSize, sharedTransform, projection, children }) {
  const planeStyle = useAnimatedStyle(() => {
    if (!projection) {
      return { opacity: 1, transform: [{ translateX: 0 }] };
    }
    const current = projection.get();
    return current
      ? { opacity: current.opacity, transform: getPlaneTransformStyle(current) }
      : { opacity: 0, transform: [{ translateX: OUT_OF_VIEW_OFFSET }] };
  });
  const pageStyle = useAnimatedStyle(() => {
    const transform = projection
      ? projection.get()?.transform
      : readTransform(sharedTransform);
    const { scale = 1, x = 0, y = 0 } = transform ?? {};
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <AnimatedLayer style={[StyleSheet.absoluteFill, planeStyle]}>
      <AnimatedLayer
        testID="ink-page"
        style={[styles.page, pageSize, pageStyle]}
      >
        {children}
      </AnimatedLayer>
    </AnimatedLayer>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  page: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
  },
});
