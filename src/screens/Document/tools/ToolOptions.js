import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Card } from '../../../components/common/Card';
import { Touchable } from '../../../components/common/Touchable';
import { useEntryStyle } from '../../../hooks/useEntryStyle';
import { useStyles } from '../../../hooks/useStyles';
import { INK_PALETTE } from '../../../theme/inkPalette';
import { PDF_COLORS } from '../../../theme/looks';
import { RADII, TOUCH_TARGET_SIZE } from '../../../theme/metrics';

/** How each tool's widths are pictured; `widthScale` is pt on screen per PDF point. */
const WIDTH_SAMPLES = {
  pen: { pathData: 'M8 15q12-12 24-2t24-2', widthScale: 1.3, opacity: 1 },
  highlighter: { pathData: 'M12 13h40', widthScale: 0.9, opacity: 0.7 },
};

function ColorOption({ label, color, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.colorOption}
    >
      {isSelected && <View style={[styles.ring, { borderColor: color }]} />}
      <View style={[styles.swatch, { backgroundColor: color }]} />
    </Touchable>
  );
}

function WidthOption({ label, tool, color, width, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const { pathData, widthScale, opacity } = WIDTH_SAMPLES[tool];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.widthOption, isSelected && styles.selectedWidthOption]}
    >
      <Svg width={64} height={26}>
        <Path
          d={pathData}
          fill="none"
          stroke={color}
          strokeOpacity={opacity}
          strokeWidth={width * widthScale}
          strokeLinecap="round"
        />
      </Svg>
    </Touchable>
  );
}

/** The colors and widths of the active pen or highlighter. */
export function ToolOptions({ tools }) {
  const { tool, options, updateOptions } = tools;
  const styles = useStyles(createStyles);
  const entryStyle = useEntryStyle();

  return (
    <Animated.View style={[styles.container, entryStyle]}>
      <Card style={styles.card}>
        <View role="radiogroup" aria-label="Color" style={styles.colorRow}>
          {INK_PALETTE[tool].colors.map(({ label, value }) => (
            <ColorOption
              key={value}
              label={label}
              color={value}
              isSelected={value === options.color}
              onPress={() => updateOptions({ color: value })}
            />
          ))}
        </View>
        <View role="radiogroup" aria-label="Width" style={styles.widthRow}>
          {INK_PALETTE[tool].widths.map(({ label, value }) => (
            <WidthOption
              key={value}
              label={label}
              tool={tool}
              color={options.color}
              width={value}
              isSelected={value === options.width}
              onPress={() => updateOptions({ width: value })}
            />
          ))}
        </View>
      </Card>
    </Animated.View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    container: { width: '100%', maxWidth: 350 },
    card: { gap: 10, paddingTop: 8, paddingBottom: 14, paddingHorizontal: 12 },
    colorRow: { flexDirection: 'row', justifyContent: 'space-between' },
    colorOption: {
      width: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    ring: {
      position: 'absolute',
      inset: 1,
      borderWidth: 2,
      borderRadius: RADII.pill,
      backgroundColor: PDF_COLORS.page,
    },
    swatch: {
      width: 34,
      height: 34,
      borderWidth: 1,
      borderColor: colors.swatchBorder,
      borderRadius: RADII.pill,
    },
    widthRow: { flexDirection: 'row', gap: 8, paddingHorizontal: 5 },
    widthOption: {
      flex: 1,
      height: TOUCH_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.tile,
      backgroundColor: PDF_COLORS.sample,
    },
    selectedWidthOption: {
      borderWidth: 2,
      borderColor: colors.accent,
      backgroundColor: PDF_COLORS.selectedSample,
    },
  });
}
