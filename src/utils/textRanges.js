/**
 * @typedef {object} TextRange
 * @property {number} start
 * @property {number} end Exclusive.
 */

/** How much text an excerpt keeps before its match, in UTF-16 code units. */
const EXCERPT_CONTEXT_LENGTH = 24;
const LEADING_LOW_SURROGATE = /^[\uDC00-\uDFFF]/;

/**
 * Splits `text` into consecutive parts. `range` is null for a part between ranges.
 *
 * @template {TextRange} Range
 * @param {string} text
 * @param {Range[]} ranges In order and not overlapping.
 * @returns {Array<{ text: string, range: Range | null }>}
 */
export function splitByRanges(text, ranges) {
  const parts = [];
  let offset = 0;
  for (const range of ranges) {
    parts.push({ text: text.slice(offset, range.start), range: null });
    parts.push({ text: text.slice(range.start, range.end), range });
    offset = range.end;
  }
  parts.push({ text: text.slice(offset), range: null });
  return parts.filter(part => part.text !== '');
}

/** Drops the start of `text`, so that `matchIndex` falls on the first line. */
export function getExcerpt(text, matchIndex) {
  if (matchIndex <= EXCERPT_CONTEXT_LENGTH) {
    return text;
  }
  const context = text.slice(matchIndex - EXCERPT_CONTEXT_LENGTH, matchIndex);
  const wholeWords = context
    .slice(context.search(/\s/) + 1)
    .replace(LEADING_LOW_SURROGATE, '');
  return `…${wholeWords}${text.slice(matchIndex)}`;
}

/** Replaces each run of white space, line breaks included, with one space. */
export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}
