import {
  createTestDevice,
  getChannelReference,
  linkDevices,
  listBodies,
  listConversations,
  listMessages,
  waitForAssertion,
  waitForFinalStatus,
  waitForMessage,
  waitForMessageCount,
} from '../support';
import {
  ADDRESS,
  createIdlePair,
  OTHER_ADDRESS,
  relayReply,
  relaySms,
  SAMPLE_REPLY,
  waitForEmptyRelay,
  waitForEnvelopes,
  waitForRadioCall,
} from './support';

async function addReceiver({ sharerDevice }) {
  const device = await createTestDevice({ platform: 'web' });
  const channelId = await linkDevices(sharerDevice, device);
  await waitForEmptyRelay(channelId);
  return { device, channelId, receiver: device.receiver };
}

describe.each([
  ['online', true],
  ['offline', false],
])('a second receiver that was %s', (_name, isOnline) => {
  /** Calls `runActions` with the first pair, and returns the second receiver, online. */
  async function runWithSecondReceiver(runActions) {
    const pair = await createIdlePair();
    const { device, receiver } = await addReceiver(pair);
    const { network } = device.fakes;
    if (isOnline) {
      await runActions(pair);
    } else {
      network.setOnline(false);
      await runActions(pair);
      network.setOnline(true);
    }
    return receiver;
  }

  test("gets the first receiver's replies with their statuses", async () => {
    const receiver = await runWithSecondReceiver(async pair => {
      await relayReply(pair.receiver, 'Landing at 6');
      pair.fakeSms.setResultMode('no_service');
      await relayReply(pair.receiver, 'Terminal 3');
    });

    await waitForAssertion(async () =>
      expect(await listMessages(receiver)).toMatchObject([
        { body: 'Landing at 6', status: 'delivered' },
        { body: 'Terminal 3', status: 'failed' },
      ]),
    );
  });

  test('counts as unread only what the first receiver has not read', async () => {
    const receiver = await runWithSecondReceiver(async pair => {
      await relaySms(pair, 'Read');
      await relaySms(pair, 'Unread', { address: OTHER_ADDRESS });
      await pair.receiver.markRead(ADDRESS);
      await relaySms(pair, 'Unread');
    });

    await waitForMessageCount(receiver, 3);
    await waitForAssertion(async () =>
      expect(await listConversations(receiver)).toMatchObject([
        { id: ADDRESS, unreadCount: 1 },
        { id: OTHER_ADDRESS, unreadCount: 1 },
      ]),
    );
  });
});

test("applies a status that arrives before the other receiver's reply", async () => {
  const pair = await createIdlePair();
  const other = await addReceiver(pair);
  await other.device.killProcess();
  pair.fakeSms.setResultMode('sent');
  const { id } = await pair.receiver.sendReply(SAMPLE_REPLY);
  const [replyCopy] = await waitForEnvelopes(other.channelId, 'status', 2);

  await getChannelReference(
    other.channelId,
    'envelopes',
    replyCopy.id,
  ).delete();
  await other.device.restartProcess();

  expect((await waitForMessage(other.device.receiver, { id })).status).toBe(
    'sent',
  );
});

test("retries another receiver's failed reply", async () => {
  const pair = await createIdlePair();
  const other = await addReceiver(pair);
  pair.fakeSms.setResultMode('no_service');
  const { id } = await pair.receiver.sendReply(SAMPLE_REPLY);
  await waitForFinalStatus(other.receiver, id);
  pair.fakeSms.setResultMode('delivered');

  await other.receiver.retryReply(id);

  expect(
    (await waitForMessage(pair.receiver, { status: 'delivered' })).id,
  ).toBe(id);
});

test('gives a new receiver no message from before its link', async () => {
  const pair = await createIdlePair();
  await relaySms(pair, 'Before');
  pair.fakeSms.setResultMode('manual');
  await pair.receiver.sendReply(SAMPLE_REPLY);
  const radioCall = await waitForRadioCall(pair.fakeSms);

  const other = await addReceiver(pair);
  pair.fakeSms.reportSent(radioCall);
  await relaySms({ ...pair, receiverDevice: other.device }, 'After');

  expect(await listBodies(other.receiver)).toEqual(['After']);
});

test('keeps relaying to one receiver after another is unlinked', async () => {
  const pair = await createIdlePair();
  const other = await addReceiver(pair);

  await pair.sharer.unlinkDevice(other.channelId);

  expect((await relaySms(pair, 'Hello')).body).toBe('Hello');
});
