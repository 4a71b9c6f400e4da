// Indexes the phrases of a gloss that single out its entry, such as "the largest
// planet" and "inventor of the telephone". A question matches a phrase only when
// both have exactly the same terms.
import {
  getPhraseKey,
  packSense,
} from '../../../src/services/assistant/reference/dictionaryFormat';
import { getCategory, isKindOfPerson } from './categories';
import { getDefinition } from './glosses';
import { getLabel } from './labels';
import { isOffensive } from './offensiveEntries';
import { getNames } from './readSynsets';

const RANK =
  'largest|biggest|smallest|longest|shortest|highest|tallest|lowest|deepest|oldest|fastest|swiftest|brightest|nearest|closest|hardest|lightest|heaviest|first|\\d+(?:st|nd|rd|th)';
const ACHIEVEMENT =
  'invent(?:ed|or of)|discover(?:ed|er of|y of)|found(?:ed|er of)|wrote|author of|painted|composed|created|designed|developed|formulated|built|assassin(?:ated| of)|killed';
const PHRASE_END =
  '(?=$|[,:]| (?:and|or|who|whose|which|that|with|but|from \\d|in \\d{4})\\b)';

const RANK_PATTERN = new RegExp(
  `(?<=^|\\b(?:the|and|became|world's) )(?:${RANK}) .+?${PHRASE_END}`,
  'g',
);
const ACHIEVEMENT_PATTERN = new RegExp(
  `\\b(?:${ACHIEVEMENT}) (?!(?:by|in|about|for|on)\\b).+?${PHRASE_END}`,
  'g',
);
const DEITY_PATTERN = new RegExp(`\\bgod(?:dess)? of .+?${PHRASE_END}`, 'g');
const MYTHOLOGY_PATTERN = /\b(?:Greek|Roman|Norse|Egyptian|Hindu|Celtic)\b/;

/** A definition that people ask in reverse: "what is the fear of spiders called". */
const REVERSIBLE_PATTERN =
  /^(?:an? |the )?(?:young|female|male|(?:\w+ )?(?:fear|study) of|branch of \w+ that studies) .+/g;

/** Marks a clause that does not claim its phrase outright. */
const HEDGE_PATTERN =
  /\b(?:one of|among|some of|once|former|formerly|until|second|third|not|probably|perhaps|said|site of|contains|containing|includes|including|home of|has|counterpart|identified)\b/;

const PATTERNS_BY_CATEGORY = {
  person: [RANK_PATTERN, ACHIEVEMENT_PATTERN],
  place: [RANK_PATTERN],
  nature: [RANK_PATTERN, REVERSIBLE_PATTERN],
  noun: [REVERSIBLE_PATTERN],
};

function extractPhrases(definition, category) {
  const mythology = definition.split('; ')[0].match(MYTHOLOGY_PATTERN)?.[0];
  const patterns = PATTERNS_BY_CATEGORY[category];
  return definition
    .replace(/ ?\([^)]*\)/g, '')
    .split('; ')
    .map(clause => clause.trim())
    .filter(clause => !HEDGE_PATTERN.test(clause))
    .flatMap(clause => [
      ...patterns.flatMap(pattern => clause.match(pattern) ?? []),
      ...((mythology && clause.match(DEITY_PATTERN)) ?? []).map(
        phrase => `${mythology} ${phrase}`,
      ),
    ]);
}

/** Returns [key, packed sense] for each phrase that exactly one entry has. */
export function createPhraseRecords(synsets) {
  const sensesByKey = new Map();
  for (const synset of synsets) {
    const category = getCategory(synset);
    if (
      category in PATTERNS_BY_CATEGORY &&
      !isKindOfPerson(synset) &&
      !isOffensive(synset, 0)
    ) {
      const gloss = getDefinition(synset);
      const label = getLabel(synset, getNames(synset)[0]);
      const keys = extractPhrases(gloss, category).map(getPhraseKey);
      for (const key of new Set(keys.filter(Boolean))) {
        const senses = sensesByKey.get(key) ?? [];
        sensesByKey.set(key, [...senses, { label, gloss, category }]);
      }
    }
  }
  return [...sensesByKey]
    .filter(([, senses]) => senses.length === 1)
    .map(([key, [sense]]) => [key, packSense(sense)]);
}
