import { sumBy } from '../../../ink/sequences';
import { formatCount } from '../../../services/formatCount';

const FAILURE_MESSAGES = {
  'no-memory':
    'This PDF is too large to export with this device’s memory. Your ink and notes are safe.',
  'no-space':
    'There isn’t enough space for the copy. Free up some space and try again.',
  'file-missing':
    'The PDF file is no longer on this device. Your notes are safe.',
};
const DEFAULT_FAILURE_MESSAGE =
  'Something went wrong. Your original, ink and notes are safe.';

/** A marker only points to an answer, and a dictation is the user's own text. */
const ANSWER_ROLES = ['answer', 'margin'];

/** A long answer continues in further segments, which have a `textOffset`. */
function isAnswerStart({ role, textOffset }) {
  return ANSWER_ROLES.includes(role) && !textOffset;
}

export function getFailureMessage(error) {
  return FAILURE_MESSAGES[error.code] ?? DEFAULT_FAILURE_MESSAGE;
}

/** Returns a line such as "412 pages · 19 with ink · 12 answers", without zero counts. */
export function describeContents(pageCount, { pdfPages, tabletPages }) {
  const answerCount = sumBy(
    [...pdfPages, ...tabletPages],
    ({ answers }) => answers.filter(isAnswerStart).length,
  );
  return [
    formatCount(pageCount, 'page'),
    pdfPages.length > 0 && `${pdfPages.length} with ink`,
    answerCount > 0 && formatCount(answerCount, 'answer'),
  ]
    .filter(Boolean)
    .join(' · ');
}
