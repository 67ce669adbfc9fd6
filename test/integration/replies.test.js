import { RESULT_CODES } from '../../dev/fakes/fakeRadio';
import { MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  createLinkedPair,
  listMessages,
  waitForFinalStatus,
  waitForMessage,
  waitUntil,
} from '../support';
import {
  createIdlePair,
  listSentBodies,
  relaySms,
  SAMPLE_REPLY,
  sendToManualRadio,
  waitForEmptyRelay,
  waitForEnvelopes,
  waitForRadioCall,
} from './support';

/** Leaves one reply on the relay while the sharer is offline. */
async function queueReplyOffline(reply = SAMPLE_REPLY) {
  const pair = await createIdlePair();
  pair.sharerDevice.fakes.network.setOnline(false);
  const { id } = await pair.receiver.sendReply(reply);
  await waitForEnvelopes(pair.channelId, 'reply', 1);
  return {
    ...pair,
    id,
    reconnectSharer: () => pair.sharerDevice.fakes.network.setOnline(true),
  };
}

test('sends exactly the typed text', async () => {
  const body = '  “Hi” – <b>é</b>\n🙂 ';

  const { radioCall } = await sendToManualRadio({ ...SAMPLE_REPLY, body });

  expect(radioCall.body).toBe(body);
});

test('dials a pasted number without its formatting', async () => {
  const { radioCall } = await sendToManualRadio({
    ...SAMPLE_REPLY,
    address: 'tel:+1 (202) 555.0119',
  });

  expect(radioCall.address).toBe('+12025550119');
});

test('replies to a 20-digit service number as it was received', async () => {
  const pair = await createLinkedPair({ regionCode: 'CN' });
  const address = '10690000555501234567';
  const { conversationId } = await relaySms(pair, 'Reply 1', { address });

  await pair.receiver.sendReply({ ...SAMPLE_REPLY, address, conversationId });

  expect((await waitForRadioCall(pair.fakeSms)).address).toBe(address);
});

test.each([
  ['empty_body', { body: ' \n' }],
  ['too_long', { body: 'a'.repeat(1531) }],
  ['invalid_address', { address: '12' }],
  ['sim_unavailable', { simSlot: 2 }],
])('rejects with %s and stores nothing', async (reason, changes) => {
  const { receiver } = await createLinkedPair({ simCount: 1 });

  await expect(
    receiver.sendReply({ ...SAMPLE_REPLY, ...changes }),
  ).rejects.toMatchObject({ reason });
  expect(await listMessages(receiver)).toEqual([]);
});

test('sends three quick replies in order', async () => {
  const { fakeSms, receiver } = await createLinkedPair();
  const bodies = ['One', 'Two', 'Three'];

  await Promise.all(
    bodies.map(body => receiver.sendReply({ ...SAMPLE_REPLY, body })),
  );

  await waitForRadioCall(fakeSms, 2);
  expect(listSentBodies(fakeSms)).toEqual(bodies);
});

test('sends no reply before the radio reports the result of the previous one', async () => {
  const { channelId, fakeSms, receiver } = await sendToManualRadio();

  await receiver.sendReply({ ...SAMPLE_REPLY, body: 'Second' });

  await receiver.syncMessages();
  await waitForEmptyRelay(channelId);
  expect(listSentBodies(fakeSms)).toEqual([SAMPLE_REPLY.body]);
});

describe('when the sharer is offline for 11 minutes', () => {
  test('the receiver fails the reply', async () => {
    const { id, receiver } = await queueReplyOffline();

    await advanceTime(11 * MINUTE_MS);

    expect((await waitForFinalStatus(receiver, id)).failureReason).toBe(
      'expired',
    );
  });

  test('the sharer sends nothing on reconnecting', async () => {
    const { fakeSms, reconnectSharer, sharer } = await queueReplyOffline();
    await advanceTime(11 * MINUTE_MS);

    reconnectSharer();

    await waitUntil(() => sharer.store.getState().failedReply);
    expect(listSentBodies(fakeSms)).toEqual([]);
  });

  test('the sharer sends one SMS after a retry', async () => {
    const { fakeSms, id, receiver, reconnectSharer } =
      await queueReplyOffline();
    await advanceTime(11 * MINUTE_MS);
    await waitForFinalStatus(receiver, id);
    await receiver.retryReply(id);

    reconnectSharer();

    await waitForMessage(receiver, { id, status: 'delivered' });
    expect(listSentBodies(fakeSms)).toEqual([SAMPLE_REPLY.body]);
  });
});

