import * as fc from 'fast-check';
import { findMatchRanges, foldSearchText } from '../../src/utils/searchText';

function findMatchedTexts(text, query) {
  return findMatchRanges(text, query).map(({ start, end }) =>
    text.slice(start, end),
  );
}

describe('foldSearchText', () => {
  test.each([
    ['case', 'HELLO', 'hello'],
    ['Latin accents', 'CÓDIGO mañana', 'codigo manana'],
    ['digit script', '٤٨ ۲۹ १३ ７', '48 29 13 7'],
    ['Arabic diacritics', 'مُحَمَّد', 'محمد'],
    ['tatweel', 'رمـــز', 'رمز'],
    ['alef variants', 'أحمد إلى آخر', 'احمد الي اخر'],
    ['Urdu yeh and kaf', 'کریم', 'كريم'],
    ['the Devanagari nukta', 'फ़ोन', 'फोन'],
    ['typographic quotes and dashes', '“it’s” 2–4', `"it's" 2-4`],
    ['bidi marks', 'a\u200fb', 'ab'],
  ])('ignores %s', (_, text, equivalentText) => {
    expect(foldSearchText(text)).toBe(foldSearchText(equivalentText));
  });

  test('keeps Devanagari vowel signs', () => {
    expect(foldSearchText('काम')).not.toBe(foldSearchText('कम'));
  });
});

describe('findMatchRanges', () => {
  test('returns every match', () => {
    expect(findMatchRanges('Code, CODE', ' code ')).toEqual([
      { start: 0, end: 4 },
      { start: 6, end: 10 },
    ]);
  });

  test('indexes the original text when folding changes its length', () => {
    expect(findMatchedTexts('😀\u200f… Código', 'codigo')).toEqual(['Código']);
  });

  test('includes the marks on the last letter', () => {
    expect(findMatchedTexts('un cafe\u0301 solo', 'café')).toEqual([
      'cafe\u0301',
    ]);
  });

  test('returns one range for several matches inside a ligature', () => {
    expect(findMatchedTexts('oﬀ', 'f')).toEqual(['ﬀ']);
  });

  test.each([
    ['your  code', 'your\ncode'],
    ['482913', '482-913'],
    ['482 913', '482913'],
    ['1500', '1,500'],
    ['1,500', '١٥٠٠'],
    ['(415) 555-0173', '4155550173'],
  ])('finds %j in %j', (query, text) => {
    expect(findMatchedTexts(text, query)).toEqual([text]);
  });

  test('does not join the numbers of a list', () => {
    expect(findMatchRanges('15, 20', '1520')).toEqual([]);
  });

  test.each([...'\\^$.*+?()[]{}|', '\\s'])('reads %s as text', query => {
    expect(findMatchedTexts(`a ${query} b`, query)).toEqual([query]);
  });

  test('accepts a query of 100,000 digits', () => {
    expect(findMatchRanges('12', '1'.repeat(100_000))).toEqual([]);
  });

  test('returns no range for a blank query', () => {
    expect(findMatchRanges('a b', ' ')).toEqual([]);
  });

  test('finds a range exactly when the folded text contains the query', () => {
    const unit = fc.constantFrom(...'aÉeΣσİأاَ٣3कि😀ﬁ');
    const queries = fc.constantFrom(
      'a',
      'e',
      'σ',
      'i',
      'ا',
      '3',
      'कि',
      '😀',
      'ea',
    );

    fc.assert(
      fc.property(fc.string({ unit }), queries, (text, query) => {
        expect(findMatchRanges(text, query).length > 0).toBe(
          foldSearchText(text).includes(query),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
