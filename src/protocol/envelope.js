import * as v from 'valibot';
import { AppError } from '../utils/AppError';
import { decryptText, encodeText, encryptText } from './cipher';
import { PAYLOAD_SCHEMAS } from './payloadSchemas';

const PROTOCOL_VERSION = 1;
const PADDING_BLOCK_BYTE_COUNT = 256;

/** The types that each role sends and its peer acknowledges. */
export const ENVELOPE_TYPES = {
  sharer: ['sms_in', 'status', 'sim_list', 'pause'],
  receiver: ['reply'],
};

export const PEER_ROLES = { sharer: 'receiver', receiver: 'sharer' };

const ENVELOPE_SCHEMA = v.object({
  v: v.literal(PROTOCOL_VERSION),
  type: v.picklist(Object.keys(PAYLOAD_SCHEMAS)),
  seq: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  nonce: v.string(),
  ciphertext: v.string(),
});

/**
 * @typedef {object} Envelope
 * @property {number} v
 * @property {string} type
 * @property {string} linkId
 * @property {number} seq
 * @property {string} nonce
 * @property {string} ciphertext
 */

/**
 * One direction of one link. These values come from the device's own storage,
 * never from the relay, so a reflected or moved envelope fails authentication.
 *
 * @typedef {object} Sender
 * @property {Uint8Array} sharedKey
 * @property {string} linkId
 * @property {import('../types/ModelTypes').Role} senderRole
 */

function getAssociatedData({ linkId, senderRole }, { type, seq }) {
  return JSON.stringify([PROTOCOL_VERSION, type, linkId, senderRole, seq]);
}

function padText(text) {
  const remainder = encodeText(text).length % PADDING_BLOCK_BYTE_COUNT;
  return remainder === 0
    ? text
    : text + ' '.repeat(PADDING_BLOCK_BYTE_COUNT - remainder);
}

function parseValue(schema, value, errorReason) {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) {
    // Valibot's own message quotes the value, which can be a message body.
    const path = v.getDotPath(result.issues[0]) ?? 'the root value';
    throw new AppError(errorReason, `${path} does not match the schema`);
  }
  return result.output;
}

function decryptPayload(sender, envelope) {
  try {
    return JSON.parse(
      decryptText({
        key: sender.sharedKey,
        nonce: envelope.nonce,
        ciphertext: envelope.ciphertext,
        associatedData: getAssociatedData(sender, envelope),
      }),
    );
  } catch {
    throw new AppError(
      'authentication_failed',
      `${envelope.type} with seq ${envelope.seq} does not decrypt to JSON`,
    );
  }
}

/**
 * @param {Sender} sender
 * @returns {Envelope}
 */
export function sealEnvelope(sender, { type, seq, payload, nonce }) {
  const sealedText = encryptText({
    key: sender.sharedKey,
    plaintext: padText(JSON.stringify(payload)),
    associatedData: getAssociatedData(sender, { type, seq }),
    nonce,
  });
  return {
    v: PROTOCOL_VERSION,
    type,
    linkId: sender.linkId,
    seq,
    ...sealedText,
  };
}

/**
 * Returns the validated payload of an untrusted document.
 *
 * @param {Sender} sender
 * @throws {AppError} `malformed_envelope`, `authentication_failed` or `invalid_payload`.
 */
export function openEnvelope(sender, document) {
  const envelope = parseValue(ENVELOPE_SCHEMA, document, 'malformed_envelope');
  const payload = decryptPayload(sender, envelope);
  return parseValue(PAYLOAD_SCHEMAS[envelope.type], payload, 'invalid_payload');
}

/** Presence is an envelope whose document path implies its type and link. */
export function sealPresence(sender, { seq, payload }) {
  const { type, linkId, ...presence } = sealEnvelope(sender, {
    type: 'presence',
    seq,
    payload,
  });
  return presence;
}

/** Returns the payload with the document's `seq` and `lastSeenAt`. Throws as `openEnvelope` does. */
export function openPresence(sender, document) {
  const payload = openEnvelope(sender, { ...document, type: 'presence' });
  return { ...payload, seq: document.seq, lastSeenAt: document.lastSeenAt };
}
