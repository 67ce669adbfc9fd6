/**
 * A set of integers as sorted, inclusive ranges that neither overlap nor touch.
 *
 * @typedef {Array<[number, number]>} Ranges
 */

export function isInRanges(ranges, value) {
  return ranges.some(([first, last]) => first <= value && value <= last);
}

/** Returns the union of `ranges` and the integers in `values`. */
export function addToRanges(ranges, values) {
  const sortedRanges = [...ranges, ...values.map(value => [value, value])].sort(
    ([leftFirst], [rightFirst]) => leftFirst - rightFirst,
  );
  const mergedRanges = [];
  for (const [first, last] of sortedRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && first <= previousRange[1] + 1) {
      previousRange[1] = Math.max(previousRange[1], last);
    } else {
      mergedRanges.push([first, last]);
    }
  }
  return mergedRanges;
}

function subtractRange(ranges, [removedFirst, removedLast]) {
  return ranges
    .flatMap(([first, last]) => [
      [first, Math.min(last, removedFirst - 1)],
      [Math.max(first, removedLast + 1), last],
    ])
    .filter(([first, last]) => first <= last);
}

export function subtractRanges(ranges, removedRanges) {
  return removedRanges.reduce(subtractRange, ranges);
}

/** Returns the smallest `maxCount` integers of `ranges`, in order. */
export function listRangeValues(ranges, maxCount) {
  const values = [];
  for (const [first, last] of ranges) {
    for (
      let value = first;
      value <= last && values.length < maxCount;
      value++
    ) {
      values.push(value);
    }
  }
  return values;
}
