import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAppearance } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { Touchable } from './Touchable';

/** The row that was opened last, which closes when another opens. */
let lastOpenedRef = null;

/** Reveals a Delete button when the card in `children` is swiped to the left. */
export function SwipeToDelete({ onDelete, children }) {
  const styles = useStyles(createStyles);
  const swipeableRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen() {
    if (lastOpenedRef !== swipeableRef) {
      lastOpenedRef?.current?.close();
    }
    lastOpenedRef = swipeableRef;
    setIsOpen(true);
  }

  function closeAndDelete() {
    swipeableRef.current.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={progress => (
        <DeleteButton
          progress={progress}
          isRevealed={isOpen}
          onPress={closeAndDelete}
        />
      )}
      onSwipeableWillOpen={handleOpen}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

function DeleteButton({ progress, isRevealed, onPress }) {
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  // An opaque button would show through the antialiased corners of a closed card.
  const revealStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
  }));

  return (
    <Animated.View aria-hidden={!isRevealed} style={revealStyle}>
      <Touchable
        aria-label="Delete"
        tabIndex={isRevealed ? 0 : -1}
        onPress={onPress}
        style={styles.button}
      >
        <Trash size={20} color={colors.onDanger} />
        <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
          Delete
        </Text>
      </Touchable>
    </Animated.View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    // The card keeps its shadow and slides over the gutter.
    container: { overflow: 'visible' },
    button: {
      flex: 1,
      width: 80,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      marginLeft: 8,
      borderRadius: RADII.card,
      backgroundColor: colors.dangerStrong,
    },
    label: { ...TYPOGRAPHY.label, color: colors.onDanger },
  });
}
