import { convertDigitsToAscii, removeBidiMarks } from './digits';

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
/** `normalize` sorts a run of combining marks in quadratic time. */
const NORMALIZATION_CHUNK = /[\s\S]{1,500}[\udc00-\udfff]?/g;
/** Latin accents, Arabic diacritics, the Devanagari nukta, emoji keycaps, variation selectors and tatweel. */
const IGNORED_MARKS =
  /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u093c\u20e3\ufe00-\ufe0f\u0640]/g;

/** Letters and punctuation that keyboards encode differently. */
const BASE_CHARACTER_BY_VARIANT = {
  '\u0671': '\u0627', // Alef wasla: alef.
  '\u0649': '\u064a', // Alef maksura: yeh.
  '\u06cc': '\u064a', // Farsi yeh: yeh.
  '\u06a9': '\u0643', // Keheh: kaf.
  '\u0629': '\u0647', // Teh marbuta: heh.
  '\u06be': '\u0647', // Heh doachashmee: heh.
  '\u06c1': '\u0647', // Heh goal: heh.
  '\u06c3': '\u0647', // Teh marbuta goal: heh.
  '\u06d5': '\u0647', // Ae: heh.
  '\u0901': '\u0902', // Candrabindu: anusvara.
  '\u03c2': '\u03c3', // Final sigma: sigma.
  '\u066b': '.', // Arabic decimal separator.
  '\u066c': ',', // Arabic thousands separator.
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const DASHES = /[\u2010-\u2015\u2212]/g;
const VARIANTS = new RegExp(
  `[${Object.keys(BASE_CHARACTER_BY_VARIANT).join('')}]`,
  'g',
);

/** The rest of a longer query is ignored, because engines limit a pattern's size. */
const MAX_QUERY_LENGTH = 500;
const REGEXP_SYNTAX_CHARACTER = /[\\^$.*+?()[\]{}|]/g;
const AREA_CODE_BRACKET = /^\((?=\d)/;
/** As in "482 913", "482-913", "1,500" and "(415) 555". */
const DIGIT_SEPARATOR = '(?:,|[\\s()-]{1,3})?';
/** A digit and its separator from the next digit, white space, or any other character. */
const QUERY_PART = new RegExp(`(\\d)${DIGIT_SEPARATOR}(?=\\d)|(\\s+)|\\S`, 'g');

/** Returns `text` without differences of case, accent, digit script or typography. */
export function foldSearchText(text) {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return convertDigitsToAscii(removeBidiMarks(text))
    .replace(NORMALIZATION_CHUNK, chunk => chunk.normalize('NFKD'))
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(DASHES, '-')
    .replace(VARIANTS, variant => BASE_CHARACTER_BY_VARIANT[variant]);
}

/**
 * Returns a global pattern that finds `query` in folded text, or null for a
 * blank `query`. White space and the grouping of digits may differ.
 */
export function createSearchPattern(query) {
  const source = foldSearchText(query)
    .trim()
    .slice(0, MAX_QUERY_LENGTH)
    .replace(AREA_CODE_BRACKET, '')
    .replace(QUERY_PART, convertQueryPart);
  return source === '' ? null : new RegExp(source, 'g');
}

/**
 * Returns the matches of `query` as ascending, disjoint ranges of UTF-16
 * indices in the original `text`.
 *
 * @returns {import('./textRanges').TextRange[]}
 */
export function findMatchRanges(text, query) {
  const pattern = createSearchPattern(query);
  if (!pattern) {
    return [];
  }
  const { foldedText, sourceRanges } = foldWithSourceRanges(text);
  const ranges = [];
  for (const match of foldedText.matchAll(pattern)) {
    const { start } = sourceRanges[match.index];
    const { end } = sourceRanges[match.index + match[0].length - 1];
    // A ligature folds to several characters and can hold several matches.
    if (ranges.length === 0 || start >= ranges.at(-1).end) {
      ranges.push({ start, end });
    }
  }
  return ranges;
}

function convertQueryPart(part, digit, whiteSpace) {
  if (digit) {
    return digit + DIGIT_SEPARATOR;
  }
  return whiteSpace ? '\\s+' : part.replace(REGEXP_SYNTAX_CHARACTER, '\\$&');
}

/** `sourceRanges[i]` is the range of `text` that produced `foldedText[i]`. */
function foldWithSourceRanges(text) {
  const sourceRanges = [];
  let foldedText = '';
  let start = 0;
  for (const character of text) {
    const foldedCharacter = foldSearchText(character);
    const end = start + character.length;
    if (foldedCharacter === '' && sourceRanges.length > 0) {
      // An ignored mark is highlighted with the letter that carries it.
      sourceRanges[sourceRanges.length - 1].end = end;
    }
    foldedText += foldedCharacter;
    while (sourceRanges.length < foldedText.length) {
      sourceRanges.push({ start, end });
    }
    start = end;
  }
  return { foldedText, sourceRanges };
}
