import { useCallback, useEffect, useState } from 'react';
import { useQuestionsStore } from '../../../context/StoresContext';
import { getNotebookKey } from '../../../services/storage/pageRefs';
import { selectActiveQuestion } from '../../../stores/questions/questionsStore';

/** Returns a value that changes whenever something new lands on the notebook's pages, or null. */
function selectTabletActivity(state, notebookRef) {
  const { failure } = state;
  if (
    failure &&
    getNotebookKey(failure.notebookRef) === getNotebookKey(notebookRef)
  ) {
    return failure;
  }
  const activeQuestion = selectActiveQuestion(state, notebookRef);
  return activeQuestion?.surface === 'tablet' ? activeQuestion.phase : null;
}

/**
 * Holds the sheet's position: 'collapsed', 'half' or 'full'. The sheet makes way for
 * `focusedNote`, and rises when an answer or a failure lands on the tablet page.
 */
export function useSheetPosition(notebookRef, focusedNote) {
  const [position, setPosition] = useState('collapsed');
  const tabletActivity = useQuestionsStore(state =>
    selectTabletActivity(state, notebookRef),
  );

  /** Moves the sheet to half height if it hides `surface`, which is 'pdf' or 'tablet'. */
  const showSurface = useCallback(surface => {
    const hidingPosition = surface === 'tablet' ? 'collapsed' : 'full';
    setPosition(current => (current === hidingPosition ? 'half' : current));
  }, []);

  useEffect(() => {
    if (tabletActivity) {
      showSurface('tablet');
    }
  }, [showSurface, tabletActivity]);

  useEffect(() => {
    if (focusedNote) {
      showSurface(focusedNote.tabletPageIndex === null ? 'pdf' : 'tablet');
    }
  }, [focusedNote, showSurface]);

  return { position, setPosition, showSurface };
}
