// Usage: npm run -s evaluate -- recognizer FILE
// Each row of FILE has `text` and `strokes`, which are lists of [x, y, milliseconds].
import { distance } from 'fastest-levenshtein';
import { sumBy } from '../../src/ink/sequences';
import { createRecognizer } from '../../src/services/recognizer/createRecognizer';
import { createRandom } from '../../training/recognizer/random';
import { nodeAssetReader } from '../support/assetFiles';
import { getRate } from '../support/statistics';
import { buildDrawings } from './recognizer/drawings';
import {
  createStrokes,
  readHandwritingFile,
} from './recognizer/handwritingFile';
import { wrapInk } from './recognizer/wrapInk';

const DRAWINGS_PER_KIND = 60;

/** The app ignores shorter text. */
const MIN_QUESTION_LENGTH = 2;

async function readSamples(recognizer, samples) {
  const results = [];
  for (const { text, paths } of samples) {
    const result = await recognizer.read(createStrokes(paths));
    results.push({ ...result, expectedText: text });
  }
  return results;
}

function joinLines(text) {
  return text.replaceAll('\n', ' ');
}

function isExactMatch({ text, expectedText }) {
  return (
    joinLines(text).toLowerCase() === joinLines(expectedText).toLowerCase()
  );
}

function getCharacterErrorRate(results) {
  const errorCount = sumBy(results, ({ text, expectedText }) =>
    distance(joinLines(text), joinLines(expectedText)),
  );
  return Number(
    (
      errorCount / sumBy(results, ({ expectedText }) => expectedText.length)
    ).toFixed(4),
  );
}

function hasUnflaggedDigitError({ text, expectedText, isUncertain }) {
  return (
    !isUncertain && text.replace(/\D/g, '') !== expectedText.replace(/\D/g, '')
  );
}

export async function evaluateTask(dataPath) {
  const recognizer = createRecognizer({ assetReader: nodeAssetReader });
  const samples = readHandwritingFile(dataPath);
  const random = createRandom('wrapping');
  const results = await readSamples(recognizer, samples);
  const digitResults = results.filter(({ expectedText }) =>
    /\d/.test(expectedText),
  );
  const wrappedResults = await readSamples(
    recognizer,
    samples.map(sample => ({ ...sample, paths: wrapInk(sample, random) })),
  );
  const drawingResults = await readSamples(
    recognizer,
    buildDrawings(DRAWINGS_PER_KIND, createRandom('drawings')),
  );
  return {
    sampleCount: results.length,
    characterErrorRate: getCharacterErrorRate(results),
    exactMatchRate: getRate(results, isExactMatch),
    uncertainRate: getRate(results, ({ isUncertain }) => isUncertain),
    rejectedRate: getRate(results, ({ text }) => text === ''),
    digitSampleCount: digitResults.length,
    digitExactMatchRate: getRate(digitResults, isExactMatch),
    unflaggedDigitErrorRate: getRate(digitResults, hasUnflaggedDigitError),
    wrappedCharacterErrorRate: getCharacterErrorRate(wrappedResults),
    wrappedExactMatchRate: getRate(wrappedResults, isExactMatch),
    scribbleQuestionRate: getRate(
      drawingResults,
      ({ text }) => text.length >= MIN_QUESTION_LENGTH,
    ),
  };
}
