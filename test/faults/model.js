import { REPLY_TIMEOUT_MS } from '../../src/protocol/limits';

const countMatches = (values, expected) =>
  values.filter(value => value === expected).length;

/**
 * What users did and saw during one schedule, and the guarantees as checks over
 * it. Every body is unique, so it identifies its message.
 */
export function createModel() {
  const capturedBodies = [];
  const taps = [];
  const sentTwice = [];
  const sentLate = [];
  let radioCallCount = 0;

  const listTaps = ({ body, attemptNumber }) =>
    taps.filter(
      tap => tap.body === body && tap.attemptNumber === attemptNumber,
    );

  return {
    recordCapturedSms: body => capturedBodies.push(body),

    /** A tap of Send or Retry. */
    recordTap: tap =>
      taps.push({ ...tap, isUsed: false, isShownAsFailed: false }),

    recordShownFailure(device, message) {
      for (const tap of listTaps(message)) {
        if (tap.device === device) {
          tap.isShownAsFailed = true;
        }
      }
    },

    /** Each call must use up one tap that has neither expired nor been shown as failed. */
    recordRadioCall(request, serverTimeMs) {
      radioCallCount += 1;
      const unusedTaps = listTaps(request).filter(tap => !tap.isUsed);
      const validTap = unusedTaps.find(
        tap =>
          !tap.isShownAsFailed &&
          serverTimeMs <= tap.serverTimeMs + REPLY_TIMEOUT_MS,
      );
      if (validTap) {
        validTap.isUsed = true;
      } else {
        (unusedTaps.length === 0 ? sentTwice : sentLate).push(request.body);
      }
    },

    /** @param {string[][]} inboundBodyLists The inbound bodies of each receiver. */
    findViolations: inboundBodyLists => ({
      lost: inboundBodyLists.flatMap(bodies =>
        capturedBodies.filter(body => !bodies.includes(body)),
      ),
      duplicated: inboundBodyLists.flatMap(bodies =>
        bodies.filter(
          body =>
            countMatches(bodies, body) > countMatches(capturedBodies, body),
        ),
      ),
      sentTwice,
      sentLate,
    }),

    getCounts: () => ({
      smsCount: capturedBodies.length,
      tapCount: taps.length,
      radioCallCount,
    }),
  };
}
