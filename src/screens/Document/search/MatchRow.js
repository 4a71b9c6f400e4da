import { StyleSheet, Text } from 'react-native';
import { Touchable } from '../../../components/common/Touchable';
import { useStyles } from '../../../hooks/useStyles';
import { GAP, TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { TYPOGRAPHY } from '../../../theme/typography';

/** A match in its context. The first match of a page also shows the page's number. */
export function MatchRow({ match, isFirstOnPage, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const { pageNumber, before, match: matchText, after } = match;

  return (
    <Touchable
      aria-label={`Page ${pageNumber}: ${before}${matchText}${after}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isFirstOnPage && styles.firstRow]}
    >
      {isFirstOnPage && <Text style={styles.page}>Page {pageNumber}</Text>}
      <Text
        numberOfLines={3}
        style={[styles.context, isSelected && styles.selectedContext]}
      >
        {before}
        <Text style={styles.match}>{matchText}</Text>
        {after}
      </Text>
    </Touchable>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    row: {
      minHeight: TOUCH_TARGET_SIZE,
      justifyContent: 'center',
      gap: 4,
      paddingBottom: GAP,
    },
    firstRow: {
      paddingTop: GAP,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
    },
    page: { ...TYPOGRAPHY.label, color: colors.text },
    context: { ...TYPOGRAPHY.bodySmall, color: colors.textMuted },
    selectedContext: { color: colors.text },
    match: {
      fontWeight: '700',
      color: colors.accentStrong,
      backgroundColor: colors.accentTint,
    },
  });
}
