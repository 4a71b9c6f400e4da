import { splitWords } from '../text/words';

/** Each word is at the index of its value. */
const SMALL_NUMBERS = splitWords(`
  zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen
`);
const TENS = splitWords(
  'twenty thirty forty fifty sixty seventy eighty ninety',
);
const SCALES = new Map([
  ['thousand', 1e3],
  ['million', 1e6],
  ['billion', 1e9],
  ['trillion', 1e12],
]);

const VALUES = new Map([
  ['a', 1],
  ['and', 0],
  ...SMALL_NUMBERS.map((word, index) => [word, index]),
  ...TENS.map((word, index) => [word, 20 + 10 * index]),
]);

// A grammar of English numerals, so that "one two" is two numbers and not 3.
const DIGIT_WORD = SMALL_NUMBERS.slice(1, 10).join('|');
const SCALE = `(?:${[...SCALES.keys()].join('|')})\\b`;
const UNDER_100 = `(?:(?:${TENS.join('|')})(?:[ -](?:${DIGIT_WORD}))?|${SMALL_NUMBERS.join('|')})\\b`;
const MULTIPLIER = `(?:a|\\d+(?:\\.\\d+)?)(?= hundred\\b| ${SCALE})`;
const GROUP = `(?:${UNDER_100}|${MULTIPLIER})(?: hundred\\b(?: (?:and )?${UNDER_100})?)?`;
const NUMERAL_PATTERN = new RegExp(
  `\\b${GROUP}(?: ${SCALE} (?:and )?${GROUP})*(?: ${SCALE})?`,
  'g',
);

function parseNumeral(numeral) {
  let total = 0;
  let groupValue = 0;
  for (const word of numeral.split(/[ -]/)) {
    if (SCALES.has(word)) {
      total += groupValue * SCALES.get(word);
      groupValue = 0;
    } else if (word === 'hundred') {
      groupValue *= 100;
    } else {
      groupValue += VALUES.get(word) ?? Number(word);
    }
  }
  return total + groupValue;
}

/** Rewrites numerals ("two hundred and five", "1,200") in lowercase `text` as plain digits. */
export function replaceNumerals(text) {
  return text
    .replace(/\b[1-9]\d{0,2}(?:,\d{3})+(?!\d)/g, digits =>
      digits.replaceAll(',', ''),
    )
    .replace(NUMERAL_PATTERN, parseNumeral)
    .replace(/(\d+) and (?:a )?half\b/g, '$1.5');
}

/** Returns a small `count` as a word, and a larger one as digits. */
export function spellCount(count) {
  return SMALL_NUMBERS[count] ?? String(count);
}
