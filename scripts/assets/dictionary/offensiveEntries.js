import { createWordSet } from '../../../src/services/assistant/text/words';
import { getNames, getPointers } from './readSynsets';

const OFFENSIVE_USAGES = ['disparagement', 'ethnic slur', 'obscenity'];

const OFFENSIVE_GLOSS_PATTERN =
  /ethnic slur|pejorative(?:ly| today)|\([^)]*\b(?:offensive|derogatory|pejorative|vulgar|obscene)\)|(?:offensive|derogatory|disparaging|pejorative|contemptuous|vulgar|obscene)(?: \w+){0,2} (?:terms?|names?|words?|slang) (?:for|used)|(?:considered|used) (?:offensive|derogator|disparaging)/i;

/** Slurs and obscenities that WordNet leaves unlabelled in some sense. */
const UNLABELLED_WORDS = createWordSet(`
  blackamoor blowjob chinaman cretin fucking golliwog gook homo jewess
  mongolianism mongolism
  mongoloid mulatto negress negro negroid octoroon quadroon retard retarded slut
  sluttish wank wanker whore
`);

/** Returns true when word `wordIndex` of `synset` is offensive in that sense. */
export function isOffensive(synset, wordIndex) {
  const hasOffensiveUsage = getPointers(synset, 'usage').some(
    ({ sourceIndex, target }) =>
      (sourceIndex === -1 || sourceIndex === wordIndex) &&
      OFFENSIVE_USAGES.includes(getNames(target)[0]),
  );
  return (
    hasOffensiveUsage ||
    UNLABELLED_WORDS.has(synset.words[wordIndex].name.toLowerCase()) ||
    OFFENSIVE_GLOSS_PATTERN.test(synset.gloss)
  );
}
