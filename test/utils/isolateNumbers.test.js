import { isolateNumbers } from '../../src/utils/isolateNumbers';

test.each(['+92 300 5550142', '+923005550142', '123-456'])(
  'isolates %s in right-to-left text',
  number => {
    expect(isolateNumbers(`رقم ${number}.`, 'rtl')).toBe(
      `رقم \u2066${number}\u2069.`,
    );
  },
);

test('adds nothing to a plain code, which users select and paste', () => {
  expect(isolateNumbers('رمز 482913', 'rtl')).toBe('رمز 482913');
});

test('adds nothing to left-to-right text', () => {
  expect(isolateNumbers('Call +92 300', 'ltr')).toBe('Call +92 300');
});
