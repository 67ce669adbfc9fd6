import {
  getTextDirection,
  isolateLeftToRight,
  isolateText,
} from '../../src/i18n/bidi';

test.each([
  ['482913 هو رمزك', 'rtl'],
  ['🙂 شکریہ', 'rtl'],
  ['OK شکریہ', 'ltr'],
  ['\u200fOTP 482913 هو رمزك', 'rtl'],
  ['\u200eمرحبا means hello', 'ltr'],
  ['验证码', 'ltr'],
  ['+92 300 5550142', 'ltr'],
  ['', 'ltr'],
])('gives "%s" the direction %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});

test('wraps a number in a left-to-right isolate', () => {
  expect(isolateLeftToRight('+92 300')).toBe('\u2066+92 300\u2069');
});

test('removes formatting characters that would escape the isolate', () => {
  expect(isolateText('Mac\u2069\u202e')).toBe('\u2068Mac\u2069');
});
