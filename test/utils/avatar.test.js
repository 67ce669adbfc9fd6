import { getColorIndex, getInitials } from '../../src/utils/avatar';

test.each([
  ['Amina Khan', 'AK'],
  ['  maría de los Ángeles ', 'MÁ'],
  ['Dad ❤️', 'D'],
  ['ليلى حداد', 'ل'],
  ['陈美', '陈'],
  ['🏠 42', ''],
])('getInitials("%s") is "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('getColorIndex spreads similar numbers over every colour', () => {
  const indexes = Array.from({ length: 50 }, (_, index) =>
    getColorIndex(`+1202555${1000 + index}`, 8),
  );

  expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3, 4, 5, 6, 7]));
});
