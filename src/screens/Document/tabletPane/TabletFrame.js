import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAppearance } from '../../../context/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { RADII } from '../../../theme/metrics';

/** The page fades in over this much of the sheet's rise, so none shows when collapsed. */
const FADE_DISTANCE = 48;

/**
 * The sheet or side column that holds `header` and the page. The page keeps its
 * full height at any sheet position, because its stored size comes from that.
 */
export function TabletFrame({ layout, rise, header, children }) {
  const { isWide, isTabletVisible } = layout;
  const { collapsed: collapsedHeight, full: fullHeight } = layout.sheetHeights;
  const { pageColors } = useAppearance();
  const styles = useStyles(createStyles);
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.min(collapsedHeight + rise.get(), fullHeight),
  }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isWide ? 1 : Math.min(rise.get() / FADE_DISTANCE, 1),
  }));

  return (
    <Animated.View
      style={[
        isWide ? styles.sidePane : [styles.sheet, styles.rounded],
        { backgroundColor: pageColors.page },
        heightStyle,
      ]}
    >
      <View style={[styles.clip, !isWide && styles.rounded]}>
        <Animated.View
          aria-hidden={!isTabletVisible}
          style={[
            { height: fullHeight },
            !isTabletVisible && styles.inert,
            fadeStyle,
          ]}
        >
          {children}
        </Animated.View>
        {header}
      </View>
    </Animated.View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    sheet: { boxShadow: colors.sheetShadow },
    sidePane: { borderLeftWidth: 1, borderLeftColor: colors.border },
    rounded: {
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
    },
    clip: { flex: 1, overflow: 'hidden' },
    inert: { pointerEvents: 'none' },
  });
}
