import * as fc from 'fast-check';
import { SegmentedMessage } from 'sms-segments-calculator';
import {
  countSegments,
  exceedsSegmentLimit,
  MAX_SEGMENT_COUNT,
} from '../../src/utils/segments';
import { readCases } from './readCases';

function buildBody(textRuns) {
  return textRuns.map(([text, count]) => text.repeat(count)).join('');
}

function countReferenceSegments(body) {
  const { encodingName, segmentsCount } = new SegmentedMessage(body);
  return { encoding: encodingName, segmentCount: segmentsCount };
}

describe.each(readCases('segments'))(
  '$note',
  ({ textRuns, encoding, segmentCount }) => {
    const body = buildBody(textRuns);

    test('counts the parts', () => {
      expect(countSegments(body)).toMatchObject({ encoding, segmentCount });
    });

    test('applies the limit', () => {
      expect(exceedsSegmentLimit(body)).toBe(segmentCount > MAX_SEGMENT_COUNT);
    });
  },
);

test.each([
  ['an empty body', '', 160],
  ['an extension character', '€', 158],
  ['a full part', 'a'.repeat(160), 0],
  ['a second GSM-7 part', 'a'.repeat(161), 145],
  ['a surrogate pair', '😀', 68],
  ['a second UCS-2 part', 'ب'.repeat(71), 63],
])('counts the units left after %s', (_, body, expectedCount) => {
  expect(countSegments(body).remainingCount).toBe(expectedCount);
});

test('keeps a consonant and its vowel sign in one part', () => {
  const body = `${'क'.repeat(66)}कि${'क'.repeat(66)}`;

  expect(countSegments(body).segmentCount).toBe(3);
});

test('divides a grapheme that is longer than a part', () => {
  expect(countSegments(`a${'\u0301'.repeat(200)}`).segmentCount).toBe(3);
});

test('agrees with sms-segments-calculator on the GSM-7 alphabet', () => {
  const characters = Array.from({ length: 0x400 }, (_, codePoint) =>
    String.fromCharCode(codePoint),
  );

  const differingCharacters = characters.filter(
    character =>
      countSegments(character).encoding !==
      countReferenceSegments(character).encoding,
  );

  expect(differingCharacters).toEqual([]);
});

test('agrees with sms-segments-calculator on mixed bodies', () => {
  const textRun = fc.tuple(
    fc.constantFrom(
      'a',
      ' ',
      '\n',
      '€',
      '{',
      'ñ',
      'ب',
      '好',
      'कि',
      '😀',
      '👍🏽',
      '🇵🇰',
    ),
    fc.integer({ min: 1, max: 120 }),
  );
  const bodies = fc.array(textRun, { maxLength: 4 }).map(buildBody);

  fc.assert(
    fc.property(bodies, body => {
      expect(countSegments(body)).toMatchObject(countReferenceSegments(body));
    }),
    { seed: 1, numRuns: 200 },
  );
});
