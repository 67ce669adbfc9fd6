import { RETENTION_MS } from '../protocol/limits';
import { MINUTE_MS } from '../utils/durations';
import { detectVerificationCode } from '../utils/verificationCode';

/** Two devices' estimates of server time differ by less, unless a clock has jumped. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** Returns the fields that follow from a message's time. */
export function getTimeFields(createdAt) {
  return { createdAt, expiresAt: createdAt + RETENTION_MS };
}

/** @returns {import('../types/MessageStoreTypes').MessageEntry} */
function createEntry(
  { messageId, displayName, createdAt, ...smsFields },
  messageFields,
) {
  return {
    displayName,
    message: {
      id: messageId,
      ...smsFields,
      ...getTimeFields(createdAt),
      ...messageFields,
    },
  };
}

/** @param {import('../relay/envelopeReader').OpenedEnvelope} envelope An `sms_in`. */
export function createInboundEntry({ payload, seq, createdAt: uploadedAt }) {
  const isFromFuture = payload.createdAt > uploadedAt + CLOCK_TOLERANCE_MS;
  return createEntry(
    isFromFuture ? { ...payload, createdAt: uploadedAt } : payload,
    {
      direction: 'in',
      seq,
      status: 'received',
      read: false,
      detectedCode: detectVerificationCode(payload.body),
    },
  );
}

export function createOutboundEntry(sms) {
  return createEntry(sms, {
    direction: 'out',
    seq: 0,
    status: 'queued',
    read: true,
    detectedCode: null,
    failureReason: null,
    attemptNumber: 1,
    statusSeq: 0,
  });
}

/** Reverses `createOutboundEntry`. */
export function convertToSms(message, displayName) {
  const {
    id,
    conversationId,
    address,
    body,
    simSlot,
    subscriptionId,
    createdAt,
  } = message;
  return {
    messageId: id,
    conversationId,
    address,
    displayName,
    body,
    simSlot,
    subscriptionId,
    createdAt,
  };
}
