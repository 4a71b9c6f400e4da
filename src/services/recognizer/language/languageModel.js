// Scores a text one character at a time. The `score` of a state is the natural
// logarithm of the probability of its text, with the last word as a prefix.
import {
  getCapitalCost,
  getCharacterCost,
  getCharacterKind,
} from './characterCosts';
import {
  ROOT_NODE,
  START_CONTEXT,
  WORD_BOUNDARY,
  advanceContext,
  getLetterIndex,
} from './lexiconFormat';
import { NO_NODE } from './loadLexicon';

/** Share of words that are not in the lexicon. They are scored by their spelling. */
const UNKNOWN_WORD_PROBABILITY = 0.03;

/** Share of words in capitals that are acronyms, and the probability of each of their letters. */
const ACRONYM_PROBABILITY = 0.3;
const ACRONYM_LETTER_PROBABILITY = 0.015;

export const INITIAL_LANGUAGE_STATE = {
  score: 0,
  /** The score without the word being written. */
  settledScore: 0,
  character: ' ',
  kind: 'space',
  /** The kind of the last character that is not a space or a parenthesis. */
  tokenKind: 'space',
  wordLength: 0,
  isSentenceStart: true,
  isLeadingZero: false,
  hasNumber: false,
  /** Whether the last word of several letters was in capitals. */
  isInCapitals: false,
  /** What the capital of the word being written has cost. */
  capitalCost: 0,
  node: ROOT_NODE,
  previousWordNode: NO_NODE,
  spellingContext: START_CONTEXT,
  spellingProbability: UNKNOWN_WORD_PROBABILITY,
  acronymProbability: ACRONYM_PROBABILITY,
};

/** Returns the score of `state` with its last word complete. */
export function getFinalScore(lexicon, state) {
  if (state.wordLength === 0) {
    return state.score;
  }
  const wordProbability =
    lexicon.getWordProbability(state.node) +
    state.acronymProbability +
    state.spellingProbability *
      lexicon.getSpellingProbability(state.spellingContext, WORD_BOUNDARY);
  return (
    state.settledScore +
    Math.log(wordProbability) +
    lexicon.getPairBonus(state.previousWordNode, state.node) +
    (lexicon.isName(state.node) ? state.capitalCost : 0)
  );
}

function appendLetter(lexicon, state, character, kind) {
  const letterIndex = getLetterIndex(character);
  const node = lexicon.findChild(state.node, letterIndex);
  const settledScore =
    state.settledScore - getCharacterCost(character, kind, state);
  const spellingProbability =
    state.spellingProbability *
    lexicon.getSpellingProbability(state.spellingContext, letterIndex);
  const acronymProbability =
    kind === 'upper'
      ? state.acronymProbability * ACRONYM_LETTER_PROBABILITY
      : 0;
  return {
    score:
      settledScore +
      Math.log(
        lexicon.getPrefixProbability(node) +
          spellingProbability +
          acronymProbability,
      ),
    settledScore,
    character,
    kind,
    tokenKind: kind,
    wordLength: state.wordLength + 1,
    isSentenceStart: false,
    isLeadingZero: false,
    hasNumber: state.hasNumber,
    isInCapitals:
      state.wordLength === 0 ? state.isInCapitals : kind === 'upper',
    capitalCost:
      state.wordLength === 0 && kind === 'upper'
        ? getCapitalCost(state)
        : state.capitalCost,
    node,
    previousWordNode: state.previousWordNode,
    spellingContext: advanceContext(state.spellingContext, letterIndex),
    spellingProbability,
    acronymProbability,
  };
}

function findWordNode(lexicon, word) {
  return [...word].reduce(
    (node, letter) => lexicon.findChild(node, getLetterIndex(letter)),
    ROOT_NODE,
  );
}

/** Returns the word that predicts the next one. A number predicts what "ten" does. */
function findContextNode(lexicon, state, character, kind) {
  if (kind === 'space') {
    return state.wordLength > 0 ? state.node : state.previousWordNode;
  }
  if (kind === 'digit') {
    return findWordNode(lexicon, 'ten');
  }
  return character === '%' ? findWordNode(lexicon, 'percent') : NO_NODE;
}

function appendSeparator(lexicon, state, character, kind) {
  const score =
    getFinalScore(lexicon, state) - getCharacterCost(character, kind, state);
  return {
    ...INITIAL_LANGUAGE_STATE,
    score,
    settledScore: score,
    character,
    kind,
    tokenKind: ' ()'.includes(character) ? state.tokenKind : kind,
    isSentenceStart: kind === 'space' && '.?!'.includes(state.character),
    isInCapitals: state.isInCapitals,
    isLeadingZero:
      character === '0' && ['space', 'operator'].includes(state.kind),
    hasNumber: state.hasNumber || kind === 'digit',
    previousWordNode: findContextNode(lexicon, state, character, kind),
  };
}

export function appendCharacter(lexicon, state, character) {
  const kind = getCharacterKind(character, state);
  return kind === 'lower' || kind === 'upper'
    ? appendLetter(lexicon, state, character, kind)
    : appendSeparator(lexicon, state, character, kind);
}
