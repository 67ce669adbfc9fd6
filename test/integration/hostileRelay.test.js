import {
  addEnvelope,
  createTestDevice,
  getChannelReference,
  linkDevices,
  listBodies,
  listMessages,
  updateEnvelope,
  waitForMessage,
  waitUntil,
} from '../support';
import {
  ADDRESS,
  createIdlePair,
  getPhoneState,
  listSentBodies,
  relayReply,
  relaySms,
  waitForEmptyRelay,
  waitForEnvelopes,
  waitForWarning,
} from './support';

const UNUSED_SEQ = 1000;

const alterCiphertext = ({ ciphertext }) => ({
  ciphertext: `AAAAAAAA${ciphertext.slice(8)}`,
});

/** Returns the first envelope of `type` that `device` uploads during `sendMessage`. */
async function captureEnvelope(device, type, sendMessage) {
  const spy = jest.spyOn(device.relayClient, 'addEnvelopes');
  await sendMessage();
  return spy.mock.calls
    .flatMap(([, envelopes]) => envelopes)
    .find(envelope => envelope.type === type);
}

const captureSms = pair =>
  captureEnvelope(pair.sharerDevice, 'sms_in', () => relaySms(pair, 'First'));

describe('an envelope', () => {
  test.each([
    ['a new seq', envelope => ({ ...envelope, seq: UNUSED_SEQ })],
    [
      'the seq of the next message',
      envelope => ({ ...envelope, seq: envelope.seq + 1 }),
    ],
    [
      'another type',
      envelope => ({ ...envelope, seq: UNUSED_SEQ, type: 'pause' }),
    ],
  ])(
    'that is copied with %s has no effect on the messages',
    async (_name, alterEnvelope) => {
      const pair = await createIdlePair();

      await addEnvelope(pair.channelId, alterEnvelope(await captureSms(pair)));

      await waitForWarning(pair.receiverDevice, {
        code: 'authentication_failed',
      });
      await relaySms(pair, 'Second');
      expect(await listBodies(pair.receiver)).toEqual(['First', 'Second']);
    },
  );

  test('that is altered in transit is uploaded again', async () => {
    const { channelId, fakeSms, receiverDevice } = await createIdlePair();
    await receiverDevice.killProcess();
    const id = fakeSms.receiveSms({ address: ADDRESS, body: 'First' });
    const [envelope] = await waitForEnvelopes(channelId, 'sms_in', 1);

    await updateEnvelope(channelId, envelope.id, alterCiphertext(envelope));
    await receiverDevice.restartProcess();

    expect((await waitForMessage(receiverDevice.receiver, { id })).body).toBe(
      'First',
    );
  });

  test('that is replayed does not restore a cleared message', async () => {
    const pair = await createIdlePair();
    const envelope = await captureSms(pair);
    await waitForEmptyRelay(pair.channelId);
    await pair.receiver.messages.clearMessages();

    await addEnvelope(pair.channelId, envelope);

    await relaySms(pair, 'Second');
    expect(await listBodies(pair.receiver)).toEqual(['Second']);
  });

  test('that is replayed does not send a reply twice', async () => {
    const pair = await createIdlePair();
    const envelope = await captureEnvelope(pair.receiverDevice, 'reply', () =>
      relayReply(pair.receiver, 'First'),
    );

    await addEnvelope(pair.channelId, envelope);

    await relayReply(pair.receiver, 'Second');
    expect(listSentBodies(pair.fakeSms)).toEqual(['First', 'Second']);
  });

  test('that is reflected to the sharer as a reply sends nothing', async () => {
    const pair = await createIdlePair();

    await addEnvelope(pair.channelId, {
      ...(await captureSms(pair)),
      type: 'reply',
    });

    await waitForWarning(pair.sharerDevice, { code: 'authentication_failed' });
    await relayReply(pair.receiver, 'Second');
    expect(listSentBodies(pair.fakeSms)).toEqual(['Second']);
  });

  test('that is moved to another link is dropped', async () => {
    const pair = await createIdlePair();
    const envelope = await captureSms(pair);
    const otherDevice = await createTestDevice({ platform: 'web' });
    const otherChannelId = await linkDevices(pair.sharerDevice, otherDevice);

    await addEnvelope(otherChannelId, envelope);

    await waitForWarning(otherDevice, { code: 'authentication_failed' });
    expect(await listMessages(otherDevice.receiver)).toEqual([]);
  });
});

describe("the sharer's presence", () => {
  const getPresenceReference = (channelId, device) =>
    getChannelReference(channelId, 'presence', device.getUid());
  const readPresence = async (channelId, device) =>
    (await getPresenceReference(channelId, device).get()).data();

  async function renameSharer({ receiver, sharerDevice }, deviceName) {
    await sharerDevice.runtime.updateSettings({ deviceName });
    await waitUntil(() => getPhoneState(receiver).name === deviceName);
  }

  const FORGERIES = {
    altered: async ({ channelId, sharerDevice }) => ({
      ...(await readPresence(channelId, sharerDevice)),
      seq: UNUSED_SEQ,
    }),
    reflected: ({ channelId, receiverDevice }) =>
      readPresence(channelId, receiverDevice),
    'moved from another link': async ({ sharerDevice }) =>
      readPresence(
        await linkDevices(
          sharerDevice,
          await createTestDevice({ platform: 'web' }),
        ),
        sharerDevice,
      ),
  };

  test.each(Object.entries(FORGERIES))(
    'still updates after one that was %s',
    async (_name, forgePresence) => {
      const pair = await createIdlePair();

      await getPresenceReference(pair.channelId, pair.sharerDevice).set(
        await forgePresence(pair),
      );

      await waitForWarning(pair.receiverDevice, {
        eventName: 'presence_dropped',
      });
      await renameSharer(pair, 'Renamed');
      expect(getPhoneState(pair.receiver).name).toBe('Renamed');
    },
  );

  test('is ignored when replayed', async () => {
    const pair = await createIdlePair();
    const oldPresence = await readPresence(pair.channelId, pair.sharerDevice);
    await renameSharer(pair, 'Renamed');

    await getPresenceReference(pair.channelId, pair.sharerDevice).set(
      oldPresence,
    );

    await relaySms(pair, 'Later');
    expect(getPhoneState(pair.receiver).name).toBe('Renamed');
  });
});
