import { foldSearchText } from '../searchText';

const LINE_BREAK = /[\n\r\u2028\u2029]/;

/** Stands for any emoji in a normalised body. */
export const EMOJI_SYMBOL = '★';

/** A pattern and its replacement for each way of writing the same text, applied in order. */
const SPELLING_REWRITES = Object.values({
  // GSM-7 has no "ó", so gateways send "c?digo de verificaci?n".
  lostAccent: [/\b(c)\?(?=digo)|(i)\?(?=n\b)/g, '$1$2o'],
  // Except those that languages/symbols.js lists.
  emoji: [
    /(?!👉|📞|☎)(?:[\ud83c-\ud83e][\udc00-\udfff]|[\u2600-\u27bf])/g,
    EMOJI_SYMBOL,
  ],
  // An emoji before a number can end a clause. Any other becomes the filler "_".
  decorativeEmoji: [new RegExp(`${EMOJI_SYMBOL}(?! ?\\d)`, 'g'), '_'],
  // A gateway can decode the padding bits of GSM-7 as "@".
  padding: [/@$/, ''],
  whiteSpace: [
    /[\s\0]{2,}|[^\S ]|\0/g,
    space => (LINE_BREAK.test(space) ? '\n' : ' '),
  ],
  appHashMarker: [/[<[]#[>\]]/, ''],
  colon: [/:(?:-\s?|\n)/g, ': '],
  spacedHyphen: [/\b(\d{3}) - (\d{3})\b/g, '$1-$2'],
  emphasizedNumber: [
    /(^|[^\d*])(\*\*?)(\d{4,8}|\d{3}[ -]\d{3})\2(?![\d*#])/g,
    '$1 $3 ',
  ],
});

/** Replaces a number that is not a code. It is too short to be a candidate. */
const PLACEHOLDER_NUMBER = ' 0 ';

const NON_CODE_PATTERNS = Object.values({
  url: /(?:https?:\/\/|www\.|\.[a-z]{2,12}\/)[!-~]*/g,
  ussdCode: /[*#][\d*]{1,30}#|#[\d*]{1,30}\*/g,
  maskedNumber: /(?:(?:[*•●]{2}|xxx|\bxx)[ -]| \.{2,3})\d{4}\b/g,
  internationalPhoneNumber: /\+\d{1,3}(?:[ -]\d{1,8}){1,3}/g,
  bracketedPhoneNumber: /\(\d{2,4}\) ?\d{3,4}[ -]\d{4}\b/g,
  // Chinese puts no space after a comma: "4471,10分钟" is a code and a duration.
  decimalCommaAmount: /\b\d{4,5},\d\d\b(?![\u4e00-\u9fff])/g,
  timeOfDay: /\b\d\d?:\d\d(?::\d\d)?\b/g,
});

const DIGIT_GROUPS = /\b\d+(?:[ -]\d+){1,15}/g;
const GROUPED_CODE =
  /^(?:\d{3}[ -]\d{3}|\d{4}[ -]\d{4}|\d\d(?:[ -]\d\d){1,3}|\d(?:[ -]\d){3,7})$/;
const GROUPED_CODE_BEFORE_DURATION = /^(\d{3})[ -](\d{3})( \d\d?)$/;
const SPACED_PHONE_NUMBER =
  /^(?:\d{1,5}(?:[ -]\d{2,5}){2,}|\d{5} \d{5}|0\d{2,4} \d{6,8}|(?:\d{1,3} )?\d{2,3} \d{7,8})$/;

/**
 * Folds `body`, joins the groups of a grouped code with hyphens, and replaces
 * numbers whose shape alone shows that they are not codes.
 */
export function normalizeBody(body) {
  // Folding would turn a full-width comma between digits into a decimal comma.
  const foldedBody = foldSearchText(body.replace(/，/g, ', '));
  const text = SPELLING_REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldedBody,
  );
  return NON_CODE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, PLACEHOLDER_NUMBER),
    text,
  ).replace(DIGIT_GROUPS, normalizeDigitGroups);
}

/** Returns the digits of a number that has the shape of a code, or null. */
export function parseCodeDigits(text) {
  return /^\d{4,8}$/.test(text) || GROUPED_CODE.test(text)
    ? text.replace(/-/g, '')
    : null;
}

function normalizeDigitGroups(groups) {
  if (GROUPED_CODE.test(groups)) {
    return groups.replace(/ /g, '-');
  }
  if (GROUPED_CODE_BEFORE_DURATION.test(groups)) {
    return groups.replace(GROUPED_CODE_BEFORE_DURATION, '$1-$2$3');
  }
  return SPACED_PHONE_NUMBER.test(groups) ? PLACEHOLDER_NUMBER : groups;
}
