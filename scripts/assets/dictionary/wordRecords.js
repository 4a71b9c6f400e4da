import lexicon from 'wink-lexicon';
import {
  getWordKey,
  packSense,
} from '../../../src/services/assistant/reference/dictionaryFormat';
import { getCategory } from './categories';
import { getLabel } from './labels';
import { getNames, getTargets } from './readSynsets';

/** Later senses are too rare to be worth their bytes. */
const MAX_SENSE_COUNT = 10;
const MAX_RELATED_WORD_COUNT = 10;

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
  const packedSenses = senses.slice(0, MAX_SENSE_COUNT).map(sense =>
    packSense({
      label: getLabel(sense.synset, sense.name),
      gloss: sense.definition,
      category: getCategory(sense.synset),
      weight: sense.weight,
      relatedWords: senses.length > 1 ? getRelatedWords(sense) : '',
    }),
  );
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
