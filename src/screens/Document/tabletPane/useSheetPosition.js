import { useCallback, useEffect, useState } from 'react';
import { useQuestionsStore } from '../../../context/StoresContext';
import {
  selectActiveQuestion,
  selectFailure,
} from '../../../stores/questions/questionsStore';

function selectTabletQuestion(state, notebookRef) {
  const activeQuestion = selectActiveQuestion(state, notebookRef);
  return activeQuestion?.surface === 'tablet' ? activeQuestion.question : null;
}

/**
 * Holds the sheet's position: 'collapsed', 'half' or 'full'. The sheet makes way for
 * `focusedNote`, and rises when an answer or a failure lands on the tablet page.
 */
export function useSheetPosition(notebookRef, focusedNote) {
  const [position, setPosition] = useState('collapsed');
  const question = useQuestionsStore(state =>
    selectTabletQuestion(state, notebookRef),
  );
  const failure = useQuestionsStore(state => selectFailure(state, notebookRef));

  /** Moves the sheet to half height if it hides `surface`, which is 'pdf' or 'tablet'. */
  const showSurface = useCallback(surface => {
    const hidingPosition = surface === 'tablet' ? 'collapsed' : 'full';
    setPosition(current => (current === hidingPosition ? 'half' : current));
  }, []);

  useEffect(() => {
    if (question || failure) {
      showSurface('tablet');
    }
  }, [failure, question, showSurface]);

  useEffect(() => {
    if (focusedNote) {
      showSurface(focusedNote.tabletPageIndex === null ? 'pdf' : 'tablet');
    }
  }, [focusedNote, showSurface]);

  return { position, setPosition, showSurface };
}
