// Each describe function takes a headword's senses, likeliest first, and returns
// the sentence that states one fact about it, or undefined.
import { getFactKey } from '../../../src/services/assistant/reference/dictionaryFormat';
import { formatList } from '../../../src/services/assistant/text/words';
import { getCategory, isProperName } from './categories';
import { findExpansion, getLabel } from './labels';
import { isOffensive } from './offensiveEntries';
import { getNames, getPointers, getTargets } from './readSynsets';
import {
  describeCapital,
  describeNickname,
  describeRegion,
} from './regionFacts';

const MAX_SYNONYM_COUNT = 5;

function describeElement(senses) {
  for (const { synset } of senses) {
    const names = getNames(synset);
    const atomicNumber = names.find(name => /^atomic number \d/.test(name));
    const symbol = names.find(name => /^[A-Z][a-z]?$/.test(name));
    if (atomicNumber && symbol) {
      return `The element ${names[0]} (${symbol}) has ${atomicNumber}.`;
    }
  }
  return undefined;
}

function describeLifeEvent(senses, verb, yearPattern) {
  const person = senses.find(({ synset }) => getCategory(synset) === 'person');
  const year = person?.definition.match(yearPattern)?.[1];
  return year && `${getLabel(person.synset, person.name)} ${verb} in ${year}.`;
}

function describeBirth(senses) {
  return describeLifeEvent(
    senses,
    'was born',
    /\((?:born (?:in )?|(?=\d{4}-))(\d{4})(?:-\d{4})?\)$/,
  );
}

function describeDeath(senses) {
  return describeLifeEvent(senses, 'died', /\(\d{4}-(\d{4})\)$/);
}

function describeAbbreviation(senses) {
  const expansions = senses.map(({ synset, name }) =>
    findExpansion(synset, name),
  );
  const names = [...new Set(expansions.filter(Boolean))].slice(0, 2);
  return names.length > 0
    ? `${senses[0].name.toUpperCase()} stands for ${formatList(names, 'or')}.`
    : undefined;
}

function describeOpposite(senses) {
  const antonyms = senses.flatMap(({ synset, wordIndex }) =>
    getPointers(synset, 'antonym')
      .filter(({ sourceIndex }) => sourceIndex === wordIndex)
      .map(({ target, targetIndex }) => target.words[targetIndex].name),
  );
  const names = [...new Set(antonyms)].slice(0, 2);
  return names.length > 0
    ? `The opposite of ${senses[0].name} is ${formatList(names, 'or')}.`
    : undefined;
}

function describeSynonyms([{ synset, name }], frequency) {
  if (isProperName(synset) || frequency === 0) {
    return undefined;
  }
  const synonyms = [synset, ...getTargets(synset, 'similar')]
    .flatMap(related =>
      related.words.filter((_word, index) => !isOffensive(related, index)),
    )
    .filter(word => word.name !== name)
    .sort((first, second) => second.tagCount - first.tagCount)
    .map(word => word.name);
  const names = [...new Set(synonyms)].slice(0, MAX_SYNONYM_COUNT);
  return names.length > 0
    ? `Close in meaning to ${name}: ${names.join(', ')}.`
    : undefined;
}

const DESCRIBERS = Object.entries({
  abbreviation: describeAbbreviation,
  birth: describeBirth,
  capital: describeCapital,
  continent: senses => describeRegion(senses, 'continent'),
  country: senses => describeRegion(senses, 'country'),
  death: describeDeath,
  element: describeElement,
  nickname: describeNickname,
  opposite: describeOpposite,
  province: senses => describeRegion(senses, 'province'),
  state: senses => describeRegion(senses, 'state'),
  synonym: describeSynonyms,
});

/** Returns [key, sentence] for each fact that WordNet states about a headword. */
export function createFactRecords(headwords) {
  return headwords.flatMap(({ headword, frequency, senses }) =>
    DESCRIBERS.map(([relation, describe]) => [
      relation,
      describe(senses, frequency),
    ])
      .filter(([, sentence]) => sentence)
      .map(([relation, sentence]) => [
        getFactKey(relation, headword),
        sentence,
      ]),
  );
}
