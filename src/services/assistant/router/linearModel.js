/** The order of the numbers in a model's `biases` and in each of its `weights`. */
export const ROUTES = ['general', 'weather', 'calendar'];

/** The value of each feature, which gives the feature vector unit length. */
export function getFeatureValue(features) {
  return 1 / Math.sqrt(features.length);
}

/** Returns one logit for each route. */
export function computeLogits({ biases, weights }, features) {
  const featureValue = getFeatureValue(features);
  const knownWeights = features
    .filter(feature => Object.hasOwn(weights, feature))
    .map(feature => weights[feature]);
  return biases.map((bias, routeIndex) =>
    knownWeights.reduce(
      (logit, weight) => logit + weight[routeIndex] * featureValue,
      bias,
    ),
  );
}

export function predictRoute(model, features) {
  const logits = computeLogits(model, features);
  return ROUTES[logits.indexOf(Math.max(...logits))];
}
