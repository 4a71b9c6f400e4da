import CircleAlert from 'lucide-react-native/icons/circle-alert';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

/** The loading, failed and empty states of the note list. */
export function NoteListPlaceholder({ status, documentId, onRetry }) {
  const { colors } = useAppearance();

  if (status === 'loading') {
    return (
      <ActivityIndicator
        accessible
        aria-label="Loading notes"
        size="large"
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="warning"
        title="Your notes didn’t load"
        message="They’re still saved on this device."
      >
        <Button variant="tinted" label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={NotebookPen}
      title="No notes yet"
      message={
        documentId === null
          ? 'Write a question on the page. It’s kept here with its answer.'
          : 'Circle a passage, tap Summarize or ask about a page. Every answer is kept here.'
      }
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
