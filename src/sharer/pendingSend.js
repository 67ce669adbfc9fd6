import { isReplyableAddress } from '../utils/address';
import { exceedsSegmentLimit } from '../utils/segments';
import { addSegmentResult, getAttemptOutcome } from './radioResults';

/**
 * Everything that the sharer knows about one reply, over all its attempts.
 *
 * @typedef {object} PendingSend
 * @property {object} sms The reply's `sms` payload. `body` is null once the send is settled.
 * @property {number} attemptNumber The latest attempt that a receiver asked for.
 * @property {number} sendDeadline
 * @property {number} resumeCount What the receiver knew of pauses at the tap.
 * @property {string} originChannelId The link that asked for the latest attempt.
 * @property {string[]} channelIds The links that are told its status.
 * @property {'queued' | 'sent' | 'delivered' | 'failed'} status
 * @property {import('../types/ModelTypes').FailureReason | null} failureReason
 * @property {{ attemptNumber: number, startedAt: number } | null} radioCall Null until the radio is called.
 * @property {Record<number, import('./radioResults').SegmentState[]>} segmentsByAttempt
 */

/** Returns true while `send` has yet to reach the radio. */
export function isWaiting(send) {
  return send.status === 'queued' && send.radioCall === null;
}

/** Returns true while the radio has `send` and has not answered. */
export function isInFlight(send) {
  return send.status === 'queued' && send.radioCall !== null;
}

/**
 * Applies a `reply` payload. Only a first attempt, or a later one whose
 * predecessor failed or never reached the radio, leaves the send waiting.
 *
 * @param {PendingSend | null} send
 * @returns {PendingSend}
 */
export function applyReply(send, reply, { originChannelId, channelIds }) {
  if (send && reply.attemptNumber <= send.attemptNumber) {
    return send;
  }
  if (send && send.status !== 'failed' && !isWaiting(send)) {
    return { ...send, attemptNumber: reply.attemptNumber };
  }
  return {
    ...reply,
    originChannelId,
    channelIds,
    status: 'queued',
    failureReason: null,
    radioCall: null,
    segmentsByAttempt: send?.segmentsByAttempt ?? {},
  };
}

/**
 * Applies a sent result or a delivery report. Success counts from any attempt,
 * and failure only from the latest radio call.
 *
 * @param {PendingSend} send
 * @returns {PendingSend}
 */
export function applyRadioEvent(send, event) {
  const segments = addSegmentResult(
    send.segmentsByAttempt[event.attemptNumber],
    event,
  );
  const segmentsByAttempt = {
    ...send.segmentsByAttempt,
    [event.attemptNumber]: segments,
  };
  const outcomes = Object.values(segmentsByAttempt).map(getAttemptOutcome);
  const isLatestCall = event.attemptNumber === send.radioCall?.attemptNumber;
  const outcome =
    outcomes.find(candidate => candidate?.status === 'delivered') ??
    outcomes.find(candidate => candidate?.status === 'sent') ??
    (isLatestCall ? getAttemptOutcome(segments) : null);
  return { ...send, ...outcome, segmentsByAttempt };
}

/**
 * Returns why `send` must not reach the radio now, or null.
 *
 * @param {PendingSend} send
 * @returns {import('../types/ModelTypes').FailureReason | null}
 */
export function getRefusalReason(
  send,
  { isLinked, isPaused, resumeCount, serverTimeMs, regionCode },
) {
  if (isPaused || send.resumeCount < resumeCount) {
    return 'paused';
  }
  if (!isLinked || serverTimeMs > send.sendDeadline) {
    return 'expired';
  }
  if (!isReplyableAddress(send.sms.address, regionCode)) {
    return 'invalid_address';
  }
  return exceedsSegmentLimit(send.sms.body) ? 'too_long' : null;
}
