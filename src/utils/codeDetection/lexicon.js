import { foldSearchText } from '../searchText';
import arabic, { listStems } from './languages/arabic';
import chinese from './languages/chinese';
import english from './languages/english';
import hindi from './languages/hindi';
import romanized from './languages/romanized';
import spanish from './languages/spanish';
import symbols from './languages/symbols';
import urdu from './languages/urdu';

/**
 * One language's comma-separated phrases by tag. Case and accents are ignored,
 * a phrase can have several tags, and the longest phrase wins.
 *
 * @typedef {object} WordLists
 * @property {string} [verificationCode] Always names a verification code: "OTP".
 * @property {string} [code] Names any code, after its qualifier: "promo code".
 * @property {string} [leadingCode] The same, before its qualifier: "código postal".
 * @property {string} [pin] A `code` that can also be an Indian postal code.
 * @property {string} [verification] Shows that the message verifies someone.
 * @property {string} [purpose] Shows that only beside a code or an `entry` verb.
 * @property {string} [secrecy] "Do not share".
 * @property {string} [validity] Says how long a code works: "valid".
 * @property {string} [entry] Tells the reader to type or hand over a number.
 * @property {string} [handover] Qualifies a code that releases goods or money: "delivery".
 * @property {string} [otherCodeKind] Qualifies a code of another kind: "postal".
 * @property {string} [promotion] Shows that the message advertises.
 * @property {string} [failure] Shows that the message reports an error.
 * @property {string} [otherUse] Shows that a code is for tracking or dialling.
 * @property {string} [postalAddress] Shows that the message is about a location.
 * @property {string} [accountLabel] Precedes a card, account or phone number.
 * @property {string} [numberLabel] Precedes a reference, an amount or a year.
 * @property {string} [contactLabel] Precedes a number to call.
 * @property {string} [preposition] Never directly precedes a code: "to 7726".
 * @property {string} [postposition] Never directly follows a code: "7726 par".
 * @property {string} [currency] Precedes or follows an amount.
 * @property {string} [unit] Follows a quantity or a number to dial: "points".
 * @property {string} [copula] Links a name to its value: "is", ":".
 * @property {string} [filler] Skipped between a name and its value.
 * @property {string} [numberWord] "Number", as in "order number".
 * @property {string} [possessive] Follows a leading code: "1234 aapka OTP hai".
 * @property {string} [genitive] Links a code to its qualifier: "de".
 * @property {string} [conjunction] Starts a clause.
 * @property {string} [neutral] Keeps a shorter phrase inside it from matching.
 */

const LANGUAGES = [
  symbols,
  english,
  spanish,
  arabic,
  urdu,
  hindi,
  romanized,
  chinese,
];

/** A number, a Latin, Arabic or Devanagari word, or any one other character. */
const WORD =
  /\d+(?:[-./]\d+){0,7}|[a-z]+|[\u0621-\u064a\u0671-\u06d3]+|[\u0900-\u0963]+|[^ ]/g;
const ARABIC_LETTER = /[\u0621-\u064a]/;

const SENTENCE_ENDS = [...'.!?\n|۔؟।。'];
const CLAUSE_ENDS = [...',;،؛、'];

/** A phrase with one of these keys as a tag also has the value. */
const IMPLIED_TAGS = {
  verificationCode: 'keyword',
  sentenceEnd: 'clauseEnd',
  conjunction: 'clauseEnd',
};

let cachedLexicon = null;

export function splitWords(foldedText) {
  return foldedText.match(WORD) ?? [];
}

/**
 * Divides `words` into consecutive phrases. An unlisted word is a phrase with
 * no tags.
 *
 * @returns {Array<{ firstIndex: number, lastIndex: number, tags: string[] }>}
 */
export function matchPhrases(words) {
  const { trie, vocabulary } = getLexicon();
  const listedForms = words.map(word => findListedForm(vocabulary, word));
  const phrases = [];
  let index = 0;
  while (index < words.length) {
    const phrase = matchLongestPhrase(trie, listedForms, index);
    phrases.push(phrase);
    index = phrase.lastIndex + 1;
  }
  return phrases;
}

/** Returns the form of `word` in `vocabulary`, which for Arabic has no clitics. */
function findListedForm(vocabulary, word) {
  if (vocabulary.has(word) || !ARABIC_LETTER.test(word)) {
    return word;
  }
  return listStems(word).find(stem => vocabulary.has(stem)) ?? word;
}

function matchLongestPhrase(trie, words, firstIndex) {
  const phrase = { firstIndex, lastIndex: firstIndex, tags: [] };
  let node = trie.children.get(words[firstIndex]);
  for (let index = firstIndex; node; index += 1) {
    if (node.tags.length > 0) {
      phrase.lastIndex = index;
      phrase.tags = node.tags;
    }
    node = node.children.get(words[index + 1]);
  }
  return phrase;
}

/** The lexicon is built on first use, to keep it out of the app's start-up. */
function getLexicon() {
  cachedLexicon ??= buildLexicon();
  return cachedLexicon;
}

function buildLexicon() {
  const lexicon = { trie: createTrieNode(), vocabulary: new Set() };
  for (const [tag, wordList] of LANGUAGES.flatMap(Object.entries)) {
    for (const phrase of foldSearchText(wordList).split(',')) {
      addPhrase(lexicon, phrase.trim(), tag);
    }
  }
  SENTENCE_ENDS.forEach(mark => addPhrase(lexicon, mark, 'sentenceEnd'));
  CLAUSE_ENDS.forEach(mark => addPhrase(lexicon, mark, 'clauseEnd'));
  return lexicon;
}

function addPhrase({ trie, vocabulary }, phrase, tag) {
  let node = trie;
  for (const word of splitWords(phrase)) {
    vocabulary.add(word);
    if (!node.children.has(word)) {
      node.children.set(word, createTrieNode());
    }
    node = node.children.get(word);
  }
  node.tags.push(tag);
  if (tag in IMPLIED_TAGS) {
    node.tags.push(IMPLIED_TAGS[tag]);
  }
}

function createTrieNode() {
  return { tags: [], children: new Map() };
}
