import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  isSharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, {
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import { LINE_HEIGHT } from '../../ink/handwriting';
import { getPageColors } from '../../theme/looks';

const RULE_WIDTH = 1;
const SPINE_WIDTH = 24;

const TEXTURES = {
  paper: { ruleOpacity: 1 },
  pocket: {
    ruleOpacity: 0.9,
    ruleDashes: [2, 2],
    vignetteOpacity: 0.24,
    hasPixelColumns: true,
  },
  diary: { ruleOpacity: 0.75, vignetteOpacity: 0.26, hasSpine: true },
};

/** The rules repeat, so a shift of less than their spacing follows any scroll. */
function Rules({ width, height, spacing, offsetY, ...strokeProps }) {
  const scrollStyle = useAnimatedStyle(() => {
    const offset = isSharedValue(offsetY) ? offsetY.get() : offsetY;
    const translateY = offset - Math.floor(offset / spacing) * spacing;
    return { transform: [{ translateY }] };
  });
  const pathData = Array.from(
    { length: Math.ceil(height / spacing) },
    (_, ruleIndex) => `M0 ${ruleIndex * spacing + RULE_WIDTH / 2}h${width}`,
  ).join('');
  return (
    <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
      <Svg width={width} height={height}>
        <Path d={pathData} strokeWidth={RULE_WIDTH} {...strokeProps} />
      </Svg>
    </Animated.View>
  );
}

/** The columns of an LCD, as the dashes of one line that is as thick as the pane is tall. */
function PixelColumns({ width, height, color }) {
  return (
    <Path
      d={`M0 ${height / 2}h${width}`}
      stroke={color}
      strokeWidth={height}
      strokeDasharray={[1, 2]}
      strokeOpacity={0.045}
    />
  );
}

function Vignette({ width, height, color, opacity }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="50%" r="71%">
          <Stop offset={0.5} stopColor={color} stopOpacity={0} />
          <Stop offset={0.75} stopColor={color} stopOpacity={opacity / 3} />
          <Stop offset={1} stopColor={color} stopOpacity={opacity} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </>
  );
}

function SpineShadow({ height, color }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.4} />
          <Stop offset={0.4} stopColor={color} stopOpacity={0.16} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={SPINE_WIDTH} height={height} fill={`url(#${gradientId})`} />
    </>
  );
}

/**
 * Fills a pane with the paper of a look. Rules are at offsetY + k * LINE_HEIGHT * scale,
 * where `offsetY` is a number or a shared value.
 */
export function PageTexture({ lookId, width, height, scale = 1, offsetY = 0 }) {
  const { colorScheme } = useAppearance();
  const { page, rule, shade } = getPageColors(lookId, colorScheme);
  const texture = TEXTURES[lookId];
  return (
    <View
      testID={`page-texture-${lookId}`}
      aria-hidden
      style={[styles.texture, { backgroundColor: page }]}
    >
      {shade && (
        <Svg width={width} height={height}>
          {texture.hasPixelColumns && (
            <PixelColumns width={width} height={height} color={shade} />
          )}
          <Vignette
            width={width}
            height={height}
            color={shade}
            opacity={texture.vignetteOpacity}
          />
          {texture.hasSpine && <SpineShadow height={height} color={shade} />}
        </Svg>
      )}
      <Rules
        width={width}
        height={height}
        spacing={LINE_HEIGHT * scale}
        offsetY={offsetY}
        stroke={rule}
        strokeOpacity={texture.ruleOpacity}
        strokeDasharray={texture.ruleDashes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  texture: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
