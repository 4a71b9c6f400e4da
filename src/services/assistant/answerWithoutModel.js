import { explainPassage } from './page/explainPassage';
import { quoteAnswer, quoteDefinition } from './page/quotePage';
import { summarizePage } from './page/summarizePage';
import { answerFromReference } from './reference/answerFromReference';
import { answerSmallTalk } from './reference/fixedReplies';
import { parseDefinitionQuestion } from './reference/parseDefinitionQuestion';
import { normalizeQuestion } from './text/normalizeQuestion';
import { extractTerms } from './text/terms';

const SUMMARY_HEADING = 'Key sentences:\n';

function createAnswer(text, source) {
  return text ? { text, source } : null;
}

async function answerQuestion(dictionary, request) {
  const { questionText, pageText, maxLength } = request;
  const question = normalizeQuestion(questionText);
  const reply = createAnswer(answerSmallTalk(question), 'app');
  if (reply) {
    return reply;
  }

  const pageTerms = new Set(extractTerms(pageText ?? ''));
  const referenceAnswer = createAnswer(
    await answerFromReference(dictionary, question, { pageTerms, maxLength }),
    'reference',
  );
  if (!pageText) {
    return referenceAnswer;
  }

  // For a meaning, the dictionary beats a sentence that merely uses the word.
  const { type, subject } = parseDefinitionQuestion(question) ?? {};
  const meaningAnswer =
    type === 'word' || type === 'thing'
      ? (createAnswer(quoteDefinition(subject, request), 'page') ??
        referenceAnswer)
      : null;
  return (
    meaningAnswer ??
    createAnswer(quoteAnswer(request), 'page') ??
    referenceAnswer
  );
}

/** Answers `request` from the dictionary and the page. Returns { text, source }, or null to abstain. */
export async function answerWithoutModel(dictionary, request) {
  if (request.kind === 'summary') {
    const maxLength = request.maxLength - SUMMARY_HEADING.length;
    return createAnswer(
      SUMMARY_HEADING + summarizePage(request.pageText, maxLength),
      'page',
    );
  }
  if (request.kind === 'passage') {
    return explainPassage(dictionary, request);
  }
  return answerQuestion(dictionary, request);
}
