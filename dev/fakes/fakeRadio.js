/** Android's result codes for a sent part. */
export const RESULT_CODES = {
  ok: -1,
  genericFailure: 1,
  radioOff: 2,
  noService: 4,
  limitExceeded: 5,
};

/** 3GPP status codes of a delivery report. */
export const STATUS_CODES = { delivered: 0x00, pending: 0x20, failed: 0x40 };

/**
 * What the radio reports for each part of an SMS. `lastResultCode` applies to
 * the last part only. `manual` and `none` report nothing; for `manual`, the
 * control panel offers buttons that do.
 */
export const RESULT_MODES = {
  delivered: {
    resultCode: RESULT_CODES.ok,
    statusCode: STATUS_CODES.delivered,
  },
  sent: { resultCode: RESULT_CODES.ok },
  not_delivered: {
    resultCode: RESULT_CODES.ok,
    statusCode: STATUS_CODES.failed,
  },
  last_part_failed: {
    resultCode: RESULT_CODES.ok,
    lastResultCode: RESULT_CODES.genericFailure,
  },
  no_service: { resultCode: RESULT_CODES.noService },
  radio_off: { resultCode: RESULT_CODES.radioOff },
  send_limit: { resultCode: RESULT_CODES.limitExceeded },
  radio_error: { resultCode: RESULT_CODES.genericFailure },
  manual: {},
  none: {},
};

/** Returns one result for part `segmentIndex`, or one for each part. */
function listSegmentResults(radioCall, segmentIndex) {
  const { messageId, attemptNumber, segmentCount } = radioCall;
  const indexes =
    segmentIndex === undefined
      ? [...Array(segmentCount).keys()]
      : [segmentIndex];
  return indexes.map(index => ({
    messageId,
    attemptNumber,
    segmentIndex: index,
    segmentCount,
  }));
}

export function createSentEvents(
  radioCall,
  { segmentIndex, resultCode = RESULT_CODES.ok } = {},
) {
  return listSegmentResults(radioCall, segmentIndex).map(result => ({
    ...result,
    type: 'sent',
    resultCode,
  }));
}

export function createDeliveryEvents(
  radioCall,
  { segmentIndex, statusCode = STATUS_CODES.delivered, format = '3gpp' } = {},
) {
  return listSegmentResults(radioCall, segmentIndex).map(result => ({
    ...result,
    type: 'delivery',
    format,
    statusCode,
  }));
}

/** Returns the events that follow `radioCall` in its `resultMode`. */
export function createResultEvents(radioCall) {
  const { resultCode, lastResultCode, statusCode } =
    RESULT_MODES[radioCall.resultMode];
  if (resultCode === undefined) {
    return [];
  }
  const sentEvents = createSentEvents(radioCall, { resultCode });
  sentEvents.at(-1).resultCode = lastResultCode ?? resultCode;
  return statusCode === undefined
    ? sentEvents
    : [...sentEvents, ...createDeliveryEvents(radioCall, { statusCode })];
}
