import Square from 'lucide-react-native/icons/square';
import { useEffect } from 'react';
import { useQuestionsStore } from '../../context/StoresContext';
import { useToast } from '../../context/ToastContext';

/** Tells the user, on any screen, when an answer ends because its ink or page was deleted. */
export function useDiscardedAnswerToast() {
  const discardedAnswerCount = useQuestionsStore(
    state => state.discardedAnswerCount,
  );
  const { showToast } = useToast();

  useEffect(() => {
    if (discardedAnswerCount > 0) {
      showToast({
        icon: Square,
        title: 'Answer stopped',
        message: 'It was deleted before it was finished.',
      });
    }
  }, [discardedAnswerCount, showToast]);
}