test('sends a reply when the sharer reconnects within the deadline', async () => {
  const { id, receiver, reconnectSharer } = await queueReplyOffline();
  await advanceTime(8 * MINUTE_MS);

  reconnectSharer();

  expect((await waitForFinalStatus(receiver, id)).status).toBe('delivered');
});

test('sends a reply that was written offline before a restart of the receiver', async () => {
  const { receiverDevice } = await createIdlePair();
  receiverDevice.fakes.network.setOnline(false);
  await receiverDevice.restartProcess();
  const { id } = await receiverDevice.receiver.sendReply(SAMPLE_REPLY);
  await receiverDevice.restartProcess();

  receiverDevice.fakes.network.setOnline(true);

  expect((await waitForFinalStatus(receiverDevice.receiver, id)).status).toBe(
    'delivered',
  );
});

test('fails a queued reply whose SIM was swapped', async () => {
  const { fakeSms, id, receiver, reconnectSharer } = await queueReplyOffline({
    ...SAMPLE_REPLY,
    simSlot: 2,
  });
  fakeSms.swapSim(2);

  reconnectSharer();

  expect((await waitForFinalStatus(receiver, id)).failureReason).toBe(
    'sim_unavailable',
  );
  expect(listSentBodies(fakeSms)).toEqual([]);
});

test('makes one attempt for a double tap of Retry', async () => {
  const { fakeSms, id, radioCall, receiver } = await sendToManualRadio();
  fakeSms.reportSent(radioCall, { resultCode: RESULT_CODES.noService });
  await waitForFinalStatus(receiver, id);
  fakeSms.setResultMode('delivered');

  await Promise.all([receiver.retryReply(id), receiver.retryReply(id)]);

  await waitForMessage(receiver, { id, status: 'delivered' });
  expect(fakeSms.listRadioCalls().map(call => call.attemptNumber)).toEqual([
    1, 2,
  ]);
});

describe.each([
  ['before', 0],
  ['after', 1],
])(
  'when the sharer is killed just %s the radio call',
  (_moment, expectedCallCount) => {
    async function killAtRadioCall() {
      const pair = await createIdlePair();
      const { fakeSms, receiver, sharerDevice } = pair;
      fakeSms.setResultMode('none');
      jest.spyOn(fakeSms, 'sendSms').mockImplementationOnce(async request => {
        if (expectedCallCount === 1) {
          await fakeSms.service.sendSms(request);
        }
        await sharerDevice.killProcess();
      });
      const { id } = await receiver.sendReply(SAMPLE_REPLY);
      await waitUntil(() => !sharerDevice.isAlive());
      return { ...pair, id };
    }

    test('a restart does not repeat the call', async () => {
      const { channelId, fakeSms, id, receiver, sharerDevice } =
        await killAtRadioCall();

      await sharerDevice.restartProcess();
      await waitForEmptyRelay(channelId);
      await advanceTime(11 * MINUTE_MS);

      await waitForMessage(receiver, { id, failureReason: 'result_timeout' });
      expect(fakeSms.listRadioCalls()).toHaveLength(expectedCallCount);
    });

    test('the receiver stops waiting without a restart', async () => {
      const { id, receiver } = await killAtRadioCall();

      await advanceTime(21 * MINUTE_MS);

      expect((await waitForFinalStatus(receiver, id)).status).toBe('failed');
    });
  },
);
