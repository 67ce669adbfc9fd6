import { foldSearchText } from '../searchText';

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

const APP_HASH_MARKER = /[<[]#[>\]]/;
const EMPHASIZED_NUMBER =
  /(^|[^\d*])(\*\*?)(\d{4,8}|\d{3}[ -]\d{3})\2(?![\d*#])/g;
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
  const text = foldSearchText(body.replace(/，/g, ', '))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u066b/g, '.')
    .replace(/\s+/g, space => (space.includes('\n') ? '\n' : ' '))
    .replace(APP_HASH_MARKER, '')
    .replace(/:\n/g, ': ')
    .replace(/\b(\d{3}) - (\d{3})\b/g, '$1-$2')
    .replace(EMPHASIZED_NUMBER, '$1 $3 ');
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
