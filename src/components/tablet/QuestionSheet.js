import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '../common/Button';
import { SectionLabel } from '../common/SectionLabel';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { CandidateChips } from './CandidateChips';

/** Leaves room for the page's text in the context of a small language model. */
const MAX_QUESTION_LENGTH = 500;

/** Takes a typed question. `candidates` are other readings of a handwritten one. */
export function QuestionSheet({
  title,
  text,
  candidates = [],
  onChangeText,
  onSubmit,
  onClose,
}) {
  const questionText = text.replace(/\s+/g, ' ').trim();
  const isTooLong = questionText.length > MAX_QUESTION_LENGTH;
  const canSubmit = questionText !== '' && !isTooLong;

  function submitQuestion() {
    if (canSubmit) {
      onSubmit(questionText);
    }
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <TextField
        label="Your question"
        value={text}
        error={
          isTooLong
            ? `Please keep it under ${MAX_QUESTION_LENGTH} characters.`
            : null
        }
        placeholder="What is osmosis?"
        autoFocus
        enterKeyHint="send"
        onChangeText={onChangeText}
        onSubmitEditing={submitQuestion}
      />
      {candidates.length > 0 && (
        <>
          <SectionLabel tone="neutral">Or did you write</SectionLabel>
          <CandidateChips candidates={candidates} onSelect={onChangeText} />
        </>
      )}
      <Button
        label="Ask"
        icon={Sparkles}
        disabled={!canSubmit}
        onPress={submitQuestion}
      />
    </Sheet>
  );
}
