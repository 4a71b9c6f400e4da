// Builds the map from a word to the related word whose stem it shares as a term.
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { stem } from 'porter2';
import lexicon from 'wink-lexicon';
import { getCategory, LEXICAL_FILES } from './dictionary/categories';
import { getPointers, readSynsets } from './dictionary/readSynsets';

const SOURCE_DIRECTORY = path.join(__dirname, 'dictionary');

export const inputPaths = readdirSync(SOURCE_DIRECTORY).map(fileName =>
  path.join(SOURCE_DIRECTORY, fileName),
);
export const outputPaths = [
  path.join(__dirname, '../../src/assets/generated/baseForms.json'),
];

/** These override the derived pairs. "Founded" must not become "find". */
const SYNONYMS = {
  author: 'write',
  biggest: 'largest',
  closest: 'nearest',
  found: 'found',
  swiftest: 'fastest',
  tallest: 'highest',
};

/** Returns [word, target word] for each word-to-word pointer of `pointerType`. */
function getWordPairs(synset, pointerType, targetCategory) {
  return getPointers(synset, pointerType)
    .filter(
      ({ sourceIndex, target }) =>
        sourceIndex >= 0 && getCategory(target) === targetCategory,
    )
    .map(({ sourceIndex, target, targetIndex }) => [
      synset.words[sourceIndex].name.toLowerCase(),
      target.words[targetIndex].name.toLowerCase(),
    ]);
}

export function buildAsset() {
  const synsets = readSynsets();
  const agentNounPairs = synsets
    .filter(synset => synset.lexicalFile === LEXICAL_FILES.person)
    .flatMap(synset => getWordPairs(synset, 'derivation', 'verb'))
    .filter(([noun]) => /[eo]r$/.test(noun));
  const placeAdjectivePairs = synsets
    .filter(synset => synset.partOfSpeech === 'a')
    .flatMap(synset => getWordPairs(synset, 'pertainym', 'place'));

  const baseForms = new Map([
    ...agentNounPairs,
    ...agentNounPairs.map(([noun, verb]) => [`${noun}s`, verb]),
    ...placeAdjectivePairs,
    ...Object.entries(lexicon.wnNounExceptions),
    ...Object.entries(lexicon.irregularVerbs),
    ...Object.entries(SYNONYMS),
  ]);
  const usefulPairs = [...baseForms].filter(
    ([word, baseForm]) =>
      /^[a-z]+$/.test(word + baseForm) && stem(word) !== stem(baseForm),
  );
  writeFileSync(
    outputPaths[0],
    JSON.stringify(Object.fromEntries(usefulPairs)),
  );
}
