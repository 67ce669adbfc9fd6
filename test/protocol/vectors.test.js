import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import { sealEnvelope } from '../../src/protocol/envelope';
import {
  createKeyPair,
  deriveCheckNumber,
  deriveSharedKey,
} from '../../src/protocol/keys';
import { deriveLinkCode } from '../../src/protocol/linkCode';
import vectors from '../fixtures/protocol_vectors.json';

const bytes = Object.fromEntries(
  Object.entries(vectors.hex).map(([name, value]) => [name, hexToBytes(value)]),
);

test.each(['sharer', 'receiver'])('derives the public key of the %s', role => {
  const { publicKey } = createKeyPair(bytes[`${role}PrivateKey`]);

  expect(bytesToHex(publicKey)).toBe(vectors.hex[`${role}PublicKey`]);
});

test.each(['channelId', 'nonce', 'shortCode', 'fullCode'])(
  'derives %s',
  name => {
    const code = deriveLinkCode(bytes.linkSecret, bytes.sharerPublicKey);

    expect(code[name]).toBe(vectors[name]);
  },
);

test.each([
  ['sharer', 'receiver'],
  ['receiver', 'sharer'],
])('derives the shared key as the %s', (role, peerRole) => {
  const sharedKey = deriveSharedKey({
    role,
    linkSecret: bytes.linkSecret,
    keyPair: createKeyPair(bytes[`${role}PrivateKey`]),
    peerPublicKey: bytes[`${peerRole}PublicKey`],
  });

  expect(bytesToHex(sharedKey)).toBe(vectors.hex.sharedKey);
});

test('derives the check number with its leading zero', () => {
  expect(deriveCheckNumber(bytes.sharedKey)).toBe(vectors.checkNumber);
});

test('seals the envelope', () => {
  const { linkId, type, seq, nonce } = vectors.envelope;

  const envelope = sealEnvelope(
    { sharedKey: bytes.sharedKey, linkId, senderRole: vectors.senderRole },
    {
      type,
      seq,
      nonce: base64.decode(nonce),
      payload: JSON.parse(vectors.plaintext),
    },
  );

  expect(envelope).toEqual(vectors.envelope);
});
