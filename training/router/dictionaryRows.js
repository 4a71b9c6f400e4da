// General rows made of WordNet's nouns. Without them, "snow leopard" reads as a
// weather question and "do I have asthma" as a schedule question.
import { LEXICAL_FILES } from '../../scripts/assets/dictionary/categories';
import { readSynsets } from '../../scripts/assets/dictionary/readSynsets';
import { getWordClass } from '../../src/services/assistant/router/features';
import { splitWords } from '../../src/services/assistant/text/words';

const TOPIC_CLASSES = [
  'WEATHER',
  'CONDITION',
  'CALENDAR',
  'EVENT',
  'AVAILABILITY',
];

/** Compounds that people do write to ask for the weather or their schedule. */
const LIVE_COMPOUND_PATTERN =
  /^weather (?:forecast|report|condition|outlook)|^appointment /;

const COMPOUND_FRAMES = ['*', '*', 'what is a *'];
const NOUN_FRAMES = [
  'do i have *',
  'is it a *',
  'what is my *',
  'what is an *',
  'how cold is *',
  '*',
];

/** One in this many ordinary nouns is used, which gives about 200 rows. */
const NOUN_SAMPLING_INTERVAL = 400;

function hasTopicWord(noun) {
  return splitWords(noun).some(word =>
    TOPIC_CLASSES.includes(getWordClass(word)),
  );
}

function fillFrames(frames, nouns) {
  return nouns.map((noun, index) => ({
    text: frames[index % frames.length].replace('*', noun),
    label: 'general',
  }));
}

export function createDictionaryRows() {
  const nouns = readSynsets()
    .filter(
      synset =>
        synset.partOfSpeech === 'n' &&
        synset.lexicalFile !== LEXICAL_FILES.time,
    )
    .map(synset => synset.words[0].name);
  const compounds = nouns.filter(
    noun =>
      noun.includes(' ') &&
      hasTopicWord(noun) &&
      !LIVE_COMPOUND_PATTERN.test(noun),
  );
  const ordinaryNouns = nouns.filter(
    (noun, index) =>
      index % NOUN_SAMPLING_INTERVAL === 0 && !hasTopicWord(noun),
  );
  return [
    ...fillFrames(COMPOUND_FRAMES, compounds),
    ...fillFrames(NOUN_FRAMES, ordinaryNouns),
  ];
}
