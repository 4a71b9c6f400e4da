/** Returns the mean of `values` to four decimals, or 0 when there are none. */
export function getMean(values) {
  const sum = values.reduce((total, value) => total + value, 0);
  return values.length > 0 ? Number((sum / values.length).toFixed(4)) : 0;
}

/** Returns the fraction of `items` that satisfy `predicate`. */
export function getRate(items, predicate) {
  return getMean(items.map(item => (predicate(item) ? 1 : 0)));
}
