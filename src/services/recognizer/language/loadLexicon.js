import { createArrayReader } from '../createArrayReader';
import {
  LEXICON_SECTIONS,
  LOG_STEP,
  NAME_LETTER_OFFSET,
  NO_WORD_COST,
  SYMBOL_COUNT,
} from './lexiconFormat';

/** The node of a string with which no word starts. */
export const NO_NODE = -1;

const NODES_PER_SLICE = 10000;

async function indexChildren(childCounts, yieldWhenDue) {
  const firstChildren = new Uint32Array(childCounts.length + 1);
  firstChildren[0] = 1;
  for (let node = 0; node < childCounts.length; node++) {
    firstChildren[node + 1] = firstChildren[node] + childCounts[node];
    if (node % NODES_PER_SLICE === 0) {
      await yieldWhenDue();
    }
  }
  return firstChildren;
}

/** Returns the index of `value` in the ascending `values[start..end)`, or -1. */
function searchSorted(values, value, start, end) {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (values[middle] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low < end && values[low] === value ? low : -1;
}

/** Returns the lookups of the lexicon in `bytes`. A prefix or a word is a node of its trie. */
export async function loadLexicon(bytes, yieldWhenDue) {
  const readArray = createArrayReader(bytes);
  const lengths = readArray(Uint32Array, LEXICON_SECTIONS.length);
  const {
    pairFirstNodes,
    pairOffsets,
    pairSecondNodes,
    pairBonuses,
    nodeLetters,
    nodeChildCounts,
    nodePrefixCosts,
    nodeWordCosts,
    trigramCosts,
  } = Object.fromEntries(
    LEXICON_SECTIONS.map(([name, ArrayType], index) => [
      name,
      readArray(ArrayType, lengths[index]),
    ]),
  );
  const firstChildren = await indexChildren(nodeChildCounts, yieldWhenDue);
  const probabilitiesByCost = Array.from(
    { length: NO_WORD_COST + 1 },
    (_, cost) => (cost === NO_WORD_COST ? 0 : Math.exp(-LOG_STEP * cost)),
  );

  return {
    findChild(node, letterIndex) {
      if (node !== NO_NODE) {
        for (
          let child = firstChildren[node];
          child < firstChildren[node + 1];
          child++
        ) {
          if (nodeLetters[child] % NAME_LETTER_OFFSET === letterIndex) {
            return child;
          }
        }
      }
      return NO_NODE;
    },
    /** Returns the logarithm of how much the first word raises the probability of the second. */
    getPairBonus(firstNode, secondNode) {
      const row = searchSorted(
        pairFirstNodes,
        firstNode,
        0,
        pairFirstNodes.length,
      );
      const index =
        row < 0
          ? -1
          : searchSorted(
              pairSecondNodes,
              secondNode,
              pairOffsets[row],
              pairOffsets[row + 1],
            );
      return index < 0 ? 0 : LOG_STEP * pairBonuses[index];
    },
    getPrefixProbability: node =>
      node === NO_NODE ? 0 : probabilitiesByCost[nodePrefixCosts[node]],
    getWordProbability: node =>
      node === NO_NODE ? 0 : probabilitiesByCost[nodeWordCosts[node]],
    getSpellingProbability: (context, symbol) =>
      probabilitiesByCost[trigramCosts[context * SYMBOL_COUNT + symbol]],
    isName: node => node !== NO_NODE && nodeLetters[node] >= NAME_LETTER_OFFSET,
  };
}
