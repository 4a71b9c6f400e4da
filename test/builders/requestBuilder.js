import { MAX_ANSWER_LENGTH } from '../../src/constants/answerLengths';

/** Returns a request for Assistant.answer: by default, a question on the Tablet. */
export function buildRequest(overrides) {
  return {
    kind: 'question',
    questionText: 'why do cats purr',
    passageText: null,
    pageText: null,
    maxLength: MAX_ANSWER_LENGTH,
    history: [],
    assistantEnabled: true,
    modelFile: null,
    ...overrides,
  };
}
