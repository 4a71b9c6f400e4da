import { splitWhen, sumBy } from '../../../src/ink/sequences';
import {
  LEXICON_SECTIONS,
  LOG_STEP,
  NAME_LETTER_OFFSET,
  NO_WORD_COST,
  START_CONTEXT,
  SYMBOL_COUNT,
  WORD_BOUNDARY,
  advanceContext,
  getLetterIndex,
} from '../../../src/services/recognizer/language/lexiconFormat';

/** Additive smoothing of the letter trigram counts. */
const TRIGRAM_PSEUDOCOUNT = 0.3;

/** Keeps the lexicon and the network under 3 MB together. */
const MAX_PAIR_COUNT = 150000;

/** Share of a word's probability that depends on the word before it. */
const PAIR_SHARE = 0.5;

function encodeCost(probability) {
  return Math.min(Math.round(-Math.log(probability) / LOG_STEP), NO_WORD_COST);
}

/** Returns the trie nodes of `vocabulary` in breadth-first order. */
function listTrieNodes(vocabulary) {
  const nodesByPrefix = new Map([
    ['', { prefix: '', probability: 1, childCount: 0 }],
  ]);
  for (const word of [...vocabulary.keys()].sort()) {
    for (let length = 1; length <= word.length; length++) {
      const prefix = word.slice(0, length);
      if (!nodesByPrefix.has(prefix)) {
        nodesByPrefix.set(prefix, { prefix, probability: 0, childCount: 0 });
        nodesByPrefix.get(prefix.slice(0, -1)).childCount++;
      }
      nodesByPrefix.get(prefix).probability += vocabulary.get(word).probability;
    }
  }
  return [...nodesByPrefix.values()].sort(
    (a, b) => a.prefix.length - b.prefix.length,
  );
}

function encodeTrie(nodes, vocabulary) {
  return {
    nodeLetters: nodes.map(
      ({ prefix }) =>
        getLetterIndex(prefix.at(-1) ?? 'a') +
        (vocabulary.get(prefix)?.isName ? NAME_LETTER_OFFSET : 0),
    ),
    nodeChildCounts: nodes.map(({ childCount }) => childCount),
    nodePrefixCosts: nodes.map(({ probability }) => encodeCost(probability)),
    nodeWordCosts: nodes.map(({ prefix }) =>
      encodeCost(vocabulary.get(prefix)?.probability ?? 0),
    ),
  };
}

function encodeTrigrams(vocabulary) {
  const countsByContext = Array.from({ length: SYMBOL_COUNT ** 2 }, () =>
    Array(SYMBOL_COUNT).fill(TRIGRAM_PSEUDOCOUNT),
  );
  for (const word of vocabulary.keys()) {
    let context = START_CONTEXT;
    for (const symbol of [...[...word].map(getLetterIndex), WORD_BOUNDARY]) {
      countsByContext[context][symbol]++;
      context = advanceContext(context, symbol);
    }
  }
  return {
    trigramCosts: countsByContext.flatMap(counts => {
      const totalCount = sumBy(counts, count => count);
      return counts.map(count => encodeCost(count / totalCount));
    }),
  };
}

/** Keeps the pairs that tell most about their second word. */
function encodePairs(wordPairs, nodes, vocabulary) {
  const indexesByPrefix = new Map(
    nodes.map(({ prefix }, index) => [prefix, index]),
  );
  const pairs = wordPairs
    .filter(({ words }) => words.every(word => vocabulary.has(word)))
    .map(({ words, probability }) => {
      const [first, second] = words.map(
        word => vocabulary.get(word).probability,
      );
      const [firstNode, secondNode] = words.map(word =>
        indexesByPrefix.get(word),
      );
      const lift = Math.min(probability / first, 1) / second;
      return {
        firstNode,
        secondNode,
        probability,
        bonus: Math.log(1 - PAIR_SHARE + PAIR_SHARE * lift),
      };
    })
    .filter(({ bonus }) => bonus > LOG_STEP)
    .sort((a, b) => b.probability * b.bonus - a.probability * a.bonus)
    .slice(0, MAX_PAIR_COUNT)
    .sort((a, b) => a.firstNode - b.firstNode || a.secondNode - b.secondNode);
  const rows = splitWhen(pairs, (a, b) => a.firstNode !== b.firstNode);
  const pairOffsets = [0];
  for (const row of rows) {
    pairOffsets.push(pairOffsets.at(-1) + row.length);
  }
  return {
    pairFirstNodes: rows.map(([{ firstNode }]) => firstNode),
    pairOffsets,
    pairSecondNodes: pairs.map(({ secondNode }) => secondNode),
    pairBonuses: pairs.map(({ bonus }) => Math.round(bonus / LOG_STEP)),
  };
}

/** Returns the bytes of the lexicon asset. See vocabulary.js for the arguments. */
export function encodeLexicon(vocabulary, wordPairs) {
  const nodes = listTrieNodes(vocabulary);
  const values = {
    ...encodeTrie(nodes, vocabulary),
    ...encodeTrigrams(vocabulary),
    ...encodePairs(wordPairs, nodes, vocabulary),
  };
  const sections = LEXICON_SECTIONS.map(([name, ArrayType]) =>
    ArrayType.from(values[name]),
  );
  const lengths = Uint32Array.from(sections, section => section.length);
  return Buffer.concat(
    [lengths, ...sections].map(array => new Uint8Array(array.buffer)),
  );
}
