import { sumBy } from '../../../src/ink/sequences';
import {
  multiplyMatrix,
  packMatrix,
} from '../../../src/services/recognizer/network/matrix';
import { createTimeSlicer } from '../../../src/services/timeSlicing';
import { createRandom } from '../../../training/recognizer/random';

const COLUMN_COUNT = 401;

async function multiplyRows(rows, input, bias = 0) {
  const matrix = await packMatrix(
    {
      weights: Int8Array.from(rows.flat()),
      rowScales: rows.map(() => 1),
      biases: rows.map(() => bias),
    },
    createTimeSlicer(),
  );
  return multiplyMatrix(matrix, [input]);
}

/** Returns the largest error of a product, relative to the norms of its row and `input`. */
async function getLargestError(rows, input) {
  const products = await multiplyRows(rows, input);
  return Math.max(
    ...rows.map((row, index) => {
      const expected = sumBy(
        [...row.keys()],
        column => row[column] * input[column],
      );
      return (
        Math.abs(products[index] - expected) /
        (Math.hypot(...row) * Math.hypot(...input))
      );
    }),
  );
}

function sampleVector(random) {
  return Array.from({ length: COLUMN_COUNT }, () =>
    random.sampleInteger(-127, 127),
  );
}

test('packed products match plain ones', async () => {
  const random = createRandom(1);
  const rows = Array.from({ length: 20 }, () => sampleVector(random));

  expect(await getLargestError(rows, sampleVector(random))).toBeLessThan(0.005);
});

test('the largest possible products do not overflow into neighbouring rows', async () => {
  const input = sampleVector(createRandom(2));
  const opposite = input.map(value => -value);

  expect(
    await getLargestError(
      [input, opposite, input, opposite, opposite, opposite],
      input,
    ),
  ).toBeLessThan(0.02);
});

test('a zero input gives the biases', async () => {
  expect(
    await multiplyRows(
      [
        [1, 2],
        [3, 4],
      ],
      [0, 0],
      0.5,
    ),
  ).toEqual([0.5, 0.5]);
});
