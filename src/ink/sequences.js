/** Splits `items` into runs, between neighbours for which `isBoundary` is true. */
export function splitWhen(items, isBoundary) {
  const runs = [];
  items.forEach((item, index) => {
    if (index === 0 || isBoundary(items[index - 1], item)) {
      runs.push([item]);
    } else {
      runs[runs.length - 1].push(item);
    }
  });
  return runs;
}

/**
 * Groups the items whose intervals overlap, directly or through other items.
 * `getInterval` returns [start, end]. Groups are in ascending order.
 */
export function groupOverlapping(items, getInterval) {
  const entries = items
    .map(item => ({ item, interval: getInterval(item) }))
    .sort((a, b) => a.interval[0] - b.interval[0]);
  const groups = [];
  let groupEnd = -Infinity;
  for (const { item, interval } of entries) {
    if (interval[0] >= groupEnd) {
      groups.push([]);
    }
    groups[groups.length - 1].push(item);
    groupEnd = Math.max(groupEnd, interval[1]);
  }
  return groups;
}

/** Returns the first item with the highest score, or undefined if there is none. */
export function findMaxBy(items, getScore) {
  let bestItem;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the lower median of `values`, or undefined if there are none. */
export function getMedian(values) {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)];
}
