import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useQuestionsStore } from '../../context/StoresContext';
import { selectActiveQuestion } from '../../stores/questions/questionsStore';

/** Returns the note chosen in the Notes panel, until the user turns the page or asks again. */
export function useFocusedNote(notebookRef) {
  const navigation = useNavigation();
  const { focusedNote = null } = useRoute().params;
  const isAsking = useQuestionsStore(
    state => selectActiveQuestion(state, notebookRef)?.phase === 'thinking',
  );
  const isStale =
    focusedNote !== null && (isAsking || focusedNote.page !== notebookRef.page);

  useEffect(() => {
    if (isStale) {
      navigation.setParams({ focusedNote: null });
    }
  }, [isStale, navigation]);

  return isStale ? null : focusedNote;
}
