import { CLASS_LABELS } from '../../../src/services/recognizer/alphabet';
import { FEATURE_COUNT } from '../../../src/services/recognizer/features/extractFeatures';
import { generateBatches } from '../../../training/recognizer/batches';
import { generateExamples } from '../../../training/recognizer/examples';
import { createRandom } from '../../../training/recognizer/random';
import { sampleText } from '../../../training/recognizer/sampleText';
import { buildTextPolylines } from '../../builders/inkBuilder';

const SOURCES = {
  glyphs: CLASS_LABELS.filter(label => label.trim()).map(text => ({
    writer: 'font',
    text,
    paths: buildTextPolylines(text),
    isCursive: true,
  })),
  recordedLines: [{ text: 'hello', paths: buildTextPolylines('hello') }],
};

function generateBatch(seed) {
  const [batch] = generateBatches(
    generateExamples(SOURCES, createRandom(seed)),
    1,
  );
  return batch;
}

test('the same seed gives the same batch', () => {
  expect(generateBatch(1).equals(generateBatch(1))).toBe(true);
});

test('a batch holds the number of values that its header states', () => {
  const batch = generateBatch(2);
  const [exampleCount, pointCount, , labelCount] = [0, 4, 8, 12].map(offset =>
    batch.readInt32LE(offset),
  );

  expect(batch.length / 4).toBe(
    4 +
      2 * exampleCount +
      labelCount +
      exampleCount * pointCount * FEATURE_COUNT,
  );
});

test('every synthesized feature is finite', () => {
  const examples = generateExamples(SOURCES, createRandom(3));

  const features = Array.from(
    { length: 50 },
    () => examples.next().value.features,
  ).flat(2);

  expect(features.filter(value => !Number.isFinite(value))).toEqual([]);
});

test('sampled texts use only characters that the network has a class for', () => {
  const random = createRandom(4);

  const characters = new Set(
    Array.from({ length: 2000 }, () => sampleText(random)).join(''),
  );

  expect(CLASS_LABELS).toEqual(expect.arrayContaining([...characters]));
});
