import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, Text } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { IconButton } from './IconButton';
import { Toolbar } from './Toolbar';
import { Touchable } from './Touchable';

/** A pill that reads "3 / 12". Each of the three button objects holds that button's props. */
export function Pager({
  pageNumber,
  pageCount,
  previousButton,
  labelButton,
  nextButton,
  ...toolbarProps
}) {
  const styles = useStyles(createStyles);

  return (
    <Toolbar {...toolbarProps}>
      <IconButton
        icon={ChevronLeft}
        disabled={pageNumber === 1}
        {...previousButton}
      />
      <Touchable
        aria-label={labelButton.label}
        onPress={labelButton.onPress}
        style={styles.labelButton}
      >
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {pageNumber} / {pageCount}
        </Text>
      </Touchable>
      <IconButton {...nextButton} />
    </Toolbar>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    labelButton: {
      minWidth: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    label: {
      ...TYPOGRAPHY.label,
      fontVariant: ['tabular-nums'],
      color: colors.text,
    },
  });
}
