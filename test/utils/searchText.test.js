import * as fc from 'fast-check';
import {
  findMatchRanges,
  foldSearchText,
  matchesRecipient,
} from '../../src/utils/searchText';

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

describe('matchesRecipient', () => {
  describe.each(['+923005550142', '0300-5550142'])('address %s', address => {
    const recipient = { name: 'José Khan', address };

    test.each([
      'jose',
      'KHAN ',
      '0300 555',
      '+92 300 555',
      '0092300',
      '92 300 555',
      '555 0142',
      '0142',
      '۰۳۰۰',
    ])('matches %j', query => {
      expect(matchesRecipient(recipient, query)).toBe(true);
    });

    test.each(['maria', '0301', '0550', '+92 301', '7300'])(
      'does not match %j',
      query => {
        expect(matchesRecipient(recipient, query)).toBe(false);
      },
    );
  });

  test('matches a sender id that has no name', () => {
    expect(matchesRecipient({ name: null, address: 'AX-NLKOSH' }, 'kosh')).toBe(
      true,
    );
  });
});
