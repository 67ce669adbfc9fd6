/** Arabic-Indic, Persian, the nine Indic scripts from Devanagari to Malayalam, Thai and full-width. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xff10,
];

const ASCII_DIGIT_BY_DIGIT = new Map(
  ZERO_CODE_POINTS.flatMap(zeroCodePoint =>
    Array.from({ length: 10 }, (_, value) => [
      String.fromCharCode(zeroCodePoint + value),
      String(value),
    ]),
  ),
);

const NON_ASCII_DIGITS = new RegExp(
  `[${Array.from(ASCII_DIGIT_BY_DIGIT.keys()).join('')}]`,
  'g',
);

const BIDI_AND_ZERO_WIDTH_MARKS =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export function convertDigitsToAscii(text) {
  return text.replace(NON_ASCII_DIGITS, digit =>
    ASCII_DIGIT_BY_DIGIT.get(digit),
  );
}

/** Removes bidi controls and zero-width characters. */
export function removeBidiMarks(text) {
  return text.replace(BIDI_AND_ZERO_WIDTH_MARKS, '');
}
