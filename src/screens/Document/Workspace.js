import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useToastClearance } from '../../hooks/useToastClearance';
import { useUndoHistory } from '../../hooks/useUndoHistory';
import { PdfControls } from './PdfControls';
import { PdfPane } from './pdfPane/PdfPane';
import { TabletPane } from './tabletPane/TabletPane';
import { useSheetPosition } from './tabletPane/useSheetPosition';
import { useTabletSheet } from './tabletPane/useTabletSheet';
import { useTools } from './tools/useTools';
import { useFocusedNote } from './useFocusedNote';
import { getWorkspaceLayout } from './workspaceLayout';

function Panes({ size, documentSession, search, pager }) {
  const { document, questionContext } = documentSession;
  const { notebookRef } = questionContext;
  const safeInsets = useSafeAreaInsets();
  const focusedNote = useFocusedNote(notebookRef);
  const { position, setPosition, showSurface } = useSheetPosition(
    notebookRef,
    focusedNote,
  );
  const layout = getWorkspaceLayout({
    size,
    safeInsets,
    sheetPosition: position,
  });
  const sheet = useTabletSheet({ layout, position, setPosition });
  const tools = useTools();
  const history = useUndoHistory(document.id, pageRef =>
    showSurface(pageRef.surface),
  );

  useToastClearance(layout.toastBottom - safeInsets.bottom);

  useEffect(() => {
    if (tools.isOptionsOpen || search.selectedMatch) {
      showSurface('pdf');
    }
  }, [search.selectedMatch, showSurface, tools.isOptionsOpen]);

  return (
    <>
      <PdfPane
        documentSession={documentSession}
        layout={layout}
        tools={tools}
        search={search}
        focusedNote={focusedNote}
      />
      <PdfControls
        notebookRef={notebookRef}
        layout={layout}
        rise={sheet.rise}
        tools={tools}
        history={history}
        search={search}
        pager={pager}
      />
      <TabletPane
        documentSession={documentSession}
        layout={layout}
        sheet={sheet}
        tool={tools.tool}
        focusedNote={focusedNote}
      />
    </>
  );
}

/** The PDF and its tablet page. One tree serves both arrangements, so rotation keeps their state. */
export function Workspace(props) {
  const [size, onLayout] = useMeasuredSize();
  return (
    <View
      testID="document-workspace"
      onLayout={onLayout}
      style={styles.workspace}
    >
      {size && <Panes size={size} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, overflow: 'hidden' },
});
