import { removeNumberFormatting } from './address';
import { convertDigitsToAscii, removeBidiMarks } from './digits';

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
/** `normalize` sorts a run of combining marks in quadratic time. */
const NORMALIZATION_CHUNK = /[\s\S]{1,500}[\udc00-\udfff]?/g;
/** Latin accents, Arabic diacritics, the Devanagari nukta, variation selectors and tatweel. */
const IGNORED_MARKS =
  /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u093c\ufe00-\ufe0f\u0640]/g;

/** Letters that Arabic, Urdu and other keyboards encode differently. */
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
  '\u2019': "'",
};
const VARIANTS = new RegExp(
  `[${Object.keys(BASE_CHARACTER_BY_VARIANT).join('')}]`,
  'g',
);

/** The rest of a longer query is ignored, because engines limit a pattern's size. */
const MAX_QUERY_LENGTH = 500;
const REGEXP_SYNTAX_CHARACTER = /[\\^$.*+?()[\]{}|]/g;
/** As in "482 913", "482-913" and "1,500". U+066C is the Arabic thousands separator. */
const DIGIT_SEPARATOR = '(?:\\s+|[-,\u066c])?';
const DIGIT_BEFORE_DIGIT = new RegExp(`(\\d)${DIGIT_SEPARATOR}(?=\\d)`, 'g');

/** An optional plus sign, exit code or trunk prefix, then the digits. */
const PREFIXED_NUMBER = /^(\+|0{0,2})(\d+)$/;
const CALLING_CODE_LENGTHS = [1, 2, 3];
const MIN_NATIONAL_DIGIT_COUNT = 3;
/** From this length, a query without a plus sign may start with a calling code. */
const MIN_UNPREFIXED_DIGIT_COUNT = 8;

/** Returns `text` without differences of case, accent or digit script. */
export function foldSearchText(text) {
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }
  return convertDigitsToAscii(removeBidiMarks(text))
    .replace(NORMALIZATION_CHUNK, chunk => chunk.normalize('NFKD'))
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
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
    .replace(REGEXP_SYNTAX_CHARACTER, '\\$&')
    .replace(DIGIT_BEFORE_DIGIT, `$1${DIGIT_SEPARATOR}`)
    .replace(/\s+/g, '\\s+');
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

/**
 * Returns true when `query` is part of the name or the address. A number
 * matches with any spacing, in national or international form.
 *
 * @param {{ name?: string | null, address: string }} recipient
 */
export function matchesRecipient({ name, address }, query) {
  const foldedQuery = foldSearchText(query).trim();
  return (
    foldSearchText(name ?? '').includes(foldedQuery) ||
    foldSearchText(address).includes(foldedQuery) ||
    matchesNumber(address, query)
  );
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

function matchesNumber(address, query) {
  const queryNumber = splitDialPrefix(query);
  const addressNumber = queryNumber && splitDialPrefix(address);
  if (!addressNumber) {
    return false;
  }
  return (
    addressNumber.text.includes(queryNumber.text) ||
    addressNumber.digits.startsWith(queryNumber.digits) ||
    matchesNationalQuery(addressNumber, queryNumber) ||
    matchesNationalAddress(addressNumber, queryNumber)
  );
}

/** The query "0300 555" matches the address "+923005550142". */
function matchesNationalQuery(addressNumber, queryNumber) {
  return (
    !queryNumber.isInternational &&
    listNationalNumbers(addressNumber.digits).some(nationalNumber =>
      nationalNumber.startsWith(queryNumber.digits),
    )
  );
}

/** The queries "+92 300" and "92 300 555" match the address "03005550142". */
function matchesNationalAddress(addressNumber, queryNumber) {
  const canHaveCallingCode =
    queryNumber.isInternational ||
    queryNumber.digits.length >= MIN_UNPREFIXED_DIGIT_COUNT;
  return (
    !addressNumber.isInternational &&
    canHaveCallingCode &&
    listNationalNumbers(queryNumber.digits).some(nationalNumber =>
      addressNumber.digits.startsWith(nationalNumber),
    )
  );
}

function splitDialPrefix(text) {
  const match = PREFIXED_NUMBER.exec(removeNumberFormatting(text));
  return (
    match && {
      text: match[0],
      isInternational: match[1] === '+' || match[1] === '00',
      digits: match[2],
    }
  );
}

/** Returns `digits` without a calling code of each possible length. */
function listNationalNumbers(digits) {
  return CALLING_CODE_LENGTHS.map(length => digits.slice(length)).filter(
    nationalNumber => nationalNumber.length >= MIN_NATIONAL_DIGIT_COUNT,
  );
}
