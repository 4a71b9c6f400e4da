import { applyReplacements } from '../../../src/services/assistant/text/words';
import { getCategory, isProperName } from './categories';
import { GLOSS_CORRECTIONS } from './corrections';
import { getNames, getTargets } from './readSynsets';

const REPLACEMENTS = [
  // Usage examples.
  [/[;:,]\s*(?:e\.g\.,? ?)?".*$/, ''],
  // Long lists in parentheses, which bury the definition.
  [/ \([^()]{70,}\)/g, ''],
  // An open range would claim that the person is still alive.
  [/\((\d{4})-\s*\)/, '(born in $1)'],
  [/`/g, "'"],
  [/ ?-- ?/g, ', '],
  [/[\s;:,]+$/, ''],
];

/** Marks a clause about a named thing whose truth changes over the years. */
const VOLATILE_CLAUSE_PATTERN =
  /most populous|poorest|richest|currently|terrorist|(?:tallest|highest) (?:building|skyscraper)/;

/** Returns true for a named thing, such as a country, that no longer exists. */
export function isFormer(synset) {
  const gloss = GLOSS_CORRECTIONS.get(synset.id) ?? synset.gloss;
  return isProperName(synset) && /^(?:an? |the )?former/.test(gloss);
}

/** Returns a clause that locates a place whose `gloss` names none of its regions. */
function getRegionClauses(synset, gloss) {
  const regions = getTargets(synset, 'whole').filter(
    region => getCategory(region) === 'place' && !isFormer(region),
  );
  const isLocated = regions
    .flatMap(getNames)
    .some(name => gloss.includes(name));
  if (getCategory(synset) !== 'place' || regions.length === 0 || isLocated) {
    return [];
  }
  return [`location: ${regions.map(region => getNames(region)[0]).join(', ')}`];
}

/** Returns the definition of `synset`, without examples or outdated clauses. */
export function getDefinition(synset) {
  if (GLOSS_CORRECTIONS.has(synset.id)) {
    return GLOSS_CORRECTIONS.get(synset.id);
  }
  const gloss = applyReplacements(synset.gloss, REPLACEMENTS);
  if (!isProperName(synset)) {
    return gloss;
  }
  const [firstClause, ...otherClauses] = gloss.split('; ');
  return [
    firstClause,
    ...otherClauses.filter(clause => !VOLATILE_CLAUSE_PATTERN.test(clause)),
    ...getRegionClauses(synset, gloss),
  ].join('; ');
}
