import { computeSoftmax } from '../softmax';
import { multiplyMatrix } from './matrix';

const POINTS_PER_FRAME = 4;

/** All-zero points after the line, which tell the network that it has ended. */
export const PADDING_POINT_COUNT = 8;

/** Returns `getItem` of each index below `length`, yielding in between. */
async function buildList(length, getItem, yieldWhenDue) {
  const items = [];
  for (let index = 0; index < length; index++) {
    items.push(getItem(index));
    await yieldWhenDue();
  }
  return items;
}

async function runConvolution(
  { matrix, kernelSize, stride, dilation },
  frames,
  yieldWhenDue,
) {
  const emptyInput = frames[0].map(() => 0);
  const tapOffsets = Array.from(
    { length: kernelSize },
    (_, tap) => (tap - Math.floor(kernelSize / 2)) * dilation,
  );

  function computeFrame(index) {
    const sums = multiplyMatrix(
      matrix,
      tapOffsets.map(offset => frames[index * stride + offset] ?? emptyInput),
    );
    const skipInput = stride === 1 ? frames[index] : null;
    return sums.map((sum, channel) => {
      const value = skipInput ? sum + skipInput[channel] : sum;
      return value > 0 ? value : 0;
    });
  }

  return buildList(
    Math.ceil(frames.length / stride),
    computeFrame,
    yieldWhenDue,
  );
}

function computeSigmoid(value) {
  return 1 / (1 + Math.exp(-value));
}

/** Returns the hidden state after each of the `inputs`. */
function runLstm(matrix, inputs, yieldWhenDue) {
  const width = matrix.biases.length / 4;
  const cells = new Array(width).fill(0);
  let hiddenState = [...cells];

  function advanceState(index) {
    const gates = multiplyMatrix(matrix, [inputs[index], hiddenState]);
    hiddenState = cells.map((cell, unit) => {
      const inputGate = computeSigmoid(gates[unit]);
      const forgetGate = computeSigmoid(gates[width + unit]);
      const candidate = Math.tanh(gates[2 * width + unit]);
      const outputGate = computeSigmoid(gates[3 * width + unit]);
      cells[unit] = forgetGate * cell + inputGate * candidate;
      return outputGate * Math.tanh(cells[unit]);
    });
    return hiddenState;
  }

  return buildList(inputs.length, advanceState, yieldWhenDue);
}

/** Returns each frame's { probabilities, drawingScore }, given the features of a line's points. */
export async function runNetwork(network, features, yieldWhenDue) {
  let frames = features.concat(
    new Array(PADDING_POINT_COUNT).fill(features[0].map(() => 0)),
  );
  for (const convolution of network.convolutions) {
    frames = await runConvolution(convolution, frames, yieldWhenDue);
  }
  const forwardStates = await runLstm(
    network.forwardLstm,
    frames,
    yieldWhenDue,
  );
  const backwardStates = await runLstm(
    network.backwardLstm,
    [...frames].reverse(),
    yieldWhenDue,
  );
  backwardStates.reverse();

  function classifyFrame(index) {
    const logits = multiplyMatrix(network.classifier, [
      forwardStates[index],
      backwardStates[index],
      frames[index],
    ]);
    return {
      probabilities: computeSoftmax(logits.slice(0, -1)),
      drawingScore: logits.at(-1),
    };
  }

  return buildList(
    Math.ceil(features.length / POINTS_PER_FRAME),
    classifyFrame,
    yieldWhenDue,
  );
}
