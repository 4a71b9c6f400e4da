import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useNotebooksStore, useStores } from '../../context/StoresContext';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { createPageSize } from '../../ink/tabletPageSize';
import {
  createTabletPageRef,
  getPageKey,
} from '../../services/storage/pageRefs';
import { selectNotebook } from '../../stores/notebooksStore';
import { TableCamera } from '../table/TableCamera';
import { TablePrompt } from '../table/TablePrompt';
import { PageLoadFailure } from './PageLoadFailure';
import { TabletSurface } from './TabletSurface';
import { useAnswerAccessibility } from './useAnswerAccessibility';

/**
 * Fills its pane with the current page of `notebookRef`. `insets` is what toolbars
 * cover, and `hiddenHeight` the part of the pane that is off screen for now.
 * `table` is the screen's useTableMode, if any. TabletSurface describes the other props.
 */
export function TabletPage({
  notebookRef,
  insets,
  hiddenHeight = 0,
  table,
  ...surfaceProps
}) {
  const { documentId, page } = notebookRef;
  const stores = useStores();
  const { pageColors } = useAppearance();
  const [paneSize, handleLayout] = useMeasuredSize();
  const { status, pages, currentIndex } = useNotebooksStore(state =>
    selectNotebook(state, notebookRef),
  );
  const { loadNotebook } = stores.notebooks.getState();
  const paneInsets = { left: 0, right: 0, ...insets };
  const blankPageSize = paneSize && createPageSize(paneSize, paneInsets);
  const pageRef = createTabletPageRef(notebookRef, currentIndex);
  const { size } = pages.find(({ index }) => index === currentIndex);
  const isOnTable = paneSize && table?.isActive;
  useAnswerAccessibility(notebookRef);

  useEffect(() => {
    loadNotebook({ documentId, page });
  }, [loadNotebook, documentId, page]);

  useEffect(() => {
    if (blankPageSize) {
      stores.questions.getState().setBlankPageSize(documentId, blankPageSize);
    }
  });

  return (
    <View
      testID="tablet-page"
      onLayout={handleLayout}
      style={[styles.pane, { backgroundColor: pageColors.page }]}
    >
      {isOnTable && <TableCamera table={table} paneSize={paneSize} />}
      {status === 'failed' && (
        <PageLoadFailure onRetry={() => loadNotebook(notebookRef)} />
      )}
      {status === 'ready' && paneSize && (
        <TabletSurface
          key={getPageKey(pageRef)}
          pageRef={pageRef}
          size={size ?? blankPageSize}
          paneSize={paneSize}
          insets={{ ...paneInsets, bottom: insets.bottom + hiddenHeight }}
          table={table}
          {...surfaceProps}
        />
      )}
      {isOnTable && <TablePrompt table={table} insets={paneInsets} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
