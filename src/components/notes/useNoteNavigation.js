import { useCallback } from 'react';
import { useStores } from '../../context/StoresContext';

/** Returns a function that turns to a note's page and closes the drawer. */
export function useNoteNavigation(drawerNavigation, stackRouteName) {
  const stores = useStores();

  return useCallback(
    async note => {
      const { documentId, page, tabletPageIndex } = note;
      const { loadNotebook, showPage } = stores.notebooks.getState();
      await loadNotebook({ documentId, page });
      showPage({ documentId, page }, tabletPageIndex);
      if (documentId !== null) {
        stores.documents.getState().recordOpenedPage(documentId, page);
      }
      drawerNavigation.navigate(stackRouteName, {
        screen: documentId === null ? 'Tablet' : 'Document',
        // A copy, so that the screen also reacts when the same note is chosen again.
        params: { documentId, focusedNote: { ...note } },
      });
      drawerNavigation.closeDrawer();
    },
    [drawerNavigation, stackRouteName, stores],
  );
}
