import { findListedForm, matchPhrase, splitWords } from './lexicon';

/**
 * A listed phrase, a number or one other word. Besides the tags of the word
 * lists, it can have `number`, `sentenceEnd`, `clauseEnd`, `keyword` (names
 * what may be a verification code) or `otherCode` (names another kind).
 *
 * @typedef {object} Token
 * @property {string} text
 * @property {number} start Index in the normalised body.
 * @property {string[]} tags
 */

const SENTENCE_ENDS = new Set('.!?\n|۔؟।。');
const CLAUSE_ENDS = new Set(',;،؛、');

/** @returns {Token[]} */
export function tokenizeText(text) {
  const tokens = splitPhrases(text);
  tokens.forEach((token, index) => {
    if (hasTag(token, 'code', 'leadingCode', 'pin')) {
      tagCodeName(tokens, index);
    } else if (hasTag(token, 'verificationCode')) {
      addTags(token, ['keyword']);
    }
  });
  return tokens;
}

/** Returns true when `token` exists and has one of `tags`. */
export function hasTag(token, ...tags) {
  return token !== undefined && token.tags.some(tag => tags.includes(tag));
}

function splitPhrases(text) {
  const words = splitWords(text);
  const listedForms = words.map(word => findListedForm(word.text));
  const tokens = [];
  let index = 0;
  while (index < words.length) {
    const { wordCount, tags } = matchPhrase(listedForms, index);
    const { start } = words[index];
    const lastWord = words[index + wordCount - 1];
    const phrase = text.slice(start, lastWord.start + lastWord.text.length);
    tokens.push({
      text: phrase,
      start,
      tags: tags.concat(getStructureTags(phrase, tags)),
    });
    index += wordCount;
  }
  return tokens;
}

function getStructureTags(phrase, listedTags) {
  if (SENTENCE_ENDS.has(phrase)) {
    return ['sentenceEnd', 'clauseEnd'];
  }
  if (CLAUSE_ENDS.has(phrase) || listedTags.includes('conjunction')) {
    return ['clauseEnd'];
  }
  return /^\d/.test(phrase) ? ['number'] : [];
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
    hasTag(qualifier, 'verification', 'purpose', 'handover', 'verificationCode')
  ) {
    return ['keyword', 'verificationCode'];
  }
  return null;
}

function addTags(token, tags) {
  token.tags.push(...tags);
}
