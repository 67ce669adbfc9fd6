import { matchPhrases, splitWords } from './lexicon';
import { EMOJI_SYMBOL } from './normalizeBody';

/**
 * A listed phrase, a number or one other word. Besides the tags of the word
 * lists, it can have `number`, `keyword` (names what may be a verification
 * code) or `otherCode` (names another kind).
 *
 * @typedef {object} Token
 * @property {string} text
 * @property {number} start Index in the normalised body.
 * @property {string[]} tags
 */

const CODE_NAME_TAGS = ['code', 'leadingCode', 'pin'];
const isCodeNameTag = tag => CODE_NAME_TAGS.includes(tag);
const SIX_DIGITS = /^\d{3}-?\d{3}$/;

/** @returns {Token[]} */
export function tokenizeText(text) {
  const tokens = splitPhrases(text);
  tokens.forEach((token, index) => {
    if (token.tags.some(isCodeNameTag)) {
      tagCodeName(tokens, index);
    }
  });
  return tokens.filter(
    (_, index) =>
      !isLineBreakBeforeCode(tokens, index) &&
      !isEmojiBeforeCode(tokens, index),
  );
}

/** Returns true when `token` exists and has `tag`. */
export function hasTag(token, tag) {
  return token !== undefined && token.tags.includes(tag);
}

export function hasAnyTag(token, tags) {
  return tags.some(tag => hasTag(token, tag));
}

function splitPhrases(text) {
  const words = splitWords(text);
  const starts = findWordStarts(text, words);
  return matchPhrases(words).map(({ firstIndex, lastIndex, tags }) => {
    const start = starts[firstIndex];
    const isNumber = text[start] >= '0' && text[start] <= '9';
    return {
      text: text.slice(start, starts[lastIndex] + words[lastIndex].length),
      start,
      tags: isNumber ? [...tags, 'number'] : tags,
    };
  });
}

/** Returns the index of each word in `text`. `matchAll` is slower without a JIT. */
function findWordStarts(text, words) {
  let end = 0;
  return words.map(word => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    return start;
  });
}

/** "Your code is", then six digits on the next line, is one sentence. */
function isLineBreakBeforeCode(tokens, index) {
  return (
    tokens[index].text === '\n' &&
    hasAnyTag(tokens[index - 1], ['copula', 'keyword']) &&
    SIX_DIGITS.test(tokens[index + 1]?.text ?? '')
  );
}

/** In "Your code is 🔑 1234", and at the start of a message, the emoji ends no clause. */
function isEmojiBeforeCode(tokens, index) {
  return (
    tokens[index].text === EMOJI_SYMBOL &&
    (index === 0 ||
      hasAnyTag(tokens[index - 1], ['copula', 'keyword', 'verificationCode']))
  );
}

/** Tags the word for "code" at `index`, and its qualifier, with their kind. */
function tagCodeName(tokens, index) {
  const step = hasTag(tokens[index], 'leadingCode') ? 1 : -1;
  const distance = hasTag(tokens[index + step], 'genitive') ? 2 : 1;
  const qualifier = tokens[index + distance * step];
  const kindTags = getKindTags(qualifier);
  addTags(tokens[index], kindTags ?? ['keyword']);
  if (kindTags) {
    addTags(qualifier, kindTags);
  }
}

function getKindTags(qualifier) {
  if (hasTag(qualifier, 'otherCodeKind')) {
    return ['otherCode'];
  }
  if (
    hasAnyTag(qualifier, [
      'verification',
      'purpose',
      'handover',
      'verificationCode',
    ])
  ) {
    return ['keyword', 'verificationCode'];
  }
  return null;
}

/** Replaces `token.tags`, because the lexicon shares the old array. */
function addTags(token, tags) {
  token.tags = [...token.tags, ...tags];
}
