import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/**
 * An Svg that shows `region` of the page: a box in page units with the `resolution`,
 * in pt per unit, at which it is rasterized. It is scaled back to page units, so it
 * is sharp when the page's scale equals its resolution.
 */
export function InkSvg({ region, style, testID, children }) {
  const { x, y, resolution } = region;
  // Svg truncates its size to whole pt.
  const width = Math.round(region.width * resolution);
  const height = Math.round(region.height * resolution);
  if (!(width > 0 && height > 0)) {
    return null;
  }
  const viewBox = `${x} ${y} ${width / resolution} ${height / resolution}`;
  // `left` and `top` would be rounded to pixels before the page is zoomed.
  const transform = [
    { translateX: x },
    { translateY: y },
    { scale: 1 / resolution },
  ];
  return (
    <View
      testID={testID}
      style={[styles.frame, { width, height, transform }, style]}
    >
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
