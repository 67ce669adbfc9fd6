import { bytesToHex } from '@noble/ciphers/utils.js';
import * as fc from 'fast-check';
import { deriveLinkCode, parseLinkCode } from '../../src/protocol/linkCode';
import vectors from '../fixtures/protocol_vectors.json';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };
const MALFORMED_ERROR = expect.objectContaining({ reason: 'malformed' });
const BASE32_CHARACTERS = [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'];

const joinGroups = (code, separator) => code.match(/.{4}/g).join(separator);
const shiftCharacters = (code, pattern, offset) =>
  code.replace(pattern, character =>
    String.fromCharCode(character.charCodeAt(0) + offset),
  );

describe.each(['shortCode', 'fullCode'])('%s', name => {
  test.each([
    ['unchanged', code => code],
    ['in lower case', code => code.toLowerCase()],
    ['in groups', code => joinGroups(code, ' ')],
    ['with hyphens', code => joinGroups(code, '-')],
    ['with en dashes', code => joinGroups(code, '\u2013')],
    [
      'with line breaks and no-break spaces',
      code => joinGroups(code, '\u00a0\r\n'),
    ],
    [
      'with O for 0 and l for 1',
      code => code.replaceAll('0', 'O').replaceAll('1', 'l'),
    ],
    ['with I for 1', code => code.replaceAll('1', 'I')],
    ['inside bidi isolates', code => `\u2066${code}\u2069`],
    [
      'with Arabic-Indic digits',
      code => shiftCharacters(code, /\d/g, 0x660 - 0x30),
    ],
    ['in full-width characters', code => shiftCharacters(code, /./g, 0xfee0)],
  ])('is accepted %s', (_description, typeCode) => {
    expect(parseLinkCode(typeCode(vectors[name])).channelId).toBe(
      vectors.channelId,
    );
  });
});

test('returns the public key of a full code', () => {
  const { sharerPublicKey } = parseLinkCode(vectors.fullCode);

  expect(bytesToHex(sharerPublicKey)).toBe(vectors.hex.sharerPublicKey);
});

test('names the length of a truncated code', () => {
  expect(() => parseLinkCode(vectors.shortCode.slice(1))).toThrow(
    'linkCode has 23 characters; expected 24 or 128',
  );
});

test('names the index of a character outside the alphabet', () => {
  expect(() => parseLinkCode(`${vectors.shortCode.slice(0, -1)}U`)).toThrow(
    'at index 23',
  );
});

test('rejects a full code with any one character changed', () => {
  [...vectors.fullCode].forEach((character, index, characters) => {
    const code = characters.with(index, character === '2' ? '3' : '2').join('');

    expect(() => parseLinkCode(code)).toThrow(MALFORMED_ERROR);
  });
});

test('parses every code that it derives', () => {
  const createBytes = length =>
    fc.uint8Array({ minLength: length, maxLength: length });
  fc.assert(
    fc.property(
      createBytes(15),
      createBytes(32),
      (linkSecret, sharerPublicKey) => {
        const { fullCode, channelId } = deriveLinkCode(
          linkSecret,
          sharerPublicKey,
        );

        expect(parseLinkCode(fullCode)).toEqual({
          linkSecret,
          channelId,
          sharerPublicKey,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('returns a channel id or the error malformed for any text', () => {
  const createText = (unit, length) =>
    fc.string({ unit, minLength: length, maxLength: length });
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    ...[24, 128].flatMap(length => [
      createText('grapheme', length),
      createText(fc.constantFrom(...BASE32_CHARACTERS), length),
    ]),
  );
  function getResult(text) {
    try {
      return parseLinkCode(text).channelId;
    } catch (error) {
      return error.reason;
    }
  }

  fc.assert(
    fc.property(texts, text => {
      expect(getResult(text)).toMatch(/^([0-9a-f]{32}|malformed)$/);
    }),
    PROPERTY_OPTIONS,
  );
});
