import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';

/**
 * A floating pill as wide as its buttons. The `isMain` toolbar of a screen spreads
 * up to seven, and grows into its parent's gutters where they would not fit.
 */
export function Toolbar({ isMain = false, style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return (
    <View
      role="toolbar"
      style={[styles.toolbar, isMain && styles.main, style]}
      {...viewProps}
    />
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.pill,
      backgroundColor: colors.surface,
      boxShadow: colors.floatingShadow,
    },
    main: {
      width: '100%',
      minWidth: 314,
      maxWidth: 358,
      alignSelf: 'center',
      justifyContent: 'space-evenly',
      paddingVertical: 5,
    },
  });
}
