import { hasTypicalLength, isAfterCopula, isAtClauseEnd } from './candidates';
import { hasTag } from './tokens';

/** A year, or groups that are as likely to be a date or a phone number. */
const AMBIGUOUS_NUMBER = /^(?:(?:19|20)\d\d$|\d\d-|\d{4}-)/;

/** From the strongest evidence to the weakest. The first rule to match wins. */
export const SELECTION_RULES = [
  isLabelledByKeyword,
  isStatedAsCode,
  isToBeEntered,
  isBesideKeywordPhrase,
  isSetApart,
  isTypicalCodeInContext,
];

/** "Your code is 1234". */
function isLabelledByKeyword({ label }) {
  return hasTag(label, 'keyword');
}

/** "The code for your account is 1234" or "1234 is your code". */
function isStatedAsCode(candidate) {
  const { label, previous, following, sentenceTags } = candidate;
  // "OTP (ref: 4821) is 660934": a field's value is left to the weaker rules.
  const isFieldValue =
    hasTag(label, 'accountLabel', 'numberLabel') && previous.text === ':';
  return (
    sentenceTags.has('keyword') &&
    !isFieldValue &&
    (isAfterCopula(candidate) ||
      hasTag(following[0], 'copula') ||
      (isAtClauseStart(candidate) && hasTag(following[0], 'possessive')))
  );
}

/** "Enter 1234 to sign in", or with the verb last, "1234 darj karein". */
function isToBeEntered({ label, following, sentenceTags, messageTags }) {
  const hasEntryVerb = [label, ...following.slice(0, 3)].some(token =>
    hasTag(token, 'entry'),
  );
  return (
    hasEntryVerb &&
    sentenceTags.has('entry') &&
    (sentenceTags.has('purpose') || isAboutVerification(messageTags))
  );
}

/** "Code for Zembry 1234." or "1234 Zembry login code". */
function isBesideKeywordPhrase(candidate) {
  const { isAfterKeyword, sentenceTags } = candidate;
  return (
    !isAmbiguous(candidate) &&
    ((isAfterKeyword && isAtClauseEnd(candidate)) ||
      (isAtClauseStart(candidate) && sentenceTags.has('verificationCode')))
  );
}

/** "You asked for a code. It is 1234", or a number on its own line. */
function isSetApart(candidate) {
  const { label, messageTags } = candidate;
  return (
    !isAmbiguous(candidate) &&
    (messageTags.has('keyword') || hasTag(label, 'verification')) &&
    (isAfterCopula(candidate) || isAtClauseStart(candidate)) &&
    isAtClauseEnd(candidate)
  );
}

/** Six unexplained digits in a message about verification. */
function isTypicalCodeInContext(candidate) {
  return (
    hasTypicalLength(candidate) &&
    !isAmbiguous(candidate) &&
    !candidate.sentenceTags.has('otherCode') &&
    isAboutVerification(candidate.messageTags)
  );
}

function isAboutVerification(tags) {
  return tags.has('keyword') || tags.has('verification') || tags.has('secrecy');
}

function isAmbiguous({ token }) {
  return AMBIGUOUS_NUMBER.test(token.text);
}

/** A sender's signature in brackets does not count as part of the clause. */
function isAtClauseStart({ label, previous }) {
  return (
    label === undefined ||
    hasTag(label, 'clauseEnd') ||
    [']', '】'].includes(previous.text)
  );
}
