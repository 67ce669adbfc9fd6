import {
  bytesToHex,
  concatBytes,
  equalBytes,
  randomBytes,
} from '@noble/ciphers/utils.js';
import { base32crockford } from '@scure/base';
import { AppError } from '../utils/AppError';
import { convertDigitsToAscii, removeBidiMarks } from '../utils/digits';
import { computeHmac } from './keys';

const CODE_VERSION = 1;
const SECRET_BYTE_COUNT = 15;
const DIGEST_BYTE_COUNT = 16;
const PUBLIC_KEY_BYTE_COUNT = 32;
const SHORT_CODE_LENGTH = 24;
const FULL_CODE_LENGTH = 128;

/** White space, the hyphen, and the dashes that editors substitute for it. */
const SEPARATORS = /[\s\-\u00ad\u2010-\u2015\u2212]/g;

/** Crockford's base32 has no U. Its decoder reads O as 0, and I and L as 1. */
const INVALID_CHARACTER = /[^0-9A-TV-Z]/i;

function deriveChannelId(linkSecret) {
  return computeHmac(linkSecret, 'channel').slice(0, DIGEST_BYTE_COUNT);
}

function deriveNonce(linkSecret, sharerPublicKey) {
  return computeHmac(linkSecret, 'nonce', sharerPublicKey).slice(
    0,
    DIGEST_BYTE_COUNT,
  );
}

function encodeFullCode(linkSecret, sharerPublicKey) {
  return concatBytes(
    Uint8Array.of(CODE_VERSION),
    linkSecret,
    deriveChannelId(linkSecret),
    deriveNonce(linkSecret, sharerPublicKey),
    sharerPublicKey,
  );
}

function decodeTypedCode(text) {
  const characters = convertDigitsToAscii(removeBidiMarks(text))
    .normalize('NFKC')
    .replace(SEPARATORS, '');
  if (![SHORT_CODE_LENGTH, FULL_CODE_LENGTH].includes(characters.length)) {
    throw new AppError(
      'malformed',
      `linkCode has ${characters.length} characters; expected ${SHORT_CODE_LENGTH} or ${FULL_CODE_LENGTH}`,
    );
  }
  const invalidIndex = characters.search(INVALID_CHARACTER);
  if (invalidIndex !== -1) {
    throw new AppError(
      'malformed',
      `linkCode has a character outside base32 at index ${invalidIndex}`,
    );
  }
  return base32crockford.decode(characters);
}

export function generateLinkSecret() {
  return randomBytes(SECRET_BYTE_COUNT);
}

/** Returns both forms of the code, and the two parts of it that the relay learns. */
export function deriveLinkCode(linkSecret, sharerPublicKey) {
  return {
    channelId: bytesToHex(deriveChannelId(linkSecret)),
    nonce: base32crockford.encode(deriveNonce(linkSecret, sharerPublicKey)),
    shortCode: base32crockford.encode(linkSecret),
    fullCode: base32crockford.encode(
      encodeFullCode(linkSecret, sharerPublicKey),
    ),
  };
}

/**
 * Reads a full or short code as a user types or pastes it.
 *
 * @returns {{ linkSecret: Uint8Array, channelId: string, sharerPublicKey: Uint8Array | null }}
 *   A short code has no `sharerPublicKey`.
 * @throws {AppError} `malformed`.
 */
export function parseLinkCode(text) {
  const bytes = decodeTypedCode(text);
  const isShortCode = bytes.length === SECRET_BYTE_COUNT;
  const linkSecret = isShortCode
    ? bytes
    : bytes.slice(1, 1 + SECRET_BYTE_COUNT);
  const sharerPublicKey = isShortCode
    ? null
    : bytes.slice(-PUBLIC_KEY_BYTE_COUNT);
  if (
    !isShortCode &&
    !equalBytes(bytes, encodeFullCode(linkSecret, sharerPublicKey))
  ) {
    throw new AppError(
      'malformed',
      'linkCode has a version, channelId or nonce that does not match its secret',
    );
  }
  return {
    linkSecret,
    channelId: bytesToHex(deriveChannelId(linkSecret)),
    sharerPublicKey,
  };
}
