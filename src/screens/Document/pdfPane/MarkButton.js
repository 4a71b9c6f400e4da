import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Button } from '../../../components/common/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useEntryStyle } from '../../../hooks/useEntryStyle';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { readTransform } from '../../../hooks/usePageViewport';
import { useStyles } from '../../../hooks/useStyles';
import { TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { getMarkButtonPosition } from './markButtonPosition';

/** Used for the first frame, in which the button is still transparent. */
const ESTIMATED_SIZE = { width: 100, height: TOUCH_TARGET_SIZE };

/** The AI button. It follows its mark as the page moves, and keeps its size. */
export function MarkButton({ mark, viewport, onExplain, onDismiss }) {
  const { layout, sharedTransform } = viewport;
  const { box: markBox, columnRight, passageText } = mark;
  const styles = useStyles(createStyles);
  const [measuredSize, onLayout] = useMeasuredSize();
  const buttonSize = measuredSize ?? ESTIMATED_SIZE;
  const entryStyle = useEntryStyle();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getMarkButtonPosition(
      { markBox, columnRight, buttonSize },
      readTransform(sharedTransform),
      layout,
    );
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const buttonProps = passageText
    ? {
        label: 'Explain',
        icon: Sparkles,
        accessibilityHint: passageText,
        onPress: onExplain,
      }
    : {
        label: 'No text under mark',
        icon: ScanText,
        variant: 'plain',
        style: styles.notice,
        onPress: onDismiss,
      };
  useAnnouncement(passageText ? `Marked: ${passageText}` : buttonProps.label);

  return (
    <Animated.View onLayout={onLayout} style={[styles.anchor, positionStyle]}>
      <Animated.View style={entryStyle}>
        <Button
          isCompact
          isPill
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          {...buttonProps}
        />
      </Animated.View>
    </Animated.View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    anchor: { position: 'absolute', top: 0, left: 0 },
    notice: {
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: colors.floatingShadow,
    },
  });
}
