import { stem } from 'porter2';
import { splitWords } from '../text/words';

/** Words of one class share features, so a rare word inherits its class's weights. */
const WORD_CLASSES = {
  WEATHER: `weather wether forecast temperature temp humidity rain snow wind storm hail
    fog thunder thunderstorm sleet drizzle shower cloud sunshine frost blizzard
    precipitation uv pollen`,
  CONDITION: `hot cold warm cool chilly freezing sunny cloudy windy rainy snowy
    foggy humid stormy icy wet dry overcast hotter colder warmer cooler`,
  CLOTHING: `umbrella coat raincoat jacket sweater jumper sunscreen sunglasses
    gloves mittens scarf boots shorts hat sandals wear`,
  CALENDAR: 'calendar calender schedule agenda diary planner itinerary',
  EVENT: `meeting appointment event plan reminder class lecture interview
    engagement deadline exam`,
  AVAILABILITY: 'free busy available booked',
  NEAR_TIME: `today tonight tomorrow now currently later morning afternoon
    evening noon weekend week upcoming`,
  WEEKDAY: 'monday tuesday wednesday thursday friday saturday sunday',
  MONTH: `january february march april june july august september october
    november december`,
  SPEAKER: 'i my we our',
  COMMAND: `add set create delete remove cancel erase clear put make move
    reschedule`,
  PAST: 'was were did',
};

const CLASS_BY_WORD = new Map(
  Object.entries(WORD_CLASSES).flatMap(([className, wordList]) =>
    splitWords(wordList).flatMap(word => [
      [word, className],
      [word.length > 2 ? `${word}s` : word, className],
    ]),
  ),
);

export function getWordClass(word) {
  return CLASS_BY_WORD.get(word);
}

function getBigrams(tokens) {
  return ['^', ...tokens].map(
    (token, index) => `${token} ${tokens[index] ?? '$'}`,
  );
}

function getUnorderedPairs(tokens) {
  return tokens.flatMap(first =>
    tokens.filter(second => first < second).map(second => `${first}+${second}`),
  );
}

/** Returns the distinct features of `text`: stems, word classes, and pairs of each. */
export function extractFeatures(text) {
  const words = splitWords(text);
  const stems = words.map(word => stem(word));
  const classNames = words.map(getWordClass);
  const distinctClassNames = [...new Set(classNames.filter(Boolean))];
  return [
    ...new Set([
      ...stems,
      ...getBigrams(stems),
      ...distinctClassNames,
      ...getBigrams(classNames.map((name, index) => name ?? stems[index])),
      ...getUnorderedPairs(distinctClassNames),
    ]),
  ];
}
