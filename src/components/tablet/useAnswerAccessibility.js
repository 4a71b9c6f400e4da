import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useQuestionsStore } from '../../context/StoresContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectActiveQuestion } from '../../stores/questions/questionsStore';

/** Announces each answer in `notebookRef`, and with Reduce Motion shows it at once. */
export function useAnswerAccessibility(notebookRef) {
  const isMotionReduced = useReducedMotion();
  const finishAnswer = useQuestionsStore(state => state.finishAnswer);
  const answerText = useQuestionsStore(
    state => selectActiveQuestion(state, notebookRef)?.answerText,
  );
  const noteId = useQuestionsStore(
    state => selectActiveQuestion(state, notebookRef)?.answerInk?.noteId,
  );
  useAnnouncement(answerText);

  useEffect(() => {
    if (isMotionReduced && noteId) {
      finishAnswer();
    }
  }, [isMotionReduced, noteId, finishAnswer]);
}
