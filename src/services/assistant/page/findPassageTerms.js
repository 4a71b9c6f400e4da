import {
  findBaseEntry,
  isAbbreviation,
  NAME_CATEGORIES,
  NOUN_CATEGORIES,
  rankSenses,
} from '../reference/senses';
import { extractTerms, isStopWord } from '../text/terms';

/** Bounds the dictionary reads for a long passage. The longest candidates are kept. */
const MAX_CANDIDATE_COUNT = 30;

/** One term shared with the page can be chance; this many confirm a sense. */
const CONFIRMING_TERM_COUNT = 2;

/** A rare noun is more likely a technical term than an equally rare verb or adverb. */
const NON_NOUN_FREQUENCY_PENALTY = 400;

function keepLongest(candidates) {
  return [...new Set(candidates.filter(Boolean))]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the adjacent pairs of content words, then the words, in their own case. */
function extractCandidates(passageText) {
  const tokens = passageText.match(/\p{L}[\p{L}'’-]*\p{L}|\S/gu) ?? [];
  const words = tokens.map(token =>
    token.length > 2 && !isStopWord(token.toLowerCase()) ? token : null,
  );
  const pairs = words.map(
    (word, index) => word && words[index + 1] && `${word} ${words[index + 1]}`,
  );
  return [...keepLongest(pairs), ...keepLongest(words)];
}

/** "Executed" has an entry of its own, but may as well be a form of "execute". */
async function findAllSenses(dictionary, word) {
  const [ownEntry, baseEntry] = await Promise.all([
    dictionary.findHeadword(word),
    findBaseEntry(dictionary, word),
  ]);
  return {
    frequency: (ownEntry?.frequency ?? 0) + (baseEntry?.frequency ?? 0),
    senses: [...(ownEntry?.senses ?? []), ...(baseEntry?.senses ?? [])],
  };
}

function isCapitalized(text) {
  return /^\p{Lu}/u.test(text);
}

/** Returns true for a word that the page capitalizes inside a sentence and never lowercases. */
function isWrittenAsName(candidate, pageText) {
  return (
    isCapitalized(candidate) &&
    !pageText.includes(candidate.toLowerCase()) &&
    pageText
      .split(candidate)
      .slice(0, -1)
      .some(precedingText => /[\p{L},;] $|\($/u.test(precedingText.slice(-2)))
  );
}

/** A sense other than the `usualSense` must also lead every rival, since a long page shares terms with most. */
function isSenseConfirmed([sense, ...rivals], usualSense) {
  const rivalTermCount =
    sense.gloss === usualSense.gloss
      ? 0
      : Math.max(1, ...rivals.map(rival => rival.sharedTermCount));
  return sense.sharedTermCount - rivalTermCount >= CONFIRMING_TERM_COUNT;
}

/** Returns false when the page may well mean something that `sense` does not say. */
function isSenseCertain(
  sense,
  { candidate, senseCount, pageText, isConfirmed },
) {
  const isName =
    NAME_CATEGORIES.includes(sense.category) || isAbbreviation(sense);
  if (isName && !isCapitalized(candidate)) {
    return false;
  }
  if (isConfirmed) {
    return true;
  }
  // Two words can form an idiom by accident, as "green light" does on a page about leaves.
  if (/[ -]/.test(candidate)) {
    return isName || (senseCount === 1 && sense.sharedTermCount > 0);
  }
  return senseCount === 1 && !isName && !isWrittenAsName(candidate, pageText);
}

/**
 * Returns { sense, terms, frequency, isCertain } for each dictionary word of the
 * passage, the hardest first. `sense` is the one that fits the page best.
 */
export async function findPassageTerms(dictionary, { passageText, pageText }) {
  const pageTerms = new Set(extractTerms(pageText));

  async function findTerm(candidate) {
    const entry = await findAllSenses(dictionary, candidate.toLowerCase());
    if (entry.senses.length === 0) {
      return null;
    }
    const rankedSenses = rankSenses(entry.senses, pageTerms);
    const [sense] = rankedSenses;
    const penalty = NOUN_CATEGORIES.includes(sense.category)
      ? 0
      : NON_NOUN_FREQUENCY_PENALTY;
    return {
      sense,
      terms: extractTerms(candidate),
      // "Carbon dioxide" must come before "dioxide".
      frequency: candidate.includes(' ') ? penalty : entry.frequency + penalty,
      isCertain: isSenseCertain(sense, {
        candidate,
        senseCount: entry.senses.length,
        isConfirmed: isSenseConfirmed(rankedSenses, entry.senses[0]),
        pageText,
      }),
    };
  }

  const foundTerms = await Promise.all(
    extractCandidates(passageText).map(findTerm),
  );
  return foundTerms
    .filter(Boolean)
    .sort((first, second) => first.frequency - second.frequency);
}
