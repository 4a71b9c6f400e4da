import Lasso from 'lucide-react-native/icons/lasso-select';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';

export const NOTE_KINDS = {
  question: { label: 'Question', icon: PenLine },
  passage: { label: 'Passage', icon: Lasso },
  summary: { label: 'Summary', icon: Sparkles },
  voice: { label: 'Voice', icon: Mic },
};

/** Returns what was asked: the question, or the quoted passage. */
export function getNoteTitle({ kind, questionText, passageText }) {
  return kind === 'passage' ? `“${passageText}”` : questionText;
}
