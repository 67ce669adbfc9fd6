/** @returns {Map<any, any[]>} The items by key, in their original order. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

/** Returns the index of the first of `sortedItems` that sorts after `item`. */
export function findUpperBound(sortedItems, item, compareItems) {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareItems(sortedItems[middle], item) <= 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function isSameJson(left, right) {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}
