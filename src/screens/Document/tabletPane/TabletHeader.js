import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { Touchable } from '../../../components/common/Touchable';
import { useAppearance } from '../../../context/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { GAP, RADII } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../../theme/typography';

const HANDLE_LABELS = {
  collapsed: 'Show the tablet page',
  half: 'Expand the tablet page',
  full: 'Hide the tablet page',
};

/** Covers the whole header, under its buttons. */
function SheetHandle({ sheet }) {
  const { pageColors } = useAppearance();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={HANDLE_LABELS[sheet.position]}
      onPress={sheet.cyclePosition}
      style={StyleSheet.absoluteFill}
    >
      <View style={[styles.handle, { backgroundColor: pageColors.caption }]} />
    </Touchable>
  );
}

export function TabletHeader({
  title,
  layout,
  sheet,
  isSummarizing,
  onSummarize,
  onDictate,
}) {
  const { pageColors } = useAppearance();
  const styles = useStyles(createStyles);
  const { top: height, left, right } = layout.tabletInsets;

  return (
    <View
      style={[
        styles.frame,
        layout.isTabletVisible && !layout.isWide && styles.divider,
        {
          borderBottomColor: pageColors.rule,
          paddingLeft: left,
          paddingRight: right,
          backgroundColor: pageColors.page,
        },
      ]}
    >
      <GestureDetector gesture={sheet.dragGesture}>
        <View collapsable={false} style={[styles.header, { height }]}>
          {!layout.isWide && <SheetHandle sheet={sheet} />}
          <View style={styles.titleBox}>
            <Text
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={[TYPOGRAPHY.rowTitle, { color: pageColors.userInk }]}
            >
              {title}
            </Text>
          </View>
          <View style={styles.buttonGround}>
            <Button
              label="Summarize"
              icon={Sparkles}
              variant="tinted"
              isCompact
              isPill
              disabled={isSummarizing}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              onPress={onSummarize}
            />
          </View>
          <IconButton
            icon={Mic}
            label="Ask by voice"
            variant="accent"
            onPress={onDictate}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    // Opaque, because the page scrolls under it.
    frame: { position: 'absolute', top: 0, width: '100%' },
    divider: { borderBottomWidth: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: 8,
      paddingBottom: 6,
      paddingLeft: 18,
      paddingRight: GAP,
    },
    handle: {
      width: 36,
      height: 5,
      alignSelf: 'center',
      marginTop: 7,
      borderRadius: RADII.pill,
      opacity: 0.35,
    },
    titleBox: {
      flex: 1,
      minHeight: 44,
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    // The dark theme's tint is translucent, and would be unreadable on a light look.
    buttonGround: { borderRadius: RADII.pill, backgroundColor: colors.surface },
  });
}
