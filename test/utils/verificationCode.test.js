import * as fc from 'fast-check';
import { detectVerificationCode } from '../../src/utils/verificationCode';
import { readCases } from './readCases';

function listFailures(cases) {
  return cases
    .map(codeCase => ({
      ...codeCase,
      detectedCode: detectVerificationCode(codeCase.body),
    }))
    .filter(({ detectedCode, expectedCode }) => detectedCode !== expectedCode);
}

test.each([
  'verification_codes',
  'verification_codes_development',
  'verification_codes_edge_cases',
  'verification_codes_set_a',
  'verification_codes_set_b',
  'verification_codes_set_c',
])('returns the expected code for every message in %s', fixtureName => {
  expect(listFailures(readCases(fixtureName))).toEqual([]);
});

test.each([
  ['upper case', body => body.toUpperCase()],
  ['carriage returns', body => body.replaceAll('\n', '\r')],
  ['doubled no-break spaces', body => body.replaceAll(' ', '\u00a0\u00a0')],
  ['":-" for a colon', body => body.replaceAll(': ', ':- ')],
  ['surrounding emoji', body => `🔐 ${body} ✅`],
  ['keycap digits', body => body.replace(/\d/g, '$&\ufe0f\u20e3')],
  ['"@" as padding', body => `${body}@`],
  ['NUL as padding', body => `${body}\0`],
])('returns the same codes with %s', (_, rewriteBody) => {
  const cases = readCases('verification_codes_edge_cases').map(codeCase => ({
    ...codeCase,
    body: rewriteBody(codeCase.body),
  }));

  expect(listFailures(cases)).toEqual([]);
});

test.each([
  'OTP to send 5000 is\n482913',
  'Solicitud 2204817: firme con el código\n482 913',
  'Tu c?digo de verificaci?n es 482913',
  'Security code for card 6612: `482913`. Use it now.',
  '482913 is your code\n55512',
])('finds 482913 in %j', body => {
  expect(detectVerificationCode(body)).toBe('482913');
});

test.each(['📞', '☎️'])('does not offer a helpline after %s', emoji => {
  expect(
    detectVerificationCode(`Never share your OTP. ${emoji} 19467`),
  ).toBeNull();
});

test.each([
  ['Welcome to your account 🎉 482913 is your verification code', '482913'],
  ['Thanks for your order 🎉🎉 4829 is your delivery OTP', '4829'],
  ['Your OTP is ➡️ 1987', '1987'],
  ['Verify your phone 📱 4829 is your code', '4829'],
  ['Verification code for your account 🔑 482913', '482913'],
  ['Your code is 🔑 4829. It expires in 5 minutes', '4829'],
])('finds the code after the emoji in "%s"', (body, expectedCode) => {
  expect(detectVerificationCode(body)).toBe(expectedCode);
});

test('does not offer a helpline that starts the message', () => {
  expect(detectVerificationCode('☎ 19991 OTP help line')).toBeNull();
});

test('returns the first of two codes', () => {
  expect(detectVerificationCode('Mobile OTP 4821, email OTP 9035')).toBe(
    '4821',
  );
});

test.each(['123', '123456789'])(
  'ignores %s, which is not 4 to 8 digits long',
  digits => {
    expect(detectVerificationCode(`Your code is ${digits}`)).toBeNull();
  },
);

test('does not offer the digits of an alphanumeric code', () => {
  expect(detectVerificationCode('Your code is K4821Z')).toBeNull();
});

test('returns null for an empty body', () => {
  expect(detectVerificationCode('')).toBeNull();
});

test('finds a code at the end of the longest multipart SMS', () => {
  const body = `${'card 1234, '.repeat(3500)}your code is 482913`;

  expect(detectVerificationCode(body)).toBe('482913');
});

test('returns 4 to 8 ASCII digits or null for any body', () => {
  const unit = fc.constantFrom(
    'code ',
    'رمز ',
    '码',
    '12',
    '٣٤٥',
    '6',
    ...' -.:*#\n\ud83d',
  );

  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), body => {
      expect(String(detectVerificationCode(body))).toMatch(/^(\d{4,8}|null)$/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
