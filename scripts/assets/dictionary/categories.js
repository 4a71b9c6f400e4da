import { getNames, getTargets } from './readSynsets';

/** Numbers of WordNet's lexicographer files, from lexnames(5WN). */
export const LEXICAL_FILES = {
  act: 4,
  animal: 5,
  artifact: 6,
  body: 8,
  event: 11,
  location: 15,
  object: 17,
  person: 18,
  plant: 20,
  time: 28,
};

const CATEGORIES_BY_PART_OF_SPEECH = { v: 'verb', a: 'adjective', r: 'adverb' };

const NAME_CATEGORIES = {
  [LEXICAL_FILES.person]: 'person',
  [LEXICAL_FILES.artifact]: 'place',
  [LEXICAL_FILES.location]: 'place',
  [LEXICAL_FILES.object]: 'place',
  [LEXICAL_FILES.act]: 'event',
  [LEXICAL_FILES.event]: 'event',
  [LEXICAL_FILES.time]: 'event',
};

const NATURE_FILES = [
  LEXICAL_FILES.animal,
  LEXICAL_FILES.body,
  LEXICAL_FILES.object,
  LEXICAL_FILES.plant,
];

export function isProperName(synset) {
  // WordNet leaves a few people, whom their dates give away, without a class.
  return (
    getTargets(synset, 'class').length > 0 ||
    (synset.lexicalFile === LEXICAL_FILES.person && /\d\)$/.test(synset.gloss))
  );
}

/** Other names for kinds of people are too often insults to be offered unasked. */
export function isKindOfPerson(synset) {
  return synset.lexicalFile === LEXICAL_FILES.person && !isProperName(synset);
}

/** Returns true when a class of the proper name `synset` matches `classPattern`. */
export function isInstanceOf(synset, classPattern) {
  return getTargets(synset, 'class')
    .flatMap(getNames)
    .some(name => classPattern.test(name));
}

/** Returns one of the categories that dictionaryFormat.js lists. */
export function getCategory(synset) {
  if (synset.partOfSpeech !== 'n') {
    return CATEGORIES_BY_PART_OF_SPEECH[synset.partOfSpeech];
  }
  if (isProperName(synset)) {
    return NAME_CATEGORIES[synset.lexicalFile] ?? 'name';
  }
  return NATURE_FILES.includes(synset.lexicalFile) ? 'nature' : 'noun';
}
