// Rows: { text, reference }. ROUGE is the F1 score over stemmed words.
import { stem } from 'porter2';
import { MAX_SUMMARY_LENGTH } from '../../src/constants/answerLengths';
import {
  countOccurrences,
  splitWords,
} from '../../src/services/assistant/text/words';
import { readJsonLines } from '../support/jsonLines';
import { getMean } from '../support/statistics';
import { askAssistant } from './assistant/askAssistant';

function getStems(text) {
  return splitWords(text).map(word => stem(word));
}

function getStemPairs(text) {
  const stems = getStems(text);
  return stems.slice(1).map((second, index) => `${stems[index]} ${second}`);
}

function computeRouge({ summary, reference }, tokenize) {
  const summaryTokens = tokenize(summary);
  const referenceTokens = tokenize(reference);
  const referenceCounts = countOccurrences(referenceTokens);
  let overlapCount = 0;
  for (const [token, count] of countOccurrences(summaryTokens)) {
    overlapCount += Math.min(count, referenceCounts.get(token) ?? 0);
  }
  return (2 * overlapCount) / (summaryTokens.length + referenceTokens.length);
}

export async function evaluateTask(dataPath) {
  const results = [];
  for (const { text, reference } of readJsonLines(dataPath)) {
    const summary = await askAssistant({
      kind: 'summary',
      pageText: text,
      maxLength: MAX_SUMMARY_LENGTH,
    });
    results.push({ summary, reference });
  }

  function getMeanRouge(tokenize) {
    return getMean(results.map(result => computeRouge(result, tokenize)));
  }

  return {
    rowCount: results.length,
    rouge1: getMeanRouge(getStems),
    rouge1Unstemmed: getMeanRouge(splitWords),
    rouge2: getMeanRouge(getStemPairs),
  };
}
