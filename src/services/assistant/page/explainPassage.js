import {
  findEntry,
  formatSense,
  isAbbreviation,
  NAME_CATEGORIES,
  NOUN_CATEGORIES,
  rankSenses,
} from '../reference/senses';
import { appendFittingTexts } from '../text/fitText';
import { extractTerms, isStopWord } from '../text/terms';

/** Bounds the dictionary reads for a long passage. The longest candidates are kept. */
const MAX_CANDIDATE_COUNT = 30;

const MAX_DEFINITION_COUNT = 3;

/** A mark round this few words asks for their meaning, however common they are. */
const SHORT_PASSAGE_WORD_COUNT = 3;

/** Occurrences in about 100 million words, below which a word counts as hard. */
const HARD_WORD_FREQUENCY = 1500;

/** A rare noun is more likely a technical term than an equally rare verb or adverb. */
const NON_NOUN_FREQUENCY_PENALTY = 400;

function keepLongest(candidates) {
  return [...new Set(candidates)]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the content words of the passage and their adjacent pairs, in their own case. */
function extractCandidates(passageText) {
  const tokens = passageText.match(/\p{L}[\p{L}'’-]*\p{L}|\S/gu) ?? [];
  const words = tokens.map(token =>
    token.length > 2 && !isStopWord(token.toLowerCase()) ? token : null,
  );
  const pairs = words.map(
    (word, index) => word && words[index + 1] && `${word} ${words[index + 1]}`,
  );
  return [pairs, words].flatMap(list => keepLongest(list.filter(Boolean)));
}

/** Returns true for a word that the page capitalizes inside a sentence and never lowercases. */
function isWrittenAsName(candidate, pageText) {
  const precedingTexts = pageText.split(candidate).slice(0, -1);
  return (
    /^\p{Lu}/u.test(candidate) &&
    !pageText.includes(candidate.toLowerCase()) &&
    precedingTexts.some(text => /[\p{L},;] $|\($/u.test(text.slice(-2)))
  );
}

/** A surname, a product name or an abbreviation is seldom the dictionary's one. */
function canBeMeant(sense, candidate, pageText) {
  const isName =
    NAME_CATEGORIES.includes(sense.category) || isAbbreviation(sense);
  if (candidate.includes(' ')) {
    return (
      NOUN_CATEGORIES.includes(sense.category) ||
      (isName && /^\p{Lu}/u.test(candidate))
    );
  }
  if (isName) {
    return /^\p{Lu}/u.test(candidate) && sense.sharedTermCount >= 2;
  }
  return !isWrittenAsName(candidate, pageText) || sense.sharedTermCount >= 2;
}

async function findTerm(dictionary, candidate, { pageText, pageTerms }) {
  const entry = await findEntry(dictionary, candidate.toLowerCase());
  const sense = rankSenses(entry?.senses ?? [], pageTerms).find(rankedSense =>
    canBeMeant(rankedSense, candidate, pageText),
  );
  if (!sense) {
    return null;
  }
  const penalty = NOUN_CATEGORIES.includes(sense.category)
    ? 0
    : NON_NOUN_FREQUENCY_PENALTY;
  return {
    sense,
    terms: extractTerms(candidate),
    frequency: entry.frequency + penalty,
  };
}

/** Returns the rarest of `foundTerms`, without "membrane" after "cell membrane". */
function selectHardest(foundTerms, maxFrequency) {
  const selection = [];
  const byRarity = [...foundTerms].sort(
    (first, second) => first.frequency - second.frequency,
  );
  for (const found of byRarity) {
    const isCovered = selection.some(({ terms }) =>
      terms.some(term => found.terms.includes(term)),
    );
    if (
      !isCovered &&
      (selection.length === 0 || found.frequency <= maxFrequency)
    ) {
      selection.push(found);
    }
  }
  return selection.slice(0, MAX_DEFINITION_COUNT);
}

/** Defines the passage's hardest terms in the senses that fit the page, or returns null. */
export async function explainPassage(
  dictionary,
  { passageText, pageText, maxLength },
) {
  const contextText = pageText || passageText;
  const page = {
    pageText: contextText,
    pageTerms: new Set(extractTerms(contextText)),
  };
  const foundTerms = await Promise.all(
    extractCandidates(passageText).map(candidate =>
      findTerm(dictionary, candidate, page),
    ),
  );
  const isShort = passageText.split(/\s+/).length <= SHORT_PASSAGE_WORD_COUNT;
  const [firstLine, ...otherLines] = selectHardest(
    foundTerms.filter(Boolean),
    isShort ? Infinity : HARD_WORD_FREQUENCY,
  ).map(({ sense }) => formatSense(sense));
  if (!firstLine) {
    return null;
  }
  return appendFittingTexts(
    firstLine,
    otherLines.map(line => `\n${line}`),
    maxLength,
  );
}
