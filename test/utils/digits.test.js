import { convertDigitsToAscii, removeBidiMarks } from '../../src/utils/digits';

test.each([
  ['Arabic-Indic', '٠١٢٣٤٥٦٧٨٩'],
  ['Persian', '۰۱۲۳۴۵۶۷۸۹'],
  ['Devanagari', '०१२३४५६७८९'],
  ['Bengali', '০১২৩৪৫৬৭৮৯'],
  ['Tamil', '௦௧௨௩௪௫௬௭௮௯'],
  ['Thai', '๐๑๒๓๔๕๖๗๘๙'],
  ['full-width', '０１２３４５６７８９'],
])('converts %s digits to ASCII', (_, digits) => {
  expect(convertDigitsToAscii(`رمز ${digits}`)).toBe('رمز 0123456789');
});

test('removes bidi controls and zero-width characters', () => {
  const text = '\u202a1\u200e2\u061c3\u200b4\u2066 5\u2069\ufeff\u202c';

  expect(removeBidiMarks(text)).toBe('1234 5');
});
