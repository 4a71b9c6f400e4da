import { formatList } from '../../../src/services/assistant/text/words';
import { getCategory, isInstanceOf } from './categories';
import { isFormer } from './glosses';
import { getNames, getTargets } from './readSynsets';

const REGION_CLASSES = {
  continent: /^continent$/,
  country: /(?:country|nation)$/,
  state: /^(?:American|Australian) state$/,
  province: /^Canadian province$/,
};

/** Places that WordNet files in one region, though they span two or are disputed. */
const EXCEPTIONS = {
  continent:
    /^(?:Russia|Turkey|Kazakhstan|Georgia|Armenia|Azerbaijan|Cyprus|Hawaii)$/,
  country: /^(?:Jerusalem|Taipei|Taiwan|West Bank|Gaza Strip)$/,
};

/** Returns the nearest enclosing regions of `place` that are of the given kind. */
function findRegions(place, regionKind) {
  if (EXCEPTIONS[regionKind]?.test(getNames(place)[0])) {
    return [];
  }
  return getTargets(place, 'whole').flatMap(whole =>
    isInstanceOf(whole, REGION_CLASSES[regionKind])
      ? [whole]
      : findRegions(whole, regionKind),
  );
}

/** Adds "the" to names such as "United States" and "Netherlands". */
export function addArticle(regionName) {
  return /^United |Republic|Islands$|^(?:Netherlands|Philippines|Bahamas|Maldives|Gambia|Isle of Man)$/.test(
    regionName,
  )
    ? `the ${regionName}`
    : regionName;
}

/** States which `regionKind` ('continent', 'country', 'state' or 'province') a place is in. */
export function describeRegion(senses, regionKind) {
  const place = senses.find(({ synset }) => getCategory(synset) === 'place');
  const regions = [
    ...new Set(place ? findRegions(place.synset, regionKind) : []),
  ];
  // A river or a range can cross borders that WordNet does not record.
  const isCompact =
    place &&
    isInstanceOf(
      place.synset,
      /city|capital|town|port|country|nation|state|province/,
    );
  return isCompact && regions.length === 1 && !isFormer(regions[0])
    ? `${place.name} is in ${addArticle(getNames(regions[0])[0])}.`
    : undefined;
}

/** States the capital of a state or province. countryRecords.js has those of countries. */
export function describeCapital(senses) {
  const region = senses.find(
    ({ synset }) =>
      isInstanceOf(synset, REGION_CLASSES.state) ||
      isInstanceOf(synset, REGION_CLASSES.province),
  );
  const capitals = (region ? getTargets(region.synset, 'part') : []).filter(
    part => isInstanceOf(part, /^(?:state|provincial) capital$/),
  );
  return capitals.length === 1
    ? `The capital of ${getNames(region.synset)[0]} is ${getNames(capitals[0])[0]}.`
    : undefined;
}

export function describeNickname(senses) {
  const state = senses.find(({ synset }) =>
    isInstanceOf(synset, REGION_CLASSES.state),
  );
  const [name, ...otherNames] = state ? getNames(state.synset) : [];
  const nicknames = otherNames
    .filter(
      otherName => otherName.endsWith(' State') && !otherName.includes(name),
    )
    .map(nickname => `the ${nickname}`);
  return nicknames.length > 0
    ? `${name} is known as ${formatList(nicknames, 'or')}.`
    : undefined;
}
