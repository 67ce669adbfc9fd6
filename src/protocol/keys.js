import { concatBytes } from '@noble/ciphers/utils.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from 'js-sha256';
import { encodeText } from './cipher';

/** Returns HMAC-SHA256(`key`, `label` ‖ `parts`). */
export function computeHmac(key, label, ...parts) {
  const message = concatBytes(encodeText(label), ...parts);
  return Uint8Array.from(sha256.hmac.array(key, message));
}

export function createKeyPair(privateKey = x25519.utils.randomSecretKey()) {
  // `getPublicKey` gives the same key, after building a table that is slow without a JIT.
  return {
    privateKey,
    publicKey: x25519.scalarMult(privateKey, x25519.GuBytes),
  };
}

/**
 * Derives a link's key. `linkSecret` never reaches the relay, so a relay that
 * substitutes a public key still can't compute the result.
 *
 * @param {object} input
 * @param {import('../types/ModelTypes').Role} input.role The caller's role.
 * @param {Uint8Array} input.linkSecret
 * @param {ReturnType<typeof createKeyPair>} input.keyPair
 * @param {Uint8Array} input.peerPublicKey
 */
export function deriveSharedKey({ role, linkSecret, keyPair, peerPublicKey }) {
  const exchangeResult = x25519.getSharedSecret(
    keyPair.privateKey,
    peerPublicKey,
  );
  const [sharerPublicKey, receiverPublicKey] =
    role === 'sharer'
      ? [keyPair.publicKey, peerPublicKey]
      : [peerPublicKey, keyPair.publicKey];
  return computeHmac(
    linkSecret,
    'key',
    exchangeResult,
    sharerPublicKey,
    receiverPublicKey,
  );
}

/** Returns the four digits that both devices show. */
export function deriveCheckNumber(sharedKey) {
  const digest = computeHmac(sharedKey, 'check');
  const checkNumber = new DataView(digest.buffer).getUint32(0) % 10_000;
  return String(checkNumber).padStart(4, '0');
}
