import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { GUTTER, RADII } from '../../theme/metrics';

/** A card with `hasRows` leaves its vertical padding to the ListRows inside it. */
export function Card({ hasRows = false, style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[styles.card, hasRows ? styles.rows : styles.padded, style]}
      {...viewProps}
    />
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    card: {
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
      boxShadow: colors.cardShadow,
    },
    padded: { padding: GUTTER },
    rows: { paddingHorizontal: 14 },
  });
}
