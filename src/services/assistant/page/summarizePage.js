import { fitText } from '../text/fitText';
import { splitSentences } from '../text/sentences';
import { extractDistinctTerms } from '../text/terms';
import { countOccurrences } from '../text/words';

/** Fewer terms than this make a heading or a label rather than a statement. */
const MIN_TERM_COUNT = 4;

const SENTENCE_END_PATTERN = /[.!?。！？]["”')\]]?$/;

/** With this many whole sentences, a page's headings and fragments are left out. */
const MIN_PROSE_SENTENCE_COUNT = 5;

/** "(Smith et al., 2018)" and "[4, 7]", which are noise away from their bibliography. */
const CITATION_PATTERN =
  / ?\((?:[^()]*(?:et al\.,?|[a-z],) (?:19|20)\d\d[a-z]?;? ?)\)| \[[1-9]\d*(?:[,–-] ?\d+)*\]/g;

/** Marks a sentence in which the author states the point. Its terms count twice. */
const THESIS_PATTERN =
  /\b(?:this (?:paper|chapter|section|article|report|study|work)|in (?:summary|conclusion|short)|we (?:propose|show|present|introduce|find|found|conclude|demonstrate))/i;

const BOILERPLATE_PATTERN =
  /©|all rights reserved|^permission to |^to copy otherwise|downloaded from/i;

function createCandidates(pageText) {
  const sentences = [
    ...new Set(splitSentences(pageText.replace(CITATION_PATTERN, ''))),
  ]
    .map(text => ({
      text,
      terms: extractDistinctTerms(text).filter(term => /^\D.{2}/.test(term)),
    }))
    .filter(
      ({ text, terms }) =>
        terms.length >= MIN_TERM_COUNT && !BOILERPLATE_PATTERN.test(text),
    );
  const proseSentences = sentences.filter(
    ({ text }) => SENTENCE_END_PATTERN.test(text) && !/^[a-z]+ /.test(text),
  );
  return proseSentences.length >= MIN_PROSE_SENTENCE_COUNT
    ? proseSentences
    : sentences;
}

function sumCounts(terms, counts) {
  return terms.reduce((sum, term) => sum + (counts.get(term) ?? 0), 0);
}

/**
 * Returns the candidate that, added to `selection`, gives the greatest cosine
 * similarity between the selection's term counts and `pageCounts`.
 */
function findBestAddition(candidates, selection, pageCounts) {
  const selectedTerms = selection.flatMap(sentence => sentence.terms);
  const selectedCounts = countOccurrences(selectedTerms);
  const dotProduct = sumCounts(selectedTerms, pageCounts);
  const squaredNorm = sumCounts(selectedTerms, selectedCounts);
  const similarities = candidates.map(
    ({ terms }) =>
      (dotProduct + sumCounts(terms, pageCounts)) /
      Math.sqrt(
        squaredNorm + 2 * sumCounts(terms, selectedCounts) + terms.length,
      ),
  );
  return candidates[similarities.indexOf(Math.max(...similarities))];
}

/** Returns the sentences that together resemble the page most, in page order. */
export function summarizePage(pageText, maxLength) {
  const sentences = createCandidates(pageText);
  const thesisSentences = sentences.filter(({ text }) =>
    THESIS_PATTERN.test(text),
  );
  const pageCounts = countOccurrences(
    [...sentences, ...thesisSentences].flatMap(({ terms }) => terms),
  );
  const selection = [];
  let remainingLength = maxLength;
  let candidates = sentences.filter(({ text }) => text.length <= maxLength);

  while (candidates.length > 0) {
    const addition = findBestAddition(candidates, selection, pageCounts);
    selection.push(addition);
    remainingLength -= addition.text.length + 1;
    candidates = candidates.filter(
      sentence =>
        sentence !== addition && sentence.text.length <= remainingLength,
    );
  }

  if (selection.length === 0) {
    return fitText(splitSentences(pageText).join('\n'), maxLength);
  }
  return sentences
    .filter(sentence => selection.includes(sentence))
    .map(({ text }) => text + (SENTENCE_END_PATTERN.test(text) ? ' ' : '\n'))
    .join('')
    .replaceAll(' • ', '\n• ')
    .trimEnd();
}
