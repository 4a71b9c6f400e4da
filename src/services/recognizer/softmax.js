/** Returns the probabilities that are proportional to the exponentials of `scores`. */
export function computeSoftmax(scores) {
  const maxScore = Math.max(...scores);
  const weights = scores.map(score => Math.exp(score - maxScore));
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  return weights.map(weight => weight / totalWeight);
}
