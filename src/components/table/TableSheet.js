import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';
import { PageTexture } from '../tablet/PageTexture';

/** The paper of a page that lies on the table, in page units. */
export function TableSheet({ pageSize }) {
  const { lookId } = useAppearance();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.shadow}>
      <View style={styles.paper}>
        <PageTexture lookId={lookId} {...pageSize} />
      </View>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    shadow: {
      flex: 1,
      borderRadius: RADII.tile,
      boxShadow: colors.tableShadow,
    },
    paper: { flex: 1, borderRadius: RADII.tile, overflow: 'hidden' },
  });
}
