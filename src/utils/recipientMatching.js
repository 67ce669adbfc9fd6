import { removeNumberFormatting } from './address';
import { foldSearchText } from './searchText';
import { collapseWhitespace } from './textRanges';

/** An optional plus sign, exit code or trunk prefix, then the digits. */
const PREFIXED_NUMBER = /^(\+|0{0,2})(\d+)$/;
/** A calling code, the trunk prefix 0 and the start of a national number. */
const TRUNK_PREFIXED_DIGITS = /^(\d{2,3})0([1-9]\d{2,})$/;
const CALLING_CODE_LENGTHS = [1, 2, 3];
const MIN_NATIONAL_DIGIT_COUNT = 3;
/** From this length, a query without a plus sign may start with a calling code. */
const MIN_UNPREFIXED_DIGIT_COUNT = 8;

/**
 * Returns true when `query` is part of the name or the address. A number
 * matches with any spacing, in national or international form.
 *
 * @param {{ name?: string | null, address: string }} recipient
 */
export function matchesRecipient({ name, address }, query) {
  const foldedQuery = foldWords(query);
  return (
    foldWords(name ?? '').includes(foldedQuery) ||
    foldWords(address).includes(foldedQuery) ||
    matchesNumber(address, query)
  );
}

function foldWords(text) {
  return collapseWhitespace(foldSearchText(text));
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
    matchesNationalAddress(addressNumber, queryNumber) ||
    matchesQueryWithTrunkPrefix(address, queryNumber)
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

/** The query "+92 (0) 300" matches whatever "+92 300" does. */
function matchesQueryWithTrunkPrefix(address, { isInternational, digits }) {
  const match = isInternational && TRUNK_PREFIXED_DIGITS.exec(digits);
  return Boolean(match) && matchesNumber(address, `+${match[1]}${match[2]}`);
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
