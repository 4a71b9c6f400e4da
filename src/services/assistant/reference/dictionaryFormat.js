// The dictionary asset is a hash table, read one bucket at a time. It starts
// with BUCKET_COUNT + 1 little-endian uint32 file offsets, which delimit the
// buckets. A bucket is UTF-8 text with one "\n<key>\t<JSON>" line per record.
import { getBaseForm, isStopWord } from '../text/terms';
import { applyReplacements, splitWords } from '../text/words';

export const DICTIONARY_ASSET_NAME = 'dictionary.bin';

/** A prime that gives buckets of about 1 KB. */
export const BUCKET_COUNT = 32749;
export const OFFSET_BYTE_LENGTH = 4;
export const HEADER_BYTE_LENGTH = (BUCKET_COUNT + 1) * OFFSET_BYTE_LENGTH;

/** Makes equal the phrases that differ only in wording. */
const PHRASE_REWRITES = [
  [/\b(?:world|on earth|all|ever|living|(?:our )?solar system)\b/g, ''],
  [/\bto (?:set foot|walk|land|travel) (?=on|in)/, ''],
  [/\b(?:mountain )?peak\b/, 'mountain'],
  [/\b(?:usa?|united states of america)$/, 'united states'],
  [/^what do you call|\b(?:word|term) for\b/, ''],
  [/\b(?:baby|newborn)\b/, 'young'],
  [/\b(?:morbid|abnormal|irrational) fear/, 'fear'],
  [/\bscientific study|\bbranch of \w+ that studies/, 'study'],
  [/\b1st\b/, 'first'],
];

/** Porter's stemmer is too strong for phrases: it makes "organism" equal to "organ". */
const INFLECTION_PATTERN = /(?:ed|e?s|e|y)$/;

export function getBucketIndex(key) {
  let hash = 0;
  for (let index = 0; index < key.length; index++) {
    hash = (hash * 131 + key.charCodeAt(index)) % BUCKET_COUNT;
  }
  return hash;
}

export function getLinePrefix(key) {
  return `\n${key}\t`;
}

/** Makes "Ohm's Law" equal to "ohms law", and "U.S." to "us". */
export function normalizeHeadword(text) {
  return splitWords(text.replace(/['’.]/g, '')).join(' ');
}

/** Key of a headword's [frequency, ...packed senses]. */
export function getWordKey(headword) {
  return `word:${normalizeHeadword(headword)}`;
}

/** Key of the sentence that states `relation` (such as 'capital') of `subject`. */
export function getFactKey(relation, subject) {
  return `${relation}:${normalizeHeadword(subject)}`;
}

/** Key of the one entry whose gloss has a phrase with exactly these terms, or null. */
export function getPhraseKey(phrase) {
  const terms = splitWords(
    applyReplacements(
      normalizeHeadword(phrase.replaceAll("'s", '')),
      PHRASE_REWRITES,
    ),
  )
    .filter(word => !isStopWord(word))
    .map(word => getBaseForm(word).replace(INFLECTION_PATTERN, ''));
  return terms.length > 1 ? `phrase:${terms.sort().join(' ')}` : null;
}

/**
 * A sense is stored as an array, since field names would add 10 MB.
 * `category` is 'verb', 'adjective', 'adverb', 'noun', 'nature' (a noun for a
 * natural thing), or for a proper name 'person', 'place', 'event' or 'name'.
 */
export function packSense({
  label,
  gloss,
  category,
  weight,
  remarks,
  relatedWords,
}) {
  return [label, gloss, category, weight, remarks, relatedWords];
}

export function unpackSense([
  label,
  gloss,
  category,
  weight,
  remarks,
  relatedWords,
]) {
  return { label, gloss, category, weight, remarks, relatedWords };
}
