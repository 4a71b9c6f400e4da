import seedrandom from 'seedrandom';
import { extractFeatures } from '../../src/services/assistant/router/features';
import {
  computeLogits,
  getFeatureValue,
  ROUTES,
} from '../../src/services/assistant/router/linearModel';

const DRAWS_PER_ROW = 60;

/** The learning rate falls linearly from this value to 0. */
const INITIAL_LEARNING_RATE = 0.5;

/** Weather and calendar rows are rare, so each counts this many times. */
const RARE_ROUTE_WEIGHT = 4;

/** Biases move at every step, so they take smaller steps. */
const BIAS_RATE_FACTOR = 0.1;

/** Hiding some features at each step spreads the weight over many cues. */
const DROPOUT_RATE = 0.2;

/** A feature whose weights all lie within this magnitude is not stored. */
const MIN_WEIGHT = 0.25;

function computeSoftmax(logits) {
  const exponentials = logits.map(Math.exp);
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map(value => value / total);
}

function applyGradientStep(model, { features, label }, learningRate) {
  const probabilities = computeSoftmax(computeLogits(model, features));
  const featureValue = getFeatureValue(features);
  ROUTES.forEach((route, routeIndex) => {
    const error = Number(route === label) - probabilities[routeIndex];
    model.biases[routeIndex] += learningRate * error * BIAS_RATE_FACTOR;
    for (const feature of features) {
      model.weights[feature] ??= ROUTES.map(() => 0);
      model.weights[feature][routeIndex] += learningRate * error * featureValue;
    }
  });
}

function roundWeights(values) {
  return values.map(value => Number(value.toFixed(1)));
}

function pruneModel({ biases, weights }) {
  const entries = Object.entries(weights)
    .filter(([, values]) => values.some(value => Math.abs(value) > MIN_WEIGHT))
    .map(([feature, values]) => [feature, roundWeights(values)]);
  return { biases: roundWeights(biases), weights: Object.fromEntries(entries) };
}

/** Fits a softmax regression to `rows` of { text, label } by stochastic gradient descent. */
export function fitModel(rows, seed) {
  const getRandomFraction = seedrandom(seed);
  const examples = rows.map(({ text, label }) => ({
    features: extractFeatures(text),
    label,
  }));
  const model = { biases: ROUTES.map(() => 0), weights: Object.create(null) };
  const stepCount = DRAWS_PER_ROW * examples.length;

  for (let step = 0; step < stepCount; step++) {
    const { features, label } =
      examples[Math.floor(getRandomFraction() * examples.length)];
    const keptFeatures = features.filter(
      () => getRandomFraction() >= DROPOUT_RATE,
    );
    const routeWeight = label === 'general' ? 1 : RARE_ROUTE_WEIGHT;
    applyGradientStep(
      model,
      { features: keptFeatures, label },
      INITIAL_LEARNING_RATE * (1 - step / stepCount) * routeWeight,
    );
  }
  return pruneModel(model);
}
