import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { ExportFailure } from './ExportFailure';
import { ExportFileCard } from './ExportFileCard';
import { ExportOptions } from './ExportOptions';
import { ExportProgress } from './ExportProgress';
import { useDocumentExport } from './useDocumentExport';

/** Closing unmounts the open sheet, which cancels an export that is running. */
export function ExportSheet({ document, isOpen, onClose }) {
  return isOpen ? (
    <OpenExportSheet document={document} onClose={onClose} />
  ) : null;
}

function OpenExportSheet({ document, onClose }) {
  const [includesTabletPages, setIncludesTabletPages] = useState(true);
  const { progress, error, startExport, cancelExport } = useDocumentExport(
    document,
    onClose,
  );
  const isRunning = progress !== null;

  return (
    <Sheet isOpen title="Export a copy" onClose={onClose}>
      <ExportFileCard document={document} />
      <View style={styles.status}>
        {isRunning && <ExportProgress progress={progress} />}
        {error && <ExportFailure error={error} />}
        {!isRunning && !error && (
          <ExportOptions
            includesTabletPages={includesTabletPages}
            onTabletPagesChange={setIncludesTabletPages}
          />
        )}
      </View>
      {isRunning ? (
        <Button label="Cancel" variant="plain" onPress={cancelExport} />
      ) : (
        <Button
          label={error ? 'Try again' : 'Export and share'}
          icon={error ? RotateCw : Share}
          onPress={() => startExport({ includesTabletPages })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // As tall as the two option rows, so that the sheet keeps its height in every state.
  status: { minHeight: 124, justifyContent: 'center' },
});
