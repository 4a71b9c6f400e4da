import { useCallback } from 'react';
import { useDialog } from '../../context/DialogContext';
import { useStores } from '../../context/StoresContext';
import { selectNoteCount } from '../../stores/notesStore';
import { getDeletionWarning } from './libraryTexts';

/** Returns a function that deletes a document once the user has confirmed. */
export function useDocumentDeletion() {
  const stores = useStores();
  const { showDialog } = useDialog();

  return useCallback(
    async ({ id, title }) => {
      const isConfirmed = await showDialog({
        title: `Delete “${title}”?`,
        message: getDeletionWarning(
          selectNoteCount(stores.notes.getState(), id),
        ),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await stores.documents.getState().deleteDocument(id);
      }
    },
    [showDialog, stores],
  );
}
