import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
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

function getRulePathData({ width, height, scale, offsetY }) {
  const spacing = LINE_HEIGHT * scale;
  const firstY = offsetY - Math.floor(offsetY / spacing) * spacing;
  return Array.from(
    { length: Math.ceil((height - firstY) / spacing) },
    (_, ruleIndex) => `M0 ${firstY + ruleIndex * spacing}h${width}`,
  ).join('');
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

/** Fills a pane with the paper of a look; rules are at offsetY + k * LINE_HEIGHT * scale. */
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
      <Svg width={width} height={height}>
        {texture.hasPixelColumns && (
          <PixelColumns width={width} height={height} color={shade} />
        )}
        <Path
          d={getRulePathData({ width, height, scale, offsetY })}
          stroke={rule}
          strokeOpacity={texture.ruleOpacity}
          strokeDasharray={texture.ruleDashes}
        />
        {texture.vignetteOpacity && (
          <Vignette
            width={width}
            height={height}
            color={shade}
            opacity={texture.vignetteOpacity}
          />
        )}
        {texture.hasSpine && <SpineShadow height={height} color={shade} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  texture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
