export function computeSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values) {
  return computeSum(values) / values.length;
}

/** Returns the upper median of `values`, or undefined if there are none. */
export function computeMedian(values) {
  return Float64Array.from(values).sort()[values.length >> 1];
}

/** Returns the first of `items` with the highest `getScore(item)`, or null if there are none. */
export function findMaxBy(items, getScore) {
  let bestItem = null;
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
