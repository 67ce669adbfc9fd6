import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { randomBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';

const KEY_LENGTH = 32;
const NONCE_LENGTH = 24;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/**
 * @typedef {object} SealedText
 * @property {string} nonce Base64.
 * @property {string} ciphertext Base64, with the authentication tag.
 */

export function generateKey() {
  return randomBytes(KEY_LENGTH);
}

export function encodeText(text) {
  return textEncoder.encode(text);
}

/**
 * Encrypts `plaintext` with XChaCha20-Poly1305.
 *
 * @returns {SealedText}
 */
export function encryptText({
  key,
  plaintext,
  associatedData,
  nonce = randomBytes(NONCE_LENGTH),
}) {
  const cipher = xchacha20poly1305(key, nonce, encodeText(associatedData));
  return {
    nonce: base64.encode(nonce),
    ciphertext: base64.encode(cipher.encrypt(encodeText(plaintext))),
  };
}

/** Reverses `encryptText`. Throws when any input fails authentication. */
export function decryptText({ key, nonce, ciphertext, associatedData }) {
  const cipher = xchacha20poly1305(
    key,
    base64.decode(nonce),
    encodeText(associatedData),
  );
  return textDecoder.decode(cipher.decrypt(base64.decode(ciphertext)));
}
