import * as fc from 'fast-check';
import {
  addToRanges,
  isInRanges,
  listRangeValues,
  subtractRanges,
} from '../../src/protocol/ranges';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 200 };
const VALUE = fc.integer({ min: 1, max: 30 });
const VALUES = fc.array(VALUE, { maxLength: 30 });

const sortUnique = values =>
  [...new Set(values)].sort((left, right) => left - right);

test('merges ranges that a new value joins', () => {
  expect(
    addToRanges(
      [
        [1, 2],
        [4, 5],
      ],
      [3],
    ),
  ).toEqual([[1, 5]]);
});

test('lists no more than maxCount values', () => {
  expect(
    listRangeValues(
      [
        [1, 2],
        [7, 900],
      ],
      3,
    ),
  ).toEqual([1, 2, 7]);
});

test('contains exactly the values that were added', () => {
  fc.assert(
    fc.property(VALUES, VALUE, (values, value) => {
      expect(isInRanges(addToRanges([], values), value)).toBe(
        values.includes(value),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('subtracts as a set difference', () => {
  fc.assert(
    fc.property(VALUES, VALUES, (values, removedValues) => {
      const ranges = subtractRanges(
        addToRanges([], values),
        addToRanges([], removedValues),
      );

      expect(listRangeValues(ranges, Infinity)).toEqual(
        sortUnique(values.filter(value => !removedValues.includes(value))),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
