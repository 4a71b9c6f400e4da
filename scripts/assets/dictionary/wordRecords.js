import lexicon from 'wink-lexicon';
import {
  getWordKey,
  packSense,
} from '../../../src/services/assistant/reference/dictionaryFormat';
import { NOUN_CATEGORIES } from '../../../src/services/assistant/reference/senses';
import { formatList } from '../../../src/services/assistant/text/words';
import { getCategory, isKindOfPerson } from './categories';
import { getLabel } from './labels';
import { isOffensive } from './offensiveEntries';
import { getNames, getTargets } from './readSynsets';

/** Later senses are too rare to be worth their bytes. */
const MAX_SENSE_COUNT = 10;
const MAX_RELATED_WORD_COUNT = 10;
const MAX_SYNONYM_COUNT = 3;

/** Per 100 million words. The class and other names of a commoner word are more obscure than it is. */
const MAX_REMARKED_FREQUENCY = 1000;

function isSpellingVariant(name, otherName) {
  return (
    otherName.toLowerCase().startsWith(name.slice(0, 3).toLowerCase()) &&
    Math.abs(name.length - otherName.length) <= 2
  );
}

/** Other names of a sense, without spelling variants and those that `entryText` has. */
function getSynonyms({ synset, name }, entryText) {
  const names = [name];
  getNames(synset).forEach((otherName, wordIndex) => {
    if (
      !names.some(keptName => isSpellingVariant(keptName, otherName)) &&
      !entryText.includes(otherName) &&
      !isOffensive(synset, wordIndex)
    ) {
      names.push(otherName);
    }
  });
  return names.slice(1, MAX_SYNONYM_COUNT + 1);
}

/** The class of a sense ("eating disorder"), unless `entryText` has it or it is one broad word. */
function getClassName({ synset }, entryText) {
  const name = getTargets(synset, 'hypernym')[0]?.words[0].name;
  return name?.includes(' ') && !entryText.includes(name) ? name : null;
}

/** Sentences that follow the definition of a noun when there is room. */
function getRemarks(sense, label) {
  if (
    !NOUN_CATEGORIES.includes(getCategory(sense.synset)) ||
    isKindOfPerson(sense.synset)
  ) {
    return '';
  }
  const entryText = `${label} ${sense.definition}`;
  const className = getClassName(sense, entryText);
  const synonyms = getSynonyms(sense, entryText);
  return [
    className && `A kind of ${className}.`,
    synonyms.length > 0 && `Also called ${formatList(synonyms, 'or')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Words whose presence on a page suggests this sense rather than another. */
function getRelatedWords({ synset, name }) {
  const neighbours = ['topic', 'hypernym', 'whole', 'part', 'hyponym'].flatMap(
    pointerType => getTargets(synset, pointerType),
  );
  const names = new Set([
    ...getNames(synset),
    ...neighbours.map(neighbour => neighbour.words[0].name),
  ]);
  names.delete(name);
  return [...names].slice(0, MAX_RELATED_WORD_COUNT).join(' ');
}

function packHeadword(frequency, senses) {
  const packedSenses = senses.slice(0, MAX_SENSE_COUNT).map(sense => {
    const label = getLabel(sense.synset, sense.name);
    return packSense({
      label,
      gloss: sense.definition,
      category: getCategory(sense.synset),
      weight: Number(sense.weight.toPrecision(2)),
      remarks:
        frequency <= MAX_REMARKED_FREQUENCY ? getRemarks(sense, label) : '',
      relatedWords: senses.length > 1 ? getRelatedWords(sense) : '',
    });
  });
  return [frequency, ...packedSenses];
}

/** Returns [key, value] for each headword and each irregular plural ("mitochondria"). */
export function createWordRecords(headwords) {
  const records = new Map(
    headwords.map(({ headword, frequency, senses }) => [
      getWordKey(headword),
      packHeadword(frequency, senses),
    ]),
  );
  for (const [plural, singular] of Object.entries(lexicon.wnNounExceptions)) {
    const record = records.get(getWordKey(singular));
    if (record && !records.has(getWordKey(plural))) {
      records.set(getWordKey(plural), record);
    }
  }
  return [...records];
}
