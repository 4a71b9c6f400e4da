import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAppearance } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { Touchable } from './Touchable';

/** Reveals a Delete button when the card in `children` is swiped to the left. */
export function SwipeToDelete({ onDelete, children }) {
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  const swipeableRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  function closeAndDelete() {
    swipeableRef.current.close();
    onDelete();
  }

  function renderDeleteButton() {
    return (
      <Touchable
        aria-label="Delete"
        aria-hidden={!isOpen}
        tabIndex={isOpen ? 0 : -1}
        onPress={closeAndDelete}
        style={styles.button}
      >
        <Trash size={20} color={colors.onDanger} />
        <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
          Delete
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={renderDeleteButton}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    // The card keeps its shadow and slides over the gutter.
    container: { overflow: 'visible' },
    button: {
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
