const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const DIRECTIONAL_FORMATTING_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g;
const STRONG_CHARACTER_PATTERN = /[\p{L}\u061c\u200e\u200f]/u;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;

function wrapInIsolate(initiator, text) {
  // A formatting character inside `text` could end the isolate early.
  const plainText = text.replace(DIRECTIONAL_FORMATTING_PATTERN, '');
  return `${initiator}${plainText}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Keeps a phone number or a code left to right inside any sentence. */
export function isolateLeftToRight(text) {
  return wrapInIsolate(LEFT_TO_RIGHT_ISOLATE, text);
}

/** Gives a name its own direction without reordering the text around it. */
export function isolateText(text) {
  return wrapInIsolate(FIRST_STRONG_ISOLATE, text);
}

/** Returns the direction of the first letter or directional mark in `text`, or else "ltr". */
export function getTextDirection(text) {
  const character = text.match(STRONG_CHARACTER_PATTERN)?.[0] ?? '';
  return RIGHT_TO_LEFT_PATTERN.test(character) ? 'rtl' : 'ltr';
}
