/** Returns true when `record` has every field of `expectedFields`, by `===`. */
export function hasFields(record, expectedFields) {
  return Object.entries(expectedFields).every(
    ([name, value]) => record[name] === value,
  );
}
