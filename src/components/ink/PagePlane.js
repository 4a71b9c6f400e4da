import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { readTransform } from '../../hooks/usePageViewport';
import { getPlaneTransformStyle } from '../../ink/projection';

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
    <Animated.View style={[StyleSheet.absoluteFill, styles.plane, planeStyle]}>
      <Animated.View
        testID="ink-page"
        style={[styles.page, layout.pageSize, pageStyle]}
      >
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  plane: { pointerEvents: 'box-none' },
  page: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    pointerEvents: 'box-none',
  },
});
