import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

/** Returns a function that copies an answer's text, and says whether that worked. */
export function useAnswerCopy() {
  const { clipboard } = useServices();
  const { showToast } = useToast();

  return async function copyAnswer(text) {
    try {
      await clipboard.copyText(text);
      showToast({
        title: 'Answer copied',
        icon: ClipboardCheck,
        tone: 'success',
      });
    } catch {
      showToast({ title: 'Couldn’t copy the answer', tone: 'danger' });
    }
  };
}
