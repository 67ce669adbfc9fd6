import {
  hasTypicalLength,
  isAfterCopula,
  isAmbiguous,
  isAtClauseEnd,
} from './candidates';
import { hasAnyTag, hasTag } from './tokens';

/** From the strongest evidence to the weakest. The first rule to match wins. */
export const SELECTION_RULES = [
  isNamedVerificationCode,
  isLabelledByKeyword,
  isStatedAsCode,
  isToBeEntered,
  isAfterKeywordPhrase,
  isBeforeKeywordPhrase,
  isSetApart,
  isTypicalCodeInContext,
];

/** "Your OTP is 1234" or "1234 is your OTP". */
function isNamedVerificationCode(candidate) {
  const { label, following } = candidate;
  return (
    hasTag(label, 'verificationCode') ||
    (isAtClauseStart(candidate) &&
      hasAnyTag(following[0], ['copula', 'possessive']) &&
      isFollowedBy(candidate, 'verificationCode', 6))
  );
}

/** "Your code is 1234". */
function isLabelledByKeyword({ label }) {
  return hasTag(label, 'keyword');
}

/** "The code for your account is 1234" or "1234 is your code". */
function isStatedAsCode(candidate) {
  const { label, previous, following, sentenceTags } = candidate;
  // "OTP (ref: 4821) is 660934": a field's value is left to the weaker rules.
  const isFieldValue =
    hasAnyTag(label, ['accountLabel', 'numberLabel']) && previous.text === ':';
  return (
    sentenceTags.has('keyword') &&
    !isFieldValue &&
    (isAfterCopula(candidate) ||
      hasTag(following[0], 'copula') ||
      (isAtClauseStart(candidate) && hasTag(following[0], 'possessive')))
  );
}

/** "Enter 1234 to sign in", or with the verb last, "1234 darj karein". */
function isToBeEntered(candidate) {
  const { label, sentenceTags, messageTags } = candidate;
  return (
    (hasTag(label, 'entry') || isFollowedBy(candidate, 'entry', 3)) &&
    (sentenceTags.has('purpose') ||
      isAboutVerification(isAmbiguous(candidate) ? sentenceTags : messageTags))
  );
}

/** "Code for Zembry 1234." or "Zembry code for you 1234 valid today". */
function isAfterKeywordPhrase(candidate) {
  return (
    !isAmbiguous(candidate) &&
    candidate.isAfterKeyword &&
    (isAtClauseEnd(candidate) || isFollowedBy(candidate, 'validity', 4))
  );
}

/** "1234 Zembry login code" or "1234 is the number to verify your phone". */
function isBeforeKeywordPhrase(candidate) {
  return (
    !isAmbiguous(candidate) &&
    (isAtClauseStart(candidate) || isAfterCopula(candidate)) &&
    (isFollowedBy(candidate, 'keyword', 3) ||
      (isFollowedBy(candidate, 'copula', 1) &&
        isFollowedBy(candidate, 'verification', 6)))
  );
}

/** "You asked for a code. It is 1234", or a number on its own line. */
function isSetApart(candidate) {
  const { label, sentenceTags, messageTags } = candidate;
  const isIntroduced =
    isAfterCopula(candidate) &&
    (isAboutVerification(sentenceTags) ||
      sentenceTags.has('entry') ||
      sentenceTags.has('validity'));
  return (
    !isAmbiguous(candidate) &&
    (messageTags.has('keyword') || hasTag(label, 'verification')) &&
    (isIntroduced || isAtClauseStart(candidate)) &&
    isAtClauseEnd(candidate)
  );
}

/** Six or eight unexplained digits in a message about verification. */
function isTypicalCodeInContext(candidate) {
  const { sentenceTags, messageTags } = candidate;
  const isLongCode =
    candidate.digits.length === 8 && sentenceTags.has('purpose');
  const hasOtherSubject =
    sentenceTags.has('numberLabel') || sentenceTags.has('contactLabel');
  return (
    (hasTypicalLength(candidate) || isLongCode) &&
    !isAmbiguous(candidate) &&
    !sentenceTags.has('otherCode') &&
    isAboutVerification(hasOtherSubject ? sentenceTags : messageTags)
  );
}

function isAboutVerification(tags) {
  return tags.has('keyword') || tags.has('verification') || tags.has('secrecy');
}

/** Returns true when one of the next `tokenCount` tokens of the sentence has `tag`. */
function isFollowedBy({ following, sentenceTags }, tag, tokenCount) {
  return (
    sentenceTags.has(tag) &&
    following.slice(0, tokenCount).some(token => hasTag(token, tag))
  );
}

/** A sender's signature in brackets does not count as part of the clause. */
function isAtClauseStart({ label, previous }) {
  return (
    label === undefined ||
    hasTag(label, 'clauseEnd') ||
    [']', '】'].includes(previous.text)
  );
}
