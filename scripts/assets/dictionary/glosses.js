import { applyReplacements } from '../../../src/services/assistant/text/words';
import { getCategory, isProperName, LEXICAL_FILES } from './categories';
import { GLOSS_CORRECTIONS } from './corrections';
import { getNames, getTargets } from './readSynsets';

const REPLACEMENTS = [
  // Usage examples.
  [/[;:,]\s*(?:e\.g\.,? ?)?".*$/, ''],
  // Long lists in parentheses, which bury the definition.
  [/ \([^()]{90,}\)/g, ''],
  [/`/g, "'"],
  [/ ?-- ?/g, ', '],
  [/[\s;:,]+$/, ''],
];

/** Marks a clause about a named thing whose truth changes over the years. */
const VOLATILE_CLAUSE_PATTERN =
  /most populous|poorest|richest|currently|terrorist|(?:tallest|highest) (?:building|skyscraper)/;

/** Returns a clause that locates a place whose `gloss` names none of its regions. */
function getRegionClauses(synset, gloss) {
  const regions = getTargets(synset, 'whole').filter(
    region =>
      region.lexicalFile === LEXICAL_FILES.location && isProperName(region),
  );
  const isMissingRegion =
    getCategory(synset) === 'place' &&
    regions.length === 1 &&
    !getNames(regions[0]).some(name => gloss.includes(name));
  return isMissingRegion ? [`location: ${getNames(regions[0])[0]}`] : [];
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
