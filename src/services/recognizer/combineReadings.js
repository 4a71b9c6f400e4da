// A line's readings are { text, probability }, best first.
import { sumBy } from '../../ink/sequences';

const MAX_CANDIDATE_COUNT = 4;

/** A wrong number gives a confident wrong answer, so numbers need more certainty than words. */
const MIN_NUMBER_PROBABILITY = 0.85;
const MIN_WORDING_PROBABILITY = 0.4;

const MIN_CONCLUSIVE_PROBABILITY = 0.9;

/** Ignores case, spacing and end punctuation, except where they change a number: "1 1/2" and "5!". */
function getWording(text) {
  return text
    .toLowerCase()
    .replace(/(?:[ .,?]|(?<!\d)!)+$/, '')
    .replace(/(?<!\d) | (?!\d)/g, '');
}

/** Returns the digits of `text` with the signs between and after them. */
function getNumbers(text) {
  return getWording(text)
    .replaceAll('*', 'x')
    .match(/-?\.?\d([\d .,:+\-x/÷^()]*\d)?[%!]?/g)
    ?.join(';');
}

/** Returns the probability of the readings that agree with the best one on `getKey`. */
function getAgreement(readings, getKey) {
  const bestKey = getKey(readings[0].text);
  return sumBy(readings, ({ text, probability }) =>
    getKey(text) === bestKey ? probability : 0,
  );
}

function isLineUncertain(readings) {
  return (
    getAgreement(readings, getNumbers) < MIN_NUMBER_PROBABILITY ||
    getAgreement(readings, getWording) < MIN_WORDING_PROBABILITY
  );
}

/** Tells whether one pass over a line is enough. */
export function isConclusive(readings) {
  return (
    getAgreement(readings, text => text.toLowerCase()) >=
    MIN_CONCLUSIVE_PROBABILITY
  );
}

/** Returns the readings of several passes over one line, each text with its mean probability. */
export function averageReadings(passes) {
  const probabilities = new Map();
  for (const { text, probability } of passes.flat()) {
    probabilities.set(
      text,
      (probabilities.get(text) ?? 0) + probability / passes.length,
    );
  }
  return [...probabilities]
    .map(([text, probability]) => ({ text, probability }))
    .sort((a, b) => b.probability - a.probability);
}

/** Returns the readings whose wording differs from that of every better reading. */
function listAlternatives(readings) {
  const wordings = readings.map(({ text }) => getWording(text));
  return readings.filter(
    (_, index) =>
      index > 0 &&
      wordings[index] !== '' &&
      wordings.indexOf(wordings[index]) === index,
  );
}

/** Returns a line's { text, alternatives, isUncertain }. */
export function summarizeReadings(readings) {
  return {
    text: readings[0].text,
    alternatives: listAlternatives(readings)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ text, probability }) => ({
        text,
        odds: probability / readings[0].probability,
      })),
    isUncertain: isLineUncertain(readings),
  };
}

/** Simple shapes resemble single characters, so a column of those is a drawing. */
function isWriting(texts) {
  return texts.some(
    text => /[a-z\d]/i.test(text) && (text.length > 1 || texts.length === 1),
  );
}

/** Joins line summaries into the result of Recognizer.read. A candidate differs in one line. */
export function combineLines(lines) {
  const texts = lines.map(({ text }) => text);
  if (!isWriting(texts)) {
    return { text: '', candidates: [], isUncertain: false };
  }
  const candidates = lines
    .flatMap(({ alternatives }, lineIndex) =>
      alternatives.map(alternative => ({ ...alternative, lineIndex })),
    )
    .sort((a, b) => b.odds - a.odds)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ text, lineIndex }) =>
      texts
        .map((bestText, index) => (index === lineIndex ? text : bestText))
        .join('\n'),
    );
  return {
    text: texts.join('\n'),
    candidates,
    isUncertain: lines.some(line => line.isUncertain),
  };
}
