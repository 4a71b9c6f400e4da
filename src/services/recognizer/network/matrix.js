// Matrix products for an interpreter, where every operation costs about the same.
// Rows and inputs are rounded to integers, and three rows share one number as its
// signed digits in base 2^18. One multiplication then serves three rows, exactly:
// the packed sum stays below 2^53.

const DIGIT_BASE = 2 ** 18;
const ROWS_PER_NUMBER = 3;
const COLUMNS_PER_PASS = 8;
const ZERO_PADDING = new Array(COLUMNS_PER_PASS).fill(0);

/**
 * Euclidean norm of a quantized vector. Rounding up to 560 values adds under 12, so by the
 * Cauchy-Schwarz inequality a dot product is under 362², which is under DIGIT_BASE / 2.
 */
const QUANTIZED_NORM = 350;

/** Returns the `indexes` of the nonzero `values`, and `integers` that times `scale` approximate them. */
function quantizeVector(values) {
  const valueCount = values.length;
  const indexes = [];
  let squaredNorm = 0;
  for (let index = 0; index < valueCount; index++) {
    const value = values[index];
    if (value !== 0) {
      indexes.push(index);
      squaredNorm += value * value;
    }
  }
  const scale = Math.sqrt(squaredNorm) / QUANTIZED_NORM;
  const integers = indexes.map(index => Math.round(values[index] / scale));
  return { indexes, integers, scale };
}

/** Packs row-major `weights`, each of which stands for itself times its row's scale. */
export async function packMatrix({ weights, rowScales, biases }, yieldWhenDue) {
  const rowCount = biases.length;
  const columnCount = weights.length / rowCount;
  const columns = Array.from({ length: columnCount }, () =>
    new Array(Math.ceil(rowCount / ROWS_PER_NUMBER)).fill(0),
  );
  const scales = [];
  for (let row = 0; row < rowCount; row++) {
    const { indexes, integers, scale } = quantizeVector(
      weights.subarray(row * columnCount, (row + 1) * columnCount),
    );
    const packedRow = Math.floor(row / ROWS_PER_NUMBER);
    const digitWeight = DIGIT_BASE ** (row % ROWS_PER_NUMBER);
    indexes.forEach((column, index) => {
      columns[column][packedRow] += integers[index] * digitWeight;
    });
    scales.push(scale * rowScales[row]);
    await yieldWhenDue();
  }
  return { columns, scales, biases: Array.from(biases) };
}

/** Returns the sum of the `columns` at `indexes`, each times its integer. The loop is unrolled for speed. */
function combineColumns(columns, { indexes, integers }) {
  const rowCount = columns[0].length;
  const sums = new Array(rowCount).fill(0);
  const paddedIndexes = indexes.concat(ZERO_PADDING);
  const factors = integers.concat(ZERO_PADDING);
  for (let start = 0; start < indexes.length; start += COLUMNS_PER_PASS) {
    const column0 = columns[paddedIndexes[start]];
    const column1 = columns[paddedIndexes[start + 1]];
    const column2 = columns[paddedIndexes[start + 2]];
    const column3 = columns[paddedIndexes[start + 3]];
    const column4 = columns[paddedIndexes[start + 4]];
    const column5 = columns[paddedIndexes[start + 5]];
    const column6 = columns[paddedIndexes[start + 6]];
    const column7 = columns[paddedIndexes[start + 7]];
    const factor0 = factors[start];
    const factor1 = factors[start + 1];
    const factor2 = factors[start + 2];
    const factor3 = factors[start + 3];
    const factor4 = factors[start + 4];
    const factor5 = factors[start + 5];
    const factor6 = factors[start + 6];
    const factor7 = factors[start + 7];
    for (let row = 0; row < rowCount; row++) {
      sums[row] +=
        factor0 * column0[row] +
        factor1 * column1[row] +
        factor2 * column2[row] +
        factor3 * column3[row] +
        factor4 * column4[row] +
        factor5 * column5[row] +
        factor6 * column6[row] +
        factor7 * column7[row];
    }
  }
  return sums;
}

/** Returns weights · input + biases, where the input is the concatenation of `inputParts`. */
export function multiplyMatrix({ columns, scales, biases }, inputParts) {
  const input = quantizeVector([].concat(...inputParts));
  const products = [];
  for (const sum of combineColumns(columns, input)) {
    const upperDigits = Math.round(sum / DIGIT_BASE);
    const topDigit = Math.round(upperDigits / DIGIT_BASE);
    products.push(
      sum - upperDigits * DIGIT_BASE,
      upperDigits - topDigit * DIGIT_BASE,
      topDigit,
    );
  }
  return biases.map(
    (bias, row) => bias + products[row] * scales[row] * input.scale,
  );
}
