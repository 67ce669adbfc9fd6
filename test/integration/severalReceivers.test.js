import {
  createTestDevice,
  getChannelReference,
  linkDevices,
  listBodies,
  listConversations,
  listMessages,
  waitForFinalStatus,
  waitForMessage,
  waitUntil,
} from '../support';
import {
  ADDRESS,
  createIdlePair,
  relaySms,
  SAMPLE_REPLY,
  waitForEmptyRelay,
  waitForEnvelopes,
  waitForRadioCall,
} from './support';

const OTHER_ADDRESS = '+12025550163';

async function addReceiver({ sharerDevice }, platform = 'web') {
  const device = await createTestDevice({ platform });
  const channelId = await linkDevices(sharerDevice, device);
  await waitForEmptyRelay(channelId);
  return { device, channelId, receiver: device.receiver };
}

async function summarizeInbox(receiver) {
  const conversations = await listConversations(receiver);
  return {
    messages: (await listMessages(receiver))
      .map(({ body, status }) => `${body}: ${status}`)
      .sort(),
    unreadCounts: Object.fromEntries(
      conversations.map(({ id, unreadCount }) => [id, unreadCount]),
    ),
  };
}

test('three receivers converge on the same messages, statuses and unread counts', async () => {
  const pair = await createIdlePair();
  const laptop = await addReceiver(pair);
  const offlinePhone = await addReceiver(pair, 'android');
  offlinePhone.device.fakes.network.setOnline(false);

  await relaySms(pair, 'Boarded?');
  await relaySms(pair, 'Call me', { address: OTHER_ADDRESS });
  await waitForMessage(laptop.receiver, { body: 'Boarded?' });
  await laptop.receiver.markRead(ADDRESS);
  await waitForFinalStatus(
    laptop.receiver,
    (await laptop.receiver.sendReply(SAMPLE_REPLY)).id,
  );
  pair.fakeSms.setResultMode('no_service');
  const failedReply = await pair.receiver.sendReply({
    ...SAMPLE_REPLY,
    body: 'Terminal 3',
  });
  await waitForFinalStatus(pair.receiver, failedReply.id);
  await relaySms(pair, 'See you');
  offlinePhone.device.fakes.network.setOnline(true);

  for (const { receiver } of [pair, laptop, offlinePhone]) {
    await waitUntil(async () => {
      expect(await summarizeInbox(receiver)).toEqual({
        messages: [
          'Boarded?: received',
          'Call me: received',
          'Landing at 6: delivered',
          'See you: received',
          'Terminal 3: failed',
        ],
        unreadCounts: { [ADDRESS]: 1, [OTHER_ADDRESS]: 1 },
      });
      return true;
    });
  }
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
