import { areJoined, hasTypicalLength, isAfterCopula } from './candidates';
import { parseCodeDigits } from './normalizeBody';
import { hasTag } from './tokens';

/** Characters that make a joined number part of a mask, hash or identifier. */
const IDENTIFIER_PART = /^[a-z*•●×+/@]/;

/** A candidate that satisfies one of these rules is never the code. */
export const EXCLUSION_RULES = [
  isPartOfIdentifier,
  isAmount,
  isQuantity,
  isObjectOfPreposition,
  isContactNumber,
  isOtherCode,
  isLabelledNumber,
  isNameOfNextNumber,
  isPromoCode,
  isErrorCode,
  isPostalPin,
];

/** "XX4417", "****4417", "SAVE2027" or an app hash, but not "OTP1234". */
function isPartOfIdentifier({ previous, token, next }) {
  const isIdentifierPart = neighbor =>
    IDENTIFIER_PART.test(neighbor.text) &&
    !hasTag(neighbor, 'keyword', 'copula');
  return (
    (areJoined(previous, token) && isIdentifierPart(previous)) ||
    (areJoined(token, next) && isIdentifierPart(next))
  );
}

/** "Rs 4750" or "4750 EUR", but not the first number of "1234 Rs 50". */
function isAmount(candidate) {
  const { label, next, following, isAfterKeyword } = candidate;
  if (hasTag(label, 'currency')) {
    // In "the code for 50 EUR is 1234" the currency has its own number.
    return !(isAfterCopula(candidate) && isAfterKeyword);
  }
  return hasTag(next, 'currency') && !hasTag(following[1], 'number');
}

/** "5200 points". */
function isQuantity({ next }) {
  return hasTag(next, 'unit');
}

/** "Forward it to 7726" or "in 2024". */
function isObjectOfPreposition({ previous }) {
  return hasTag(previous, 'preposition');
}

/** "Helpline: 19467". */
function isContactNumber({ label }) {
  return hasTag(label, 'contactLabel');
}

/** "Postal code 60614". */
function isOtherCode({ label }) {
  return hasTag(label, 'otherCode');
}

/** "Card 4417" or "your balance is 5270". */
function isLabelledNumber(candidate) {
  const { label, connectors, isAfterKeyword } = candidate;
  const hasNumberWord = connectors.some(token => hasTag(token, 'numberWord'));
  const hasLabel = hasTag(label, 'accountLabel', 'numberLabel');
  if (hasTag(label, 'keyword', 'entry') || !(hasLabel || hasNumberWord)) {
    return false;
  }
  // "The OTP for your card is 902316", which Arabic writes without a copula.
  const isKeywordValue =
    isAfterCopula(candidate) ||
    (hasTag(candidate.previous, 'accountLabel') && hasTypicalLength(candidate));
  return !(isAfterKeyword && isKeywordValue);
}

/** The first number of "the OTP for Platinum 4417 is 902316". */
function isNameOfNextNumber({ label, following: [first, second] }) {
  return (
    !hasTag(label, 'keyword') &&
    hasTag(first, 'copula') &&
    hasTag(second, 'number') &&
    parseCodeDigits(second.text) !== null
  );
}

/** "Use code 5050 for 50% off". */
function isPromoCode(candidate) {
  const { sentenceTags, messageTags } = candidate;
  return (
    hasTopic(candidate, 'promotion') &&
    !sentenceTags.has('verification') &&
    !(sentenceTags.has('purpose') && hasTypicalLength(candidate)) &&
    !messageTags.has('secrecy')
  );
}

/** "Payment declined. Code 5003". */
function isErrorCode(candidate) {
  const { sentenceTags, messageTags } = candidate;
  return (
    hasTopic(candidate, 'failure') &&
    !sentenceTags.has('entry') &&
    !messageTags.has('secrecy')
  );
}

/** "We now deliver to PIN code 560034". */
function isPostalPin({ digits, label, sentenceTags, messageTags }) {
  return (
    /^[1-9]\d{5}$/.test(digits) &&
    sentenceTags.has('pin') &&
    messageTags.has('postalAddress') &&
    !hasTag(label, 'verificationCode') &&
    !messageTags.has('secrecy')
  );
}

/**
 * Returns true when the topic `tag` explains a code that is not named as a
 * verification code. "Your code is 123456" outweighs another sentence's topic.
 */
function hasTopic(candidate, tag) {
  const { sentenceTags, messageTags } = candidate;
  if (sentenceTags.has('verificationCode') || sentenceTags.has('pin')) {
    return false;
  }
  const isTypicalStatement =
    hasTypicalLength(candidate) && sentenceTags.has('copula');
  return (isTypicalStatement ? sentenceTags : messageTags).has(tag);
}
