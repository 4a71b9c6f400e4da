import { formatSense, NAME_CATEGORIES } from '../reference/senses';
import { appendFittingTexts } from '../text/fitText';
import { splitWords } from '../text/words';
import { findPassageTerms } from './findPassageTerms';
import { quoteRelatedSentence } from './quotePage';

const MAX_DEFINITION_COUNT = 3;

/** A mark round this few words asks for their meaning, however common they are. */
const SHORT_PASSAGE_WORD_COUNT = 3;

/** Occurrences in about 100 million words, below which a word counts as hard. */
const HARD_WORD_FREQUENCY = 1500;

/** Returns the first few of `passageTerms`, without "membrane" after "cell membrane". */
function selectDistinctTerms(passageTerms) {
  const selection = [];
  for (const passageTerm of passageTerms) {
    const isCovered = selection.some(({ terms }) =>
      terms.some(term => passageTerm.terms.includes(term)),
    );
    if (!isCovered) {
      selection.push(passageTerm);
    }
  }
  return selection.slice(0, MAX_DEFINITION_COUNT);
}

function defineTerms(passageTerms, maxLength) {
  const [firstLine, ...otherLines] = selectDistinctTerms(passageTerms).map(
    ({ sense }) => formatSense(sense),
  );
  if (!firstLine) {
    return null;
  }
  const additions = otherLines.map(line => `\n${line}`);
  return {
    text: appendFittingTexts(firstLine, additions, maxLength),
    source: 'reference',
  };
}

/**
 * Defines the passage's hardest terms in the senses that fit the page. For one
 * with no hard term, it quotes a related sentence. Returns { text, source } or null.
 */
export async function explainPassage(dictionary, request) {
  const { passageText, maxLength } = request;
  const pageText = request.pageText || passageText;
  const passageTerms = await findPassageTerms(dictionary, {
    passageText,
    pageText,
  });
  const likelyTerms = passageTerms.filter(
    ({ sense, isCertain }) =>
      isCertain || !NAME_CATEGORIES.includes(sense.category),
  );
  const certainTerms = passageTerms.filter(term => term.isCertain);
  const hardTerms = certainTerms.filter(
    term => term.frequency <= HARD_WORD_FREQUENCY,
  );
  const isShort = splitWords(passageText).length <= SHORT_PASSAGE_WORD_COUNT;

  const shortPassageTerms =
    certainTerms.length > 0 ? certainTerms : likelyTerms;
  const definitions = defineTerms(
    isShort ? shortPassageTerms : hardTerms,
    maxLength,
  );
  if (definitions) {
    return definitions;
  }
  const quotation = quoteRelatedSentence({ passageText, pageText, maxLength });
  return quotation
    ? { text: quotation, source: 'page' }
    : defineTerms(certainTerms.slice(0, 1), maxLength);
}
