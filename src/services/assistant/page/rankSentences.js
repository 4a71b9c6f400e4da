import MiniSearch from 'minisearch';
import { splitSentences } from '../text/sentences';
import { extractDistinctTerms, extractTerms } from '../text/terms';

const SEARCH_OPTIONS = {
  // The query is already a list of terms.
  tokenize: query => query.split(' '),
  // Sentences are short, so repeats (k) and length (b) matter little.
  bm25: { k: 0.6, b: 0.3, d: 0.5 },
  prefix: term => /^\D{4}/.test(term),
  fuzzy: term => (/^\D{5}/.test(term) ? 0.2 : false),
};

/** A sentence often refers to its predecessor, so it takes this share of that score. */
const PREDECESSOR_WEIGHT = 0.15;

/** Multiplies the score of a sentence that has the kind of answer asked for. */
const ANSWER_TYPE_FACTOR = 1.5;

/** This many matched terms in one sentence are no accident, however long the question. */
const SUFFICIENT_TERM_COUNT = 4;

/** A sentence that repeats a whole question of this many terms answers it, even without a date or number. */
const MIN_SPECIFIC_TERM_COUNT = 3;

const MAX_HEADING_LENGTH = 80;

/** [question pattern, pattern of a sentence that can answer it]. */
const ANSWER_TYPES = [
  [
    /^when\b|\b(?:what|which) (?:year|date|day|month|decade|century)\b/i,
    /\d{3}|\d(?:st|nd|rd|th)\b|centur|\bago\b|\b(?:January|February|March|April|May|June|July|August|September|October|November|December)\b/,
  ],
  [
    /\bhow (?:many|much|long|old|far|large|tall|high)\b|\bpercent/i,
    /\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|twenty|half|hundred|thousand|million)/i,
  ],
];

/**
 * Returns true when a sentence and its predecessor have more than half of the
 * question's `termCount` terms, or the sentence alone has many of them.
 */
function coversQuestion(result, predecessor, termCount) {
  const matchedTerms = new Set([
    ...result.queryTerms,
    ...predecessor.queryTerms,
  ]);
  return (
    matchedTerms.size > termCount / 2 ||
    result.queryTerms.length >= SUFFICIENT_TERM_COUNT
  );
}

function getScoreFactor(text, { queryTerms }, answerPattern) {
  // A heading that only repeats the question says nothing, but its successor may.
  if (
    text.length <= MAX_HEADING_LENGTH &&
    extractDistinctTerms(text).length <= queryTerms.length
  ) {
    return 0;
  }
  return answerPattern?.test(text) ? ANSWER_TYPE_FACTOR : 1;
}

/**
 * Returns every sentence of the page as { index, text, score, canAnswer }, the
 * most relevant to `questionText` first.
 */
export function rankSentences(pageText, questionText) {
  const sentences = splitSentences(pageText);
  const searchIndex = new MiniSearch({
    fields: ['text'],
    tokenize: extractTerms,
  });
  searchIndex.addAll(sentences.map((text, id) => ({ id, text })));
  const terms = extractDistinctTerms(questionText);
  const results = new Map(
    searchIndex
      .search(terms.join(' '), SEARCH_OPTIONS)
      .map(result => [result.id, result]),
  );
  const [, answerPattern] =
    ANSWER_TYPES.find(([pattern]) => pattern.test(questionText)) ?? [];

  function getResult(index) {
    return results.get(index) ?? { score: 0, queryTerms: [] };
  }

  return sentences
    .map((text, index) => {
      const result = getResult(index);
      const predecessor = getResult(index - 1);
      const factor = getScoreFactor(text, result, answerPattern);
      const hasEveryTerm =
        result.queryTerms.length === terms.length &&
        terms.length >= MIN_SPECIFIC_TERM_COUNT;
      return {
        index,
        text,
        score: factor * (result.score + PREDECESSOR_WEIGHT * predecessor.score),
        canAnswer:
          factor > 0 &&
          (hasEveryTerm || (answerPattern?.test(text) ?? true)) &&
          coversQuestion(result, predecessor, terms.length),
      };
    })
    .sort((first, second) => second.score - first.score);
}
