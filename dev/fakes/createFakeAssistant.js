import { fitText } from '../../src/services/assistant/text/fitText';
import { ServiceError } from '../../src/services/errors';
import { streamWords } from './streamWords';

const CANNED_TEXT =
  'This is a canned answer. It arrives a word at a time, as the answer of a language model does.';

/** Creates an Assistant that streams `text`, or that has no answer when `isMissing`. */
export function createFakeAssistant({
  text = CANNED_TEXT,
  isMissing = false,
} = {}) {
  const source = 'systemModel';

  async function answer({ maxLength }, { signal, onText } = {}) {
    if (isMissing) {
      throw new ServiceError('assistant-unavailable', 'isMissing is true');
    }
    const fittedText = fitText(text, maxLength);
    await streamWords(fittedText, {
      signal,
      onText: textSoFar => onText?.(textSoFar, { source }),
    });
    return { text: fittedText, source };
  }

  return {
    answer,
    isSystemModelAvailable: () => !isMissing,
    load: async () => {},
    validateModelFile: async () => {},
    releaseMemory: async () => {},
  };
}
