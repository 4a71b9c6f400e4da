import { explainPassage } from './page/explainPassage';
import { findPassageTerms } from './page/findPassageTerms';
import { quoteAnswer, quoteDefinition } from './page/quotePage';
import { summarizePage } from './page/summarizePage';
import { answerFromReference } from './reference/answerFromReference';
import { answerSmallTalk } from './reference/fixedReplies';
import { parseDefinitionQuestion } from './reference/parseDefinitionQuestion';
import { normalizeQuestion } from './text/normalizeQuestion';
import { extractTerms } from './text/terms';
import { splitWords } from './text/words';

const SUMMARY_HEADING = 'Key sentences:\n';

const MIN_JARGON_USE_COUNT = 3;

function createAnswer(text, source) {
  return text ? { text, source } : null;
}

/** Returns true when the page keeps using `subject`, in no sense that the dictionary is sure of. */
async function isPageJargon(dictionary, subject, pageText) {
  const useCount = splitWords(pageText).filter(word =>
    word.startsWith(subject),
  ).length;
  if (useCount < MIN_JARGON_USE_COUNT) {
    return false;
  }
  const terms = await findPassageTerms(dictionary, {
    passageText: subject,
    pageText,
  });
  return !terms.some(({ isCertain }) => isCertain);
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

  const pageAnswer = createAnswer(quoteAnswer(request), 'page');
  const { type, subject } = parseDefinitionQuestion(question) ?? {};
  if (type !== 'word' && type !== 'thing') {
    return pageAnswer ?? referenceAnswer;
  }
  // For a meaning, the dictionary usually beats a sentence that merely uses the word.
  return (
    createAnswer(quoteDefinition(subject, request), 'page') ??
    ((await isPageJargon(dictionary, subject, pageText))
      ? (pageAnswer ?? referenceAnswer)
      : (referenceAnswer ?? pageAnswer))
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
