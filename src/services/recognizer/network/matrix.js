/** Expands int8 weights into plain arrays, which an interpreter reads fastest. */
export async function expandMatrix(
  { weights, rowScales, biases },
  yieldWhenDue,
) {
  const columnCount = weights.length / biases.length;
  const rows = [];
  for (const [row, scale] of rowScales.entries()) {
    rows.push(
      Array.from(
        weights.subarray(row * columnCount, (row + 1) * columnCount),
        weight => weight * scale,
      ),
    );
    await yieldWhenDue();
  }
  return { rows, biases: Array.from(biases) };
}

/** Returns weights · input + biases, four rows at a time and without the zero inputs. */
export function multiplyMatrix({ rows, biases }, inputParts) {
  const columns = [];
  const values = [];
  [].concat(...inputParts).forEach((value, column) => {
    if (value !== 0) {
      columns.push(column);
      values.push(value);
    }
  });
  const valueCount = values.length;
  const outputs = [];
  for (let row = 0; row < rows.length; row += 4) {
    const row0 = rows[row];
    const row1 = rows[row + 1];
    const row2 = rows[row + 2];
    const row3 = rows[row + 3];
    let sum0 = biases[row];
    let sum1 = biases[row + 1];
    let sum2 = biases[row + 2];
    let sum3 = biases[row + 3];
    for (let index = 0; index < valueCount; index++) {
      const column = columns[index];
      const value = values[index];
      sum0 += row0[column] * value;
      sum1 += row1[column] * value;
      sum2 += row2[column] * value;
      sum3 += row3[column] * value;
    }
    outputs.push(sum0, sum1, sum2, sum3);
  }
  return outputs;
}
