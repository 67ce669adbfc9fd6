import { RESULT_CODES } from '../../dev/fakes/fakeRadio';
import {
  applyRadioEvent,
  applyReply,
  getRefusalReason,
  isWaiting,
} from '../../src/sharer/pendingSend';

const ORIGIN = { originChannelId: 'a', channelIds: ['a'] };
const FIRST_REPLY = {
  sms: { messageId: 'm', address: '+12025550119', body: 'Hello' },
  attemptNumber: 1,
  sendDeadline: 1000,
  resumeCount: 0,
};
const SECOND_REPLY = { ...FIRST_REPLY, attemptNumber: 2, sendDeadline: 2000 };
const WAITING_SEND = applyReply(null, FIRST_REPLY, ORIGIN);
const CONDITIONS = {
  isLinked: true,
  isPaused: false,
  resumeCount: 0,
  serverTimeMs: 1000,
  regionCode: 'US',
};

const startRadioCall = send => ({
  ...send,
  radioCall: { attemptNumber: send.attemptNumber, startedAt: 0 },
});
const createSentEvent = (attemptNumber, resultCode) => ({
  type: 'sent',
  attemptNumber,
  resultCode,
  segmentIndex: 0,
  segmentCount: 1,
});
const TIMED_OUT_SEND = {
  ...startRadioCall(WAITING_SEND),
  status: 'failed',
  failureReason: 'result_timeout',
};
const RETRIED_SEND = startRadioCall(
  applyReply(TIMED_OUT_SEND, SECOND_REPLY, ORIGIN),
);

describe('applyReply', () => {
  test('ignores a repeated attempt', () => {
    expect(applyReply(TIMED_OUT_SEND, FIRST_REPLY, ORIGIN)).toBe(
      TIMED_OUT_SEND,
    );
  });

  test('queues a retry after a failure', () => {
    expect(isWaiting(applyReply(TIMED_OUT_SEND, SECOND_REPLY, ORIGIN))).toBe(
      true,
    );
  });

  test('gives a waiting send the deadline of its retry', () => {
    expect(applyReply(WAITING_SEND, SECOND_REPLY, ORIGIN).sendDeadline).toBe(
      2000,
    );
  });

  test.each(['queued', 'sent', 'delivered'])(
    'does not queue a retry of a %s radio call',
    status => {
      const send = { ...startRadioCall(WAITING_SEND), status };

      expect(isWaiting(applyReply(send, SECOND_REPLY, ORIGIN))).toBe(false);
    },
  );
});

describe('applyRadioEvent', () => {
  test('replaces a timeout with a late success', () => {
    const send = applyRadioEvent(
      TIMED_OUT_SEND,
      createSentEvent(1, RESULT_CODES.ok),
    );

    expect(send).toMatchObject({ status: 'sent', failureReason: null });
  });

  test('ignores the failure of an older attempt', () => {
    expect(
      applyRadioEvent(RETRIED_SEND, createSentEvent(1, RESULT_CODES.noService))
        .status,
    ).toBe('queued');
  });

  test('keeps the success of an older attempt when the retry fails', () => {
    const sentSend = applyRadioEvent(
      RETRIED_SEND,
      createSentEvent(1, RESULT_CODES.ok),
    );

    expect(
      applyRadioEvent(sentSend, createSentEvent(2, RESULT_CODES.noService))
        .status,
    ).toBe('sent');
  });
});

describe('getRefusalReason', () => {
  test.each([
    [{}, null],
    [{ serverTimeMs: 1001 }, 'expired'],
    [{ isLinked: false }, 'expired'],
    [{ isPaused: true }, 'paused'],
    [{ resumeCount: 1 }, 'paused'],
  ])('for the conditions %j returns %s', (changes, expected) => {
    expect(getRefusalReason(WAITING_SEND, { ...CONDITIONS, ...changes })).toBe(
      expected,
    );
  });

  test.each([
    ['too_long', { body: 'ب'.repeat(671) }],
    ['invalid_address', { address: 'NorthBank' }],
  ])(
    'returns %s for an SMS that the composer should have refused',
    (expected, changes) => {
      const send = {
        ...WAITING_SEND,
        sms: { ...WAITING_SEND.sms, ...changes },
      };

      expect(getRefusalReason(send, CONDITIONS)).toBe(expected);
    },
  );
});
