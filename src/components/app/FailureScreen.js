import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

/** Replaces the whole app when it cannot run. */
export function FailureScreen({
  icon = TriangleAlert,
  title,
  message,
  onRetry,
}) {
  const styles = useStyles(createStyles);

  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState icon={icon} tone="warning" title={title} message={message}>
        {onRetry && <Button label="Try again" onPress={onRetry} />}
      </EmptyState>
    </SafeAreaView>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
  });
}
