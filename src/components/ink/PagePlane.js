import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { readTransform } from '../../hooks/usePageViewport';
import { getPlaneTransformStyle } from '../../ink/projection';

/** A view that takes no touches itself, though its children may. */
function Layer({ style, ...viewProps }) {
  return <View {...viewProps} style={[styles.layer, style]} />;
}

const AnimatedLayer = Animated.createAnimatedComponent(Layer);

/**
 * Positions `children`, which are laid out in page units, in the pane: by the
 * viewport, or on the table when the shared value `projection` is given.
 */
export function PagePlane({ viewport, projection, children }) {
  const { layout, sharedTransform } = viewport;

  const planeStyle = useAnimatedStyle(() => {
    const current = projection?.get();
    return {
      opacity: current === null ? 0 : 1,
      transform: current ? getPlaneTransformStyle(current) : [{ scale: 1 }],
    };
  });
  const pageStyle = useAnimatedStyle(() => {
    const { scale, x, y } =
      projection?.get()?.transform ?? readTransform(sharedTransform);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <AnimatedLayer style={[StyleSheet.absoluteFill, planeStyle]}>
      <AnimatedLayer
        testID="ink-page"
        style={[styles.page, layout.pageSize, pageStyle]}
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
