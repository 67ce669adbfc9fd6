import { FirebaseError } from 'firebase/app';
import {
  createLinkedPair,
  linkDevices,
  listBodies,
  listEnvelopes,
  waitForFinalStatus,
  waitForLinkStatus,
  waitForMessage,
  waitUntil,
} from '../support';
import { ADDRESS, createIdlePair, relaySms, SAMPLE_REPLY } from './support';

const PERMISSION_ERROR = new FirebaseError('permission-denied', 'denied');

const getRuntimeState = device => device.runtime.store.getState();

async function createPairWithMessage() {
  const pair = await createIdlePair();
  return { ...pair, message: await relaySms(pair, 'Before') };
}

const TRANSIENT_FAULTS = {
  'a failed sign-in': ({ relayClient }) =>
    jest
      .spyOn(relayClient, 'signIn')
      .mockRejectedValueOnce(
        new FirebaseError('auth/internal-error', 'failed'),
      ),
  'a denied listener': ({ relayClient }) =>
    jest
      .spyOn(relayClient, 'watchEnvelopes')
      .mockImplementationOnce((_channelId, _types, observer) => {
        observer.onError(PERMISSION_ERROR);
        return () => {};
      }),
  'a denied upload': ({ relayClient }) =>
    jest
      .spyOn(relayClient, 'addEnvelopes')
      .mockRejectedValueOnce(PERMISSION_ERROR),
  'a failed read of the storage key': ({ fakes }) =>
    fakes.secureStorage.failNextRead(),
  'a failed read of the shared key': ({ fakes: { secureStorage } }) => {
    const { getItem } = secureStorage;
    jest
      .spyOn(secureStorage, 'getItem')
      .mockImplementationOnce(getItem)
      .mockRejectedValueOnce(new Error('locked'));
  },
};

describe.each(['sharer', 'receiver'])('the %s', role => {
  test.each(Object.entries(TRANSIENT_FAULTS))(
    'loses nothing to %s',
    async (_name, injectFault) => {
      const pair = await createPairWithMessage();
      const device = pair[`${role}Device`];
      await device.restartProcess({ isStarted: false });
      injectFault(device);

      await device.runtime.start();
      await waitUntil(() => getRuntimeState(device).status === 'ready');
      const { receiver } = pair.receiverDevice;
      await waitUntil(async () => (await receiver.testConnection()) !== null);
      await relaySms(pair, 'After');
      await waitForFinalStatus(
        receiver,
        (await receiver.sendReply(SAMPLE_REPLY)).id,
      );

      expect(await listBodies(receiver)).toEqual([
        'Before',
        'After',
        SAMPLE_REPLY.body,
      ]);
    },
  );
});

const PERMANENT_FAULTS = {
  'its uid changed': device => device.relayClient.signOut(),
  'its shared key is missing': ({ fakes: { secureStorage } }) =>
    secureStorage.removeItem(
      Object.keys(secureStorage.dumpItems()).find(name =>
        name.startsWith('sharedKey'),
      ),
    ),
  'its counters are corrupt': ({ fakes: { storage } }) =>
    storage.corruptRow(
      Object.keys(storage.dumpRows()).find(key => key.endsWith('/delivery')),
    ),
};

describe.each(Object.entries(PERMANENT_FAULTS))(
  'when %s',
  (_name, injectFault) => {
    test('a receiver reports a broken link and keeps its messages', async () => {
      const { receiverDevice } = await createPairWithMessage();
      await receiverDevice.receiver.syncMessages();
      await injectFault(receiverDevice);

      await receiverDevice.restartProcess();

      await waitForLinkStatus(receiverDevice.receiver, 'broken');
      expect(await listBodies(receiverDevice.receiver)).toEqual(['Before']);
    });

    test('a sharer marks the device as broken', async () => {
      const { sharerDevice } = await createIdlePair();
      await injectFault(sharerDevice);

      await sharerDevice.restartProcess();

      expect(
        await waitUntil(
          () => sharerDevice.sharer.store.getState().devices[0].isBroken,
        ),
      ).toBe(true);
    });
  },
);

