import { StyleSheet, Text } from 'react-native';
import { Touchable } from '../../../components/common/Touchable';
import { useStyles } from '../../../hooks/useStyles';
import { GAP, RADII, TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { TYPOGRAPHY } from '../../../theme/typography';

const INDENT_WIDTH = 16;

/** Deeper entries share this indent, so that their titles keep room. */
const MAX_INDENT_DEPTH = 3;

export function OutlineRow({ entry, isCurrent, onPress }) {
  const styles = useStyles(createStyles);
  const { title, pageNumber, depth } = entry;
  const marginLeft = Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;

  return (
    <Touchable
      aria-label={`${title}, page ${pageNumber}`}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <Text
        numberOfLines={2}
        style={[
          styles.title,
          depth === 0 && styles.chapterTitle,
          isCurrent && styles.currentText,
          { marginLeft },
        ]}
      >
        {title}
      </Text>
      <Text style={[styles.pageNumber, isCurrent && styles.currentText]}>
        {pageNumber}
      </Text>
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    row: {
      minHeight: TOUCH_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: GAP,
      paddingHorizontal: GAP,
      paddingVertical: 6,
      borderRadius: RADII.tile,
    },
    currentRow: { backgroundColor: colors.accentTint },
    title: { ...TYPOGRAPHY.body, flex: 1, color: colors.text },
    chapterTitle: TYPOGRAPHY.rowTitle,
    pageNumber: { ...TYPOGRAPHY.label, color: colors.textMuted },
    currentText: { color: colors.accentStrong },
  });
}
