// The format of the lexicon asset, which scripts/assets/recognizer.js writes: the
// uint32 element count of each section, then the sections, all little-endian.

/**
 * The trie is in breadth-first order, so the children of a node are consecutive.
 * Word pairs are sorted by first word, then by second word. Words are trie nodes.
 */
export const LEXICON_SECTIONS = [
  ['pairFirstNodes', Uint32Array],
  ['pairOffsets', Uint32Array],
  ['pairSecondNodes', Uint32Array],
  ['pairBonuses', Uint8Array],
  ['nodeLetters', Uint8Array],
  ['nodeChildCounts', Uint8Array],
  ['nodePrefixCosts', Uint8Array],
  ['nodeWordCosts', Uint8Array],
  ['trigramCosts', Uint8Array],
];

/** A cost or bonus is a natural logarithm, stored as a multiple of this step. */
export const LOG_STEP = 0.1;

/** The word cost of a node that is only a prefix. */
export const NO_WORD_COST = 255;

/** Letters are 0 to 25. In a trigram, this index marks the start or the end of a word. */
export const WORD_BOUNDARY = 26;
export const SYMBOL_COUNT = 27;

/** Added to the last letter of a word that is usually capitalized. */
export const NAME_LETTER_OFFSET = 32;

export const ROOT_NODE = 0;

export function getLetterIndex(letter) {
  return letter.toLowerCase().charCodeAt(0) - 'a'.charCodeAt(0);
}

/** A spelling context encodes the last two symbols of a word. */
export const START_CONTEXT = WORD_BOUNDARY * SYMBOL_COUNT + WORD_BOUNDARY;

export function advanceContext(context, symbol) {
  return (context % SYMBOL_COUNT) * SYMBOL_COUNT + symbol;
}
