const RESULT_OK = -1;

/** The `SmsManager.RESULT_*` codes that have their own explanation. */
const FAILURE_REASONS = {
  2: 'radio_off', // RESULT_ERROR_RADIO_OFF
  4: 'no_service', // RESULT_ERROR_NO_SERVICE
  5: 'send_limit', // RESULT_ERROR_LIMIT_EXCEEDED
  6: 'blocked_number', // RESULT_ERROR_FDN_CHECK_FAILURE
  7: 'blocked_number', // RESULT_ERROR_SHORT_CODE_NOT_ALLOWED
  8: 'blocked_number', // RESULT_ERROR_SHORT_CODE_NEVER_ALLOWED
  9: 'radio_off', // RESULT_RADIO_NOT_AVAILABLE
};

/**
 * What the radio has reported about one part of an SMS.
 *
 * @typedef {object} SegmentState
 * @property {number | null} resultCode
 * @property {'pending' | 'delivered' | 'failed'} delivery
 */

/**
 * @typedef {object} Outcome
 * @property {'sent' | 'delivered' | 'failed'} status
 * @property {import('../types/ModelTypes').FailureReason | null} failureReason
 */

function parseGsmStatus(statusCode) {
  if (statusCode < 0x20) {
    return 'delivered';
  }
  return statusCode < 0x40 ? 'pending' : 'failed';
}

function parseCdmaStatus(statusCode) {
  const errorClass = (statusCode >> 24) & 0x03;
  const messageStatus = (statusCode >> 16) & 0x3f;
  if (errorClass === 0 && messageStatus === 2) {
    return 'delivered';
  }
  return errorClass === 3 ? 'failed' : 'pending';
}

/** @param {import('../types/SmsTypes').DeliveryEvent} event */
export function parseDeliveryStatus({ format, statusCode }) {
  if (statusCode === null || statusCode < 0) {
    return 'pending';
  }
  return format === '3gpp2'
    ? parseCdmaStatus(statusCode)
    : parseGsmStatus(statusCode);
}

function updateSegment(segment, event) {
  if (event.type === 'sent') {
    return { ...segment, resultCode: event.resultCode };
  }
  return segment.delivery === 'pending'
    ? { ...segment, delivery: parseDeliveryStatus(event) }
    : segment;
}

/**
 * @param {SegmentState[] | undefined} segments Undefined before the attempt's first event.
 * @returns {SegmentState[]}
 */
export function addSegmentResult(segments, event) {
  return Array.from({ length: event.segmentCount }, (_, index) => {
    const segment = segments?.[index] ?? {
      resultCode: null,
      delivery: 'pending',
    };
    return index === event.segmentIndex
      ? updateSegment(segment, event)
      : segment;
  });
}

/** @returns {Outcome} */
export function createFailure(failureReason) {
  return { status: 'failed', failureReason };
}

const isDelivered = segment => segment.delivery === 'delivered';
// A delivery report can precede the sent result.
const isSent = segment =>
  segment.resultCode === RESULT_OK || isDelivered(segment);
const isRejected = segment => segment.resultCode !== null && !isSent(segment);

/**
 * @param {SegmentState[]} segments
 * @returns {Outcome | null} Null while a result that decides it is missing.
 */
export function getAttemptOutcome(segments) {
  if (segments.every(isDelivered)) {
    return { status: 'delivered', failureReason: null };
  }
  if (segments.every(isRejected)) {
    return createFailure(
      FAILURE_REASONS[segments[0].resultCode] ?? 'radio_error',
    );
  }
  if (segments.some(isRejected) && segments.some(isSent)) {
    return createFailure('partially_sent');
  }
  if (segments.some(segment => segment.delivery === 'failed')) {
    return createFailure(
      segments.some(isDelivered) ? 'partially_sent' : 'not_delivered',
    );
  }
  return segments.every(isSent)
    ? { status: 'sent', failureReason: null }
    : null;
}
