import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, Text, View, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TooltipContext } from '../../context/TooltipContext';
import { useEntryStyle } from '../../hooks/useEntryStyle';
import { useStyles } from '../../hooks/useStyles';
import { GAP, RADII } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';

const TOOLTIP_DURATION_MS = 1500;

/** Distance from the touch at which the finger does not hide the label. */
const TOUCH_CLEARANCE = 36;

/** Draws the label of the icon button that is being held. */
export function TooltipProvider({ children }) {
  const [tooltip, setTooltip] = useState(null);
  const actions = useMemo(() => ({ showTooltip: setTooltip }), []);

  useEffect(() => {
    if (!tooltip) {
      return undefined;
    }
    const timer = setTimeout(() => setTooltip(null), TOOLTIP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tooltip]);

  return (
    <TooltipContext value={actions}>
      {children}
      {tooltip && <Tooltip key={tooltip.label} {...tooltip} />}
    </TooltipContext>
  );
}

function Tooltip({ label, x, y }) {
  const styles = useStyles(createStyles);
  const entryStyle = useEntryStyle();
  const { width, height } = useWindowDimensions();
  const hasRoomAbove = y - useSafeAreaInsets().top > 2 * TOUCH_CLEARANCE;
  const position = hasRoomAbove
    ? { bottom: height - y + TOUCH_CLEARANCE }
    : { top: y + TOUCH_CLEARANCE };

  // Spacers in proportion to `x` keep a label of any width over it and on screen.
  return (
    <Animated.View style={[styles.row, position, entryStyle]}>
      <View style={{ flexGrow: x }} />
      <View role="tooltip" style={styles.bubble}>
        <Text style={styles.label}>{label}</Text>
      </View>
      <View style={{ flexGrow: width - x }} />
    </Animated.View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    row: {
      position: 'absolute',
      left: 0,
      right: 0,
      flexDirection: 'row',
      pointerEvents: 'none',
    },
    bubble: {
      flexShrink: 1,
      paddingVertical: 6,
      paddingHorizontal: GAP,
      borderRadius: RADII.badge,
      backgroundColor: colors.toastBackground,
    },
    label: { ...TYPOGRAPHY.label, color: colors.toastText },
  });
}
