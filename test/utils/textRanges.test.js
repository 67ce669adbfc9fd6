import { getExcerpt, splitByRanges } from '../../src/utils/textRanges';

test('splitByRanges keeps every character in order', () => {
  const ranges = [
    { start: 0, end: 1 },
    { start: 3, end: 4 },
  ];

  expect(splitByRanges('abcde', ranges)).toEqual([
    { text: 'a', range: ranges[0] },
    { text: 'bc', range: null },
    { text: 'd', range: ranges[1] },
    { text: 'e', range: null },
  ]);
});

describe('getExcerpt', () => {
  test('keeps a text whose match is near the start', () => {
    expect(getExcerpt('The gate code is 7305', 9)).toBe(
      'The gate code is 7305',
    );
  });

  test('starts at a whole word shortly before a late match', () => {
    const text = 'A letter came from the tax office about your address';

    expect(getExcerpt(text, text.indexOf('address'))).toBe(
      '…tax office about your address',
    );
  });

  test('does not cut an emoji in half', () => {
    const text = `${'😀'.repeat(20)}xkey`;

    expect(getExcerpt(text, text.indexOf('key'))).toBe(
      `…${'😀'.repeat(11)}xkey`,
    );
  });
});
