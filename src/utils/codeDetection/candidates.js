import { parseCodeDigits } from './normalizeBody';
import { hasAnyTag, hasTag } from './tokens';

/** @typedef {import('./tokens').Token} Token */

/**
 * A number with the shape of a code, and all that the rules know about it.
 *
 * @typedef {object} Candidate
 * @property {string} digits
 * @property {Token} token
 * @property {Token} [previous] The adjacent token.
 * @property {Token} [next] The adjacent token.
 * @property {Token} [label] The nearest earlier token that is not a connector.
 * @property {Token[]} connectors The tokens between `label` and the number.
 * @property {Token[]} following The next few tokens, without fillers.
 * @property {boolean} isAfterKeyword A keyword precedes it in its clause.
 * @property {Set<string>} sentenceTags
 * @property {Set<string>} messageTags
 */

/** Bounds the work for each candidate, which keeps detection linear. */
const MAX_NEIGHBOR_COUNT = 8;
const LETTER_PREFIX = /^[a-z]{1,5}$/;
const LABEL_TAGS = [
  'keyword',
  'otherCode',
  'accountLabel',
  'numberLabel',
  'contactLabel',
  'numberWord',
  'currency',
  'copula',
];
/** A year, a round amount, or groups that could be a date or a phone number. */
const AMBIGUOUS_NUMBER = /^(?:19|20)\d\d$|00$|^\d\d-|^\d{4}-/;

/** @returns {Candidate[]} */
export function listCandidates(tokens) {
  const candidates = [];
  // Candidates share these sets, so they also see the tags of later tokens.
  const messageTags = new Set();
  let sentenceTags = new Set();
  let isAfterKeyword = false;
  tokens.forEach((token, index) => {
    if (token.tags.length === 0) {
      return;
    }
    for (const tag of token.tags) {
      messageTags.add(tag);
      sentenceTags.add(tag);
    }
    const digits = hasTag(token, 'number') && parseCodeDigits(token.text);
    if (digits) {
      const context = { isAfterKeyword, sentenceTags, messageTags };
      candidates.push({ digits, ...context, ...getNeighbors(tokens, index) });
    } else if (hasTag(token, 'keyword')) {
      isAfterKeyword = true;
    } else if (hasTag(token, 'clauseEnd')) {
      isAfterKeyword = false;
      sentenceTags = hasTag(token, 'sentenceEnd') ? new Set() : sentenceTags;
    }
  });
  return candidates;
}

/** "Is 1234" or ": 1234". */
export function isAfterCopula({ connectors }) {
  return connectors.some(token => hasTag(token, 'copula'));
}

export function isAtClauseEnd({ following }) {
  return following.length === 0 || hasTag(following[0], 'clauseEnd');
}

/** Most codes have six digits, and few other numbers in a message do. */
export function hasTypicalLength({ digits }) {
  return digits.length === 6;
}

export function isAmbiguous({ token }) {
  return AMBIGUOUS_NUMBER.test(token.text);
}

/** Returns true when both tokens exist and no space separates them. */
export function areJoined(left, right) {
  return (
    left !== undefined &&
    right !== undefined &&
    left.start + left.text.length === right.start
  );
}

function getNeighbors(tokens, index) {
  const endIndex = hasLetterPrefix(tokens, index) ? index - 2 : index;
  let labelIndex = endIndex - 1;
  while (
    index - labelIndex < MAX_NEIGHBOR_COUNT &&
    hasAnyTag(tokens[labelIndex], ['copula', 'filler', 'numberWord'])
  ) {
    labelIndex -= 1;
  }
  return {
    token: tokens[index],
    previous: tokens[index - 1],
    next: tokens[index + 1],
    label: tokens[labelIndex],
    connectors: tokens.slice(labelIndex + 1, endIndex),
    following: tokens
      .slice(index + 1, index + 1 + MAX_NEIGHBOR_COUNT)
      .filter(token => !hasTag(token, 'filler')),
  };
}

/** "G-123456" has a prefix; in "OTP-1234" and "REF-1234" the letters are a label. */
function hasLetterPrefix(tokens, index) {
  const letters = tokens[index - 2];
  const hyphen = tokens[index - 1];
  return (
    areJoined(letters, hyphen) &&
    areJoined(hyphen, tokens[index]) &&
    hyphen.text === '-' &&
    LETTER_PREFIX.test(letters.text) &&
    (!hasAnyTag(letters, LABEL_TAGS) || hasTag(tokens[index - 4], 'keyword'))
  );
}
