// Reads the weight file that training/recognizer/network.py writes: the matrices of the
// convolutions, both LSTM directions and the classifier. Each is, little-endian,
//   int32    rowCount, columnCount
//   float32  biases[rowCount], rowScales[rowCount]
//   int8     weights[rowCount][columnCount]
import { createArrayReader } from '../createArrayReader';
import { packMatrix } from './matrix';

/** A convolution of stride 1 is residual. */
const CONVOLUTIONS = [
  { kernelSize: 5, stride: 2, dilation: 1 },
  { kernelSize: 5, stride: 2, dilation: 1 },
  { kernelSize: 3, stride: 1, dilation: 1 },
  { kernelSize: 3, stride: 1, dilation: 1 },
  { kernelSize: 3, stride: 1, dilation: 2 },
  { kernelSize: 3, stride: 1, dilation: 1 },
];

export async function loadNetwork(bytes, yieldWhenDue) {
  const readArray = createArrayReader(bytes);

  function readMatrix() {
    const [rowCount, columnCount] = readArray(Int32Array, 2);
    const biases = readArray(Float32Array, rowCount);
    const rowScales = readArray(Float32Array, rowCount);
    const weights = readArray(Int8Array, rowCount * columnCount);
    return packMatrix({ weights, rowScales, biases }, yieldWhenDue);
  }

  const convolutions = [];
  for (const geometry of CONVOLUTIONS) {
    convolutions.push({ ...geometry, matrix: await readMatrix() });
  }
  return {
    convolutions,
    forwardLstm: await readMatrix(),
    backwardLstm: await readMatrix(),
    classifier: await readMatrix(),
  };
}
