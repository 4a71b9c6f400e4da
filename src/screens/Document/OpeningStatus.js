import { useNavigation } from '@react-navigation/native';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { useAppearance } from '../../context/AppearanceContext';

/** Fills the screen while the PDF opens, or says why it did not. */
export function OpeningStatus({ error, onRetry }) {
  const navigation = useNavigation();
  const { colors } = useAppearance();

  if (!error) {
    return (
      <EmptyState
        illustration={<ActivityIndicator size="large" color={colors.accent} />}
        title="Opening…"
      />
    );
  }

  const backButton = (
    <Button
      label="Back to Library"
      variant="link"
      onPress={() => navigation.goBack()}
    />
  );
  if (error.code === 'file-missing') {
    return (
      <EmptyState
        icon={FileQuestionMark}
        tone="warning"
        title="This PDF is missing"
        message="Its file is no longer on this device. Your notes are still here. To read it again, import the PDF once more."
      >
        <Button label="View notes" onPress={() => navigation.openDrawer()} />
        {backButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={FileX}
      tone="danger"
      title="Couldn’t open this PDF"
      message="The file could not be read, and may be damaged. Your ink and notes are safe."
    >
      <Button label="Try again" onPress={onRetry} />
      {backButton}
    </EmptyState>
  );
}
