import { isInstanceOf } from './categories';
import { isFormer } from './glosses';
import { getTargets } from './readSynsets';

const SCHOOL_SUBJECT_PATTERN =
  /^\([^)]*(?:biology|chemistry|physics|mathematics|astronomy|genetics|economics|geology|thermodynamics|statistics|computer science)/;

const SCIENCE_CLASS_PATTERN =
  /^(?:atmospheric phenomenon|compound|discipline|organic process|physical property|real number)$/;

function isScienceTerm(synset) {
  return getTargets(synset, 'hypernym').some(
    hypernym =>
      SCIENCE_CLASS_PATTERN.test(hypernym.words[0].name) ||
      isScienceTerm(hypernym),
  );
}

/** WordNet's counts come from American prose of 1961. This corrects them for a student of today. */
function getAudienceFactor(synset, definition) {
  if (isFormer(synset)) {
    return 0.02;
  }
  if (
    isInstanceOf(synset, /fictional|deity|imaginary|mythical|^town$/) ||
    definition.startsWith('a resident of') ||
    getTargets(synset, 'usage').length > 0
  ) {
    return 0.25;
  }
  if (isInstanceOf(synset, /country$/)) {
    return 8;
  }
  return SCHOOL_SUBJECT_PATTERN.test(definition) ||
    isInstanceOf(synset, /planet$/) ||
    (synset.partOfSpeech === 'n' && isScienceTerm(synset))
    ? 2
    : 1;
}

/**
 * Estimates how likely a sense is to be the one meant, from how often it was
 * tagged and, more weakly, from how many other entries it links to.
 */
export function getSenseWeight(synset, { tagCount }, definition) {
  const prominence = Math.log2(2 + synset.pointers.length);
  return (tagCount + 1) * prominence * getAudienceFactor(synset, definition);
}
