import {
  createLinkedPair,
  createTestDevice,
  getChannelReference,
  linkDevices,
  waitForAssertion,
  waitForFinalStatus,
  waitUntil,
} from '../support';
import {
  ADDRESS,
  createIdlePair,
  getPhoneState,
  listSentBodies,
  relayReply,
  SAMPLE_REPLY,
  waitForChannelState,
  waitForEnvelopes,
  waitForWarning,
} from './support';

/** Replies are sent in order, so any older reply reaches the radio before "Marker". */
async function resumeAndSendMarker({ channelId, receiver, sharer }) {
  await waitUntil(() => getPhoneState(receiver).isPaused);
  await sharer.setPaused(false);
  await waitForChannelState(channelId, 'active');
  await waitUntil(() => !getPhoneState(receiver).isPaused);
  await relayReply(receiver, 'Marker');
}

/** Each function pauses, sends a reply and returns its message. */
const PAUSE_SCENARIOS = {
  'the receiver knows of the pause': async ({ receiver, sharer }) => {
    await sharer.setPaused(true);
    await waitUntil(() => getPhoneState(receiver).isPaused);
    return receiver.sendReply(SAMPLE_REPLY);
  },
  'the rules refuse the upload': async ({
    channelId,
    receiver,
    receiverDevice,
    sharer,
  }) => {
    receiverDevice.fakes.network.setOnline(false);
    await sharer.setPaused(true);
    await waitForChannelState(channelId, 'paused');
    const message = await receiver.sendReply(SAMPLE_REPLY);
    receiverDevice.fakes.network.setOnline(true);
    return message;
  },
  'the sharer paused offline': async ({
    channelId,
    receiver,
    sharer,
    sharerDevice,
  }) => {
    sharerDevice.fakes.network.setOnline(false);
    await sharer.setPaused(true);
    const message = await receiver.sendReply(SAMPLE_REPLY);
    await waitForEnvelopes(channelId, 'reply', 1);
    sharerDevice.fakes.network.setOnline(true);
    return message;
  },
};

describe.each(Object.entries(PAUSE_SCENARIOS))(
  'when %s',
  (_name, sendDuringPause) => {
    test('the reply fails as paused', async () => {
      const pair = await createIdlePair();

      const { id } = await sendDuringPause(pair);

      expect((await waitForFinalStatus(pair.receiver, id)).failureReason).toBe(
        'paused',
      );
    });

    test('resuming does not send the reply', async () => {
      const pair = await createIdlePair();
      await waitForFinalStatus(pair.receiver, (await sendDuringPause(pair)).id);
      await waitForChannelState(pair.channelId, 'paused');

      await resumeAndSendMarker(pair);

      expect(listSentBodies(pair.fakeSms)).toEqual(['Marker']);
    });
  },
);

test('refuses a reply from before a pause that has already ended', async () => {
  const { receiver, sharer, sharerDevice } = await createIdlePair();
  sharerDevice.fakes.network.setOnline(false);
  const { id } = await receiver.sendReply(SAMPLE_REPLY);
  await sharer.setPaused(true);
  await sharer.setPaused(false);

  sharerDevice.fakes.network.setOnline(true);

  expect((await waitForFinalStatus(receiver, id)).failureReason).toBe('paused');
});

test("reports a pause from the service's notification to the receiver", async () => {
  const { fakeSms, receiver } = await createLinkedPair();

  fakeSms.setPausedFromNotification(true);

  await waitForAssertion(() =>
    expect(getPhoneState(receiver).isPaused).toBe(true),
  );
});

test('opens a link that is confirmed during a pause as paused', async () => {
  const sharerDevice = await createTestDevice({ role: 'sharer' });
  const receiverDevice = await createTestDevice({ platform: 'web' });
  await sharerDevice.sharer.setPaused(true);

  await linkDevices(sharerDevice, receiverDevice);

  expect(getPhoneState(receiverDevice.receiver).isPaused).toBe(true);
});

test('stays paused when the relay marks the channel active', async () => {
  const { channelId, fakeSms, sharer } = await createLinkedPair();
  await sharer.setPaused(true);
  await waitForChannelState(channelId, 'paused');

  await getChannelReference(channelId).update({ state: 'active' });

  await waitForChannelState(channelId, 'paused');
  expect(fakeSms.receiveSms({ address: ADDRESS, body: 'Private' })).toBeNull();
});

test('sends a reply that follows a resume while the channel is still paused', async () => {
  const { channelId, receiver, receiverDevice, sharer, sharerDevice } =
    await createIdlePair();
  await sharer.setPaused(true);
  await waitForChannelState(channelId, 'paused');
  await waitUntil(() => getPhoneState(receiver).isPaused);
  const setLinkState = jest
    .spyOn(sharerDevice.relayClient, 'setLinkState')
    .mockRejectedValue(new Error('cold start'));
  await sharer.setPaused(false);
  await waitUntil(() => !getPhoneState(receiver).isPaused);

  const { id } = await receiver.sendReply(SAMPLE_REPLY);
  await waitForWarning(receiverDevice, { code: 'permission-denied' });
  setLinkState.mockRestore();

  expect((await waitForFinalStatus(receiver, id)).status).toBe('delivered');
});
