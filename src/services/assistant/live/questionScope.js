import { extractTerms, isStopWord } from '../text/terms';
import { createWordSet, splitWords } from '../text/words';

/** In the order of Date.getDay(). */
const WEEKDAYS = splitWords(
  'sunday monday tuesday wednesday thursday friday saturday',
);

const OTHER_DAY_WORDS = createWordSet(`
  tomorrow tomorrows tomorow tommorow tommorrow tmrw yesterday days weekend week
  weeks weekly month months year christmas easter halloween thanksgiving january
  february march april june july august september october november december jan
  feb apr aug sept oct nov dec spring summer autumn winter
`);
const OTHER_DAY_PATTERN =
  /\b(?:last night|in may|may \d|\d+ (?:may|day)|\d+(?:st|nd|rd|th)\b(?! (?:meeting|class|event|appointment))|\d+\/\d+)/i;

/** Words that can stand where a place name would, as in "weather in my area". */
const NON_PLACE_WORDS = createWordSet(`
  i me my we us our you your here outside outdoors out local locally nearby near
  around area city town location place region home work school neighborhood
  neighbourhood today todays tonight now right current currently present moment
  later soon morning afternoon evening night noon midday day hour hours minutes
  time rest next few all am pm o clock one two three four five six seven eight
  nine ten eleven twelve lunch dinner celsius fahrenheit centigrade degrees c f
  weather forecast temperature temp report update conditions info details rain
  snow sun wind storm high low average exact air like look looks looking going
  doing say says supposed expected predicted nice good bad ok okay clear sunny
  rainy cold hot warm check show get give know need want find see latest daily
  hourly walk run jog hike ride picnic commute hi hello hey should if so any hows
  gonna lovely beautiful great fine awful terrible horrible severe extreme wet dry
  actually really quick max min maximum minimum please thanks then there
`);
const PLACE_PREPOSITIONS = createWordSet('in at for near around over');
const WEATHER_NOUNS = createWordSet('weather forecast temperature temp');

const HERE_AND_NOW_PATTERN =
  /\b(?:todays?|tonight|tomorrow|now|outside|my|i|(?:is|will) it|this (?:morning|afternoon|evening|week|weekend))\b|^(?:(?:what|how) ?i?s the )?(?:weather|forecast|schedule|agenda)(?: like)?$/;

/** Returns true when `questionText` names a day other than that of the Date `now`. */
export function mentionsOtherDay(questionText, now) {
  const otherWeekdays = WEEKDAYS.filter((_name, day) => day !== now.getDay());
  return (
    OTHER_DAY_PATTERN.test(questionText) ||
    splitWords(questionText).some(
      word => OTHER_DAY_WORDS.has(word) || otherWeekdays.includes(word),
    )
  );
}

function canBePlaceName(word) {
  return (
    !isStopWord(word) &&
    !NON_PLACE_WORDS.has(word) &&
    !WEEKDAYS.includes(word) &&
    !/^\d/.test(word)
  );
}

/** Returns true for "is it raining in Paris", "Paris weather" and "weather Paris". */
export function mentionsOtherPlace(questionText) {
  const words = splitWords(questionText).filter(
    word => word !== 'the' && word !== 's',
  );
  return words.some(
    (word, index) =>
      canBePlaceName(word) &&
      (PLACE_PREPOSITIONS.has(words[index - 1]) ||
        WEATHER_NOUNS.has(words[index - 1]) ||
        WEATHER_NOUNS.has(words[index + 1])),
  );
}

/**
 * Returns true when a question shares a term with the page and says nothing of
 * the user's own time or place, as "what is the temperature" on a lab report.
 */
export function isAboutPage(questionText, pageText) {
  if (HERE_AND_NOW_PATTERN.test(splitWords(questionText).join(' '))) {
    return false;
  }
  const pageTerms = new Set(extractTerms(pageText));
  return extractTerms(questionText).some(term => pageTerms.has(term));
}
