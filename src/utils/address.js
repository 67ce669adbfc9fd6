import {
  getCountryCallingCode,
  isPossiblePhoneNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/mobile';
import { convertDigitsToAscii, removeBidiMarks } from './digits';

const URI_SCHEME = /^\s*(?:tel|sms|smsto):(?=[\s/(]*[+\d])/i;
/** Urdu and Arabic keyboards offer U+06D4 and U+0640 in place of a hyphen. */
const SEPARATORS = /[\s()[\]./·\-\u2010-\u2015\u2212\u06d4\u0640（）．／－。]/g;
/** Copied along with a number from a sentence, a list or a spreadsheet cell. */
const SURROUNDING_PUNCTUATION = /^["'“‘«<]|["'”’»>]?[,;،，；]?$/g;
const LETTER = /[^\d+*#,;]/;

const NUMBER = /^\+?\d+$/;
const DOUBLED_EXIT_CODE = /^\+(?:00|\+)/;
const TYPED_NUMBER = /^\+?\d{3,15}$/;
const SHORT_CODE = /^\d{1,6}$/;
/** A calling code of up to 3 digits and the 20 digits of an SMS address field. */
const REPLYABLE_NUMBER = /^\+?\d{3,23}$/;
/** No plus sign or trunk prefix, and long enough to include a calling code. */
const UNPREFIXED_LONG_NUMBER = /^[1-9]\d{10,}$/;
/** 5 to 20 digits; libphonenumber does not recognise a calling code before them. */
const CHINESE_SERVICE_NUMBER =
  /^(?:\+86|0086|86)?((?:10[06]|12[13]|9[56]\d)\d{2,})$/;
/** India's DLT format: operator prefix, sender header, optional category. */
const INDIAN_SENDER_ID = /^[a-z]{2}-([a-z\d]{3,11})(?:-[gpst])?$/;

/** Spellings of one mobile number that libphonenumber keeps apart. */
const MOBILE_PREFIX_REWRITES = [
  // Mexico: the retired prefixes 1, 01, 044 and 045.
  { pattern: /^\+52(?:0?1|04[45])(?=\d{10}$)/, replacement: '+52' },
  // Argentina: the mobile token 9 is optional in SMS addresses.
  { pattern: /^\+54(?=[1-3]\d{9}$)/, replacement: '+549' },
  // Brazil: 8-digit mobile numbers gained a leading 9.
  { pattern: /^\+55[1-9]{2}(?=[6-9]\d{7}$)/, replacement: '$&9' },
];

/**
 * Returns the conversation id: equal for all spellings of one sender, and
 * empty for a blank `address`.
 *
 * @param {string} address
 * @param {string | null} regionCode The SIM's upper-case country code.
 */
export function normalizeAddress(address, regionCode) {
  const number = removeNumberFormatting(address);
  if (number === '') {
    return '';
  }
  return NUMBER.test(number)
    ? normalizeNumber(replaceExitCode(number), regionCode)
    : normalizeSenderId(address, regionCode);
}

/** Returns true when an SMS can be sent to `address` as it was received. */
export function isReplyableAddress(address, regionCode) {
  return REPLYABLE_NUMBER.test(normalizeAddress(address, regionCode));
}

/** Returns true for a sender id or an email address, in any script. */
export function isLetteredAddress(address) {
  return LETTER.test(removeNumberFormatting(address));
}

/** Returns 3 to 15 ASCII digits with an optional leading plus sign, or null. */
export function parseTypedNumber(text) {
  const number = cleanTypedNumber(text);
  return TYPED_NUMBER.test(number) ? removeTrunkPrefix(number) : null;
}

/**
 * Formats a phone number for display: nationally in the SIM's region and
 * internationally elsewhere. Any other `address` is returned unchanged.
 */
export function formatAddress(address, regionCode) {
  const number = cleanTypedNumber(address);
  if (
    !TYPED_NUMBER.test(number) ||
    SHORT_CODE.test(number) ||
    (regionCode === 'CN' && CHINESE_SERVICE_NUMBER.test(number))
  ) {
    return address;
  }
  const phoneNumber = parseNumber(number, regionCode);
  if (
    !phoneNumber?.isPossible() ||
    SHORT_CODE.test(phoneNumber.nationalNumber)
  ) {
    return address;
  }
  return isDomesticNumber(phoneNumber, regionCode)
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** Removes `tel:`, separators and bidi marks, and converts digits to ASCII. */
export function removeNumberFormatting(text) {
  return convertDigitsToAscii(removeBidiMarks(text ?? ''))
    .replace('＋', '+')
    .replace(URI_SCHEME, '')
    .replace(SEPARATORS, '');
}

function cleanTypedNumber(text) {
  return replaceExitCode(
    removeNumberFormatting(text)
      .replace(SURROUNDING_PUNCTUATION, '')
      .replace(DOUBLED_EXIT_CODE, '+'),
  );
}

/** Replaces a leading 00 with a plus sign, but not a longer exit code like 0011. */
function replaceExitCode(number) {
  const internationalNumber = `+${number.slice(2)}`;
  return number.startsWith('00') &&
    isPossiblePhoneNumber(rewriteMobilePrefix(internationalNumber))
    ? internationalNumber
    : number;
}

/** Removes the 0 of "+44 (0)20", which is not dialled. Italy's 0 is part of the number. */
function removeTrunkPrefix(number) {
  const phoneNumber = parsePhoneNumberFromString(number);
  const hasTrunkPrefix =
    phoneNumber !== undefined &&
    number ===
      `+${phoneNumber.countryCallingCode}0${phoneNumber.nationalNumber}`;
  return hasTrunkPrefix ? phoneNumber.number : number;
}

function normalizeNumber(number, regionCode) {
  if (SHORT_CODE.test(number)) {
    return number;
  }
  const fullNumber =
    regionCode === 'CN'
      ? number.replace(CHINESE_SERVICE_NUMBER, '+86$1')
      : number;
  const phoneNumber = parseNumber(fullNumber, regionCode);
  if (!phoneNumber) {
    return fullNumber;
  }
  const isPrefixedShortCode =
    SHORT_CODE.test(phoneNumber.nationalNumber) &&
    isDomesticNumber(phoneNumber, regionCode);
  return isPrefixedShortCode
    ? phoneNumber.nationalNumber
    : rewriteMobilePrefix(phoneNumber.number);
}

/**
 * Reads `number` as dialled in the region, unless it is a valid mobile number
 * only after a plus sign, which some networks omit.
 */
function parseNumber(number, regionCode) {
  const dialledNumber = parsePhoneNumberFromString(number, {
    defaultCountry: regionCode ?? undefined,
    extract: false,
  });
  if (!UNPREFIXED_LONG_NUMBER.test(number) || dialledNumber?.isValid()) {
    return dialledNumber;
  }
  const foreignNumber = parsePhoneNumberFromString(
    rewriteMobilePrefix(`+${number}`),
  );
  return foreignNumber?.isValid() ? foreignNumber : dialledNumber;
}

function isDomesticNumber(phoneNumber, regionCode) {
  return (
    isSupportedCountry(regionCode) &&
    phoneNumber.countryCallingCode === getCountryCallingCode(regionCode)
  );
}

function rewriteMobilePrefix(internationalNumber) {
  return MOBILE_PREFIX_REWRITES.reduce(
    (number, { pattern, replacement }) => number.replace(pattern, replacement),
    internationalNumber,
  );
}

function normalizeSenderId(address, regionCode) {
  const senderId = convertDigitsToAscii(removeBidiMarks(address))
    .replace(/\s/g, '')
    .toLowerCase();
  const header = regionCode === 'IN' && INDIAN_SENDER_ID.exec(senderId)?.[1];
  if (!header) {
    return senderId;
  }
  // The prefix keeps a numeric header apart from the short code with its digits.
  return NUMBER.test(header) ? `dlt:${header}` : header;
}
