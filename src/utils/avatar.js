const LETTER = /\p{L}/u;
const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 65521;

function hasLetterCase(letter) {
  return letter.toLowerCase() !== letter.toUpperCase();
}

/**
 * Returns the initials of the first and last word, or '' without any letter.
 * Scripts without case get one initial, because two would read as a word.
 */
export function getInitials(name) {
  const letters = name
    .split(/\s+/)
    .map(word => word.match(LETTER)?.[0])
    .filter(Boolean);
  const initials =
    letters.length > 1 && letters.every(hasLetterCase)
      ? [letters[0], letters.at(-1)]
      : letters.slice(0, 1);
  return initials.join('').toUpperCase();
}

/** Maps `conversationId` to a stable index below `colorCount`. */
export function getColorIndex(conversationId, colorCount) {
  let hash = 0;
  for (const character of conversationId) {
    hash = (hash * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS;
  }
  return hash % colorCount;
}
