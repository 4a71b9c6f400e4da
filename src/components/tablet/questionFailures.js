const UNAVAILABLE_TITLE = 'Assistant unavailable on this device';

/** `action` is the card's main button: 'setUp', 'retry' or 'choose' (a reading). */
const FAILURES = {
  'assistant-unavailable': {
    title: UNAVAILABLE_TITLE,
    message:
      'That one needs a language model. Most definitions and sums, weather and your schedule work without it.',
    action: 'setUp',
  },
  'assistant-disabled': {
    title: UNAVAILABLE_TITLE,
    message: 'It is switched off. Weather and your schedule still work.',
    action: 'setUp',
  },
  'uncertain-reading': {
    title: 'Which did you write?',
    message: 'I want to be sure before I answer.',
    action: 'choose',
  },
  unreadable: {
    title: 'I couldn’t read that',
    message: 'Your ink is kept. You can type the question instead.',
  },
  'no-page-text': {
    title: 'This page has no text',
    message:
      'It may be a scan or a picture, so there is nothing for me to read.',
  },
  refused: {
    title: 'I can’t help with that one',
    message: 'Try asking it another way.',
  },
  timeout: {
    title: 'The answer took too long',
    message: 'This device may be busy. A smaller model answers sooner.',
    action: 'retry',
  },
  'context-full': {
    title: 'That is too much to read at once',
    message: 'Try a shorter question, or circle a smaller passage.',
  },
};

const UNKNOWN_FAILURE = {
  title: 'I couldn’t finish the answer',
  message: 'Something went wrong on this device. Nothing you wrote is lost.',
  action: 'retry',
};

/** Returns the { title, message, action } of the card for a failure `code`. */
export function describeFailure(code) {
  return FAILURES[code] ?? UNKNOWN_FAILURE;
}

/** A summary or an explanation has no wording of the user's. */
export function isQuestionEditable({ kind }) {
  return kind === 'question' || kind === 'voice';
}