describe('without the storage key', () => {
  async function loseStorageKey() {
    const pair = await createLinkedPair();
    await pair.receiverDevice.fakes.secureStorage.removeItem('storageKey');
    await pair.receiverDevice.restartProcess();
    return pair;
  }

  test('the runtime stops with key_missing', async () => {
    const { receiverDevice } = await loseStorageKey();

    expect(getRuntimeState(receiverDevice).status).toBe('key_missing');
  });

  test('a reset device can link again', async () => {
    const pair = await loseStorageKey();

    await pair.receiverDevice.runtime.resetDevice();
    await linkDevices(pair.sharerDevice, pair.receiverDevice);

    expect((await relaySms(pair, 'After')).body).toBe('After');
  });
});

test('leaves data of a newer format untouched', async () => {
  const { receiverDevice } = await createLinkedPair();
  const { storage } = receiverDevice.fakes;
  await receiverDevice.killProcess();
  await storage.setMany([['formatVersion', '999']]);
  const expectedRows = storage.dumpRows();

  await receiverDevice.restartProcess();

  expect(getRuntimeState(receiverDevice).status).toBe('unsupported_format');
  expect(storage.dumpRows()).toEqual(expectedRows);
});

describe('when storage is full', () => {
  async function receiveWithFullStorage(role) {
    const pair = await createIdlePair();
    const device = pair[`${role}Device`];
    device.fakes.storage.setFull(true);
    pair.fakeSms.receiveSms({ address: ADDRESS, body: 'Hello' });
    const storageProblem = await waitUntil(
      () => getRuntimeState(device).storageProblem,
    );
    return { ...pair, device, storageProblem };
  }

  test.each(['sharer', 'receiver'])(
    'the %s reports the problem',
    async role => {
      expect((await receiveWithFullStorage(role)).storageProblem).toBe(
        'storage_failed',
      );
    },
  );

  test('the sharer leaves the event in the native queue', async () => {
    const { fakeSms } = await receiveWithFullStorage('sharer');

    expect(fakeSms.listQueuedEvents()).toHaveLength(1);
  });

  test('the receiver leaves the envelope on the relay', async () => {
    const { channelId } = await receiveWithFullStorage('receiver');

    expect(await listEnvelopes(channelId, 'sms_in')).toHaveLength(1);
  });

  test.each(['sharer', 'receiver'])(
    'the message arrives once the %s has space',
    async role => {
      const { device, receiver } = await receiveWithFullStorage(role);

      device.fakes.storage.setFull(false);

      await waitForMessage(receiver, { body: 'Hello' });
      expect(await listBodies(receiver)).toEqual(['Hello']);
    },
  );
});

describe('when a message record is corrupt', () => {
  async function corruptFirstMessage() {
    const pair = await createPairWithMessage();
    await relaySms(pair, 'Intact', { address: '+12025550163' });
    const { storage } = pair.receiverDevice.fakes;
    storage.corruptRow(
      Object.keys(storage.dumpRows()).find(key =>
        key.includes(pair.message.id),
      ),
    );
    await pair.receiverDevice.restartProcess();
    return pair.receiverDevice;
  }

  test('the other conversations open', async () => {
    const { receiver } = await corruptFirstMessage();

    expect(await listBodies(receiver)).toEqual(['Intact']);
  });

  test('the receiver reports the problem', async () => {
    const device = await corruptFirstMessage();

    await listBodies(device.receiver, ADDRESS);

    expect(getRuntimeState(device).storageProblem).toBe('corrupt_record');
  });
});

test('does not restore a cleared message that was stored just before a kill', async () => {
  const pair = await createIdlePair();
  const { receiverDevice } = pair;
  pair.receiver.onMessagesReceived(receiverDevice.killProcess);
  pair.fakeSms.receiveSms({ address: ADDRESS, body: 'Cleared' });
  await waitUntil(() => !receiverDevice.isAlive());
  receiverDevice.fakes.network.setOnline(false);
  await receiverDevice.restartProcess();
  await receiverDevice.receiver.messages.clearMessages();

  receiverDevice.fakes.network.setOnline(true);

  await relaySms(pair, 'After');
  expect(await listBodies(receiverDevice.receiver)).toEqual(['After']);
});
