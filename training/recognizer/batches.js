// Encodes batches for fit_network.py. A batch is, little-endian,
//   int32    exampleCount, paddedPointCount, featureCount, labelCount
//   int32    pointCounts[exampleCount], textLengths[exampleCount], labels[labelCount]
//   float32  features[exampleCount][paddedPointCount][featureCount]
import { CLASS_LABELS } from '../../src/services/recognizer/alphabet';
import { PADDING_POINT_COUNT } from '../../src/services/recognizer/network/runNetwork';

const POINTS_PER_BATCH = 8000;

/** Examples whose point counts differ by less than this share a batch. */
const BUCKET_WIDTH = 24;

function encodeBatch(examples, paddedPointCount) {
  const featureCount = examples[0].features[0].length;
  const labels = examples.flatMap(({ text }) =>
    [...text].map(character => CLASS_LABELS.indexOf(character)),
  );
  const integers = Int32Array.from([
    examples.length,
    paddedPointCount,
    featureCount,
    labels.length,
    ...examples.map(({ features }) => features.length),
    ...examples.map(({ text }) => text.length),
    ...labels,
  ]);
  const values = new Float32Array(
    examples.length * paddedPointCount * featureCount,
  );
  examples.forEach(({ features }, exampleIndex) => {
    features.forEach((row, pointIndex) => {
      values.set(
        row,
        (exampleIndex * paddedPointCount + pointIndex) * featureCount,
      );
    });
  });
  return Buffer.concat(
    [integers, values].map(({ buffer }) => Buffer.from(buffer)),
  );
}

/** Yields `batchCount` encoded batches from the iterator `examples`. */
export function* generateBatches(examples, batchCount) {
  const buckets = new Map();
  let batchIndex = 0;
  while (batchIndex < batchCount) {
    const example = examples.next().value;
    const pointCount =
      BUCKET_WIDTH * Math.ceil(example.features.length / BUCKET_WIDTH);
    const bucket = [...(buckets.get(pointCount) ?? []), example];
    buckets.set(pointCount, bucket);
    if (bucket.length * pointCount >= POINTS_PER_BATCH) {
      buckets.delete(pointCount);
      batchIndex++;
      yield encodeBatch(bucket, pointCount + PADDING_POINT_COUNT);
    }
  }
}
