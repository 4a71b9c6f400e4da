import { extractDistinctTerms } from '../text/terms';
import { capitalizeText } from '../text/words';

export const NAME_CATEGORIES = ['person', 'place', 'event', 'name'];
export const NOUN_CATEGORIES = ['noun', 'nature'];

/** [suffix, replacement, categories that take the suffix], after WordNet's morphy(7WN). */
const INFLECTIONS = [
  [/([^s])s$/, '$1', [...NOUN_CATEGORIES, 'verb']],
  [/ies$/, 'y', [...NOUN_CATEGORIES, 'verb']],
  [/(s|x|z|ch|sh|o)es$/, '$1', [...NOUN_CATEGORIES, 'verb']],
  [/(?:ed|ing)$/, 'e', ['verb']],
  [/(?:ed|ing)$/, '', ['verb']],
  [/(.)\1(?:ed|ing)$/, '$1', ['verb']],
];

/** One term shared with the page counts as much as this factor in a sense's weight. */
const SHARED_TERM_FACTOR = 4;

/** Terms that occur in glosses and on pages of any subject, and so suggest no sense. */
const GENERIC_TERMS = new Set(
  extractDistinctTerms(`
    again alone also amount another back become between cannot cause change combine
    come condition consist contain cross describe different each especially follow
    form give great hold include involve large less like long make more most move
    number occur only order other over part particular place produce provide relate
    result same several small some something state such support take than then thing
    through time together under usually very while within without work
  `),
);

export function filterSenses(senses, categories) {
  return senses.filter(sense => categories.includes(sense.category));
}

export function isAbbreviation(sense) {
  return /^[A-Z]{2}/.test(sense.label);
}

/** Returns the entry of the headword that `word` is a regular inflection of, or null. */
export async function findBaseEntry(dictionary, word) {
  for (const [suffix, replacement, categories] of INFLECTIONS) {
    if (suffix.test(word)) {
      const entry = await dictionary.findHeadword(
        word.replace(suffix, replacement),
      );
      const senses = filterSenses(entry?.senses ?? [], categories);
      if (senses.length > 0) {
        return { ...entry, senses };
      }
    }
  }
  return null;
}

export async function findEntry(dictionary, word) {
  return (
    (await dictionary.findHeadword(word)) ?? findBaseEntry(dictionary, word)
  );
}

function countSharedTerms({ label, gloss, relatedWords }, pageTerms) {
  const labelTerms = extractDistinctTerms(label);
  return extractDistinctTerms(`${gloss} ${relatedWords}`).filter(
    term =>
      term.length > 3 &&
      pageTerms.has(term) &&
      !GENERIC_TERMS.has(term) &&
      !labelTerms.includes(term),
  ).length;
}

/**
 * Returns `senses` with the likeliest first, given the Set `pageTerms`. Each
 * gains a `sharedTermCount`, which also raises its `weight`.
 */
export function rankSenses(senses, pageTerms) {
  return senses
    .map(sense => {
      const sharedTermCount =
        pageTerms.size > 0 ? countSharedTerms(sense, pageTerms) : 0;
      const weight = sense.weight * SHARED_TERM_FACTOR ** sharedTermCount;
      return { ...sense, sharedTermCount, weight };
    })
    .sort((first, second) => second.weight - first.weight);
}

/** Words a sense as a dictionary entry: "Osmosis (biology): diffusion of…". */
export function formatSense({ label, gloss }) {
  const [, topic, definition] = gloss.match(/^(\([^()]*\) )?(.*?)\.?$/);
  // "pH" and "mRNA" keep their case.
  const heading = /^.[A-Z]/.test(label) ? label : capitalizeText(label);
  const hasTopic = topic && !heading.endsWith(')');
  return `${heading}${hasTopic ? ` ${topic.trim()}` : ''}: ${definition}.`;
}
