import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function PageLoadFailure({ onRetry }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.pane}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="This page didn’t open"
        message="What you wrote on it is still saved."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    pane: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.screenBackground,
    },
  });
}
