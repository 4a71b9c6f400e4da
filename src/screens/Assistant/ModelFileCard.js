import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ProgressBar } from '../../components/common/ProgressBar';
import { SectionLabel } from '../../components/common/SectionLabel';
import {
  useModelFileStore,
  useSettingsStore,
} from '../../context/StoresContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { GAP } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { formatFileSize } from './modelFileTexts';
import { useModelFileActions } from './useModelFileActions';

const PHASE_LABELS = {
  copying: 'Copying…',
  checking: 'Checking that it runs…',
};

function CardLayout({ label, title, message, children }) {
  const styles = useStyles(createStyles);

  return (
    <Card>
      <SectionLabel>{label}</SectionLabel>
      <Text numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      <Text style={styles.message}>{message}</Text>
      {children}
    </Card>
  );
}

function ImportCard({ name, phase, progress }) {
  useAnnouncement(PHASE_LABELS[phase]);

  return (
    <CardLayout
      label="Adding a model"
      title={name}
      message={`${PHASE_LABELS[phase]} ${Math.floor(progress * 100)}%`}
    >
      <ProgressBar progress={progress} label={PHASE_LABELS[phase]} />
    </CardLayout>
  );
}

/** Offers to add a model file, shows the progress of that, or shows the one added. */
export function ModelFileCard() {
  const styles = useStyles(createStyles);
  const modelFile = useSettingsStore(state => state.modelFile);
  const activeImport = useModelFileStore(state => state.activeImport);
  const { sizeAdvice, chooseModelFile, confirmRemoval } = useModelFileActions();

  if (activeImport) {
    return <ImportCard {...activeImport} />;
  }
  if (!modelFile) {
    return (
      <CardLayout
        label="Ask anything"
        title="Add a language model"
        message={`Choose a .gguf file from your files. ${sizeAdvice} It runs offline.`}
      >
        <Button
          label="Choose a model file"
          icon={FolderOpen}
          onPress={chooseModelFile}
        />
      </CardLayout>
    );
  }
  return (
    <CardLayout
      label="Your model"
      title={modelFile.name}
      message={`${formatFileSize(modelFile.byteLength)} on this device. A small model can be wrong, so check what matters.`}
    >
      <View style={styles.actions}>
        <Button
          label="Replace"
          aria-label="Replace model"
          icon={FolderOpen}
          variant="tinted"
          style={styles.action}
          onPress={chooseModelFile}
        />
        <Button
          label="Remove"
          aria-label="Remove model"
          icon={Trash}
          variant="plain"
          style={styles.action}
          onPress={confirmRemoval}
        />
      </View>
    </CardLayout>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    title: { ...TYPOGRAPHY.heading, marginVertical: 3, color: colors.text },
    message: {
      ...TYPOGRAPHY.bodySmall,
      marginBottom: GAP,
      color: colors.textMuted,
    },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
    action: { flexGrow: 1 },
  });
}
