import {
  areJoined,
  hasTypicalLength,
  isAfterCopula,
  isAmbiguous,
  isAtClauseEnd,
} from './candidates';
import { parseCodeDigits } from './normalizeBody';
import { hasAnyTag, hasTag } from './tokens';

/** Characters that make a joined number part of a mask, hash or identifier. */
const IDENTIFIER_PART = /^[a-z*•●×+/@]/;
const INDIAN_POSTAL_CODE = /^[1-9]\d{5}$/;

/** A candidate that satisfies one of these rules is never the code. */
export const EXCLUSION_RULES = [
  isPartOfIdentifier,
  isAmount,
  isQuantity,
  isObjectOfAdposition,
  isContactNumber,
  isOtherCode,
  isLabelledNumber,
  isNameOfNextNumber,
  isPromoCode,
  isErrorCode,
  isTrackingOrDialCode,
  isPostalPin,
];

/** "XX4417", "****4417", "SAVE2027" or an app hash, but not "OTP1234". */
function isPartOfIdentifier({ previous, token, next }) {
  const isIdentifierPart = neighbor =>
    IDENTIFIER_PART.test(neighbor.text) &&
    !hasAnyTag(neighbor, ['keyword', 'copula']);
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
function isQuantity(candidate) {
  const { label, next } = candidate;
  return (
    hasTag(next, 'unit') &&
    (!hasTag(label, 'verificationCode') || isAmbiguous(candidate))
  );
}

/** "Forward it to 7726", "in 2024" or "7726 par bhejein". */
function isObjectOfAdposition({ previous, next }) {
  return hasTag(previous, 'preposition') || hasTag(next, 'postposition');
}

/** "Helpline: 19467", but not "the code to join the call is 4829". */
function isContactNumber(candidate) {
  const { label, previous, isAfterKeyword } = candidate;
  const isKeywordValue =
    isAfterKeyword &&
    isAfterCopula(candidate) &&
    (previous.text !== ':' || hasTypicalLength(candidate));
  return hasTag(label, 'contactLabel') && !isKeywordValue;
}

/** "Postal code 60614". */
function isOtherCode({ label }) {
  return hasTag(label, 'otherCode');
}

/** "Card 4417" or "your balance is 5270". */
function isLabelledNumber(candidate) {
  const { label, connectors, isAfterKeyword } = candidate;
  const hasNumberWord = connectors.some(token => hasTag(token, 'numberWord'));
  const hasLabel = hasAnyTag(label, ['accountLabel', 'numberLabel']);
  if (hasAnyTag(label, ['keyword', 'entry']) || !(hasLabel || hasNumberWord)) {
    return false;
  }
  if (!hasLabel && isAfterCopula(candidate) && hasTypicalLength(candidate)) {
    // "You asked for a code, and the number is 682439".
    return !candidate.sentenceTags.has('keyword');
  }
  // "The OTP for your card is 902316", which Arabic writes without a copula.
  const isKeywordValue =
    isAfterCopula(candidate) ||
    (hasTag(candidate.previous, 'accountLabel') &&
      hasTypicalLength(candidate) &&
      (isAtClauseEnd(candidate) || hasTag(candidate.next, 'validity')));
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
  const { sentenceTags } = candidate;
  return (
    hasTopic(candidate, 'promotion') &&
    !sentenceTags.has('verification') &&
    !(sentenceTags.has('purpose') && hasTypicalLength(candidate))
  );
}

/** "Payment declined. Code 5003", but not "Login failed. Enter code 4829". */
function isErrorCode(candidate) {
  const { sentenceTags } = candidate;
  return (
    hasTopic(candidate, 'failure') &&
    (sentenceTags.has('failure') || !sentenceTags.has('entry'))
  );
}

/** "Track your parcel with code 66310482" or "dial the code 2258". */
function isTrackingOrDialCode(candidate) {
  const { sentenceTags } = candidate;
  return (
    hasTopic(candidate, 'otherUse') &&
    sentenceTags.has('otherUse') &&
    !sentenceTags.has('verification')
  );
}

/** "We now deliver to PIN code 560034". */
function isPostalPin({ digits, label, sentenceTags, messageTags }) {
  const isAboutDelivery =
    hasTag(label, 'pin') &&
    sentenceTags.has('handover') &&
    !messageTags.has('entry');
  return (
    INDIAN_POSTAL_CODE.test(digits) &&
    sentenceTags.has('pin') &&
    (messageTags.has('postalAddress') || isAboutDelivery) &&
    !hasTag(label, 'verificationCode') &&
    !messageTags.has('secrecy')
  );
}

/**
 * Returns true when the topic `tag` explains a code that is neither named as a
 * verification code nor called secret. "Your code is 1234" outweighs the topic
 * of another sentence.
 */
function hasTopic(candidate, tag) {
  const { label, sentenceTags, messageTags } = candidate;
  const nameTags = hasTag(label, 'keyword')
    ? new Set(label.tags)
    : sentenceTags;
  if (
    nameTags.has('verificationCode') ||
    nameTags.has('pin') ||
    messageTags.has('secrecy')
  ) {
    return false;
  }
  const isTypicalStatement =
    sentenceTags.has('copula') &&
    (sentenceTags.has('possessive') || hasTypicalLength(candidate));
  return (isTypicalStatement ? sentenceTags : messageTags).has(tag);
}
