import { stem } from 'porter2';
import baseForms from '../../../assets/generated/baseForms.json';
import { createWordSet, splitWords } from './words';

const STOP_WORDS = createWordSet(`
  a an the of in on at to for from by with as and or is are was were be been
  being am do does did has have had what whats which who whom whose when where
  why how that this these those it its s there their his her they he she can
  could would will please tell many much name named called known kind about into
`);

export function isStopWord(word) {
  return STOP_WORDS.has(word);
}

/** Maps "wrote" and "writer" to "write", and "French" to "france". */
export function getBaseForm(word) {
  return Object.hasOwn(baseForms, word) ? baseForms[word] : word;
}

/** Returns the terms of `text`: the stemmed base forms of its content words, in order. */
export function extractTerms(text) {
  return splitWords(text)
    .filter(word => !isStopWord(word))
    .map(word => stem(getBaseForm(word)));
}

export function extractDistinctTerms(text) {
  return [...new Set(extractTerms(text))];
}
