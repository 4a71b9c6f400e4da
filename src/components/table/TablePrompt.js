import Pointer from 'lucide-react-native/icons/pointer';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { GAP, GUTTER } from '../../theme/metrics';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

const PROMPTS = {
  searching: {
    icon: ScanSearch,
    title: 'Looking for a surface',
    subtitle: 'Point the camera at a table and move slowly.',
  },
  ready: {
    icon: Pointer,
    title: 'Tap to place the page',
    subtitle: 'Aim at a clear spot, then tap anywhere.',
  },
  lost: {
    icon: TriangleAlert,
    title: 'Tracking lost',
    subtitle: 'Point the camera back at the table, in good light.',
  },
};

/** Says what Table mode waits for, and takes the tap that places the page. */
export function TablePrompt({ table, insets }) {
  const styles = useStyles(createStyles);
  const prompt = PROMPTS[table.status];
  useAnnouncement(prompt?.title);

  return (
    <>
      {table.placement === null && (
        <Touchable
          aria-label="Place the page"
          disabled={table.status !== 'ready'}
          onPress={table.placePage}
          style={styles.target}
          pressedStyle={styles.pressed}
        />
      )}
      {prompt && (
        <View style={[styles.column, insets]}>
          <Card hasRows role="status" style={styles.card}>
            <ListRow {...prompt} />
          </Card>
        </View>
      )}
    </>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    // On Android a radius gives the view a background, without which the canvas takes the tap.
    target: { position: 'absolute', inset: 0, borderRadius: 1 },
    pressed: { backgroundColor: colors.pressedOverlay },
    column: {
      position: 'absolute',
      alignItems: 'center',
      paddingTop: GAP,
      paddingHorizontal: GUTTER,
      pointerEvents: 'none',
    },
    card: { width: '100%', maxWidth: 358 },
  });
}
