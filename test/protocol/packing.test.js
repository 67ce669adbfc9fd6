import * as fc from 'fast-check';
import {
  MAX_CIPHERTEXT_LENGTH,
  packEnvelopes,
  unpackEnvelopes,
} from '../../src/protocol/packing';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 100 };
const NONCE_LENGTH = 32;

function createEnvelope({ seq, type = 'sms_in', ciphertextLength = 8 }) {
  return {
    v: 1,
    type,
    linkId: 'link-1',
    seq,
    nonce: String(seq).padEnd(NONCE_LENGTH, 'N'),
    ciphertext: String(seq).padEnd(ciphertextLength, 'C'),
  };
}

const ENVELOPES = fc
  .uniqueArray(
    fc.record({
      seq: fc.integer({ min: 1, max: 16 }),
      type: fc.constantFrom('sms_in', 'status'),
      ciphertextLength: fc.constantFrom(8, 700, 60_000),
    }),
    { selector: ({ seq }) => seq, maxLength: 14 },
  )
  .map(fieldsList =>
    fieldsList.map(createEnvelope).sort((left, right) => left.seq - right.seq),
  );

test('unpacks the envelopes that it packed', () => {
  fc.assert(
    fc.property(ENVELOPES, envelopes => {
      expect(packEnvelopes(envelopes).flatMap(unpackEnvelopes)).toEqual(
        envelopes,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('packs consecutive envelopes of one type into one document', () => {
  const envelopes = [4, 5, 6].map(seq => createEnvelope({ seq }));

  expect(packEnvelopes(envelopes).map(({ seq }) => seq)).toEqual([4]);
});

test('leaves a single envelope unchanged', () => {
  const envelope = createEnvelope({ seq: 4 });

  expect(packEnvelopes([envelope])).toEqual([envelope]);
});

test.each([
  [0, 1],
  [1, 2],
])(
  'packs a pair that is %i characters over the limit into %i documents',
  (excessLength, expectedCount) => {
    const second = createEnvelope({ seq: 2 });
    const appendedLength = `.${second.nonce}.${second.ciphertext}`.length;
    const first = createEnvelope({
      seq: 1,
      ciphertextLength: MAX_CIPHERTEXT_LENGTH - appendedLength + excessLength,
    });

    expect(packEnvelopes([first, second])).toHaveLength(expectedCount);
  },
);

test('returns one envelope for a document whose ciphertext is not a string', () => {
  const document = { ...createEnvelope({ seq: 1 }), ciphertext: null };

  expect(unpackEnvelopes(document)).toHaveLength(1);
});
