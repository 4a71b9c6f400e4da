import { mergeBoxes } from '../../ink/geometry';
import { splitWhen } from '../../ink/sequences';

/** Characters of context around a match: together, about two lines of a row. */
const CONTEXT_BEFORE_LENGTH = 32;
const CONTEXT_AFTER_LENGTH = 64;

/** Removes accents and typographic variants without changing any index. */
export function foldText(text) {
  return text
    .replace(/[\u00c0-\u024f\u0386-\u03ce\u1e00-\u1eff]/g, letter =>
      letter.normalize('NFD').charAt(0),
    )
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Returns the pattern for the literal text `query`, or null if it is blank. */
export function createSearchPattern(query) {
  const source = foldText(query.normalize('NFC').trim())
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/\s+/g, '\\s+')
    // A compound that is split across lines loses its hyphen in the page text.
    .replace(/\b-\b/g, '-?');
  return source ? new RegExp(source, 'gi') : null;
}

export function hasMatch(text, pattern) {
  return foldText(text).search(pattern) !== -1;
}

/** Returns one box per line for the words that overlap the text range. */
function getRangeBoxes(words, startIndex, endIndex) {
  const rangeWords = words.filter(
    word => word.startIndex < endIndex && word.endIndex > startIndex,
  );
  return splitWhen(rangeWords, (a, b) => a.lineIndex !== b.lineIndex).map(
    lineWords => mergeBoxes(lineWords.map(word => word.box)),
  );
}

function getContextBefore(text, index) {
  const startIndex = Math.max(0, index - CONTEXT_BEFORE_LENGTH);
  const context = text.slice(startIndex, index).replace(/\s+/g, ' ');
  return startIndex > 0 ? `…${context.replace(/^\S* /, '')}` : context;
}

function getContextAfter(text, index) {
  const endIndex = index + CONTEXT_AFTER_LENGTH;
  const context = text.slice(index, endIndex).replace(/\s+/g, ' ');
  return endIndex < text.length ? `${context.replace(/ \S*$/, '')}…` : context;
}

/** Returns { before, match, after, boxes } for each match in a page's content. */
export function findMatches({ text, words }, pattern) {
  return [...foldText(text).matchAll(pattern)].map(match => {
    const endIndex = match.index + match[0].length;
    return {
      before: getContextBefore(text, match.index),
      match: text.slice(match.index, endIndex).replace(/\s+/g, ' '),
      after: getContextAfter(text, endIndex),
      boxes: getRangeBoxes(words, match.index, endIndex),
    };
  });
}
