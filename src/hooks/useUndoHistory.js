import { AccessibilityInfo } from 'react-native';
import { useInkStore, useStores } from '../context/StoresContext';
import { selectCanRedo, selectCanUndo } from '../stores/inkStore';

const CHANGE_NAMES = { add: 'stroke', erase: 'erasing' };

function describeChange(verb, { op, pageRef }) {
  const location = pageRef.page === null ? '' : ` on page ${pageRef.page}`;
  return `${verb} ${CHANGE_NAMES[op]}${location}`;
}

/**
 * Undo and redo of a document, or of the Tablet for a null `documentId`. Both turn
 * to the changed page, announce the change, and call `onChangeShown(pageRef)`.
 */
export function useUndoHistory(documentId, onChangeShown) {
  const { documents, ink, notebooks } = useStores();
  const canUndo = useInkStore(state => selectCanUndo(state, documentId));
  const canRedo = useInkStore(state => selectCanRedo(state, documentId));

  function showChange(verb, change) {
    if (!change) {
      return;
    }
    const { pageRef } = change;
    if (documentId !== null) {
      documents.getState().recordOpenedPage(documentId, pageRef.page);
    }
    if (pageRef.surface === 'tablet') {
      notebooks.getState().showPage(pageRef, pageRef.tabletPageIndex);
    }
    AccessibilityInfo.announceForAccessibility(describeChange(verb, change));
    onChangeShown?.(pageRef);
  }

  return {
    canUndo,
    canRedo,
    undoChange: () =>
      showChange('Undid', ink.getState().undoChange(documentId)),
    redoChange: () =>
      showChange('Redid', ink.getState().redoChange(documentId)),
  };
}
